import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useEffectEvent } from 'react';

let missionInFront: string | null = null;

/** Shows a log entry, team or member on the command map, which it opens unless that is in front. */
export function showOnMap({ missionId, id }: { missionId: string; id: string }) {
  if (missionInFront === missionId) router.setParams({ show: id });
  else router.push(`/missions/${missionId}/map?show=${id}`);
}

export function useShowRequests(missionId: string, isReady: boolean, onShow: (id: string) => void) {
  const { show } = useLocalSearchParams<{ show?: string }>();
  useFocusEffect(
    useCallback(() => {
      missionInFront = missionId;
      return () => void (missionInFront = null);
    }, [missionId]),
  );
  const showOnce = useEffectEvent((id: string) => {
    onShow(id);
    router.setParams({ show: undefined });
  });
  useEffect(() => void (show && isReady && showOnce(show)), [show, isReady]);
}
