import { router } from 'expo-router';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../lib/format';
import { PremiumTag } from '../billing/premium-tag';
import { Row } from '../ui';
import { useTrackers } from './use-trackers';

export function TrackersRow() {
  const { t } = useTranslation();
  const { data: trackers = [] } = useTrackers();
  return (
    <Row
      icon={SatelliteDish}
      title={t('trackers.title')}
      subtitle={joinParts(...trackers.map(({ name }) => name)) || t('trackers.none')}
      tag={<PremiumTag />}
      onPress={() => router.push('/settings/trackers')}
    />
  );
}
