import Bluetooth from 'lucide-react-native/icons/bluetooth';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { useRecords } from '../../lib/db/hooks';
import { useSession } from '../../lib/session/hooks';
import { bluetoothOf } from '../../lib/trackers/tracker-source';

export const TRACKER_ICONS = { bluetooth: Bluetooth, network: RadioTower };

export const useTrackers = () => useRecords('tracker', { orderBy: 'name' });

export const useBluetooth = () => bluetoothOf(useSession());

/** Those that this device can record with. */
export function useUsableTrackers() {
  const { isSupported } = useBluetooth();
  return useTrackers().data?.filter(({ kind }) => kind === 'network' || isSupported) ?? [];
}
