import { getButton } from '../support/appActions.ts';
import { expect, test } from '../support/browserTest.ts';

const TEXT_COLORS = { dark: 'rgb(241, 245, 242)', light: 'rgb(22, 26, 22)' };

test('a screen and its open sheet follow a change of the system theme', async ({ page }) => {
  await page.goto('/');
  await getButton(page, /^Click options/).click();

  for (const [colorScheme, expectedColor] of Object.entries(TEXT_COLORS)) {
    await page.emulateMedia({ colorScheme });
    await expect(page.getByTestId('bpm')).toHaveCSS('color', expectedColor);
    await expect(page.getByText('Time signature')).toHaveCSS('color', expectedColor);
  }
});
