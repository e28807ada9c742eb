import { Refusal, signedInSchema } from '@bringsel/core';
import type { CodeVerifyRequest, SignedIn, SignInRequest, SignUpRequest } from '@bringsel/core';
import { modelName, osName } from 'expo-device';
import { joinParts } from '../format';
import { createApi } from './client';

export interface AuthApi {
  signUp(request: SignUpRequest): Promise<SignedIn>;
  signIn(request: SignInRequest): Promise<SignedIn>;
  requestCode(email: string): Promise<void>;
  verifyCode(request: CodeVerifyRequest): Promise<SignedIn>;
  signOut(token: string): Promise<void>;
}

export function createAuthApi(serverUrl: string): AuthApi {
  const api = createApi(serverUrl);

  async function enter(path: string, request: object) {
    const { data } = await api.post(path, {
      ...request,
      deviceName: joinParts(modelName, osName).slice(0, 120),
    });
    const signedIn = signedInSchema.safeParse(data).data;
    if (!signedIn) throw new Refusal('not_a_bringsel_server', 'Something else answered at this address.');
    return signedIn;
  }

  return {
    signUp: (request) => enter('/auth/sign-up', request),
    signIn: (request) => enter('/auth/sign-in', request),
    verifyCode: (request) => enter('/auth/code/verify', request),
    requestCode: (email) => api.post('/auth/code/request', { email }),
    signOut: (token) => api.post('/auth/sign-out', {}, { headers: { Authorization: `Bearer ${token}` } }),
  };
}
