import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { AreaPicker } from '../../../src/components/offline-maps/area-picker';
import { EmptyView, goBack, Loaded, Screen } from '../../../src/components/ui';
import { useChosenSource, useStoredMaps } from '../../../src/lib/maps/hooks';

export default function NewOfflineAreaScreen() {
  const { t } = useTranslation();
  const sources = useChosenSource().sources?.filter(({ downloadable }) => downloadable);
  const stored = useStoredMaps();
  return (
    <Screen title={t('offlineMaps.add')} parent="/offline-maps" layout="fill">
      <Loaded query={{ ...stored, data: sources && stored.data }}>
        {(maps) =>
          sources?.length ? (
            <AreaPicker
              sources={sources}
              suggestedName={t('offlineMaps.numbered', { number: maps.length + 1 })}
            />
          ) : (
            <EmptyView
              icon={MapIcon}
              title={t('offlineMaps.nothingToDownload')}
              text={t('offlineMaps.nothingToDownloadHint')}
              action={{
                label: t('offlineMaps.backToList'),
                kind: 'plain',
                onPress: () => goBack('/offline-maps'),
              }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
