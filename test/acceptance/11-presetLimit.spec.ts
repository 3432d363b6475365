import { savePreset } from '../metronome/metronomeActions.ts';
import { getButton } from '../support/appActions.ts';
import { expect, test } from '../support/browserTest.ts';

test('11. a sixth preset is refused and five remain', async ({ page }) => {
  await page.goto('/');
  for (const slot of [1, 2, 3, 4, 5]) await savePreset(page, `Exercise ${slot}`);

  await getButton(page, 'Save preset').click();

  await expect(page.getByRole('alert')).toHaveText('Maximum 5 presets — delete one first');
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expect(getButton(page, /^Exercise/)).toHaveCount(5);
});
