import { CLOSE_UNAUTHORIZED } from '@bringsel/core';
import type { WebSocket } from '@fastify/websocket';
import { chunk, throttle, uniq } from 'es-toolkit';
import type { z } from 'zod';
import type { Database } from '../db/connect';
import { BUS_RESUMED, type Bus } from './bus';

const MAX_BUFFERED_BYTES = 512 * 1024;
const RECIPIENTS_PER_MESSAGE = 80;
const CLOSE_RESTART = 1012;
/** Fifty answers to an alert would otherwise make each of fifty phones sync fifty times. */
const BETWEEN_SYNC_HINTS_MS = 1_000;

export const SYNC_HINT = 'sync.changed';

export type Connection = { userId: string; tokenId: string; socket: WebSocket };
type Handler = { schema: z.ZodType; handle(data: unknown, from: Connection): unknown };
type Delivery = { userIds: string[]; event: string; data: unknown };

/** A client that does not keep up is dropped, and catches up when it reconnects. */
export function sendText(socket: WebSocket, text: string) {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(text);
}

/** The signed-in sockets of this server, and the way to reach those of all servers. */
export class Sockets {
  readonly handlers = new Map<string, Handler>();
  private readonly byUser = new Map<string, Set<Connection>>();
  private readonly syncHints = new WeakMap<WebSocket, () => void>();

  constructor(private readonly bus: Bus) {
    bus.subscribe<Delivery>('sockets.send', ({ userIds, event, data }) =>
      this.sendHere(userIds, event, data),
    );
    bus.subscribe<string[]>('sockets.end', (tokenIds) => {
      for (const { tokenId, socket } of this.all())
        if (tokenIds.includes(tokenId)) socket.close(CLOSE_UNAUTHORIZED);
    });
    bus.subscribe(BUS_RESUMED, () => this.all().forEach(({ socket }) => socket.close(CLOSE_RESTART)));
  }

  /** Handles an event from clients. Data that fails the schema drops the client; a `Refusal` is sent back. */
  on<Data>(event: string, schema: z.ZodType<Data>, handle: (data: Data, from: Connection) => unknown) {
    this.handlers.set(event, { schema, handle });
  }

  /** Reaches the users on every server. `data` must stay under 4,000 bytes. */
  async send(db: Database, userIds: string[], event: string, data?: unknown) {
    for (const recipients of chunk(uniq(userIds), RECIPIENTS_PER_MESSAGE)) {
      await this.bus.publish(db, 'sockets.send', { userIds: recipients, event, data } satisfies Delivery);
    }
  }

  sendHere(userIds: Iterable<string>, event: string, data: unknown) {
    const text = JSON.stringify({ event, data });
    const deliver = ({ socket }: Connection) =>
      event === SYNC_HINT ? this.syncHints.get(socket)!() : sendText(socket, text);
    for (const userId of userIds) this.byUser.get(userId)?.forEach(deliver);
  }

  async endForTokens(db: Database, tokenIds: string[]) {
    for (const batch of chunk(tokenIds, RECIPIENTS_PER_MESSAGE))
      await this.bus.publish(db, 'sockets.end', batch);
  }

  add(connection: Connection) {
    const connections = this.byUser.get(connection.userId) ?? new Set();
    this.byUser.set(connection.userId, connections.add(connection));
    const { socket } = connection;
    const hint = throttle(
      () => sendText(socket, JSON.stringify({ event: SYNC_HINT })),
      BETWEEN_SYNC_HINTS_MS,
    );
    this.syncHints.set(socket, hint);
    socket.once('close', () => {
      hint.cancel();
      connections.delete(connection);
      if (connections.size === 0) this.byUser.delete(connection.userId);
    });
  }

  private all() {
    return [...this.byUser.values()].flatMap((connections) => [...connections]);
  }
}
