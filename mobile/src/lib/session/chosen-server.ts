import type { SignedIn } from '@bringsel/core';
import { usePreferences } from '../preferences';
import { loginVault } from './login-vault';
import { useSessionState } from './state';

export const chosenServerUrl = () =>
  usePreferences.getState().serverUrl ?? useSessionState.getState().services!.defaultServerUrl;

export const authApi = () => useSessionState.getState().services!.createAuthApi(chosenServerUrl());

export async function storeLogin(signedIn: SignedIn) {
  const login = { ...signedIn, serverUrl: chosenServerUrl() };
  await loginVault.write(JSON.stringify(login));
  return login;
}
