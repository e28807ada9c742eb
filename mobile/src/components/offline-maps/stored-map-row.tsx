import { router } from 'expo-router';
import FileImage from 'lucide-react-native/icons/file-image';
import MapIcon from 'lucide-react-native/icons/map';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../lib/format';
import type { StoredMap } from '../../lib/maps/stored-maps';
import { useFormat } from '../../lib/use-format';
import { IconButton, Row } from '../ui';
import { isUnderWay, MapProgress, MapStateTag } from './map-state';
import { useDeleteMap } from './use-delete-map';

export function StoredMapRow({ map }: { map: StoredMap }) {
  const { t } = useTranslation();
  const format = useFormat();
  const cancel = useDeleteMap(map);
  return (
    <Row
      icon={map.area ? MapIcon : FileImage}
      title={map.name}
      subtitle={
        isUnderWay(map)
          ? null
          : joinParts(
              format.bytes(map.sizeBytes),
              map.area ? format.date(map.addedAt) : t('offlineMaps.imported'),
            )
      }
      tag={map.status !== 'downloading' && <MapStateTag map={map} />}
      action={isUnderWay(map) && <IconButton icon={X} label={cancel.label} onPress={cancel.run} />}
      onPress={() => router.push(`/offline-maps/${map.id}`)}
    >
      <MapProgress map={map} />
    </Row>
  );
}
