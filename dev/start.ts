import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { buildServer } from '@bringsel/server/src/app';
import { smtpMailer } from '@bringsel/server/src/mail/smtp';
import { parseSettings } from '@bringsel/server/src/settings';
import { runProgram, stopOnSignal } from '@bringsel/server/src/startup';
import getPort, { portNumbers } from 'get-port';
import { startExpo } from '../mobile/tools/expo-cli.mjs';
import { prepareAssets } from '../mobile/tools/prepare-assets.mjs';
import { ownDatabase } from './database';
import { startMailCatcher } from './mail-catcher';
import { writeSampleMap } from './sample-map';
import { sandboxStores } from './sandbox-store/server';
import { seedOnce } from './seed';
import { TEST_LOGINS, TEST_PASSWORD } from './seed/logins';

const folder = import.meta.dirname;

await runProgram(async () => {
  if (process.argv.includes('--fresh')) await (await ownDatabase('bringsel_dev')).drop();
  const database = await ownDatabase('bringsel_dev');
  const mailCatcher = await startMailCatcher(({ to, subject, text }) =>
    console.log(`\nMail to ${to}: ${subject}\n${text}`),
  );
  const apiPort = await getPort({ host: '127.0.0.1', port: portNumbers(3000, 3020) });
  const appPort = await getPort({ host: '127.0.0.1', port: portNumbers(8081, 8101) });
  const dataFolder = join(folder, '.data');
  await mkdir(dataFolder, { recursive: true });

  const settings = parseSettings({
    DATABASE_URL: database.url,
    SMTP_URL: mailCatcher.url,
    PORT: String(apiPort),
    PUBLIC_URL: `http://localhost:${appPort}`,
    DATA_DIR: dataFolder,
    MAP_SOURCES: process.env.MAP_SOURCES || (await writeSampleMap(dataFolder)),
  });
  const server = await buildServer(settings, {
    mailer: smtpMailer(settings),
    stores: sandboxStores(),
    now: Date.now,
    log: { level: 'warn' },
  });
  await Promise.all([seedOnce(server.context), prepareAssets(folder)]);
  const apiUrl = await server.listen();

  const expo = startExpo(folder, ['start', '--web', '--localhost', '--port', String(appPort)], {
    EXPO_PUBLIC_SERVER_URL: apiUrl,
  });
  stopOnSignal(async () => {
    expo.kill();
    await Promise.all([server.close(), mailCatcher.close()]);
  });
  expo.on('exit', () => process.emit('SIGTERM'));

  console.log(`\nBringsel: ${settings.PUBLIC_URL}\nAPI:      ${apiUrl}\nMail is printed here.\n`);
  console.log(`Test logins, all with the password "${TEST_PASSWORD}":`);
  for (const { email, about } of Object.values(TEST_LOGINS)) console.log(`  ${email.padEnd(28)}${about}`);
  console.log();
});
