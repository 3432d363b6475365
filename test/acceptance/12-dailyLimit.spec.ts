import { spendAllMetronomeUses } from '../plan/planActions.ts';
import { getButton, pressPanelButton } from '../support/appActions.ts';
import { expect, test } from '../support/browserTest.ts';

test('12. the eleventh start opens the paywall, and the next day it works', async ({ page }) => {
  await page.goto('/');
  await spendAllMetronomeUses(page);
  await page.reload();

  await getButton(page, 'Start').click();
  await expect(page.getByTestId('paywall')).toContainText('limit of 10 free Metronome uses');

  await getButton(page, 'Close').click();
  await pressPanelButton(page, 'Add a day');
  await expect(page.getByTestId('metronome-status')).toHaveText('Ready · 10 starts left today');
  await getButton(page, 'Start').click();
  await expect(getButton(page, 'Stop')).toBeVisible();
});
