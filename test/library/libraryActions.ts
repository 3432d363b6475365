import type { Page } from '@playwright/test';
import { closeOverlayWith, getButton, openTab } from '../support/appActions.ts';
import { readSample } from './samples.ts';

export function getSongRows(page: Page) {
  return page.getByTestId('song-row');
}

export async function launchOnMusicTab(page: Page): Promise<void> {
  await page.goto('/');
  await openTab(page, 'Music');
}

export async function importFiles(
  page: Page,
  files: { name: string; mimeType: string; buffer: Buffer }[],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Import files').click();
  await (await fileChooser).setFiles(files);
}

export function importSamples(page: Page, ...fileNames: string[]): Promise<void> {
  const files = fileNames.map((name) => ({ name, mimeType: '', buffer: readSample(name) }));
  return importFiles(page, files);
}

export async function scanDevice(page: Page): Promise<void> {
  await getButton(page, 'Scan device').click();
  await getSongRows(page).first().waitFor();
}

export async function chooseSortOption(page: Page, name: string): Promise<void> {
  await getButton(page, /^Sort by/).click();
  await page.getByRole('radio', { name }).click();
  await closeOverlayWith(page, 'Done');
}

/** Long-presses the song `title`, then presses the menu's `action`. */
export async function chooseSongAction(page: Page, title: string, action: string): Promise<void> {
  await getSongRows(page).filter({ hasText: title }).hover();
  await page.mouse.down();
  await page.getByRole('dialog').waitFor();
  await page.mouse.up();
  await getButton(page, action).click();
  await getButton(page, 'Cancel').waitFor();
}
