import type { Session } from '@bringsel/core';
import { isEqual } from 'es-toolkit';

export type News = 'calledOff' | 'onAgain' | 'moved';

/** What someone who counts on `known` must be told. `current` is null for a deleted session. */
export function newsBetween(known: Session, current: Session | null, now: number): News | null {
  if (known.end <= now) return null;
  if (!current || current.cancelled) return known.cancelled ? null : 'calledOff';
  if (known.cancelled) return 'onAgain';
  // Naming a meeting point for the first time moves nobody.
  const placeChanged = (['place', 'meetingPoint'] as const).some(
    (field) => known[field] && !isEqual(known[field], current[field]),
  );
  return placeChanged || known.start !== current.start ? 'moved' : null;
}
