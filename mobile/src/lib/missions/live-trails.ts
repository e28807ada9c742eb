import { carrierKey, packFixes, thinTrail } from '@bringsel/core';
import type { LivePosition, MissionState, PositionNews, TrailsReply } from '@bringsel/core';
import { fromByteArray } from 'base64-js';
import { groupBy, omit, pick, throttle } from 'es-toolkit';
import type { AppSession } from '../session/app-session';
import { RetryingJob } from '../sync/retrying-job';
import { fetchTrails, heldTrails, keepTrails } from './track-downloads';
import { fixesOf, withFixes, type Trail } from './trail';

const REDRAW_MS = 1_000;

function packTrail({ segments, latest, ...carrier }: Trail): TrailsReply['trails'][number] {
  const fixes = segments.flat().map(({ lat, lon, acc, t }) => ({ lat, lon, acc, t: t!, battery: null }));
  return { ...omit(carrier, ['fills']), fixes: fromByteArray(packFixes(thinTrail([...fixes, latest]))) };
}

/** Every team's trail: all that the server has, then each position as it comes, then whatever a gap left out. */
export class LiveTrails {
  private readonly byKey = new Map<string, Trail>();
  private loaded = false;
  private arrived: LivePosition[] = [];
  private cursor = 0;

  constructor(
    private readonly session: AppSession,
    private readonly missionId: string,
    private readonly onChange: (trails: Trail[]) => void,
    private readonly onFault: (error: unknown) => void,
  ) {}

  /** Returns how to stop. */
  follow() {
    const { missionId } = this;
    const { realtime } = this.session;
    const catchingUp = new RetryingJob(() => this.catchUp());
    const catchUp = (about: { missionId: string }) =>
      void (about.missionId === missionId && catchingUp.runNow());
    const watch = () => realtime.send('mission.watch', { missionId });
    const showSoon = throttle(() => this.show([]), REDRAW_MS);

    const stops = [
      realtime.on('ready', watch),
      // The answer to `mission.watch`. What is fetched after it leaves no gap before the positions that follow.
      realtime.on<MissionState>('mission.status', catchUp),
      realtime.on('trail.filled', catchUp),
      realtime.on<PositionNews>('position', (news) => {
        if (news.missionId !== missionId) return;
        this.arrived.push(...news.positions);
        if (this.loaded) showSoon();
      }),
      realtime.status.subscribe(({ connected }, before) => before.connected && !connected && this.keep()),
    ];
    if (!watch()) catchUp({ missionId });

    return () => {
      stops.forEach((stop) => stop());
      showSoon.cancel();
      void catchingUp.stop();
      realtime.send('mission.watch', { missionId: null });
      if (realtime.status.getState().connected) this.keep();
    };
  }

  private async catchUp() {
    try {
      const { cursor, trails } = await fetchTrails(this.session, this.missionId, this.cursor);
      this.cursor = cursor;
      this.show(trails);
    } catch (error) {
      if (!this.loaded) this.show(await heldTrails(this.session.store, this.missionId));
      throw error;
    }
  }

  private show(fetched: TrailsReply['trails']) {
    const { byKey } = this;
    for (const { fixes, ...carrier } of fetched)
      byKey.set(carrier.key, withFixes(byKey.get(carrier.key), carrier, fixesOf(fixes)));
    for (const [key, positions] of Object.entries(groupBy(this.arrived.splice(0), carrierKey))) {
      const carrier = { key, ...pick(positions[0]!, ['userId', 'role', 'dogId']) };
      byKey.set(key, withFixes(byKey.get(key), carrier, positions));
    }
    this.loaded = true;
    this.onChange([...byKey.values()]);
  }

  /** For a map that is opened without a connection. */
  private keep() {
    const trails = [...this.byKey.values()].map(packTrail);
    if (this.loaded) keepTrails(this.session.store, this.missionId, trails).catch(this.onFault);
    else this.catchUp().catch(this.onFault);
  }
}
