import { DEMO_TRACK_WITH_ALL_LINKS as track } from '../../dev/tunes/demoTracks.ts';
import { closeOverlayWith, getButton } from '../support/appActions.ts';
import { expect, expectNoAxeViolations, test } from '../support/browserTest.ts';
import { getResultCard, listenOnce, openRecognize, playNearbyTune } from './recognitionActions.ts';

// 498 is what a 640-high phone has left beside its system bars and the mini player.
test.use({ viewport: { width: 360, height: 498 } });

test.beforeEach(async ({ page }) => {
  test.slow();
  await openRecognize(page);
  await playNearbyTune(page, track.title);
  await listenOnce(page);
});

test('History survives a relaunch until Clear all is confirmed', async ({ page }) => {
  await openRecognize(page);
  await getButton(page, 'History').click();
  await getButton(page, 'Clear all').click();
  await closeOverlayWith(page, 'Cancel');
  await expect(page.getByTestId('history-row')).toContainText(track.title);

  await getButton(page, 'Clear all').click();
  await closeOverlayWith(page, 'Clear all');
  await expect(page.getByRole('heading', { name: 'No matches yet' })).toBeVisible();
});

for (const colorScheme of ['light', 'dark']) {
  test(`a match is in view and passes axe on each screen, ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await expect(getResultCard(page)).toBeInViewport({ ratio: 0.999 });
    await expectNoAxeViolations(page);

    await getButton(page, 'History').click();
    await expectNoAxeViolations(page);

    await page.getByTestId('history-row').click();
    await expect(page.getByRole('dialog')).toContainText(track.album);
    await expectNoAxeViolations(page);
  });
}
