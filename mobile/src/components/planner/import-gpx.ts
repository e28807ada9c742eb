import { addGpxToDrawing, hasGarbledNames, outlineOf, type Drawing } from '@bringsel/core';
import i18next from 'i18next';
import { pickGpx } from '../../lib/gpx';
import { describeCounts } from './describe-shapes';

/** Lets the user choose a file and adds it to the drawing. `summary` says what became of it. Null if they cancel. */
export async function importGpx(into: Drawing) {
  const { t } = i18next;
  const gpx = await pickGpx();
  if (!gpx) return null;
  const { drawing, added, tangled } = addGpxToDrawing(into, gpx, t('planner.kinds.areas'));
  const counts = describeCounts((wanted) => added.filter(({ kind }) => kind === wanted).length);
  const sentences = [
    t('planner.imported', { counts }),
    tangled > 0 && t('planner.importedTangled', { count: tangled }),
    gpx.unreadablePoints > 0 && t('planner.importedUnreadable', { count: gpx.unreadablePoints }),
    hasGarbledNames(gpx) && t('gpx.garbled'),
  ];
  return {
    name: gpx.name,
    drawing,
    extent: added.flatMap(outlineOf),
    summary: sentences.filter(Boolean).join(' '),
  };
}
