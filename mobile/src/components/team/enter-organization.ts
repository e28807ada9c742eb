import { router } from 'expo-router';
import { feelSuccess } from '../../lib/haptics';
import { usePreferences } from '../../lib/preferences';
import { loadIdentity, publishIdentity } from '../../lib/session/identity';
import { useSessionState } from '../../lib/session/state';

export const switchOrganization = (activeOrgId: string) => usePreferences.setState({ activeOrgId });

/** Founds or joins by a call to the server, and opens the Team screen once the organization is on the device. */
export async function enterOrganization(path: string, request: object) {
  const { session, account } = useSessionState.getState();
  const { api, sync, store } = session!;
  const { data } = await api.post<{ orgId: string }>(path, request);
  await sync.syncNow();
  publishIdentity(await loadIdentity(store, account!));
  switchOrganization(data.orgId);
  feelSuccess();
  router.dismissTo('/team');
}
