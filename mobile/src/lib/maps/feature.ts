import { reportFault } from '../crash-reports';
import type { AppSession, DeviceFeature } from '../session/app-session';
import { createDownloads, type Downloads } from './downloads';
import { mapFolderOf } from './map-files';
import { useMapPreferences } from './map-preferences';
import { refreshMapSources } from './sources';
import { listStoredMaps, storedMapTables } from './stored-maps';

const running = new WeakMap<AppSession, Downloads>();

export const downloadsOf = (session: AppSession) => running.get(session)!;

/** An import that the app did not survive leaves its file behind. */
async function removeStrayFiles({ store, storageId }: AppSession) {
  const folder = mapFolderOf(storageId);
  const present = await folder.list();
  const listed = new Set((await listStoredMaps(store)).map(({ fileName }) => fileName));
  for (const fileName of present) if (!listed.has(fileName)) await folder.remove(fileName);
}

export const mapsFeature: DeviceFeature = {
  ...storedMapTables,
  start(session) {
    const downloads = createDownloads(session, mapFolderOf(session.storageId));
    const closing = new AbortController();
    running.set(session, downloads);
    const catchUp = () => {
      void downloads.run();
      refreshMapSources(session, closing.signal).catch(
        (error) => closing.signal.aborted || reportFault(error),
      );
    };
    session.realtime.on('ready', catchUp);
    catchUp();
    const sweep = removeStrayFiles(session).catch(reportFault);
    return () => {
      closing.abort();
      return Promise.all([downloads.stop(), sweep]);
    };
  },
  async erase({ storageId }) {
    const folder = mapFolderOf(storageId);
    for (const fileName of await folder.list()) await folder.remove(fileName);
    useMapPreferences.setState(useMapPreferences.getInitialState());
  },
};
