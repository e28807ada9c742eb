import type { Account } from '@bringsel/core';
import { router } from 'expo-router';
import { feelSuccess } from '../../lib/haptics';
import { usePreferences } from '../../lib/preferences';
import { loadIdentity, publishIdentity } from '../../lib/session/identity';
import { rememberAccount } from '../../lib/session/lifecycle';
import { useSessionState } from '../../lib/session/state';

export const switchOrganization = (activeOrgId: string) => usePreferences.setState({ activeOrgId });

/** Founds or joins by a call to the server, and opens the Team screen once the organization is on the device. */
export async function enterOrganization(path: string, request: object) {
  const { api, sync, store } = useSessionState.getState().session!;
  const { data } = await api.post<{ orgId: string }>(path, request);
  // Joining can confirm the account's address.
  const { data: account } = await api.get<Account>('/api/account');
  await rememberAccount(account);
  await sync.syncNow();
  publishIdentity(await loadIdentity(store, account));
  switchOrganization(data.orgId);
  feelSuccess();
  router.dismissTo('/team');
}
