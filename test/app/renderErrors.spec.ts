import { scanDevice } from '../library/libraryActions.ts';
import { savePreset } from '../metronome/metronomeActions.ts';
import { getMiniPlayer, tapSong } from '../player/playerActions.ts';
import { getButton, openTab } from '../support/appActions.ts';
import { expect, test } from '../support/browserTest.ts';

test.use({ expectedConsoleOutput: /Injected render error/ });
test.beforeEach(({ page }) => page.goto('/'));

/** Makes the DOM throw while React renders an element whose label starts with `labelPrefix`. */
async function injectRenderError(page, labelPrefix) {
  await page.evaluate((prefix) => {
    HTMLElement.prototype.setAttribute = function (name, value) {
      if (name === 'aria-label' && value.startsWith(prefix))
        throw new Error('Injected render error');
      Element.prototype.setAttribute.call(this, name, value);
    };
  }, labelPrefix);
}

async function removeRenderError(page) {
  await page.evaluate(() => delete HTMLElement.prototype.setAttribute);
}

async function expectMetronomeStarts(page) {
  await openTab(page, 'Metronome');
  await getButton(page, 'Start').click();
  await expect(page.getByTestId('metronome-status')).toContainText('Bar');
}

test.describe('an error in a tab', () => {
  test.beforeEach(async ({ page }) => {
    await injectRenderError(page, 'Rain');
    await openTab(page, 'Noise');
    await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  });

  test('leaves the other tabs working', ({ page }) => expectMetronomeStarts(page));

  test('is cleared by Try again', async ({ page }) => {
    await removeRenderError(page);
    await getButton(page, 'Try again').click();
    await expect(page.getByRole('switch', { name: 'Rain' })).toBeVisible();
  });
});

test('an error in a pushed screen offers a way back to the tabs', async ({ page }) => {
  await injectRenderError(page, 'Back');
  await getButton(page, 'Settings').click();
  await getButton(page, 'Go back').click();
  await expectMetronomeStarts(page);
});

test('an error in the mini player hides it until the next song', async ({ page }) => {
  await injectRenderError(page, 'Now Playing: Copper Stairwell');
  await openTab(page, 'Music');
  await scanDevice(page);
  await tapSong(page, 'Copper Stairwell');
  await expect(getButton(page, /^Copper Stairwell.*playing$/)).toBeVisible();
  await expect(getMiniPlayer(page)).toHaveCount(0);

  await tapSong(page, 'Harbour Lanterns');
  await expect(getMiniPlayer(page)).toContainText('Harbour Lanterns');
});

test('an error in a sheet is reported, and the next overlay opens', async ({ page }) => {
  await injectRenderError(page, 'Beats per bar');
  await getButton(page, /^Click options/).click();
  await expect(page.getByRole('alert')).toContainText('Something went wrong');

  await savePreset(page, 'Scales');
  await expect(page.getByTestId('preset-1')).toContainText('Scales');
});
