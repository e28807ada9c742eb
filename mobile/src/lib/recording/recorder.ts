import { MAX_TRACK_WAYPOINTS, Refusal } from '@bringsel/core';
import type { Fix, MarkKind, Track, Tracker, TrackWaypoint } from '@bringsel/core';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { LocalStore } from '../db/store';
import { Journal } from './journal';
import { newFixes } from './new-fixes';
import type { PositionSink, PositionSource } from './position-source';
import { planRecording, withState } from './recording';
import type { Feed, FeedState, Recording, RecordingPlan } from './recording';
import type { TrackWriter } from './track-writer';

const TICK_MS = 5_000;
/** A receiver starts with its last known position, which can be from somewhere else. */
const OLDEST_FIRST_FIX_MS = 3_000;
const FRESH_MS = 15_000;
/** If the system brings the app back this soon with new fixes, the recording goes on by itself. */
const SELF_RESUME_MS = 30 * 60_000;

export type RecorderState = {
  loaded: boolean;
  recording: Recording | null;
  /** Why the last save failed, until one succeeds. Nothing is dropped meanwhile. */
  problem: unknown;
} & Record<Feed, FeedState>;

export type RecorderParts = {
  phoneSource: PositionSource;
  trackerSource(tracker: Tracker): PositionSource;
  onPosition(recording: Recording, feed: Feed, state: FeedState): Promise<unknown>;
  onFault(error: unknown): void;
  randomId(): string;
};

const SILENT: FeedState = {
  fix: null,
  battery: null,
  warning: null,
  segments: [],
  tip: [],
  distanceM: 0,
};
const IDLE = { recording: null, problem: null, phone: SILENT, tracker: SILENT };

/** Runs an account's one recording, with or without a screen. */
export class Recorder {
  readonly state = createStore<RecorderState>(() => ({ ...IDLE, loaded: false }));
  private readonly inTurn = pLimit(1);
  private opening: Promise<void> | null = null;
  private journal: Journal | null = null;
  private listening: AbortController | null = null;

  constructor(
    private readonly store: LocalStore,
    private readonly parts: RecorderParts,
  ) {}

  get recording() {
    return this.state.getState().recording;
  }

  /** Takes up what an earlier process left. */
  open(): Promise<void> {
    return (this.opening ??= this.reopen().catch((problem: unknown) => {
      this.opening = null;
      this.state.setState({ problem });
      throw problem;
    }));
  }

  /** The tracks exist from this moment. A recording that is under way is returned as it is. */
  async start(plan: RecordingPlan): Promise<Recording> {
    await this.open();
    return this.inTurn(async () => {
      if (this.recording) return this.recording;
      const recording = planRecording(plan, this.store.now(), this.parts.randomId);
      const journal = new Journal(this.store, recording);
      await journal.save(recording);
      this.journal = journal;
      this.state.setState({ ...IDLE, recording });
      this.listen();
      return recording;
    });
  }

  async pause() {
    if (!this.recording) return;
    this.forEachWriter((writer) => writer.endSegment());
    await this.change(withState(this.recording, 'paused', this.store.now()));
  }

  async resume(at = this.store.now()) {
    if (!this.recording || this.recording.state === 'running') return;
    const saved = this.change(withState(this.recording, 'running', at));
    if (!this.listening) this.listen();
    await saved;
  }

  /** If the tracks cannot be saved, this throws and the recording stays, paused. */
  async stop(): Promise<Track[]> {
    await this.open();
    await this.pause();
    return this.inTurn(async () => {
      if (!this.recording) return [];
      const tracks = await this.journal!.finish(this.recording);
      this.stopListening();
      this.journal = null;
      this.state.setState(IDLE);
      return tracks;
    });
  }

  /** Marks where the dog is, or failing that the phone. Returns how to take the mark back. */
  async mark(kind: MarkKind) {
    const { recording, phone, tracker } = this.state.getState();
    const now = this.store.now();
    const at = tracker.fix && now - tracker.fix.t < FRESH_MS ? tracker.fix : phone.fix;
    if (!recording || !at) throw new Refusal('no_position', 'There is no position yet.');
    if (recording.marks.length >= MAX_TRACK_WAYPOINTS)
      throw new Refusal('too_large', 'There are too many marks.');
    const mark: TrackWaypoint = { lat: at.lat, lon: at.lon, t: now, name: null, mark: kind };
    await this.change({ ...recording, marks: [...recording.marks, mark] });
    return async () => {
      const current = this.recording;
      if (current) await this.change({ ...current, marks: current.marks.filter((other) => other !== mark) });
    };
  }

