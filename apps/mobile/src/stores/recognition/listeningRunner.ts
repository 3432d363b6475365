import type { AttemptOutcome, ListeningMode } from '@tactwell/core/recognition';
import pLimit from 'p-limit';
import { logFailure } from '@/services/logging';
import { createRecognizer } from '@/services/recognition/recognizer';
import type { StoreDependencies } from '../StoreDependencies';
import type { HistoryStore } from './historyStore';
import { recordCycles } from './recordCycles';

/** `identifying` means that recording has ended and a response is pending. */
export type RunStatus = 'idle' | 'listening' | 'identifying';

/** Everything that follows one press of the listen button. */
interface Run {
  mode: ListeningMode;
  controller: AbortController;
  lastSavedTrackId?: string;
}

interface RunListeners {
  onStatus: (status: RunStatus) => void;
  /** Called in recording order, for the newest run only. */
  onOutcome: (outcome: AttemptOutcome, mode: ListeningMode) => void;
}

/** Orders the steps of a run: the audio session, the cycles, History and the paywall. */
export function createListeningRunner(
  { services, audioSession, usage }: StoreDependencies,
  history: HistoryStore,
  { onStatus, onOutcome }: RunListeners,
) {
  const recognizer = createRecognizer(services);
  const enqueue = pLimit(1);
  let newestRun: Run | undefined;

  const audioClient = audioSession.registerClient('recorder', {
    onInterrupt() {
      stopRun();
      // Stopping the recorder deactivates the iOS session, so another sound must start after it.
      return recognizer.waitUntilRecorderStops();
    },
  });

  function enqueueOutcome(run: Run, outcome: Promise<AttemptOutcome>): void {
    const recordedAt = services.getCurrentDate();
    void enqueue(async () => applyOutcome(run, await outcome, recordedAt));
  }

  async function applyOutcome(run: Run, outcome: AttemptOutcome, recordedAt: Date) {
    if (outcome.type === 'match' && outcome.track.providerTrackId !== run.lastSavedTrackId) {
      const isSaved = await history.getState().addMatch(outcome.track, recordedAt);
      if (isSaved) run.lastSavedTrackId = outcome.track.providerTrackId;
    }
    if (run !== newestRun) return;
    onOutcome(outcome, run.mode);
    if (outcome.type === 'offline') stopRun();
  }

  /** Holds the audio session for all cycles, so that other sound does not resume between them. */
  async function recordRun(run: Run): Promise<{ isAtLimit: boolean }> {
    try {
      // An interruption during activation aborts the run, so its result needs no check.
      await audioClient.activate();
      return await recordCycles({
        mode: run.mode,
        signal: run.controller.signal,
        recognizer,
        usage,
        onAttempt: (outcome) => enqueueOutcome(run, outcome),
      });
    } catch (error) {
      logFailure('start listening', error);
      enqueueOutcome(run, Promise.resolve({ type: 'recordingFailed' }));
      return { isAtLimit: false };
    } finally {
      if (run === newestRun) audioClient.deactivate();
    }
  }

  async function startRun(mode: ListeningMode): Promise<void> {
    const run = { mode, controller: new AbortController() };
    const isStopped = () => run.controller.signal.aborted;
    newestRun = run;

    onStatus('listening');
    const { isAtLimit } = await recordRun(run);
    if (isStopped()) return;

    onStatus('identifying');
    await enqueue(() => {
      if (isStopped()) return;
      stopRun();
      const { hasUsesLeft, requestPaywall } = usage.getState();
      // Midnight or a purchase may have lifted the limit while responses were pending.
      if (isAtLimit && !hasUsesLeft('recognize')) requestPaywall('recognize');
    });
  }

  /** Cancels the recording in progress. A sample already sent still gets its outcome. */
  function stopRun(): void {
    if (!newestRun || newestRun.controller.signal.aborted) return;
    newestRun.controller.abort();
    onStatus('idle');
  }

  return { startRun, stopRun };
}
