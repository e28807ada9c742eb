import { cameraToFit, metresPerPoint } from '@bringsel/core';
import { withTimeout } from 'es-toolkit';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { printPage } from '../../lib/print';
import { ThemeContext, themes } from '../../theme';
import { featureCollection, MapView, pointFeature, type MapHandle, type MapOverlay } from '../map';
import { EVENT_LOOKS } from '../missions/log/event-looks';
import { missionPoints } from '../missions/mission-ground';
import { areaOverlays } from '../planner/area-overlays';
import { dotLayers } from '../planner/drawing-overlays';
import { POINT_LOOKS } from '../planner/point-markers';
import { showError, showToast } from '../ui';
import { fineTrack } from './fine-track';
import { assignedAreas, bySpot, missionBounds, placedEntries } from './review-geometry';
import { useReport } from './use-report';
import type { Review } from './use-review';

const PAPER = { width: 960, height: 720 };
const MARGIN = 120;
const CLOSEST_ZOOM = 17;
const DOT_RADIUS = 11;
const MAP_PATIENCE_MS = 45_000;

/** Pins are no part of a snapshot, so entries become dots with the number that they have in the printed log. */
function paperOverlays(
  { mission, assignments, tracks, entries, gaps }: Review,
  pointM: number,
): MapOverlay[] {
  const { color } = themes.day;
  const [outlines, , names] = areaOverlays(assignedAreas(assignments), color);
  const briefed = missionPoints(mission).map((point) =>
    pointFeature(point, { label: point.label, dot: color[POINT_LOOKS[point.icon].tone] }),
  );
  const numbered = bySpot(placedEntries(entries), 2 * DOT_RADIUS * pointM).map((spot) => {
    const { at, entry } = spot.at(-1)!;
    const label = spot.map(({ number }) => number).join(', ');
    return pointFeature(at, { label, dot: color[EVENT_LOOKS[entry.kind].tone] });
  });
  return [
    gaps.overlayIn(color),
    outlines,
    ...tracks.map(({ id, role, drawn }) => fineTrack({ id, role, segments: drawn }, color)),
    names,
    { id: 'places', data: featureCollection(briefed), layers: dotLayers(color) },
    {
      id: 'entries',
      data: featureCollection(numbered),
      layers: [
        {
          type: 'circle',
          paint: {
            'circle-radius': DOT_RADIUS,
            'circle-color': ['get', 'dot'],
            'circle-stroke-color': color.card,
            'circle-stroke-width': 2,
          },
        },
        {
          type: 'symbol',
          layout: { 'text-field': ['get', 'label'], 'text-size': 13, 'text-allow-overlap': true },
          paint: { 'text-color': color.onFill, 'text-halo-color': ['get', 'dot'], 'text-halo-width': 3 },
        },
      ],
    },
  ];
}

function paperView(review: Review) {
  const bounds = missionBounds(review);
  if (!bounds) return null;
  const { center, zoom } = cameraToFit(bounds, PAPER.width - MARGIN, PAPER.height - MARGIN);
  return { center, zoom: Math.min(zoom, CLOSEST_ZOOM) };
}

/** Render it to print. It draws an unseen map of its own, so that the report is the same from a phone at night. */
export function ReportPrinter({ review, onDone }: { review: Review; onDone(): void }) {
  const { t } = useTranslation();
  const map = useRef<MapHandle>(null);
  const report = useReport(review);
  const [view] = useState(() => paperView(review));
  const pointM = view ? metresPerPoint(view.center.lat, view.zoom) : 0;
  const [overlays] = useState(() => paperOverlays(review, pointM));

  const print = useEffectEvent(async () => {
    showToast(t('review.preparing'));
    // The rest of the report is worth having on a device that cannot draw the map, and it says that the map is missing.
    const picture =
      view && (await withTimeout(() => map.current!.snapshot(), MAP_PATIENCE_MS).catch(() => null));
    const leftMeanwhile = view && !map.current;
    if (leftMeanwhile) return;
    const printed = picture && { ...picture, widthM: PAPER.width * pointM };
    await printPage(review.mission.title, report(printed)).catch(showError);
    onDone();
  });
  useEffect(() => void print(), []);

  if (!view) return null;
  return (
    <View aria-hidden style={styles.unseen}>
      <ThemeContext value={themes.day}>
        <MapView ref={map} interactive={false} view={view} overlays={overlays} style={PAPER} />
      </ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  // Android stops drawing a view that is wholly transparent.
  unseen: { position: 'absolute', inset: 0, overflow: 'hidden', opacity: 0.01 },
});
