import { reportFault } from '../crash-reports';
import type { DeviceFeature } from '../session/app-session';
import { chunkTables, dropUnlistedPoints, POINTS_UPLOAD } from './chunk-store';
import { uploadPoints } from './transfer';

export const tracksFeature: DeviceFeature = {
  name: 'tracks',
  migrations: [
    chunkTables,
    `update records set body = json_insert(body, '$.heardAt', null) where type = 'track';
     update server_versions set body = json_insert(body, '$.heardAt', null) where type = 'track'`,
  ],
  uploaders: { [POINTS_UPLOAD]: (session, { id }, signal) => uploadPoints(session, id, signal) },
  start({ store }) {
    const sweep = () => void store.transact(dropUnlistedPoints).catch(reportFault);
    sweep();
    return store.onChange((topics) => topics.has('purged') && topics.has('track') && sweep());
  },
};
