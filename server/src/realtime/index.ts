import {
  CLOSE_UNAUTHORIZED,
  HEARTBEAT_MS,
  Refusal,
  SILENCE_LIMIT_MS,
  SOCKET_PATH,
  socketMessageSchema,
} from '@bringsel/core';
import type { WebSocket } from '@fastify/websocket';
import { z } from 'zod';
import { findToken } from '../auth/tokens';
import type { Context, Feature } from '../context';
import { sendText, type Connection } from './sockets';

const MAX_MESSAGES_PER_HEARTBEAT = 100;
const CLOSE_BAD_CLIENT = 1008;
const CLOSE_SERVER_FAULT = 1011;

const authSchema = z.object({ token: z.string() });

export const realtime: Feature = (app, context) => {
  // The first message carries the token, because addresses end up in logs.
  app.get(SOCKET_PATH, { websocket: true, config: { public: true } }, (socket) =>
    serveSocket(socket, context),
  );
};

function serveSocket(socket: WebSocket, context: Context) {
  let connection: Connection | undefined;
  let lastHeardAt = performance.now();
  let recentMessages = 0;
  let backlog = 0;
  let inOrder = Promise.resolve();

  const reply = (event: string, data?: unknown) => sendText(socket, JSON.stringify({ event, data }));

  const heartbeat = setInterval(() => {
    recentMessages = 0;
    if (performance.now() - lastHeardAt > SILENCE_LIMIT_MS) socket.terminate();
    else if (connection) socket.ping();
  }, HEARTBEAT_MS);
  socket.on('close', () => clearInterval(heartbeat));
  socket.on('pong', () => {
    if (connection) lastHeardAt = performance.now();
  });

  async function signIn(event: string, data: unknown) {
    const holder = event === 'auth' && (await findToken(context, authSchema.parse(data).token));
    if (!holder) return socket.close(CLOSE_UNAUTHORIZED);
    if (socket.readyState !== socket.OPEN) return;
    connection = { ...holder, socket };
    context.sockets.add(connection);
    reply('ready');
  }

  async function handle(text: string) {
    if (socket.readyState !== socket.OPEN) return;
    const { event, data } = socketMessageSchema.parse(JSON.parse(text));
    if (!connection) return signIn(event, data);
    if (event === 'ping') return reply('pong');
    // A newer app may know events that this server does not.
    const handler = context.sockets.handlers.get(event);
    try {
      await handler?.handle(handler.schema.parse(data), connection);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      reply('refused', { event, ...error.toJSON() });
    }
  }

  function drop(error: unknown) {
    const malformed = error instanceof SyntaxError || error instanceof z.ZodError;
    if (!malformed) context.log.error({ err: error }, 'socket event failed');
    socket.close(malformed ? CLOSE_BAD_CLIENT : CLOSE_SERVER_FAULT);
  }

  socket.on('message', (bytes: Buffer) => {
    lastHeardAt = performance.now();
    if (Math.max(++recentMessages, ++backlog) > MAX_MESSAGES_PER_HEARTBEAT) return socket.terminate();
    inOrder = inOrder
      .then(() => handle(bytes.toString()))
      .catch(drop)
      .finally(() => backlog--);
  });
}
