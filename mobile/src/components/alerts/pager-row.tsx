import { derivedId, pagerSchema, type Pager } from '@bringsel/core';
import Send from 'lucide-react-native/icons/send';
import Vibrate from 'lucide-react-native/icons/vibrate';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../lib/db/hooks';
import { useSession } from '../../lib/session/hooks';
import { EmailField, FormSheet, submitter, useSchemaForm } from '../forms';
import { RemoveButton } from '../sync/remove-button';
import { Button, Row, showToast, Text } from '../ui';
import { useGetsAlerts } from './use-gets-alerts';

const formSchema = pagerSchema.pick({ address: true });

export function PagerRow() {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { data: pager } = useRecord('pager', derivedId('pager', { userId }));
  const [editing, setEditing] = useState(false);
  if (!useGetsAlerts() && !pager) return null;
  return (
    <>
      <Row
        icon={Vibrate}
        title={t('recordTypes.pager')}
        subtitle={pager?.address ?? t('alerts.pager.hint')}
        onPress={() => setEditing(true)}
      />
      {editing && pager !== undefined && <PagerSheet pager={pager} onClose={() => setEditing(false)} />}
    </>
  );
}

function PagerSheet({ pager, onClose }: { pager: Pager | null; onClose(): void }) {
  const { t } = useTranslation();
  const { store, sync, api, userId } = useSession();
  const form = useSchemaForm(formSchema, { address: pager?.address ?? '' });
  const save = ({ address }: Pick<Pager, 'address'>) => store.save('pager', { userId, address });

  const sendTest = submitter(form, async (values) => {
    await save(values);
    form.reset(values);
    await sync.syncNow();
    const { data } = await api.post<{ to: string }>('/api/pager/test', {});
    showToast(t('alerts.pager.testSent', data));
  });

  return (
    <FormSheet
      title={t('recordTypes.pager')}
      form={form}
      onSubmit={save}
      onClose={onClose}
      extra={
        <>
          <Button kind="plain" icon={Send} label={t('alerts.pager.sendTest')} onPress={sendTest} />
          {pager && (
            <RemoveButton
              type="pager"
              id={pager.id}
              label={t('common.remove')}
              message={t('alerts.pager.removed')}
              onRemoved={onClose}
            />
          )}
        </>
      }
    >
      <Text variant="compact" tone="muted">
        {t('alerts.pager.explanation')}
      </Text>
      <EmailField form={form} name="address" label={t('alerts.pager.address')} autoComplete="off" />
    </FormSheet>
  );
}
