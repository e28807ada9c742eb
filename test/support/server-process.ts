import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import getPort from 'get-port';

const MAIN = fileURLToPath(new URL('../../server/src/main.ts', import.meta.url));

/** The production entry in a process of its own, on a test server's database, mail catcher and data folder. */
export async function startServerProcess(beside, { port = undefined } = {}) {
  const PORT = String(port ?? (await getPort({ host: '127.0.0.1' })));
  const url = `http://127.0.0.1:${PORT}`;
  const { DATABASE_URL, SMTP_URL, DATA_DIR } = beside.settings;
  const child = spawn(process.execPath, ['--import', import.meta.resolve('tsx'), MAIN], {
    // Away from the checkout, so that no `.env` is read.
    cwd: DATA_DIR,
    env: { PATH: process.env.PATH, DATABASE_URL, SMTP_URL, DATA_DIR, PORT, PUBLIC_URL: url },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let log = '';
  child.stdout.on('data', (text) => (log += text));
  const exited = once(child, 'exit');

  while (!log.includes('listening')) {
    if (child.exitCode !== null) throw new Error(`The server did not start.\n${log}`);
    await sleep(50);
  }
  return {
    url,
    port: Number(PORT),
    pid: child.pid,
    context: beside.context,
    log: () => log,
    /** Resolves to the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
