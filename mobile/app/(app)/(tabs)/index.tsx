import { useTranslation } from 'react-i18next';
import { ConfirmEmailCard } from '../../../src/components/auth/confirm-email-card';
import { HomeHero } from '../../../src/components/home/home-hero';
import { LatestTracks } from '../../../src/components/home/latest-tracks';
import { TeamShortcuts } from '../../../src/components/home/team-shortcuts';
import { NewFeedback } from '../../../src/components/programs/new-feedback';
import { DueReminders } from '../../../src/components/reminders/due-reminders';
import { SyncSummary } from '../../../src/components/sync/sync-summary';
import { Screen } from '../../../src/components/ui';

export default function HomeScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('nav.home')}>
      <HomeHero />
      <SyncSummary urgentOnly />
      <ConfirmEmailCard />
      <NewFeedback />
      <DueReminders />
      <TeamShortcuts />
      <LatestTracks />
    </Screen>
  );
}