  /** For fixes that the system delivers to a process which has only just started. False if nothing wants them. */
  async wakeWith(fixes: Fix[]): Promise<boolean> {
    await this.open();
    const { recording } = this;
    const now = this.store.now();
    if (recording?.state === 'interrupted' && now - recording.changedAt < SELF_RESUME_MS) {
      await this.resume(Math.max(recording.changedAt, Math.min(now, ...fixes.map(({ t }) => t))));
    }
    if (this.listening) await this.take('phone', fixes);
    return !!this.listening;
  }

  /** Starts the sources afresh, which they need after a permission has changed. */
  listen() {
    this.stopListening();
    const { signal } = (this.listening = new AbortController());
    const { phoneSource, trackerSource, onFault } = this.parts;
    const tracker = this.recording?.tracker;
    phoneSource(this.sinkFor('phone', signal), signal).catch(onFault);
    if (tracker) trackerSource(tracker)(this.sinkFor('tracker', signal), signal).catch(onFault);
    const timer = setInterval(() => this.tick(), TICK_MS);
    signal.addEventListener('abort', () => clearInterval(timer));
  }

  /** For signing out or handing over to another tab. The recording waits there as interrupted. */
  async close() {
    await this.opening;
    this.stopListening();
    this.forEachWriter((writer) => writer.flush());
    await this.save();
    this.journal = null;
  }

  private async reopen() {
    const left = await Journal.reopen(this.store);
    if (left) {
      const { recording, journal, aliveAt } = left;
      this.journal = journal;
      this.showProgress();
      this.state.setState({
        recording: recording.state === 'running' ? withState(recording, 'interrupted', aliveAt) : recording,
      });
    }
    this.state.setState({ loaded: true, problem: null });
  }

  private stopListening() {
    this.listening?.abort();
    this.listening = null;
  }

  private sinkFor(feed: Feed, signal: AbortSignal): PositionSink {
    const show = (news: Partial<FeedState>) => void (signal.aborted || this.show(feed, news));
    return {
      fixes: async (fixes) => (signal.aborted ? undefined : this.take(feed, fixes)),
      gap: () =>
        void (signal.aborted || this.forEachWriter((writer, own) => own === feed && writer.endSegment())),
      battery: (battery) => show({ battery }),
      warning: (warning) => show({ warning }),
    };
  }

  private async take(feed: Feed, delivered: Fix[]) {
    const { recording, [feed]: shown } = this.state.getState();
    const fixes = newFixes(delivered, shown, this.store.now());
    const newest = fixes.at(-1);
    if (!recording || !newest) return;

    const writer = this.journal?.writers.get(feed);
    for (const fix of recording.state === 'running' ? fixes : []) {
      if (fix.t >= recording.changedAt - OLDEST_FIRST_FIX_MS) writer?.add(fix);
    }
    this.show(feed, { fix: newest, ...writer?.progress });
    const position = this.state.getState()[feed];
    await this.save();
    void this.parts.onPosition(recording, feed, position);
  }

  /** A receiver that has fallen silent must not leave its last fixes unstored. */
  private tick() {
    this.forEachWriter((writer, feed) => {
      if (this.store.now() - (this.state.getState()[feed].fix?.t ?? 0) > TICK_MS) writer.flush();
    });
    void this.save();
  }

  private forEachWriter(work: (writer: TrackWriter, feed: Feed) => void) {
    this.journal?.writers.forEach(work);
    this.showProgress();
  }

  private showProgress() {
    this.journal?.writers.forEach((writer, feed) => this.show(feed, writer.progress));
  }

  private show(feed: Feed, news: Partial<FeedState>) {
    this.state.setState((state) => ({ [feed]: { ...state[feed], ...news } }));
  }

  private change(recording: Recording) {
    this.state.setState({ recording });
    return this.save();
  }

  private save() {
    return this.inTurn(async () => {
      const { recording, problem: earlier } = this.state.getState();
      try {
        if (recording) await this.journal?.save(recording);
        if (earlier) this.state.setState({ problem: null });
      } catch (problem) {
        if (earlier) return;
        this.parts.onFault(problem);
        this.state.setState({ problem });
      }
    });
  }
}
