import type { AppSession } from '../session/app-session';

/** The bytes of a part are valid until the next one is fetched. */
export const partFetcher =
  ({ api }: AppSession) =>
  async (path: string, limits: { timeout: number; signal: AbortSignal }) =>
    new Uint8Array((await api.get<ArrayBuffer>(path, { ...limits, responseType: 'arraybuffer' })).data);
