import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Stores } from './billing/stores';
import type { Database } from './db/connect';
import type { Jobs } from './jobs';
import type { Mailer } from './mail/smtp';
import type { Bus } from './realtime/bus';
import type { Sockets } from './realtime/sockets';
import type { RecordService } from './records/service';
import type { Settings } from './settings';

/** What the server needs from outside. Each entry point hands in its own. */
export interface Services {
  mailer: Mailer;
  stores: Stores;
  now: () => number;
  /** The exported web app. Without it, only the API is served. */
  webAppFolder?: string;
  log: { level: 'info' | 'warn' | 'error' | 'silent'; stream?: { write(line: string): void } };
}

export interface Context extends Pick<Services, 'mailer' | 'stores' | 'now'> {
  settings: Settings;
  db: Database;
  records: RecordService;
  bus: Bus;
  sockets: Sockets;
  jobs: Jobs;
  log: FastifyBaseLogger;
}

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Registers a feature's routes, write hooks, socket events and jobs, in a Fastify scope of its own. */
export type Feature = (app: App, context: Context) => void | Promise<void>;
