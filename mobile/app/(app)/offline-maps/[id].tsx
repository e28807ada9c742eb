import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StoredMapDetail } from '../../../src/components/offline-maps/stored-map-detail';
import { Loaded, Screen } from '../../../src/components/ui';
import { useStoredMaps } from '../../../src/lib/maps/hooks';

export default function OfflineMapScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const stored = useStoredMaps();
  const map = stored.data?.find((candidate) => candidate.id === id);
  if (map) return <StoredMapDetail map={map} />;
  return (
    <Screen title={t('nav.offlineMaps')} parent="/offline-maps">
      <Loaded query={{ ...stored, data: stored.data && null }}>{() => null}</Loaded>
    </Screen>
  );
}
