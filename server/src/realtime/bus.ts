import { EventEmitter } from 'node:events';
import { sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import type { Database } from '../db/connect';

const CHANNEL = 'bringsel';
const RECONNECT_MS = 500;

/** Raised locally once the bus listens again. Messages sent meanwhile are lost. */
export const BUS_RESUMED = 'bus.resumed';

/** Carries messages of under 8,000 bytes to every server on the database, this one included. */
export class Bus {
  private readonly topics = new EventEmitter();
  private client?: pg.Client;
  private reconnect?: ReturnType<typeof setTimeout>;
  private stopped = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly log: FastifyBaseLogger,
  ) {}

  /** Given a transaction, the message leaves when that commits. */
  async publish(db: Database, topic: string, payload: unknown) {
    await db.execute(this.publishing([[topic, payload]]));
  }

  /** The query that publishes, for a caller that makes it part of a larger statement. */
  publishing(messages: (readonly [topic: string, payload: unknown])[]) {
    const texts = sql.param(messages.map((message) => JSON.stringify(message)));
    return sql`select pg_notify(${CHANNEL}, message) from unnest(${texts}::text[]) as message`;
  }

  subscribe<Payload>(topic: string, listener: (payload: Payload) => void) {
    this.topics.on(topic, listener);
  }

  async start() {
    const client = new pg.Client({ connectionString: this.databaseUrl, keepAlive: true });
    this.client = client;
    client.on('notification', ({ payload }) =>
      this.topics.emit(...(JSON.parse(payload!) as [string, unknown])),
    );
    client.on('error', (error) =>
      this.log.warn({ err: error }, 'lost the connection that listens for changes'),
    );
    client.on('end', () => this.restartSoon());
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  }

  async stop() {
    this.stopped = true;
    clearTimeout(this.reconnect);
    await this.client?.end();
  }

  private restartSoon() {
    clearTimeout(this.reconnect);
    if (this.stopped) return;
    this.reconnect = setTimeout(() => {
      this.start().then(
        () => this.topics.emit(BUS_RESUMED),
        () => this.restartSoon(),
      );
    }, RECONNECT_MS);
  }
}
