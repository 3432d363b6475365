import { SAMPLE_DURATION_MS, type AttemptOutcome } from '@tactwell/core/recognition';
import pLimit from 'p-limit';
import { readSessionToken } from '../account/sessionToken';
import { recognizeAudio } from '../api/recognitionApi';
import { logFailure } from '../logging';
import type { Services } from '../Services';
import type { AudioFormPart, Recording } from './Recorder';
import { waitUnlessAborted } from './waitUnlessAborted';

/** Neither promise rejects. */
export interface Attempt {
  /** Resolves when the recorder has stopped, with whether it captured a whole sample. */
  isRecorded: Promise<boolean>;
  outcome: Promise<AttemptOutcome>;
}

export interface Recognizer {
  /** Records a sample, sends it and deletes it. `signal` cancels it until it is sent. */
  startAttempt(signal: AbortSignal): Attempt;
  waitUntilRecorderStops(): Promise<void>;
}

/** Resolves with null if the recorder failed or `signal` was aborted. */
async function recordSample(
  recording: Recording,
  signal: AbortSignal,
): Promise<AudioFormPart | null> {
  try {
    await recording.start();
    const isComplete = await waitUnlessAborted(SAMPLE_DURATION_MS, signal);
    const { audio, byteCount } = await recording.stop();
    if (byteCount === 0) throw new Error('The recorder wrote 0 bytes');
    return isComplete ? audio : null;
  } catch (error) {
    if (!signal.aborted) logFailure('record a sample', error);
    return null;
  }
}

export function createRecognizer(services: Services): Recognizer {
  const enqueueRecording = pLimit(1);

  async function sendSample(
    audio: AudioFormPart | null,
    signal: AbortSignal,
  ): Promise<AttemptOutcome> {
    const sessionToken = await readSessionToken(services.keychain);
    if (signal.aborted) return { type: 'cancelled' };
    return audio ? recognizeAudio(services, audio, sessionToken) : { type: 'recordingFailed' };
  }

  return {
    startAttempt(signal) {
      const recording = services.recorder.createRecording();
      const sample = enqueueRecording(() =>
        signal.aborted ? null : recordSample(recording, signal),
      );
      const outcome = sample.then((audio) => sendSample(audio, signal));
      outcome
        .then(() => recording.delete())
        .catch((error: unknown) => logFailure('delete a sample', error));
      return { isRecorded: sample.then((audio) => audio !== null), outcome };
    },

    waitUntilRecorderStops: () => enqueueRecording(() => undefined),
  };
}
