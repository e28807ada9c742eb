import Fastify from 'fastify';
import { parseCommand, runCommand } from './billing/operator-commands';
import { connectDatabase } from './db/connect';
import { migrateDatabase } from './db/migrate';
import { Bus } from './realtime/bus';
import { Sockets } from './realtime/sockets';
import { loadEnvironment, parseSettings } from './settings';
import { runProgram } from './startup';

await runProgram(async () => {
  const command = parseCommand(process.argv.slice(2));
  const { DATABASE_URL } = parseSettings(loadEnvironment());
  const { db, pool } = await connectDatabase(DATABASE_URL);
  await migrateDatabase(pool);
  // This process has no sockets of its own. The running servers pass its word on to open apps.
  const sockets = new Sockets(new Bus(DATABASE_URL, Fastify().log));
  console.log(await runCommand({ db, sockets, now: Date.now }, command));
  await pool.end();
});
