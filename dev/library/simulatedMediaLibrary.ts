import { createStore } from 'zustand/vanilla';
import type { MediaLibrary } from '@/services/library/LibraryServices';
import { encodeWav } from '../audio/encodeWav';
import { generateTune } from '../tunes/generateTune';
import { writeBlob } from './browserFileStorage';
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

function drawCover(assetId: string): string {
  const hue = (Number(assetId) * 137 + 200) % 360;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 12 12">
    <path d="M0 0h12v12H0z" fill="hsl(${hue} 40% 74%)"/>
    <circle cx="${3 + (hue % 7)}" cy="4.5" r="2" fill="hsl(${hue + 150} 75% 62%)"/>
    <path d="M0 8q3-3 6 0t6 0v4H0z" fill="hsl(${hue} 45% 30%)"/>
  </svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

let tuneFiles: Promise<void> | undefined;

export const simulatedMediaLibrary: MediaLibrary = {
  async listAssets() {
    await (tuneFiles ??= writeTuneFiles());
    return { assets: deviceState.getState().assets, restrictedCount: 0 };
  },
  getArtworkUri: (assetId) => Promise.resolve(drawCover(assetId)),
};
