import type { PlanPattern } from '@bringsel/core';
import { requirePremium } from '../billing/entitlements';
import type { Feature } from '../context';

/** Leaves out the area's name, because renaming or reshaping an area is free. */
const settingsOf = ({ kind, directionDeg, spacingM, drawnAt }: PlanPattern) =>
  [kind, directionDeg, spacingM, drawnAt].join();

export const plans: Feature = (_app, { records }) => {
  records.onWrite('mapPlan', async ({ actor, before, after }, { db, now }) => {
    if (!actor || !after) return;
    const stored = before?.patterns.map(settingsOf) ?? [];
    const drawnTimes = after.patterns.flatMap((pattern) => {
      const place = stored.indexOf(settingsOf(pattern));
      if (place < 0) return Math.min(pattern.drawnAt ?? now, now);
      stored.splice(place, 1);
      return [];
    });
    if (drawnTimes.length > 0) await requirePremium(db, actor.userId, Math.max(...drawnTimes));
  });
};
