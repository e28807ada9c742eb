import type { Feature } from 'geojson';
import { startTransition, useEffect, useMemo, useRef, useState } from 'react';
import { useTheme, type Colors } from '../../theme';
import { featureCollection, linesFeature, type MapOverlay } from '../map';
import { startSurvey, type Finding, type SurveySettings, type SweptArea } from './ground-survey';

export type { SweptArea };

export const GROUND_LOOKS = {
  covered: { tone: 'good', opacity: 0.45 },
  gaps: { tone: 'danger', opacity: 0.6 },
} as const;

/** A polygon's rings are written like a set of lines. */
function shapeFeature(rings: Finding['shapes'][number], id: string) {
  const lines = linesFeature(rings, { id });
  return { ...lines, geometry: { ...lines.geometry, type: 'Polygon' } } as Feature;
}

/** Shades the ground within half a sweep width of each area's tracks, or the gaps. Memoize `areas`. */
export function useSearchedGround(
  areas: readonly SweptArea[],
  sweepWidthM: number,
  shows: SurveySettings['shows'] = 'covered',
) {
  const { color } = useTheme();
  const survey = useRef<ReturnType<typeof startSurvey>>(null);
  const [last, setLast] = useState<SurveySettings & { findings: ReadonlyMap<string, Finding> }>();

  useEffect(() => {
    survey.current = startSurvey({ sweepWidthM, shows }, (findings) =>
      startTransition(() => setLast({ sweepWidthM, shows, findings })),
    );
    return survey.current.stop;
  }, [sweepWidthM, shows]);
  useEffect(() => survey.current?.follow(areas), [areas, sweepWidthM, shows]);

  // A figure must never stand beside a sweep width that it was not measured with.
  const findings = last?.sweepWidthM === sweepWidthM && last.shows === shows ? last.findings : undefined;

  return useMemo(() => {
    const features = [...(findings ?? [])].flatMap(([id, { shapes }]) =>
      shapes.map((rings) => shapeFeature(rings, id)),
    );
    const { tone, opacity } = GROUND_LOOKS[shows];
    const data = featureCollection(features);
    const overlayIn = (colors: Colors): MapOverlay => ({
      id: shows,
      data,
      layers: [{ type: 'fill', paint: { 'fill-color': colors[tone], 'fill-opacity': opacity } }],
    });
    return {
      overlay: overlayIn(color),
      overlayIn,
      /** Undefined until the area has been measured. */
      percentOf: (id: string) => findings?.get(id)?.coveredPercent,
    };
  }, [findings, shows, color]);
}
