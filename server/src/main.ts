import { buildServer } from './app';
import { createStores } from './billing/stores';
import { smtpMailer } from './mail/smtp';
import { WEB_APP_FOLDER } from './paths';
import { loadEnvironment, parseSettings } from './settings';
import { runProgram, stopOnSignal } from './startup';

await runProgram(async () => {
  const settings = parseSettings(loadEnvironment());
  const server = await buildServer(settings, {
    mailer: smtpMailer(settings),
    stores: createStores(settings),
    now: Date.now,
    webAppFolder: WEB_APP_FOLDER,
    log: { level: 'info' },
  });
  await server.listen();
  stopOnSignal(server.close);
});
