import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import type { AppSession } from './app-session';

/** Syncs whenever there is reason to: the socket's word, a returning network or a returning user. Nothing polls. */
export function keepInTouch({ sync, realtime }: AppSession) {
  const syncNow = () => void sync.syncNow();
  const wake = () => {
    realtime.reconnectNow();
    syncNow();
  };
  realtime.on('ready', syncNow);
  realtime.on('sync.changed', syncNow);
  const subscriptions = [
    addNetworkStateListener(({ isConnected }) => isConnected && wake()),
    AppState.addEventListener('change', (state) => state === 'active' && wake()),
  ];
  sync.start();

  return async () => {
    subscriptions.forEach((subscription) => subscription.remove());
    realtime.close();
    await sync.stop();
  };
}
