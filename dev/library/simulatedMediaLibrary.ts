import { createStore } from 'zustand/vanilla';
import type { MediaLibrary } from '@/services/library/LibraryServices';
import { encodeWav } from '../audio/encodeWav';
import { generateTune } from '../tunes/generateTune';
import { writeBlob } from './browserFileStorage';
import { getCoverUri } from './coverArt';
import { DEVICE_SONGS } from './deviceSongs';

const SAMPLE_RATE = 16_000;
const FIRST_TUNE_SEED = 100;

export const deviceState = createStore(() => ({ assets: DEVICE_SONGS }));

async function writeTuneFiles(): Promise<void> {
  for (const [index, { uri, durationMs }] of DEVICE_SONGS.entries()) {
    const samples = generateTune({
      seed: FIRST_TUNE_SEED + index,
      durationSeconds: durationMs / 1000,
      sampleRate: SAMPLE_RATE,
    });
    await writeBlob(uri, new Blob([encodeWav(samples, SAMPLE_RATE)]));
  }
}

let tuneFiles: Promise<void> | undefined;

export const simulatedMediaLibrary: MediaLibrary = {
  async listAssets() {
    await (tuneFiles ??= writeTuneFiles());
    return { assets: deviceState.getState().assets, restrictedCount: 0 };
  },
  getArtworkUri: getCoverUri,
};
