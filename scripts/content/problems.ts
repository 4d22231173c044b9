/** `where` names a question, a workbook row or a file. */
export type Problem = { where: string; cause: string };

export function describeProblem({ where, cause }: Problem): string {
  return `${where}: ${cause}`;
}

/** Input that a command will not work from. Its message is for the person who ran the command. */
export class Refusal extends Error {
  problems: Problem[];

  constructor(problems: Problem[]) {
    super(problems.map(describeProblem).join('\n'));
    this.problems = problems;
  }
}

export function refuse(where: string, cause: string): never {
  throw new Refusal([{ where, cause }]);
}

export function messageOf(error: unknown): string {
  return String((error as Error).message ?? error).split('\n')[0];
}
