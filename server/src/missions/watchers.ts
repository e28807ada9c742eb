import { field, notFound, type LivePosition, type PositionNews } from '@bringsel/core';
import { groupBy } from 'es-toolkit';
import { z } from 'zod';
import type { Context } from '../context';
import { sendText, type Connection } from '../realtime/sockets';
import type { Audience, MissionAudiences } from './audiences';
import { POSITIONS_STORED, TRAILS_FILLED } from './position-intake';
import type { MissionPosition } from './trail-pages';

/** With a message for each position and map, the writes grow with the square of the team's size. */
const GATHER_FOR_OTHERS_MS = 1_000;

type Recipients = (audience: Audience, userId: string) => boolean;
const COMMANDERS: Recipients = ({ commanderIds }, userId) => commanderIds.has(userId);
const OTHERS: Recipients = (audience, userId) => !COMMANDERS(audience, userId);

/** Positions go only to sockets that show the mission's map, which spares a pocketed phone's battery and data. */
export function serveWatchers({ sockets, bus, log }: Context, audiences: MissionAudiences) {
  const watched = new Map<Connection, string | null>();

  sockets.on('mission.watch', z.object({ missionId: field.id().nullable() }), async ({ missionId }, from) => {
    const { socket, userId } = from;
    if (!watched.has(from)) socket.once('close', () => watched.delete(from));
    // Kept even if refused, because every delivery checks again and an answer to the alert may be on its way.
    watched.set(from, missionId);
    if (!missionId) return;
    const audience = await audiences.of(missionId);
    if (!audience?.members.has(userId)) throw notFound();
    sendText(socket, JSON.stringify({ event: 'mission.status', data: audience.state }));
  });

  async function deliver(event: string, data: { missionId: string } | PositionNews, to: Recipients) {
    const watchers = [...watched.keys()].filter((connection) => watched.get(connection) === data.missionId);
    if (watchers.length === 0) return;
    try {
      const audience = await audiences.of(data.missionId);
      const text = JSON.stringify({ event, data });
      for (const { userId, socket } of watchers)
        if (audience?.members.has(userId) && to(audience, userId)) sendText(socket, text);
    } catch (error) {
      log.warn({ err: error }, 'positions were not passed on');
      // They catch up when they reconnect.
      for (const { socket } of watchers) socket.terminate();
    }
  }

  const gathered = new Map<string, LivePosition[]>();
  function passOn(missionId: string, positions: LivePosition[]) {
    void deliver('position', { missionId, positions }, COMMANDERS);
    const waiting = gathered.get(missionId);
    if (waiting) return void waiting.push(...positions);
    gathered.set(missionId, [...positions]);
    setTimeout(() => {
      void deliver('position', { missionId, positions: gathered.get(missionId)! }, OTHERS);
      gathered.delete(missionId);
    }, GATHER_FOR_OTHERS_MS);
  }

  bus.subscribe<MissionPosition[]>(POSITIONS_STORED, (stored) => {
    for (const [missionId, group] of Object.entries(groupBy(stored, (one) => one.missionId)))
      passOn(
        missionId,
        group.map(({ position }) => position),
      );
  });
  bus.subscribe<string>(
    TRAILS_FILLED,
    (missionId) => void deliver('trail.filled', { missionId }, () => true),
  );
}
