import type { ZodError } from 'zod';

/** Returns a one-line description of a thrown value. */
export function getErrorMessage(error: unknown): string {
  // Node reports a refused connection to a host with several addresses without a message.
  if (error instanceof AggregateError) return error.errors.map(getErrorMessage).join('; ');
  return error instanceof Error ? error.message : String(error);
}

/** Prints `error` without its stack trace and ends the process with status 1. */
export function exitWithError(error: unknown): never {
  console.error(getErrorMessage(error));
  process.exit(1);
}

/** Returns each invalid field and its problem, on one line. */
export function describeIssues(error: ZodError): string {
  return error.issues.map(({ path, message }) => [...path, message].join(': ')).join('; ');
}
