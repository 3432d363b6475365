import type { RecognizedTrack } from '@tactwell/core/api';
import { workerData } from 'piscina';
import { AudioTooLongError, UnreadableAudioError } from '../audio/audioErrors.ts';
import { decodeAudio } from '../audio/decodeAudio.ts';
import { createDatabasePool } from '../database/database.ts';
import { SAMPLE_RATE } from '../fingerprint/spectrogram.ts';
import { identifyTrack } from './identifyTrack.ts';

export interface Recognition {
  track: RecognizedTrack | null;
  decodeDurationMs: number;
}

/** Invalid audio is returned, not thrown, because an error loses its class between threads. */
export type WorkerResult = Recognition | { statusCode: number; message: string };

const MAX_RECORDING_SECONDS = 30;

const { databaseUrl } = workerData as { databaseUrl: string };
const database = createDatabasePool(databaseUrl);

export default async function recognizeRecording(file: Uint8Array): Promise<WorkerResult> {
  try {
    const startTimeMs = performance.now();
    const samples = await decodeAudio(file, {
      outputSampleRate: SAMPLE_RATE,
      maxDurationSeconds: MAX_RECORDING_SECONDS,
    });
    const decodeDurationMs = performance.now() - startTimeMs;
    return { track: await identifyTrack(database, samples), decodeDurationMs };
  } catch (error) {
    if (error instanceof AudioTooLongError) return { statusCode: 413, message: error.message };
    if (error instanceof UnreadableAudioError) return { statusCode: 415, message: error.message };
    throw error;
  }
}
