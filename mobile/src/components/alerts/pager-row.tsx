import { derivedId, pagerSchema, type Pager } from '@bringsel/core';
import Vibrate from 'lucide-react-native/icons/vibrate';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../lib/db/hooks';
import { useSession } from '../../lib/session/hooks';
import { EmailField, FormError, submitter, useSchemaForm } from '../forms';
import { CodeStep } from '../settings/email-sheet';
import { Button, confirm, Row, Sheet, showToast, Text } from '../ui';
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

/** First the address, then the code that was sent to it. An earlier address holds until then. */
function PagerSheet({ pager, onClose }: { pager: Pager | null; onClose(): void }) {
  const { t } = useTranslation();
  const { store, sync, api } = useSession();
  const form = useSchemaForm(formSchema, { address: pager?.address ?? '' });
  const [address, setAddress] = useState<string>();

  async function sendCode(wanted: Pick<Pager, 'address'>) {
    await api.post('/api/pager/code', wanted);
    if (address) showToast(t('auth.codeResent'));
    setAddress(wanted.address);
  }

  async function confirmCode({ code }: { code: string }) {
    await api.post('/api/pager/confirm', { address, code });
    await sync.syncNow();
    showToast(t('alerts.pager.proved', { address }));
    onClose();
  }

  async function remove({ id }: Pager) {
    const question = { title: t('alerts.pager.removeTitle'), text: t('alerts.pager.removeText') };
    if (!(await confirm({ ...question, confirmLabel: t('common.remove'), destructive: true }))) return;
    await store.remove('pager', id);
    onClose();
  }

  const submit = submitter(form, sendCode);
  return (
    <Sheet title={t('recordTypes.pager')} onClose={onClose}>
      {address ? (
        <CodeStep email={address} onSubmit={confirmCode} onResend={() => sendCode({ address })} />
      ) : (
        <>
          <Text variant="compact" tone="muted">
            {t('alerts.pager.explanation')}
          </Text>
          <EmailField
            form={form}
            name="address"
            label={t('alerts.pager.address')}
            hint={t('alerts.pager.testHint')}
            autoComplete="off"
            onSubmitEditing={submit}
          />
          <FormError form={form} />
          <Button label={t('auth.sendCode')} onPress={submit} />
          {pager && <Button kind="danger" label={t('common.remove')} onPress={() => remove(pager)} />}
        </>
      )}
    </Sheet>
  );
}
