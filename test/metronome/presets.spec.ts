import { closeOverlayWith, getButton, submitName } from '../support/appActions.ts';
import { expect, test } from '../support/browserTest.ts';
import { savePreset, setBpm } from './metronomeActions.ts';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await savePreset(page, 'Scales');
});

test('loads a preset after a relaunch without starting', async ({ page }) => {
  await setBpm(page, 72);
  await savePreset(page, 'Warm-up');
  await page.reload();
  await expect(page.getByTestId('bpm')).toHaveText('72');

  await page.getByTestId('preset-1').click();
  await expect(page.getByTestId('bpm')).toHaveText('120');
  await expect(getButton(page, 'Start')).toBeVisible();
});

test('marks the loaded preset as edited only while a setting differs', async ({ page }) => {
  await getButton(page, 'Increase tempo').click();
  await expect(page.getByTestId('preset-1')).toHaveAccessibleName(/edited$/);
  await getButton(page, 'Decrease tempo').click();
  await expect(page.getByTestId('preset-1')).toHaveAccessibleName(/loaded$/);
});

for (const [action, expectedBpm] of [
  ['Update', 121],
  ['Revert', 120],
]) {
  test(`${action} clears the edited mark at ${expectedBpm} BPM`, async ({ page }) => {
    await getButton(page, 'Increase tempo').click();
    await page.getByTestId('preset-1').click();
    await closeOverlayWith(page, action);
    await expect(page.getByTestId('preset-1')).toHaveAccessibleName(
      `Scales, ${expectedBpm} beats per minute, 4/4, loaded`,
    );
  });
}

test('renames a preset from a long press', async ({ page }) => {
  await savePreset(page, 'Other');
  await page.getByTestId('preset-1').click({ delay: 900 });
  await getButton(page, 'Rename').click();
  await submitName(page, '  <b>Études</b> ');
  await expect(page.getByTestId('preset-1')).toHaveAccessibleName(/^<b>Études<\/b>,/);
});

test('deletes a preset after asking', async ({ page }) => {
  await page.getByTestId('preset-1').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByRole('dialog', { name: 'Delete preset?' })).toBeVisible();
  await closeOverlayWith(page, 'Delete');
  await expect(page.getByTestId('preset-1')).toHaveText('Empty');
});

test('saves into the empty slot that was tapped', async ({ page }) => {
  await page.getByTestId('preset-4').click();
  await submitName(page, 'Jig');
  await expect(page.getByTestId('preset-4')).toContainText('Jig');
});

for (const [name, expectedError] of [
  ['   ', 'Enter a name'],
  ['🥁'.repeat(31), 'Use 30 characters or fewer'],
]) {
  test(`refuses a name with "${expectedError}"`, async ({ page }) => {
    await getButton(page, 'Save preset').click();
    await page.getByRole('textbox', { name: 'Name' }).fill(name);
    await getButton(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText(expectedError);
  });
}

test.describe('with storage full', () => {
  test.use({ expectedConsoleOutput: /Failed to write record/ });

  test('reports the failed save and keeps the typed name', async ({ page }) => {
    await page.evaluate(() => {
      IDBObjectStore.prototype.put = () => {
        throw new DOMException('Simulated full disk', 'QuotaExceededError');
      };
    });
    await getButton(page, 'Save preset').click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Jig');
    await getButton(page, 'Save').click();

    await expect(page.getByRole('alert')).toContainText('Couldn’t save your presets');
    await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Jig');
  });
});
