import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { reportFault } from '../crash-reports';
import { currentSession } from '../session/state';
import { overdueTimersWaiter } from './overdue-timers';
import { fixesOf, LOCATION_TASK, stopLocationTask } from './phone-source';
import { recorderOf } from './recorders';

const waitForOverdueTimers = overdueTimersWaiter();

/** Android runs each delivery as a job, and from version 16 rations their time. So this never waits for the network. */
async function deliver(locations: LocationObject[]) {
  const session = await currentSession();
  const wanted = session && (await recorderOf(session).wakeWith(fixesOf(session, locations)));
  // The system keeps a task across restarts, also one whose recording has ended.
  await (wanted ? waitForOverdueTimers() : stopLocationTask());
}

// An error here means "no position just now", and the system goes on trying.
defineTask<{ locations?: LocationObject[] } | null>(LOCATION_TASK, async ({ data }) => {
  if (data?.locations?.length) await deliver(data.locations).catch(reportFault);
});
