import { EventEmitter } from 'node:events';
import { createStore } from 'zustand/vanilla';

/** An `AuthApi` that lets anyone in as the same user. */
export const fixedUserAuth = (signedIn) => ({
  signUp: async () => signedIn,
  signIn: async () => signedIn,
  verifyCode: async () => signedIn,
  requestCode: async () => {},
  signOut: async () => {},
});

/** A `Realtime` with no socket. The test plays the server through `connect` and `receive`. */
export function memoryRealtime() {
  const events = new EventEmitter().setMaxListeners(0);
  const status = createStore(() => ({ connected: false }));
  return {
    status,
    on(event, listener) {
      events.on(event, listener);
      return () => void events.off(event, listener);
    },
    send: () => status.getState().connected,
    reconnectNow() {},
    close() {
      status.setState({ connected: false });
      events.removeAllListeners();
    },
    connect() {
      status.setState({ connected: true });
      events.emit('ready');
    },
    receive: (event, data = undefined) => events.emit(event, data),
  };
}
