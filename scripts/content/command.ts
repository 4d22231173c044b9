import { Refusal } from './problems';

function report(error: unknown, usage: string): unknown {
  if (!(error instanceof Error)) return error;
  if ('code' in error && String(error.code).startsWith('ERR_PARSE_ARGS')) return `${error.message}\nUsage: ${usage}`;
  return error instanceof Refusal || 'syscall' in error ? error.message : error;
}

/** Prints a refusal, a mistyped option or a file error as a message; anything else is a bug and keeps its stack. */
export function runCommand(usage: string, main: () => Promise<void> | void): void {
  Promise.resolve()
    .then(main)
    .catch((error: unknown) => {
      console.error(report(error, usage));
      process.exitCode = 1;
    });
}
