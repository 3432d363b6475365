import { getButton } from '../support/appActions.ts';
import { expect, expectNoAxeViolations, test } from '../support/browserTest.ts';
import { savePreset } from './metronomeActions.ts';

test.beforeEach(({ page }) => page.goto('/'));

// 498 is what a 640-high phone has left beside its system bars and the mini player.
for (const height of [498, 640, 680, 844]) {
  test(`fits 360 × ${height} without scrolling`, async ({ page }) => {
    await page.setViewportSize({ width: 360, height });
    await expect(page.getByTestId('metronome-status')).toBeInViewport({ ratio: 1 });
    await expect(page.getByTestId('preset-5')).toBeInViewport({ ratio: 0.999 });
    await expect(getButton(page, 'Start')).toBeInViewport({ ratio: 0.999 });
  });
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`in the ${colorScheme} theme`, () => {
    test.use({ colorScheme });

    test('the screen passes axe', async ({ page }) => {
      await savePreset(page, 'Scales');
      await expectNoAxeViolations(page);
    });

    for (const buttonName of [/^Click options/, /^Save preset/]) {
      test(`the overlay of ${buttonName} passes axe`, async ({ page }) => {
        await getButton(page, buttonName).click();
        await expect(page.getByRole('dialog')).toBeVisible();
        await expectNoAxeViolations(page);
      });
    }
  });
}
