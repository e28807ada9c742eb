import type { Fix, Track } from '@bringsel/core';
import type { Context } from '../context';

export type TrackerFixEvent = {
  ownerId: string;
  /** The dog of the running recording, or else the one that the tracker is assigned to. */
  dogId: string | null;
  /** Null while the server knows of no recording with this tracker. The phone may have begun one without reception. */
  track: Pick<Track, 'id' | 'role'> | null;
  fix: Fix;
  battery: number | null;
};

type Listener = (event: TrackerFixEvent) => unknown;

const listeners = new WeakMap<Context, Listener[]>();

/** Hears each new position of a network tracker once, on the server that took it. They can come out of order. */
export function onTrackerFix(context: Context, listener: Listener) {
  listeners.set(context, [...(listeners.get(context) ?? []), listener]);
}

/** The position is stored by now, so the tracker need not wait for the listeners or hear of their failure. */
export function announceFix(context: Context, event: TrackerFixEvent) {
  for (const listener of listeners.get(context) ?? []) {
    Promise.resolve(event)
      .then(listener)
      .catch((error: unknown) => context.log.warn({ err: error }, "a tracker's position was not passed on"));
  }
}
