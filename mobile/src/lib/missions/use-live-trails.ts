import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { reportFault } from '../crash-reports';
import { useSession } from '../session/hooks';
import { LiveTrails } from './live-trails';

/** Follows the mission's positions for as long as the screen is in front. */
export function useLiveTrails(missionId: string) {
  const session = useSession();
  const live = useMemo(() => new LiveTrails(session, missionId, reportFault), [session, missionId]);
  useFocusEffect(useCallback(() => live.follow(), [live]));
  return useStore(live.state);
}
