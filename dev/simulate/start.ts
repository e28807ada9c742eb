// `npm run simulate` walks the sample team through a live mission on the server that `npm run dev` has started.
import { parseArgs } from 'node:util';
import { runProgram, StartupProblem } from '@bringsel/server/src/startup';
import { TEST_LOGINS } from '../seed/logins';
import { simulateMission } from './mission';

await runProgram(async () => {
  const { values } = parseArgs({
    options: {
      server: { type: 'string', default: 'http://127.0.0.1:3000' },
      minutes: { type: 'string', default: '8' },
    },
  });
  const minutes = Number(values.minutes);
  if (!(minutes > 0 && minutes <= 600)) throw new StartupProblem('--minutes takes a number up to 600.');
  await fetch(values.server).catch(() => {
    throw new StartupProblem(
      `Nothing answers at ${values.server}. Run \`npm run dev\`, and pass the API address that it prints as --server.`,
    );
  });
  console.log(`Sign in as ${TEST_LOGINS.commander.email} and open Missions.\n`);
  await simulateMission(values.server, minutes * 60_000, console.log);
});
