import { router } from 'expo-router';
import { create } from 'zustand';
import { reportFault } from '../../../lib/crash-reports';
import { pickGpx, type PickedGpx } from '../../../lib/gpx';
import { planImport, type TrackToImport } from '../../../lib/gpx/import-tracks';
import type { AppSession } from '../../../lib/session/app-session';

export type ReadFile = { gpx: PickedGpx; tracks: TrackToImport[] };

type ChosenFile =
  | { step: 'none' }
  | { step: 'reading'; share: number }
  | { step: 'failed'; error: unknown }
  | ({ step: 'read' } & ReadFile);

/** The picker opens from the list, before the import screen exists, so the file is kept outside both. */
export const useChosenFile = create<ChosenFile>(() => ({ step: 'none' }));

let reading = new AbortController();

export function forgetFile() {
  reading.abort();
  useChosenFile.setState({ step: 'none' }, true);
}

/** Opens the file picker, and the import screen once a file is chosen. */
export async function chooseFile(session: AppSession) {
  reading.abort();
  const { signal } = (reading = new AbortController());
  function show(state: ChosenFile) {
    if (signal.aborted) return;
    if (useChosenFile.getState().step === 'none') router.navigate('/tracks/import');
    useChosenFile.setState(state, true);
  }

  try {
    const gpx = await pickGpx({ signal, onProgress: (share) => show({ step: 'reading', share }) });
    if (gpx) show({ step: 'read', gpx, tracks: await planImport(session, gpx) });
  } catch (error) {
    if (!signal.aborted) reportFault(error);
    show({ step: 'failed', error });
  }
}
