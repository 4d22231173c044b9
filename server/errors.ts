function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export function explained(explanation: string, cause: unknown): Error {
  return new Error(`${explanation}: ${messageOf(cause)}`);
}

export function exitWith(error: unknown): never {
  console.error(messageOf(error));
  process.exit(1);
}
