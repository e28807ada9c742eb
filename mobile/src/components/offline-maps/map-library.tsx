import type { Bounds } from '@bringsel/core';
import { sumBy } from 'es-toolkit';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { pickAndImportMap, useRunningImport } from '../../lib/maps/actions';
import type { StoredMap } from '../../lib/maps/stored-maps';
import { useSession } from '../../lib/session/hooks';
import { useFormat } from '../../lib/use-format';
import { corner, themedStyles } from '../../theme';
import { PremiumTag } from '../billing/premium-tag';
import { cornersOf, MapGrip, MapView, type MapMarker } from '../map';
import { EmptyView, Notice, Row, RowGroup, Section, showToast, Text } from '../ui';
import { AreasElsewhere } from './areas-elsewhere';
import { WorkingBar } from './map-state';
import { StoredMapRow } from './stored-map-row';
import { useMayAddArea } from './use-may-add-area';
import { useOutlines } from './use-outlines';

const OVERVIEW_HEIGHT = 220;

/** Outlines shrink to nothing in a view that holds them all. */
const areFarApart = (boxes: Bounds[]) =>
  boxes.some(([west, south, east]) =>
    boxes.some((other) => Math.hypot(other[0] - west, other[1] - south) > 30 * (east - west)),
  );

const dotFor = ({ id, name, bbox }: StoredMap): MapMarker => ({
  id,
  label: name,
  at: cornersOf(bbox)[0]!,
  view: <MapGrip minor selected />,
});

export function MapLibrary({ maps }: { maps: StoredMap[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const boxes = maps.map(({ bbox }) => bbox);
  const outlines = useOutlines(boxes);
  return (
    <>
      {maps.length === 0 ? (
        <EmptyView icon={MapIcon} title={t('offlineMaps.empty')} text={t('offlineMaps.emptyHint')} />
      ) : (
        <>
          <MapView
            interactive={false}
            label={t('offlineMaps.outlines')}
            fit={boxes.flatMap(cornersOf)}
            overlays={outlines}
            markers={areFarApart(boxes) ? maps.map(dotFor) : undefined}
            style={styles.overview}
          />
          <Section title={t('offlineMaps.here')}>
            <RowGroup>
              {maps.map((map) => (
                <StoredMapRow key={map.id} map={map} />
              ))}
            </RowGroup>
            <Text variant="note" tone="muted">
              {t('offlineMaps.total', {
                size: format.bytes(
                  sumBy(maps, ({ status, sizeBytes }) => (status === 'failed' ? 0 : sizeBytes)),
                ),
              })}
            </Text>
          </Section>
        </>
      )}
      <WaysToAdd />
      <AreasElsewhere />
    </>
  );
}

function WaysToAdd() {
  const { t } = useTranslation();
  const session = useSession();
  const gate = useMayAddArea();
  const { running } = useRunningImport();

  async function importFile() {
    const id = await pickAndImportMap(session);
    if (id) showToast(t('offlineMaps.importDone'));
  }

  return (
    <>
      {running && (
        <Notice
          title={t('offlineMaps.importing', { name: running.name })}
          icon={FileUp}
          action={{ label: t('common.cancel'), onPress: running.cancel }}
        >
          <WorkingBar mapId={running.id} label={t('offlineMaps.importing', { name: running.name })} />
        </Notice>
      )}
      <RowGroup>
        <Row
          icon={Download}
          title={t('offlineMaps.add')}
          subtitle={t('offlineMaps.addHint')}
          tag={gate.isFurther && <PremiumTag />}
          onPress={async () => (await gate.ask()) && router.push('/offline-maps/new')}
        />
        <Row
          icon={FileUp}
          title={t('offlineMaps.import')}
          subtitle={t('offlineMaps.importHint')}
          disabled={!!running}
          onPress={importFile}
        />
      </RowGroup>
    </>
  );
}

const useStyles = themedStyles((color) => ({
  overview: {
    height: OVERVIEW_HEIGHT,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: color.divider,
  },
}));
