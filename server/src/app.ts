import { requireTokens } from './auth/guard';
import type { App, Context, Services } from './context';
import { connectDatabase } from './db/connect';
import { migrateDatabase } from './db/migrate';
import { features } from './features';
import { gracefulCloser } from './http/close';
import { createHttpApp } from './http/create-app';
import { serveWebApp } from './http/web-app';
import { Jobs } from './jobs';
import { Bus } from './realtime/bus';
import { Sockets } from './realtime/sockets';
import { RecordService } from './records/service';
import type { Settings } from './settings';
import { StartupProblem } from './startup';

export type Server = Awaited<ReturnType<typeof buildServer>>;

export async function buildServer(settings: Settings, services: Services) {
  const { mailer, stores, now } = services;
  const app = await createHttpApp(settings, services.log);
  const closeApp = gracefulCloser(app);
  const { log } = app;
  const { db, pool } = await connectDatabase(settings.DATABASE_URL);
  await migrateDatabase(pool);

  const bus = new Bus(settings.DATABASE_URL, log);
  const sockets = new Sockets(bus);
  const jobs = new Jobs(pool, log);
  const records = new RecordService(db, sockets, now);
  const context: Context = { settings, db, records, bus, sockets, jobs, log, mailer, stores, now };

  await app.register(async (api: App) => {
    requireTokens(api, context);
    for (const feature of features) await api.register(async (scope: App) => feature(scope, context));
  });
  await serveWebApp(app, services.webAppFolder);
  await app.ready();
  await bus.start();
  await jobs.start();

  return {
    app,
    context,
    listen: () =>
      app.listen({ host: settings.HOST, port: settings.PORT }).catch((error: Error) => {
        throw new StartupProblem(`Cannot listen (${error.message}). Set HOST and PORT to a free address.`);
      }),
    async close() {
      await closeApp();
      await jobs.stop();
      await bus.stop();
      await pool.end();
    },
  };
}
