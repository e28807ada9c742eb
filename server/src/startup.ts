/** A fault in the set-up that the operator can mend. It is printed without a stack trace. */
export class StartupProblem extends Error {}

export async function runProgram(program: () => Promise<void>) {
  try {
    await program();
  } catch (error) {
    console.error(error instanceof StartupProblem ? error.message : error);
    process.exit(1);
  }
}

export function stopOnSignal(stop: () => Promise<unknown>) {
  let stopping: Promise<unknown> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= stop().finally(() => process.exit());
    });
  }
}
