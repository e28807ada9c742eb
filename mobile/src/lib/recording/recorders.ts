import type { Fix, TrackRole } from '@bringsel/core';
import { reportFault } from '../crash-reports';
import { randomId } from '../ids';
import type { AppSession } from '../session/app-session';
import { trackerSource } from '../trackers/tracker-source';
import { phoneSource } from './phone-source';
import { Recorder } from './recorder';
import type { Feed, FeedState, Recording } from './recording';

export type PositionEvent = {
  session: AppSession;
  recording: Recording;
  source: 'phone' | 'bluetooth' | 'network';
  /** Null for the phone's position while only a tracker is recorded. Its role is then `handler`. */
  trackId: string | null;
  role: TrackRole;
  dogId: string | null;
  point: Fix;
  /** A tracker's charge in percent. */
  battery: number | null;
};

const recorders = new WeakMap<AppSession, Recorder>();
const listeners = new Set<(event: PositionEvent) => unknown>();

/** Hears each source's newest position while a recording runs or is paused, also in the background and at rest. */
export function onPosition(listener: (event: PositionEvent) => unknown) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

function announce(session: AppSession, recording: Recording, feed: Feed, { fix, battery }: FeedState) {
  const track = recording.tracks.find((recorded) => recorded.feed === feed);
  const event: PositionEvent = {
    session,
    recording,
    source: feed === 'phone' ? feed : recording.tracker!.kind,
    trackId: track?.id ?? null,
    role: track?.role ?? 'handler',
    dogId: recording.tracks[0].dogId,
    point: fix!,
    battery,
  };
  return Promise.all(
    [...listeners].map((listener) => Promise.resolve(event).then(listener).catch(reportFault)),
  );
}

/** Its `state` is a store, for code without a screen to read and subscribe to. */
export function recorderOf(session: AppSession): Recorder {
  if (!recorders.has(session)) {
    const recorder = new Recorder(session.store, {
      phoneSource: phoneSource(session),
      trackerSource: (tracker) => trackerSource(session, tracker),
      onPosition: (...position) => announce(session, ...position),
      onFault: reportFault,
      randomId,
    });
    recorders.set(session, recorder);
  }
  return recorders.get(session)!;
}
