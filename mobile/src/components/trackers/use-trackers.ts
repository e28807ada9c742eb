import Bluetooth from 'lucide-react-native/icons/bluetooth';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { useRecords } from '../../lib/db/hooks';
import { useSession } from '../../lib/session/hooks';
import { bluetoothOf } from '../../lib/trackers/tracker-source';
import { isInReach } from '../../lib/trackers/worn-trackers';

export const TRACKER_ICONS = { bluetooth: Bluetooth, network: RadioTower };

export const useTrackers = () => useRecords('tracker', { orderBy: 'name' });

export const useBluetooth = () => bluetoothOf(useSession());

/** Those that this device can record with. */
export function useUsableTrackers() {
  const session = useSession();
  return useTrackers().data?.filter((tracker) => isInReach(session, tracker)) ?? [];
}
