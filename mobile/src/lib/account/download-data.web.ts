import { shareFile } from '../files/share-file';
import { DATA_ARCHIVE_PATH, dataArchiveOf } from './data-archive';
import type * as Native from './download-data';

export const downloadData: typeof Native.downloadData = async ({ api, store }, onBytes) => {
  const { data } = await api.get<ArrayBuffer>(DATA_ARCHIVE_PATH, {
    responseType: 'arraybuffer',
    timeout: 0,
    onDownloadProgress: ({ loaded }) => onBytes(loaded),
  });
  await shareFile({ ...dataArchiveOf(store.now()), content: new Uint8Array(data) });
};
