import { organizationsLeftBehind } from '@bringsel/core';
import { useTranslation } from 'react-i18next';
import { DeletionNotices } from '../../../src/components/settings/deletion-notices';
import { DownloadDataRow } from '../../../src/components/settings/download-data-row';
import {
  Button,
  confirm,
  Loaded,
  RowGroup,
  Screen,
  Section,
  showToast,
  Text,
} from '../../../src/components/ui';
import { deleteAccount } from '../../../src/lib/account/delete-account';
import { useLocalQuery } from '../../../src/lib/db/hooks';
import { useAccount, useSession } from '../../../src/lib/session/hooks';

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const { email } = useAccount();
  const leftBehind = useLocalQuery({
    topics: ['membership', 'organization'],
    key: ['leftBehind'],
    read: (store) => organizationsLeftBehind(session.userId, store),
  });

  async function askAndDelete() {
    const sure = await confirm({
      title: t('settings.deletion.confirmTitle'),
      text: t('settings.deletion.confirmText', { email }),
      confirmLabel: t('settings.deletion.confirm'),
      destructive: true,
    });
    if (!sure) return;
    await deleteAccount(session);
    showToast(t('settings.deletion.done'));
  }

  return (
    <Screen
      title={t('settings.deletion.title')}
      parent="/settings"
      footer={
        <Button
          kind="destroy"
          label={t('settings.deletion.action')}
          disabled={leftBehind.data?.withoutAdmin.length !== 0}
          onPress={askAndDelete}
        />
      }
    >
      <Loaded query={leftBehind}>{(organizations) => <DeletionNotices {...organizations} />}</Loaded>
      <Section title={t('settings.deletion.goesTitle')}>
        <Text variant="compact">{t('settings.deletion.goes')}</Text>
      </Section>
      <Section title={t('settings.deletion.staysTitle')}>
        <Text variant="compact">{t('settings.deletion.stays')}</Text>
      </Section>
      <Section title={t('settings.deletion.keepCopy')}>
        <RowGroup>
          <DownloadDataRow />
        </RowGroup>
      </Section>
    </Screen>
  );
}
