import path from 'node:path';
import { ApiError, SetupError } from './errors';

/** A path from the command line. npm runs scripts at the project's root, and keeps the typist's folder as INIT_CWD. */
export const resolveTyped = (typed: string): string => path.resolve(process.env.INIT_CWD ?? '', typed);

/** Runs a command. A mistake of the operator's ends it with the message alone. */
export async function runCommand(command: () => Promise<unknown>): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof SetupError || error instanceof ApiError)) throw error;
    process.stderr.write(`${error.message}\n`);
    process.exit(1);
  }
}

/** Finishes the work in hand before the process ends on SIGINT or SIGTERM. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let stopping: Promise<never> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= stop().then(() => process.exit(0));
    });
  }
}
