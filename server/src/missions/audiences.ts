import { MISSION_ORDERS, missionStateOf, participantIds } from '@bringsel/core';
import type { Mission, MissionState, RecordReader, SharingTerms } from '@bringsel/core';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context';
import { BUS_RESUMED } from '../realtime/bus';
import { DatabaseReader } from '../records/reader';

const CHANGED = 'missions.audienceChanged';

/** Those who may read the mission right now. */
export async function audienceIds(mission: Mission, records: RecordReader): Promise<string[]> {
  const organization = await records.get('organization', mission.orgId);
  if (!organization?.modules.includes('operations')) return [];
  const participants = await participantIds(mission, records);
  const seats = await records.find('membership', { orgId: mission.orgId, status: 'active' });
  return seats
    .filter(({ userId, roles }) => roles.includes('commander') || participants.includes(userId))
    .map(({ userId }) => userId);
}

export type Audience = {
  mission: Mission;
  state: MissionState;
  members: ReadonlyMap<string, SharingTerms>;
  commanderIds: ReadonlySet<string>;
  dogIds: ReadonlySet<string | null>;
};

async function loadAudience(missionId: string, records: RecordReader): Promise<Audience | null> {
  const mission = await records.get('mission', missionId);
  if (!mission) return null;
  const userIds = await audienceIds(mission, records);
  const commanders = await records.find('membership', { orgId: mission.orgId, roles: { has: 'commander' } });
  const stays = await records.find('checkIn', { missionId });
  const sharings = await records.find('positionSharing', { missionId });
  const dogs = await records.find('dog', { ownerUserId: { in: userIds } });
  const termsOf = (userId: string): SharingTerms => ({
    closedAt: mission.closedAt,
    stays: stays.filter((stay) => stay.userId === userId),
    sharing: sharings.find((sharing) => sharing.userId === userId),
  });
  return {
    mission,
    state: await missionStateOf(mission, records),
    members: new Map(userIds.map((userId) => [userId, termsOf(userId)])),
    commanderIds: new Set(commanders.map(({ userId }) => userId)),
    dogIds: new Set(dogs.map(({ id }) => id)),
  };
}

/**
 * Spares each position a round of queries. Word of a change travels on the bus in commit order, so it
 * reaches every server before any position that was stored after it.
 */
export class MissionAudiences {
  private readonly known = new LRUCache<string, Promise<Audience | null>>({ max: 500, ttl: 60_000 });

  constructor(private readonly context: Context) {
    const { bus, records: service } = context;
    bus.subscribe<string | null>(CHANGED, (missionId) =>
      missionId ? this.known.delete(missionId) : this.known.clear(),
    );
    bus.subscribe(BUS_RESUMED, () => this.known.clear());

    for (const type of ['checkIn', 'positionSharing'] as const)
      service.onStore(type, ({ before, after }, { db }) =>
        bus.publish(db, CHANGED, (after ?? before)!.missionId),
      );
    for (const type of ['membership', 'organization'] as const)
      service.onStore(type, (_write, { db }) => bus.publish(db, CHANGED, null));
    service.onStore('mission', ({ before, after }, { db }) =>
      bus.publish(db, CHANGED, (after ?? before)!.id),
    );
    service.onStore('missionEvent', async ({ after }, { db }) => {
      if (after && MISSION_ORDERS.some((order) => order === after.change))
        await bus.publish(db, CHANGED, after.missionId);
    });
  }

  of(missionId: string): Promise<Audience | null> {
    return this.known.get(missionId) ?? this.fresh(missionId);
  }

  /** For an answer that makes a phone stop sharing, which must not rest on what was true a moment ago. */
  fresh(missionId: string): Promise<Audience | null> {
    const loading = loadAudience(missionId, new DatabaseReader(this.context.db));
    this.known.set(missionId, loading);
    loading.catch(() => this.known.delete(missionId));
    return loading;
  }
}
