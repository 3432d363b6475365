import { recognizeResponseSchema, type RecognizedTrack } from '../api/index.ts';
import { MINUTE_MS } from '../time/index.ts';

export type ListeningMode = 'once' | 'keepListening';

export const SAMPLE_DURATION_MS = 10_000;
export const CYCLE_INTERVAL_MS = 15_000;
const MAX_RUN_DURATION_MS = 10 * MINUTE_MS;

/** How one recording and its request ended. `cancelled` means stopped before it was sent. */
export type AttemptOutcome =
  | { type: 'match'; track: RecognizedTrack }
  | { type: 'noMatch' }
  | { type: 'offline' }
  | { type: 'recordingFailed' }
  | { type: 'cancelled' };

/** What the result card shows. */
export type ListeningResult =
  Exclude<AttemptOutcome, { type: 'cancelled' }> | { type: 'microphoneDenied' };

export function getMaxCycleCount(mode: ListeningMode): number {
  return mode === 'once' ? 1 : MAX_RUN_DURATION_MS / CYCLE_INTERVAL_MS;
}

/** Interprets the body of a successful response. An unreadable body is no match. */
export function parseRecognizeResponse(body: unknown): AttemptOutcome {
  const { data } = recognizeResponseSchema.safeParse(body);
  if (!data?.matched) return { type: 'noMatch' };
  const { matched, ...track } = data;
  return { type: 'match', track };
}

export function spendsUse({ type }: AttemptOutcome): boolean {
  return type === 'match' || type === 'noMatch';
}

/** Returns the result to show once `outcome` arrives while `current` is shown. */
export function getNextResult(
  current: ListeningResult | null,
  outcome: AttemptOutcome,
  mode: ListeningMode,
): ListeningResult | null {
  if (outcome.type === 'cancelled') return current;
  const keepsMatch =
    mode === 'keepListening' && outcome.type === 'noMatch' && current?.type === 'match';
  return keepsMatch ? current : outcome;
}

/** A match stays on screen when a new run starts; an explanation of a failure does not. */
export function getResultAtStart(current: ListeningResult | null): ListeningResult | null {
  return current?.type === 'match' ? current : null;
}
