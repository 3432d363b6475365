import { exitWithError } from './errors.ts';

/** Calls `close` once on SIGINT or SIGTERM, and exits when it resolves. */
export function closeOnExitSignal(close: () => Promise<unknown>): void {
  // Ctrl+C arrives more than once: from the terminal, and forwarded by npm.
  new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve))
    .then(close)
    .then(() => process.exit(0), exitWithError);
}
