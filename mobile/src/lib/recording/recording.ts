import type { Fix, Segments, Track, Tracker, TrackRole, TrackWaypoint } from '@bringsel/core';
import type { SourceWarning } from './position-source';

/** Where positions come from. The phone's receiver always runs, also when only the tracker is recorded. */
export type Feed = 'phone' | 'tracker';

export type RecordedTrack = Pick<Track, 'id' | 'name' | 'role' | 'dogId' | 'partnerTrackId'> & { feed: Feed };

/** What outlasts the app's process. */
export type Recording = {
  /** `interrupted`: the app was killed or reloaded while it ran. */
  state: 'running' | 'paused' | 'interrupted';
  /** The chosen role's track, and after it the handler's own, if that goes along with a tracker's. */
  tracks: [RecordedTrack, ...RecordedTrack[]];
  tracker: Tracker | null;
  trailId: string | null;
  startedAt: number;
  /** The time recorded up to `changedAt`, when `state` began. */
  elapsedMs: number;
  changedAt: number;
  /** From each start to the next pause. An interruption closes none, since a network tracker goes on. */
  windows: Track['trackerWindows'];
  marks: TrackWaypoint[];
};

export type FeedState = {
  fix: Fix | null;
  battery: number | null;
  warning: SourceWarning | null;
  /** The stored fixes. It is another array whenever it has grown. */
  segments: Segments;
  /** While on the move, the way from the last of them to the newest fix. */
  tip: Fix[];
  distanceM: number;
};

const STALE_FIX_MS = 30_000;

export const currentAccuracy = (fix: Fix | null, now: number) =>
  fix && now - fix.t < STALE_FIX_MS ? fix.acc : null;

export type RecordingPlan = {
  role: TrackRole;
  dogId: string | null;
  name: string;
  /** Supplies the track in place of the phone. Left out, a dog that wears one is recorded beside its handler. */
  tracker?: Tracker | null;
  /** With a tracker: also records the phone, as the handler's track of this name. */
  handlerTrackName?: string | null;
  /** The runner's trail that is being worked. */
  trailId?: string | null;
};

export function planRecording(plan: RecordingPlan, now: number, randomId: () => string): Recording {
  const { role, dogId, name, tracker = null, trailId = null, handlerTrackName } = plan;
  const id = randomId();
  const tracks: Recording['tracks'] = [
    { id, name, role, dogId, partnerTrackId: trailId, feed: tracker ? 'tracker' : 'phone' },
  ];
  if (tracker && handlerTrackName) {
    tracks.push({
      id: randomId(),
      name: handlerTrackName,
      role: 'handler',
      dogId,
      partnerTrackId: id,
      feed: 'phone',
    });
  }
  const clock = { startedAt: now, changedAt: now, elapsedMs: 0, windows: [{ from: now, to: null }] };
  return { state: 'running', tracks, tracker, trailId, marks: [], ...clock };
}

export const elapsedMsOf = ({ state, elapsedMs, changedAt }: Recording, now: number) =>
  elapsedMs + (state === 'running' ? Math.max(0, now - changedAt) : 0);

export function withState(recording: Recording, state: Recording['state'], at: number): Recording {
  const windows = recording.windows.map(({ from, to }) => ({
    from,
    to: to ?? (state === 'paused' ? at : null),
  }));
  if (state === 'running' && recording.state === 'paused') windows.push({ from: at, to: null });
  const changedAt = state === 'running' || recording.state === 'running' ? at : recording.changedAt;
  return { ...recording, state, windows, changedAt, elapsedMs: elapsedMsOf(recording, at) };
}

/** The server alone writes a network tracker's points. */
export const isServerWritten = ({ tracker }: Recording, { feed }: RecordedTrack) =>
  feed === 'tracker' && tracker?.kind === 'network';
