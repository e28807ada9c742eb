import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const WITHOUT_INTERNET = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

export const startExpo = (projectFolder: string, args: string[], environment: Record<string, string> = {}) =>
  spawn(process.execPath, [CLI, ...args], {
    cwd: projectFolder,
    env: { ...process.env, ...WITHOUT_INTERNET, ...environment },
    stdio: ['ignore', 'inherit', 'inherit'],
  });

export async function runExpo(projectFolder: string, args: string[]) {
  const [exitCode] = await once(startExpo(projectFolder, args), 'exit');
  if (exitCode !== 0) process.exit(1);
}
