import { launchOnMusicTab } from '../library/libraryActions.ts';
import { getButton } from '../support/appActions.ts';
import { expect, test } from '../support/browserTest.ts';

test('1. a fresh install shows the empty state with Scan and Import', async ({ page }) => {
  await launchOnMusicTab(page);

  await expect(page.getByRole('heading', { name: 'No songs yet' })).toBeVisible();
  await expect(getButton(page, 'Scan device')).toBeVisible();
  await expect(getButton(page, 'Import files')).toBeVisible();
});
