import { closeOverlayWith, getButton, openTab, pressPanelButton } from '../support/appActions.ts';
import { expect, expectNoAxeViolations, test } from '../support/browserTest.ts';
import {
  chooseSongAction,
  chooseSortOption,
  getSongRows,
  importSamples,
  launchOnMusicTab,
  scanDevice,
} from './libraryActions.ts';

test.beforeEach(({ page }) => launchOnMusicTab(page));

test('lists skipped files with their reasons', async ({ page }) => {
  await importSamples(page, 'download', 'empty.mp3', 'notes.mp3', 'bell.aiff', 'download');

  await expect(page.getByTestId('skipped-file')).toHaveText([
    /empty.mp3.*The file is empty/,
    /notes.mp3.*Damaged, or not a supported audio file/,
    /bell.aiff.*This phone can’t play AIFF audio/,
    /download.*Already in your library/,
  ]);
  await expect(getSongRows(page)).toHaveText([/No Label/]);
});

test('a denied scan offers the system settings', async ({ page }) => {
  await pressPanelButton(page, 'Deny media library');
  await getButton(page, 'Scan device').click();

  await expect(page.getByRole('heading', { name: 'Music access is off' })).toBeVisible();
  await closeOverlayWith(page, 'Open settings');
  await expect(page.locator('#panel')).toContainText('System settings opened: 1');
});

test('a rename survives a relaunch', async ({ page }) => {
  await importSamples(page, 'etude.flac');
  await chooseSongAction(page, 'Étude', 'Rename');
  await page.getByRole('textbox', { name: 'Title' }).fill('<b>Warm-up</b>');
  await page.getByRole('textbox', { name: 'Artist' }).fill('Kiln');
  await closeOverlayWith(page, 'Save');

  await launchOnMusicTab(page);
  await expect(getSongRows(page)).toHaveAccessibleName('<b>Warm-up</b>, Kiln, 0:02');
});

test('a rename refuses a blank title', async ({ page }) => {
  await importSamples(page, 'etude.flac');
  await chooseSongAction(page, 'Étude', 'Rename');
  await page.getByRole('textbox', { name: 'Title' }).fill(' ');
  await getButton(page, 'Save').click();

  await expect(page.getByText('Enter a title')).toBeVisible();
  await closeOverlayWith(page, 'Cancel');
  await expect(getSongRows(page)).toContainText('Étude No. 3');
});

test('deleting the last song asks first and shows the empty state', async ({ page }) => {
  await importSamples(page, 'etude.flac');
  await chooseSongAction(page, 'Étude', 'Delete');
  await expect(page.getByRole('dialog')).toContainText('copy of the file will be deleted too');
  await closeOverlayWith(page, 'Delete');

  await expect(page.getByRole('heading', { name: 'No songs yet' })).toBeVisible();
});

test.describe('scrolled down a long list', () => {
  const SCROLL_OFFSET = 50_000;

  test.beforeEach(async ({ page }) => {
    await pressPanelButton(page, 'Simulate 1700');
    await scanDevice(page);
    await getSongRows(page).first().hover();
    await page.mouse.wheel(0, SCROLL_OFFSET);
    await expect(page.getByTestId('song-list')).toHaveJSProperty('scrollTop', SCROLL_OFFSET);
    await expect(getSongRows(page).filter({ hasText: /^Amber/ })).toHaveCount(0);
  });

  test('returning from another tab shows the same songs', async ({ page }) => {
    const getCenterRowLabel = () =>
      page.evaluate(() => document.elementFromPoint(200, 400).closest('button')?.ariaLabel);
    const expectedLabel = await getCenterRowLabel();
    await openTab(page, 'Metronome');
    await openTab(page, 'Music');

    await expect.poll(getCenterRowLabel).toMatch(expectedLabel);
  });

  test('the same rows stay mounted beneath Settings', async ({ page }) => {
    const expectedTexts = await getSongRows(page).allTextContents();
    await getButton(page, 'Settings').click();
    await getButton(page, 'Back').hover();

    expect(await getSongRows(page).allTextContents()).toEqual(expectedTexts);
  });

  test('a new sort starts at the top', async ({ page }) => {
    await chooseSortOption(page, 'Descending');
    await expect(page.getByTestId('song-list')).toHaveJSProperty('scrollTop', 0);
  });
});

for (const colorScheme of ['light', 'dark']) {
  test(`the empty state, list and sort sheet pass axe in the ${colorScheme} theme`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await expectNoAxeViolations(page);
    await scanDevice(page);
    await getSongRows(page).first().click();
    await expectNoAxeViolations(page);
    await getButton(page, /^Sort by/).click();
    await expectNoAxeViolations(page);
  });
}
