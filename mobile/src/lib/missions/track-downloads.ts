import { decodeChunks, packChunks, trailsReplySchema, unpackChunks, type TrailsReply } from '@bringsel/core';
import { fromByteArray, toByteArray } from 'base64-js';
import { z } from 'zod';
import type { LocalStore } from '../db/store';
import type { AppSession } from '../session/app-session';
import { fetchChunks } from '../tracks/transfer';

export const DOWNLOADS = 'missionDownloads';

export const DOWNLOAD_TABLES = `
  create table mission_track_points (id text primary key, mission_id text not null, version text not null, pack text not null);
  create index mission_track_points_by_mission on mission_track_points (mission_id);
  create table mission_trails (mission_id text primary key, trails text not null);`;

type Link = Pick<AppSession, 'api' | 'store'>;

const versionsSchema = z.array(z.object({ id: z.string(), version: z.string() }));

export async function heldTrails({ sql }: LocalStore, missionId: string): Promise<TrailsReply['trails']> {
  const [row] = await sql.all<{ trails: string }>(
    'select trails from mission_trails where mission_id = ?',
    missionId,
  );
  return row ? JSON.parse(row.trails) : [];
}

export const keepTrails = (store: LocalStore, missionId: string, trails: TrailsReply['trails']) =>
  store.transact(async (transaction) => {
    const changed = await transaction.sql.all(
      `insert into mission_trails values (?, ?)
       on conflict do update set trails = excluded.trails where trails != excluded.trails returning 1`,
      ...[missionId, JSON.stringify(trails)],
    );
    if (changed.length > 0) transaction.touch(DOWNLOADS);
  });

export const fetchTrails = async ({ api }: Link, missionId: string, since = 0) =>
  trailsReplySchema.parse((await api.get(`/api/missions/${missionId}/trails`, { params: { since } })).data);

export async function heldTrackPoints({ sql }: LocalStore, missionId: string) {
  const rows = await sql.all<{ id: string; pack: string }>(
    'select id, pack from mission_track_points where mission_id = ?',
    missionId,
  );
  return new Map(rows.map(({ id, pack }) => [id, () => decodeChunks(unpackChunks(toByteArray(pack)))]));
}

/** Fetches those of the tracks whose points have changed, and keeps them for use without reception. */
export async function downloadTrackPoints(
  { api, store }: Link,
  missionId: string,
  wantedIds: readonly string[],
) {
  if (wantedIds.length === 0) return;
  const versions = versionsSchema.parse((await api.get(`/api/missions/${missionId}/tracks`)).data);
  const held = await store.sql.all<(typeof versions)[number]>(
    'select id, version from mission_track_points where mission_id = ?',
    missionId,
  );
  const outdated = versions.filter(
    ({ id, version }) => wantedIds.includes(id) && held.find((row) => row.id === id)?.version !== version,
  );
  const fetched = await Promise.all(
    outdated.map(({ id }) => fetchChunks(api, `/api/mission-tracks/${id}/chunks`)),
  );
  await store.transact(async (transaction) => {
    for (const [index, { id, version }] of outdated.entries()) {
      if (fetched[index]!.length === 0) continue;
      const values = [id, missionId, version, fromByteArray(packChunks(fetched[index]!))];
      await transaction.sql.run('insert or replace into mission_track_points values (?, ?, ?, ?)', ...values);
      transaction.touch(DOWNLOADS);
    }
  });
}

/** What was downloaded leaves the device with its mission, for instance when the user leaves the organization. */
export async function forgetOrphanedDownloads({ sql }: LocalStore) {
  await sql.run(
    `delete from mission_track_points where id not in (select id from records where type = 'missionTrack')`,
  );
  await sql.run(
    `delete from mission_trails where mission_id not in (select id from records where type = 'mission')`,
  );
}
