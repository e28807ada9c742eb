import { useTranslation } from 'react-i18next';
import { MapLibrary } from '../../../src/components/offline-maps/map-library';
import { Loaded, Screen } from '../../../src/components/ui';
import { useStoredMaps } from '../../../src/lib/maps/hooks';

export default function OfflineMapsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('nav.offlineMaps')} parent="/map">
      <Loaded query={useStoredMaps()}>{(maps) => <MapLibrary maps={maps} />}</Loaded>
    </Screen>
  );
}
