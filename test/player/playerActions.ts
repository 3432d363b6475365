import type { Page } from '@playwright/test';
import { encodeWav } from '../../dev/audio/encodeWav.ts';
import { generateTune } from '../../dev/tunes/generateTune.ts';
import { getButton, openTab } from '../support/appActions.ts';
import { expect } from '../support/browserTest.ts';

const SAMPLE_RATE = 16_000;

/** Opens the app and imports a generated tune for each title. */
export async function importTunes(page: Page, secondsByTitle: Record<string, number>) {
  const files = Object.entries(secondsByTitle).map(([title, durationSeconds], seed) => {
    const samples = generateTune({ seed, durationSeconds, sampleRate: SAMPLE_RATE });
    const buffer = Buffer.from(encodeWav(samples, SAMPLE_RATE));
    return { name: `${title}.wav`, mimeType: 'audio/wav', buffer };
  });

  await page.goto('/');
  await openTab(page, 'Music');
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Import files').click();
  await (await fileChooser).setFiles(files);
  await expect(page.getByTestId('song-row')).toHaveCount(files.length);
}

export function getMiniPlayer(page: Page) {
  return page.getByRole('region', { name: 'Mini player' });
}

export async function tapSong(page: Page, title: string): Promise<void> {
  await page.getByTestId('song-row').filter({ hasText: title }).click();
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
