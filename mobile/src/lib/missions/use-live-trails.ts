import { useFocusEffect } from 'expo-router';
import { startTransition, useCallback, useMemo, useState } from 'react';
import { reportFault } from '../crash-reports';
import { useSession } from '../session/hooks';
import { LiveTrails } from './live-trails';
import type { Trail } from './trail';

/** Follows the mission's positions for as long as the screen is in front. Undefined while they load. */
export function useLiveTrails(missionId: string) {
  const session = useSession();
  const [trails, setTrails] = useState<Trail[]>();
  const live = useMemo(
    // As a transition, drawing many teams gives way to a press or a key.
    () => new LiveTrails(session, missionId, (next) => startTransition(() => setTrails(next)), reportFault),
    [session, missionId],
  );
  useFocusEffect(useCallback(() => live.follow(), [live]));
  return trails;
}
