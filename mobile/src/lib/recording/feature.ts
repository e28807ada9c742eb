import i18next from 'i18next';
import { reportFault } from '../crash-reports';
import { notifyNow } from '../notifications';
import type { DeviceFeature } from '../session/app-session';
import { describeSaveProblem } from './describe-problem';
import { recorderOf } from './recorders';
import { recordingTables } from './tables';

export const recordingFeature: DeviceFeature = {
  ...recordingTables,
  start(session) {
    const recorder = recorderOf(session);
    recorder.open().catch(reportFault);
    // The phone is probably in a pocket.
    const unsubscribe = recorder.state.subscribe(({ problem }, before) => {
      if (!problem || before.problem) return;
      const words = { title: i18next.t('recording.notSaving'), body: describeSaveProblem(problem) };
      notifyNow({ id: 'recording-problem', href: '/record', ...words }).catch(reportFault);
    });
    return () => {
      unsubscribe();
      return recorder.close().catch(reportFault);
    };
  },
  holdsUnsentWork: async ({ store }) => (await store.sql.all('select 1 from recording')).length > 0,
};
