import Constants from 'expo-constants';
import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { PagerRow } from '../../../src/components/alerts/pager-row';
import { confirmSignOut } from '../../../src/components/auth/confirm-sign-out';
import { AccountSection } from '../../../src/components/settings/account-section';
import { DisplaySection } from '../../../src/components/settings/display-section';
import { DownloadDataRow } from '../../../src/components/settings/download-data-row';
import { SyncRow } from '../../../src/components/settings/sync-row';
import { OrganizationRows } from '../../../src/components/team/organization-rows';
import { TrackersRow } from '../../../src/components/trackers/trackers-row';
import { Button, Row, RowGroup, Screen, Section, Text } from '../../../src/components/ui';
import { joinParts } from '../../../src/lib/format';
import { useSession } from '../../../src/lib/session/hooks';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const session = useSession();
  return (
    <Screen title={t('nav.settings')}>
      <AccountSection />
      <Section title={t('recordTypes.organization')}>
        <OrganizationRows />
      </Section>
      <Section title={t('settings.inTheField')}>
        <RowGroup>
          <TrackersRow />
          <PagerRow />
        </RowGroup>
      </Section>
      <DisplaySection />
      <Section title={t('settings.data')}>
        <RowGroup>
          <SyncRow />
          <DownloadDataRow />
          <Row
            icon={Trash}
            tone="danger"
            title={t('settings.deletion.title')}
            onPress={() => router.push('/settings/delete-account')}
          />
        </RowGroup>
      </Section>
      <Button kind="plain" icon={LogOut} label={t('auth.signOut')} onPress={() => confirmSignOut(session)} />
      <Text variant="note" tone="muted" centered selectable>
        {joinParts(
          t('settings.version', { version: Constants.expoConfig?.version }),
          new URL(session.serverUrl).host,
        )}
      </Text>
    </Screen>
  );
}
