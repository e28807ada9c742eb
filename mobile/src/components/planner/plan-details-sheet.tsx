import type { MapPlan } from '@bringsel/core';
import { useTranslation } from 'react-i18next';
import { useOrganizations, useSession } from '../../lib/session/hooks';
import { ChoiceField, editedValues, FormSheet } from '../forms';
import { RemoveButton } from '../sync/remove-button';
import { goBack } from '../ui';
import { PlanFields, usePlanForm } from './plan-fields';

export function PlanDetailsSheet({ plan, onClose }: { plan: MapPlan; onClose(): void }) {
  const { t } = useTranslation();
  const { store } = useSession();
  const organizations = useOrganizations().map(({ id, name }) => ({ value: id, label: name }));
  const form = usePlanForm(plan);
  return (
    <FormSheet
      title={t('planner.details')}
      form={form}
      onSubmit={(values) => store.update('mapPlan', plan.id, editedValues(form, values))}
      onClose={onClose}
      extra={
        <RemoveButton
          type="mapPlan"
          id={plan.id}
          label={t('planner.delete')}
          message={t('planner.deleted', { name: plan.name })}
          onRemoved={() => goBack('/map')}
        />
      }
    >
      <PlanFields form={form} />
      {organizations.length > 0 && (
        <ChoiceField
          form={form}
          name="orgId"
          label={t('planner.visibleTo')}
          hint={t('planner.shareHint')}
          options={[{ value: null, label: t('planner.onlyMe') }, ...organizations]}
        />
      )}
    </FormSheet>
  );
}
