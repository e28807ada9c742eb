import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ConfirmEmailCard } from '../../../src/components/auth/confirm-email-card';
import { HeroCard } from '../../../src/components/home/hero-card';
import { SyncSummary } from '../../../src/components/sync/sync-summary';
import { Button, Screen } from '../../../src/components/ui';

export default function HomeScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('nav.home')}>
      <HeroCard eyebrow={t('common.today')} title={t('dogs.empty')} text={t('dogs.emptyHint')}>
        <Button label={t('dogs.addFirst')} onPress={() => router.push('/dogs/new')} />
      </HeroCard>
      <SyncSummary urgentOnly />
      <ConfirmEmailCard />
    </Screen>
  );
}
