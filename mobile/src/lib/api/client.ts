import { Refusal, refusalSchema } from '@bringsel/core';
import axios, { isAxiosError, isCancel, type AxiosInstance } from 'axios';
import i18next from 'i18next';

const TIMEOUT_MS = 30_000;

export type Api = AxiosInstance;

export const isOffline = (error: unknown) => error instanceof Refusal && error.code === 'offline';
export const isSignedOut = (error: unknown) => error instanceof Refusal && error.code === 'signed_out';

/** The server has answered no, and would again. */
export const isFinalRefusal = (error: unknown): error is Refusal =>
  error instanceof Refusal &&
  error.status >= 400 &&
  error.status < 500 &&
  ![401, 408, 429].includes(error.status);

/** Every failed call rejects with a `Refusal`: the server's own, or `offline`. */
export function createApi(serverUrl: string, credentials?: { token: string; onSignedOut(): void }): Api {
  const api = axios.create({ baseURL: serverUrl, timeout: TIMEOUT_MS, allowAbsoluteUrls: false });
  api.interceptors.request.use((request) => {
    if (credentials) request.headers.setAuthorization(`Bearer ${credentials.token}`);
    request.headers.set('Accept-Language', i18next.language);
    return request;
  });
  api.interceptors.response.use(undefined, (error: unknown) => {
    if (!isAxiosError(error) || isCancel(error as unknown)) throw error;
    const refusal = refusalFrom(error.response);
    if (isSignedOut(refusal)) credentials?.onSignedOut();
    throw refusal;
  });
  return api;
}

function refusalFrom(response?: { status: number; data: unknown }): Refusal {
  const body = refusalSchema.safeParse(jsonOf(response?.data)).data;
  // A proxy's error page or a hotspot's login page is no answer from our server.
  if (!response || !body) return new Refusal('offline', 'The server cannot be reached.', { status: 0 });
  return new Refusal(body.code, body.message, { status: response.status, details: body.details });
}

/** A call that asked for bytes gets its refusal as bytes too. */
function jsonOf(data: unknown): unknown {
  if (!(data instanceof ArrayBuffer || data instanceof Uint8Array)) return data;
  try {
    return JSON.parse(new TextDecoder().decode(data));
  } catch {
    return null;
  }
}
