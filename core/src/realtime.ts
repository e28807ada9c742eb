import { z } from 'zod';

export const SOCKET_PATH = '/api/socket';
export const HEARTBEAT_MS = 4_000;
/** Checked on each heartbeat, so either side notices a dead link within 14 seconds. */
export const SILENCE_LIMIT_MS = 10_000;
export const CLOSE_UNAUTHORIZED = 4401;

export const socketMessageSchema = z.object({ event: z.string().max(60), data: z.unknown().optional() });
export type SocketMessage = z.infer<typeof socketMessageSchema>;
