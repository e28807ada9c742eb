import { refusalSchema } from '@bringsel/core';
import i18next from 'i18next';

/** The text for a refusal's code. Each feature's locale file adds its own under `errors`. */
export function textForCode(code: string, details: object = {}): string | null {
  const key = `errors.${code}` as 'errors.unexpected';
  return i18next.exists(key, { ...details }) ? String(i18next.t(key, { ...details })) : null;
}

const STORAGE_FULL =
  /disk is full|disk I\/O error|SQLITE_FULL|quota|ENOSPC|no space left|(out of|enough) space/i;

export const isStorageFull = (error: unknown) => STORAGE_FULL.test(String(error));

/** The one place where an error becomes words. */
export function describeError(error: unknown): string {
  if (isStorageFull(error)) return i18next.t('errors.storage_full');
  const refusal = refusalSchema.safeParse(error).data;
  return (refusal && textForCode(refusal.code, refusal.details)) ?? i18next.t('errors.unexpected');
}
