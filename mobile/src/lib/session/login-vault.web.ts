import type * as Native from './login-vault';

const KEY = 'bringsel.login';

/** Browsers have no keychain. The content security policy keeps foreign scripts away from local storage. */
export const loginVault: typeof Native.loginVault = {
  read: async () => localStorage.getItem(KEY),
  async write(login) {
    localStorage.setItem(KEY, login);
    // Asks the browser not to evict unsent work when the disk runs low.
    void navigator.storage.persist();
  },
  clear: async () => localStorage.removeItem(KEY),
};
