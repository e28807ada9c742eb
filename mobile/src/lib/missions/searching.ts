import type { Assignment } from '@bringsel/core';
import { reportFault } from '../crash-reports';
import { askToNotify } from '../notifications';
import { recorderOf, startRecording, type RecordingPlan } from '../recording';
import type { AppSession } from '../session/app-session';
import { beginSharing, currentSharing } from './sharing';

/** A recording's first fix may be this much older than its start. */
const FIRST_FIX_LEAD_MS = 3_000;

/** Records, links the tracks and shares the position. A recording that is running already is used from now on. */
export async function startSearching(
  session: AppSession,
  missionId: string,
  assignmentId: string | null,
  plan: RecordingPlan,
) {
  const pressedAt = session.store.now();
  const recording = await startRecording(plan);
  if (!recording) return;
  const from = recording.startedAt < pressedAt ? undefined : recording.startedAt - FIRST_FIX_LEAD_MS;
  await session.store.transact(async (records) => {
    await beginSharing(records, { missionId, assignmentId }, recording.tracks, from);
    if (assignmentId)
      await records.save('assignmentStatus', { missionId, assignmentId, status: 'searching' });
  });
  askToNotify().catch(reportFault);
}

/** The team stays on the commander's map on its way back, which no longer counts toward the assignment. */
export const reportDone = (session: AppSession, { id: assignmentId, missionId }: Assignment) =>
  session.store.transact(async (records) => {
    await records.save('assignmentStatus', { missionId, assignmentId, status: 'done' });
    const { recording } = recorderOf(session);
    if (recording && (await currentSharing(records))?.assignmentId === assignmentId)
      await beginSharing(records, { missionId, assignmentId: null }, recording.tracks);
  });
