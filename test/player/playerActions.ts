import type { Page } from '@playwright/test';
import { encodeWav } from '../../dev/audio/encodeWav.ts';
import { generateTune } from '../../dev/tunes/generateTune.ts';
import { getSongRows, importFiles, launchOnMusicTab } from '../library/libraryActions.ts';
import { getButton } from '../support/appActions.ts';
import { expect } from '../support/browserTest.ts';

const SAMPLE_RATE = 16_000;

/** Opens the app and imports a generated tune for each title. */
export async function importTunes(page: Page, secondsByTitle: Record<string, number>) {
  const files = Object.entries(secondsByTitle).map(([title, durationSeconds], seed) => {
    const samples = generateTune({ seed, durationSeconds, sampleRate: SAMPLE_RATE });
    const buffer = Buffer.from(encodeWav(samples, SAMPLE_RATE));
    return { name: `${title}.wav`, mimeType: 'audio/wav', buffer };
  });

  await launchOnMusicTab(page);
  await importFiles(page, files);
  await expect(getSongRows(page)).toHaveCount(files.length);
}

export function getMiniPlayer(page: Page) {
  return page.getByRole('region', { name: 'Mini player' });
}

export async function tapSong(page: Page, title: string): Promise<void> {
  await getSongRows(page).filter({ hasText: title }).click();
}

export async function openNowPlaying(page: Page) {
  await getButton(page, /^Now Playing/).click();
  return page.getByRole('dialog', { name: 'Now Playing' });
}

/** Reads the element that decodes and plays the song. */
export function getAudioState(page: Page) {
  return page
    .locator('body > audio')
    .evaluate(({ paused, currentTime, duration }: HTMLAudioElement) => ({
      paused,
      currentTime,
      duration,
    }));
}

/** Waits until the clock advances in a song of `durationSeconds`, which identifies the file. */
export async function expectAudioPlaying(page: Page, durationSeconds: number): Promise<void> {
  await expect
    .poll(() => getAudioState(page))
    .toMatchObject({ paused: false, duration: durationSeconds });
  const { currentTime } = await getAudioState(page);
  await expect.poll(() => getAudioState(page)).not.toMatchObject({ currentTime });
}
