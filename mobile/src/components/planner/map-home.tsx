import {
  boundsOf,
  drawingExtent,
  haversineM,
  metresPerPoint,
  type LatLon,
  type MapPlan,
} from '@bringsel/core';
import { isEqual, uniqWith } from 'es-toolkit';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMapPreferences, WORLD_VIEW } from '../../lib/maps/map-preferences';
import { MapLayout, MapPin, MapView, type MapHandle, type MapMarker, type MapViewpoint } from '../map';
import { CoordinateSearch, PLACE_ZOOM, useCoordinateSearch } from '../places/coordinate-search';
import { SEARCH_TYPE_ICONS } from '../training/search-type-icons';
import { Button, IconButton, Inline, Loaded, PagedRows, Row, RowGroup, Screen, Text } from '../ui';
import { NewPlanSheet } from './new-plan-sheet';
import { PlanRow } from './plan-row';
import { usePlanActions } from './use-plan-actions';
import { usePlans } from './use-plans';

const MOST_PINNED_PLANS = 25;
const PIN_ROOM = 72;

function planMarker(plan: MapPlan): MapMarker | [] {
  const bounds = boundsOf([drawingExtent(plan)]);
  if (!bounds) return [];
  return {
    id: plan.id,
    at: { lat: (bounds[1] + bounds[3]) / 2, lon: (bounds[0] + bounds[2]) / 2 },
    label: plan.name,
    view: <MapPin icon={SEARCH_TYPE_ICONS[plan.searchType]} tone="accent" caption={plan.name} />,
    onPress: () => router.push(`/plans/${plan.id}`),
  };
}

/** Of the plans on one spot, the last edited gets the pin. */
function uncrowded(pins: MapMarker[], view: MapViewpoint | null) {
  const roomM = view ? PIN_ROOM * metresPerPoint(view.center.lat, view.zoom) : 0;
  return uniqWith(pins, (one, other) => haversineM(one.at, other.at) < roomM);
}

export function MapHome() {
  const { t } = useTranslation();
  const plans = usePlans();
  const { createFromGpx } = usePlanActions();
  const map = useRef<MapHandle>(null);
  const [view, setView] = useState<MapViewpoint | null>(null);
  const search = useCoordinateSearch(map);
  const [starting, setStarting] = useState<Partial<MapPlan> | null>(null);
  const neverMoved = useMapPreferences(({ lastView }) => isEqual(lastView, WORLD_VIEW));
  const pins = useMemo(
    () => (plans.data ?? []).slice(0, MOST_PINNED_PLANS).flatMap(planMarker),
    [plans.data],
  );

  const start = (at?: LatLon) =>
    setStarting(
      at ? { view: { center: at, zoom: PLACE_ZOOM }, points: [{ ...at, label: '', icon: 'pin' }] } : { view },
    );
  const openOfflineMaps = () => router.push('/offline-maps');

  return (
    <Screen
      title={t('nav.map')}
      layout="fill"
      actions={<IconButton icon={HardDriveDownload} label={t('nav.offlineMaps')} onPress={openOfflineMaps} />}
    >
      <MapLayout
        label={t('planner.plans')}
        maxShare={0.34}
        top={
          <CoordinateSearch
            search={search}
            action={{ icon: PencilRuler, label: t('planner.startHere'), onPress: start }}
          />
        }
        map={
          <MapView
            ref={map}
            showsCenter
            fit={neverMoved ? plans.data?.slice(0, MOST_PINNED_PLANS).flatMap(drawingExtent) : null}
            markers={[...uncrowded(pins, view), ...search.markers]}
            onViewChange={setView}
          />
        }
      >
        <Inline>
          <Text variant="heading" role="heading" aria-level={2} grow>
            {t('planner.plans')}
          </Text>
          <Button icon={PencilRuler} label={t('planner.addFirst')} onPress={() => start()} />
        </Inline>
        <Loaded query={plans}>
          {(all) =>
            all.length > 0 ? (
              <PagedRows items={all}>{(plan) => <PlanRow key={plan.id} plan={plan} />}</PagedRows>
            ) : (
              <Text variant="compact" tone="muted">
                {t('planner.empty')}. {t('planner.emptyHint')}
              </Text>
            )
          }
        </Loaded>
        <RowGroup>
          <Row
            icon={HardDriveDownload}
            title={t('nav.offlineMaps')}
            subtitle={t('planner.offlineHint')}
            onPress={openOfflineMaps}
          />
          <Row
            icon={FileUp}
            title={t('planner.import')}
            subtitle={t('planner.importHint')}
            onPress={createFromGpx}
          />
        </RowGroup>
      </MapLayout>
      {starting && <NewPlanSheet start={starting} onClose={() => setStarting(null)} />}
    </Screen>
  );
}
