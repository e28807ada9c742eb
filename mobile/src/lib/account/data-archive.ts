import { dayOf } from '../format';

export const DATA_ARCHIVE_PATH = '/api/account/export';

export const dataArchiveOf = (now: number) => ({
  title: `Bringsel ${dayOf(now)}`,
  extension: 'zip',
  mimeType: 'application/zip',
});
