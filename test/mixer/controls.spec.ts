import { closeOverlayWith, getButton, submitName } from '../support/appActions.ts';
import { expect, expectNoAxeViolations, test } from '../support/browserTest.ts';
import {
  getSoundSwitch,
  getVolumeSlider,
  openNoiseTab,
  saveMix,
  turnOnSound,
  typeCustomMinutes,
} from './mixerActions.ts';

test.beforeEach(({ page }) => openNoiseTab(page));

test('neither plays nor saves with no sound on', async ({ page }) => {
  await expect(getButton(page, 'Play mix')).toBeDisabled();
  await getButton(page, 'Save mix').click();
  await expect(page.getByRole('alert')).toHaveText('Turn on at least one sound to save a mix');
});

test('leaves the volume alone when a vertical swipe starts on its slider', async ({ page }) => {
  await getSoundSwitch(page, 'Rain').click();
  const { x, y } = await getVolumeSlider(page, 'Rain').boundingBox();
  await page.mouse.move(x + 20, y + 40);
  await page.mouse.down();
  await page.mouse.move(x + 26, y + 4, { steps: 6 });
  await page.mouse.up();
  await expect(getSoundSwitch(page, 'Rain')).toHaveText('Rain50%');
});

test('renames and deletes a mix', async ({ page }) => {
  await turnOnSound(page, 'Rain');
  await saveMix(page, 'Night');
  await getButton(page, 'Rename or delete Night').click();
  await getButton(page, 'Rename').click();
  await submitName(page, 'Storm');

  await getButton(page, 'Rename or delete Storm').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByRole('heading', { name: 'Delete mix?' })).toBeVisible();
  await closeOverlayWith(page, 'Delete');
  await expect(page.getByText('No mixes yet')).toBeVisible();
});

test('refuses 241 minutes, and starts a corrected timer on Done', async ({ page }) => {
  await typeCustomMinutes(page, '241');
  await getButton(page, 'Start timer').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a whole number from 1 to 240');

  await page.getByRole('textbox').fill('240');
  await closeOverlayWith(page, 'Done');
  await expect(getButton(page, /^Sleep timer/)).toHaveText(/^3:59:\d\d$/);
});

for (const colorScheme of ['light', 'dark']) {
  test(`the screen and the timer sheet pass axe in the ${colorScheme} theme`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await turnOnSound(page, 'Rain');
    await saveMix(page, 'Night');
    await expectNoAxeViolations(page);
    await typeCustomMinutes(page, '45');
    await expectNoAxeViolations(page);
  });
}
