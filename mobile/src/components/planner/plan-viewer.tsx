import { drawingExtent, outlineOf, patternOf, shapeAt, type MapPlan, type ShapeKey } from '@bringsel/core';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../lib/format';
import { useNameOf } from '../../lib/team/use-people';
import { useFormat } from '../../lib/use-format';
import { MapLayout, MapView, type MapHandle } from '../map';
import { CoordinateLine } from '../places/coordinate-line';
import { CoordinateSearch, useCoordinateSearch } from '../places/coordinate-search';
import { Screen, Text } from '../ui';
import { useBackKey } from '../ui/use-back-key';
import { describePattern, describePatternLines, describeShape, shapeName } from './describe-shapes';
import { pressedShape, useDrawingOnMap } from './drawing-overlays';
import { PanelHead } from './editor/panel-head';
import { PlanContents } from './plan-contents';
import { pointMarker } from './point-markers';

/** A teammate's plan. Looking at it, patterns included, is free. */
export function PlanViewer({ plan }: { plan: MapPlan }) {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useNameOf();
  const map = useRef<MapHandle>(null);
  const search = useCoordinateSearch(map);
  const [sourceId, setSourceId] = useState(plan.mapId);
  const [key, select] = useState<ShapeKey | null>(null);
  const selected = key && shapeAt(plan, key);
  const { overlays, markers } = useDrawingOnMap(plan, { selected, onSelect: select });
  const selectedPin = selected?.kind === 'points' ? [pointMarker('selected', selected.shape, true)] : [];
  const pattern = selected?.kind === 'areas' && patternOf(plan, selected.shape);
  useBackKey(() => select(null), !!selected);

  return (
    <Screen title={plan.name} parent="/map" layout="fill">
      <MapLayout
        label={plan.name}
        maxShare={0.36}
        raiseOn={key}
        top={<CoordinateSearch search={search} />}
        map={
          <MapView
            ref={map}
            showsCenter
            view={drawingExtent(plan).length === 0 ? plan.view : null}
            fit={drawingExtent(plan)}
            sourceId={sourceId}
            onSourceChange={setSourceId}
            overlays={overlays}
            markers={[...markers, ...selectedPin, ...search.markers]}
            onPress={(_at, hit) => select(pressedShape(hit))}
          />
        }
      >
        {selected ? (
          <>
            <PanelHead
              title={shapeName(selected)}
              detail={describeShape(selected, format)}
              close={{ label: t('common.close'), onPress: () => select(null) }}
            />
            {pattern && (
              <Text variant="compact">
                {joinParts(
                  describePattern(pattern),
                  describePatternLines(outlineOf(selected), pattern, format),
                )}
              </Text>
            )}
            {selected.kind === 'points' && <CoordinateLine at={selected.shape} />}
            {selected.kind === 'circles' && <CoordinateLine at={selected.shape.center} />}
          </>
        ) : (
          <PlanContents
            plan={plan}
            hint={t('planner.sharedBy', { name: nameOf(plan.ownerId) })}
            onFit={(extent) => map.current?.fit(extent)}
            onSelect={(placed) => {
              select(placed);
              map.current?.fit(outlineOf(placed));
            }}
          />
        )}
      </MapLayout>
    </Screen>
  );
}
