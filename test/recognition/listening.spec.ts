import { getButton, openTab, pressPanelButton } from '../support/appActions.ts';
import { expect, expectNoAxeViolations, test } from '../support/browserTest.ts';
import { getResultCard, listenOnce, openRecognize, playNearbyTune } from './recognitionActions.ts';

test.beforeEach(async ({ page }) => {
  await openRecognize(page);
  await playNearbyTune(page, 'Unknown tune');
});

test('offline spends no use, and Retry reaches the server', async ({ page }) => {
  test.slow();
  await pressPanelButton(page, 'Go offline');
  await listenOnce(page);
  await expect(getResultCard(page)).toContainText('Needs internet');
  await expectNoAxeViolations(page);

  await pressPanelButton(page, 'Go online');
  await listenOnce(page, 'Retry');
  await expect(getResultCard(page)).toContainText('No match');
  await expect(page.getByText('9 of 10 free uses left today')).toBeVisible();
});

function hideDocument(page) {
  return page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
}

const EXITS = {
  'opening History': (page) => getButton(page, 'History').click(),
  'changing tab': (page) => openTab(page, 'Metronome'),
  'backgrounding the app': hideDocument,
};

for (const [exitName, leaveScreen] of Object.entries(EXITS)) {
  test(`${exitName} stops Keep Listening and refunds the use`, async ({ page }) => {
    const status = page.getByTestId('listening-status');
    await page.getByRole('radio', { name: 'Keep Listening' }).click();
    await getButton(page, 'Listen').click();
    await expect(status).toHaveText(/^Listening… [1-9] s$/);

    await leaveScreen(page);

    await expect(status).toHaveText('Tap to listen');
    await expect(page.getByText('10 of 10 free uses left today')).toBeAttached();
  });
}
