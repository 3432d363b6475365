import {
  CYCLE_INTERVAL_MS,
  getMaxCycleCount,
  spendsUse,
  type AttemptOutcome,
  type ListeningMode,
} from '@tactwell/core/recognition';
import type { Recognizer } from '@/services/recognition/recognizer';
import { waitUnlessAborted } from '@/services/recognition/waitUnlessAborted';
import type { UsageStore } from '../plan/usageStore';

interface CycleOptions {
  mode: ListeningMode;
  signal: AbortSignal;
  recognizer: Recognizer;
  usage: UsageStore;
  /** Called as each recording starts. */
  onAttempt: (outcome: Promise<AttemptOutcome>) => void;
}

/**
 * Starts an attempt every cycle, for one use each, without waiting for responses. Resolves when
 * the last recording has stopped.
 */
export async function recordCycles(options: CycleOptions): Promise<{ isAtLimit: boolean }> {
  const { mode, signal, recognizer, usage, onAttempt } = options;
  const { hasUsesLeft, reserveUse } = usage.getState();
  let isCycleDue = Promise.resolve(!signal.aborted);

  for (let index = 0; index < getMaxCycleCount(mode) && (await isCycleDue); index++) {
    // Checked first, because reserveUse would open the paywall before pending responses arrive.
    const reservation = hasUsesLeft('recognize') ? reserveUse('recognize') : null;
    if (!reservation) return { isAtLimit: true };

    isCycleDue = waitUnlessAborted(CYCLE_INTERVAL_MS, signal);
    const attempt = recognizer.startAttempt(signal);
    void attempt.outcome.then((outcome) => {
      if (!spendsUse(outcome)) reservation.refund();
    });
    onAttempt(attempt.outcome);
    if (!(await attempt.isRecorded)) break;
  }
  return { isAtLimit: false };
}
