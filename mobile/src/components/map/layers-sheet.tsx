import { xor } from 'es-toolkit';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import FileImage from 'lucide-react-native/icons/file-image';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import MapIcon from 'lucide-react-native/icons/map';
import Maximize from 'lucide-react-native/icons/maximize';
import { useTranslation } from 'react-i18next';
import { useChosenSource, useStoredMaps } from '../../lib/maps/hooks';
import { useMapPreferences } from '../../lib/maps/map-preferences';
import { Column, Notice, Row, RowGroup, Sheet, ToggleRow } from '../ui';

type Props = {
  /** A plan's own base map. Empty for the user's choice. */
  sourceId?: string;
  onSourceChange?(sourceId: string): void;
  /** Given while the view lies outside every map. */
  onFindDetail?(): void;
  onLeave(): void;
  onClose(): void;
};

export function LayersSheet({ sourceId, onSourceChange, onFindDetail, onLeave, onClose }: Props) {
  const { t } = useTranslation();
  const { source: chosen, sources = [] } = useChosenSource(sourceId);
  const { showsGrid, hiddenMapIds } = useMapPreferences();
  const imports = useStoredMaps().data?.filter(({ area }) => !area) ?? [];

  function choose(id: string) {
    useMapPreferences.setState({ sourceId: id });
    onSourceChange?.(id);
  }

  function openOfflineMaps() {
    onLeave();
    onClose();
    router.navigate('/offline-maps');
  }

  return (
    <Sheet title={t('maps.layers')} onClose={onClose}>
      {sources.length === 0 ? (
        <Notice text={t('maps.noSources')} />
      ) : (
        <Column role="radiogroup" aria-label={t('maps.baseMap')}>
          <RowGroup>
            {sources.map(({ id, name, attribution }) => (
              <Row
                key={id}
                role="radio"
                checked={id === chosen?.id}
                icon={MapIcon}
                title={name}
                subtitle={attribution}
                onPress={() => choose(id)}
              />
            ))}
          </RowGroup>
        </Column>
      )}
      <RowGroup>
        {onFindDetail && (
          <Row
            icon={Maximize}
            title={t('maps.findDetail')}
            onPress={() => {
              onFindDetail();
              onClose();
            }}
          />
        )}
        <ToggleRow
          icon={Grid3x3}
          title={t('maps.grid')}
          value={showsGrid}
          onChange={(shown) => useMapPreferences.setState({ showsGrid: shown })}
        />
        {imports.map(({ id, name }) => (
          <ToggleRow
            key={id}
            icon={FileImage}
            title={name}
            subtitle={t('offlineMaps.imported')}
            value={!hiddenMapIds.includes(id)}
            onChange={() => useMapPreferences.setState({ hiddenMapIds: xor(hiddenMapIds, [id]) })}
          />
        ))}
        <Row
          icon={Download}
          title={t('nav.offlineMaps')}
          subtitle={t('maps.offlineHint')}
          onPress={openOfflineMaps}
        />
      </RowGroup>
    </Sheet>
  );
}
