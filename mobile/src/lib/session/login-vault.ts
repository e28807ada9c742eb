import * as SecureStore from 'expo-secure-store';

const KEY = 'bringsel.login';
// The location task must read the token while the phone is locked in a pocket.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const loginVault = {
  read: () => SecureStore.getItemAsync(KEY, options),
  write: (login: string) => SecureStore.setItemAsync(KEY, login, options),
  clear: () => SecureStore.deleteItemAsync(KEY, options),
};
