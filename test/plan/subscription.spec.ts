import { getButton, pressPanelButton } from '../support/appActions.ts';
import { expect, expectNoAxeViolations, test } from '../support/browserTest.ts';
import { spendAllMetronomeUses } from './planActions.ts';

test.beforeEach(({ page }) => page.goto('/'));

test('buying at the limit closes the paywall and lifts the limit, without starting', async ({
  page,
}) => {
  await spendAllMetronomeUses(page);
  await getButton(page, 'Start').click();
  await getButton(page, 'Subscribe').click();
  await expect(page.getByTestId('metronome-status')).toHaveText('Ready');
  await getButton(page, 'Start').click();
  await expect(getButton(page, 'Stop')).toBeVisible();
});

test('the paywall shows the limit and all three plans on a small phone', async ({ page }) => {
  // 568 is what a 640-high phone has left beside its system bars.
  await page.setViewportSize({ width: 360, height: 568 });
  await spendAllMetronomeUses(page);
  await getButton(page, 'Start').click();
  await expect(page.getByRole('radiogroup', { name: 'Plan' })).toBeInViewport({ ratio: 1 });
});

test.describe('Settings', () => {
  test.beforeEach(({ page }) => getButton(page, 'Settings').click());

  test('passes axe', ({ page }) => expectNoAxeViolations(page));

  test('says so when there is nothing to restore', async ({ page }) => {
    await getButton(page, 'Restore purchases').click();
    await expect(page.getByRole('alert')).toHaveText('No active subscription found');
  });

  test('says so when a restore cannot reach the store', async ({ page }) => {
    await pressPanelButton(page, 'Disconnect store');
    await getButton(page, 'Restore purchases').click();
    await expect(page.getByRole('alert')).toContainText('Couldn’t reach the store');
  });

  for (const [dayCount, expectedStatus] of [
    [6, 'VIP · Yearly'],
    [8, 'Free plan'],
  ]) {
    test(`shows "${expectedStatus}" after ${dayCount} days without the store`, async ({ page }) => {
      await pressPanelButton(page, 'Grant yearly');
      await expect(page.getByTestId('usage-music')).toContainText('Unlimited');
      await pressPanelButton(page, 'Disconnect store');
      for (let day = 0; day < dayCount; day++) await pressPanelButton(page, 'Add a day');

      await page.reload();
      await getButton(page, 'Settings').click();
      await expect(page.getByTestId('vip-status')).toContainText(expectedStatus);
    });
  }
});

test.describe('the paywall', () => {
  async function openPaywall(page, panelButton?) {
    await getButton(page, 'Settings').click();
    if (panelButton) await pressPanelButton(page, panelButton);
    await getButton(page, 'Get VIP').click();
  }

  test('passes axe', async ({ page }) => {
    await openPaywall(page);
    await expectNoAxeViolations(page);
  });

  test('buys the chosen plan', async ({ page }) => {
    await openPaywall(page);
    await page.getByRole('radio', { name: 'Weekly, $1.99 per week' }).click();
    await getButton(page, 'Subscribe').click();
    await expect(page.getByTestId('vip-status')).toContainText('VIP · Weekly');
  });

  test('stays open and silent after a cancelled purchase', async ({ page }) => {
    await openPaywall(page, 'Next: cancelled');
    await getButton(page, 'Subscribe').click();
    await getButton(page, 'Close').click();
    expect(await page.getByRole('alert').count()).toBe(0);
    await expect(page.getByTestId('vip-status')).toContainText('Free plan');
  });

  test('shows a pending purchase until the store approves it', async ({ page }) => {
    await openPaywall(page, 'Next: pending');
    await getButton(page, 'Subscribe').click();
    await expect(page.getByTestId('paywall')).toContainText('Your purchase is pending');
    await pressPanelButton(page, 'Grant monthly');
    await expect(page.getByTestId('paywall')).toHaveCount(0);
  });

  test('restores a purchase made on another device', async ({ page }) => {
    await openPaywall(page, 'Buy on another device');
    await getButton(page, 'Restore').click();
    await expect(page.getByTestId('paywall')).toHaveCount(0);
    await expect(page.getByTestId('vip-status')).toContainText('VIP · Yearly');
  });

  test('offers Retry when prices fail to load', async ({ page }) => {
    await openPaywall(page, 'Disconnect store');
    await expect(getButton(page, 'Subscribe')).toBeDisabled();
    await pressPanelButton(page, 'Connect store');
    await getButton(page, 'Retry').click();
    await expect(page.getByRole('radio')).toHaveCount(3);
  });
});
