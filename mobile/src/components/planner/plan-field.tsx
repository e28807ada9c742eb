import type { MapPlan } from '@bringsel/core';
import MapIcon from 'lucide-react-native/icons/map';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../lib/db/hooks';
import { useSession } from '../../lib/session/hooks';
import { useField, type FieldProps } from '../forms';
import { Button, Card, confirm, IconButton, Labelled } from '../ui';
import { PlanPickerSheet } from './plan-picker-sheet';
import { PlanRow } from './plan-row';

/** The id of a plan that the organization's members can open, or null. It offers to share a personal plan. */
export function PlanField<Values extends FieldValues, Output>({
  form,
  name,
  orgId,
  ...words
}: FieldProps<Values, Output> & { orgId: string }) {
  const { t } = useTranslation();
  const { store, userId } = useSession();
  const { value, onChange, error } = useField(form, name);
  const { data: plan } = useRecord('mapPlan', value);
  const [choosing, setChoosing] = useState(false);

  async function choose(chosen: MapPlan) {
    if (chosen.orgId !== orgId) {
      const title = t('planner.shareTitle', { name: chosen.name });
      if (!(await confirm({ title, text: t('planner.shareHint'), confirmLabel: t('planner.share') }))) return;
      await store.update('mapPlan', chosen.id, { orgId });
    }
    onChange(chosen.id);
  }

  return (
    <Labelled {...words} error={error}>
      {plan ? (
        <Card flush>
          <PlanRow
            plan={plan}
            onPress={() => setChoosing(true)}
            action={
              <IconButton icon={X} tone="muted" label={t('planner.unlink')} onPress={() => onChange(null)} />
            }
          />
        </Card>
      ) : (
        <Button kind="plain" icon={MapIcon} label={t('planner.choose')} onPress={() => setChoosing(true)} />
      )}
      {choosing && (
        <PlanPickerSheet
          offers={(other) => other.orgId === orgId || (other.ownerId === userId && !other.orgId)}
          onPick={choose}
          onClose={() => setChoosing(false)}
        />
      )}
    </Labelled>
  );
}
