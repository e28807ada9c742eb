import { useSharing } from '../../../lib/missions/use-sharing';
import { useRecorder } from '../../../lib/recording';
import { useSession } from '../../../lib/session/hooks';

const FRESH_FIX_MS = 120_000;

/** Tells where the user is and for which assignment, to fill in a log entry. Empty unless they share their position. */
export function useWhereabouts(missionId: string) {
  const { store } = useSession();
  const recorder = useRecorder();
  const sharing = useSharing();
  return () => {
    if (sharing?.missionId !== missionId) return {};
    const { fix } = recorder.state.getState().phone;
    const at = fix && store.now() - fix.t < FRESH_FIX_MS ? { lat: fix.lat, lon: fix.lon } : null;
    return { at, assignmentId: sharing.assignmentId };
  };
}
