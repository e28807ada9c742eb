import { loadActor, userSchema, type Account } from '@bringsel/core';
import { isEqual, omit } from 'es-toolkit';
import { reportFault } from '../crash-reports';
import type { LocalStore } from '../db/store';
import { currentLanguage } from '../i18n';
import { usePreferences } from '../preferences';
import { useSessionState, type Identity } from './state';

export const loadIdentity = (store: LocalStore, account: Account): Promise<Identity> =>
  store.transact(async (records) => {
    const actor = await loadActor(account.id, records);
    const organizations = await records.list('organization', {
      where: { id: { in: [...actor.keys.keys()] } },
      orderBy: 'name',
    });
    // Until the first sync, the sign-in's answer stands in for the profile.
    const profile = (await records.get('user', account.id)) ?? {
      ...account,
      language: currentLanguage(),
      createdAt: 0,
      updatedAt: 0,
    };
    return {
      actor,
      profile: userSchema.parse(profile),
      organizations: organizations.map((organization) => omit(organization, ['syncState'])),
    };
  });

/** Parts that did not change keep their reference, so that screens which use them do not render again. */
export function publishIdentity(next: Identity) {
  const { identity } = useSessionState.getState();
  const part = <Name extends keyof Identity>(name: Name) =>
    identity && isEqual(identity[name], next[name]) ? identity[name] : next[name];
  useSessionState.setState({
    identity: { profile: part('profile'), actor: part('actor'), organizations: part('organizations') },
  });
  usePreferences.setState({ language: next.profile.language });
}

export const followIdentity = (store: LocalStore, account: Account) =>
  store.onChange((topics) => {
    if (['user', 'membership', 'organization'].some((type) => topics.has(type))) {
      loadIdentity(store, account).then(publishIdentity, reportFault);
    }
  });
