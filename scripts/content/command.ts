import { Refusal } from './problems';

function isUsageError(error: unknown): error is Error {
  return error instanceof Error && 'code' in error && String(error.code).startsWith('ERR_PARSE_ARGS');
}

/** Prints a refusal or a mistyped option as a message; anything else is a bug and keeps its stack. */
export function runCommand(usage: string, main: () => Promise<void> | void): void {
  Promise.resolve()
    .then(main)
    .catch((error: unknown) => {
      if (isUsageError(error)) console.error(`${error.message}\nUsage: ${usage}`);
      else console.error(error instanceof Refusal ? error.message : error);
      process.exitCode = 1;
    });
}
