import type { Track } from '@bringsel/core';
import i18next from 'i18next';
import { requirePremium } from '../billing';
import { reportFault } from '../crash-reports';
import type { AppSession } from '../session/app-session';
import { currentSession } from '../session/state';
import { bluetoothOf } from '../trackers/tracker-source';
import { wornTrackers } from '../trackers/worn-trackers';
import { locationAccess } from './location-access';
import { explain } from './location-prompts';
import { recorderOf } from './recorders';
import type { Recording, RecordingPlan } from './recording';

async function mayLocate(): Promise<boolean> {
  const access = await locationAccess.request();
  if (access !== 'granted') void explain(access);
  return access === 'granted';
}

async function withDogsTracker(session: AppSession, plan: RecordingPlan): Promise<RecordingPlan> {
  const tracker =
    plan.tracker === undefined && (await wornTrackers(session)).find(({ dogId }) => dogId === plan.dogId);
  if (!tracker) return plan;
  return {
    ...plan,
    role: 'dog',
    tracker,
    handlerTrackName: `${plan.name} (${i18next.t('trackRoles.handler')})`,
  };
}

/** The recording runs meanwhile, so no track waits for an answer. */
async function askForTheRest(session: AppSession, { tracker }: Recording) {
  if (tracker?.kind === 'bluetooth') await bluetoothOf(session).requestAccess();
  let asked = false;
  await locationAccess.requestBackground(async () => (asked = await explain('background')));
  const recorder = recorderOf(session);
  if (asked && recorder.recording) recorder.listen();
}

/**
 * Asks for what is needed and starts. Resolves to null if the user refused, who has then been told why it matters.
 * If there is a recording already, that one goes on and is returned.
 */
export async function startRecording(plan: RecordingPlan): Promise<Recording | null> {
  const session = await currentSession();
  if (!session) return null;
  const recorder = recorderOf(session);
  await recorder.open();
  if (recorder.recording) return resumeRecording();
  if (plan.tracker && !(await requirePremium('trackerInput'))) return null;
  if (!(await mayLocate())) return null;
  const recording = await recorder.start(await withDogsTracker(session, plan));
  askForTheRest(session, recording).catch(reportFault);
  return recording;
}

export async function resumeRecording(): Promise<Recording | null> {
  const session = await currentSession();
  if (!session || !(await mayLocate())) return null;
  await recorderOf(session).resume();
  return recorderOf(session).recording;
}

/** Saves and returns the tracks, and asks nothing. A track that never got a point is not among them. */
export async function stopRecording(): Promise<Track[]> {
  const session = await currentSession();
  return session ? recorderOf(session).stop() : [];
}
