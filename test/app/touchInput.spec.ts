import { DEMO_TRACK_WITH_ALL_LINKS as track } from '../../dev/tunes/demoTracks.ts';
import { listenOnce, openRecognize, playNearbyTune } from '../recognition/recognitionActions.ts';
import { getButton } from '../support/appActions.ts';
import { expect, test } from '../support/browserTest.ts';

test.use({ hasTouch: true });

test('the tap that opens a sheet does not also press its scrim', async ({ page }) => {
  await openRecognize(page);
  await playNearbyTune(page, track.title);
  await listenOnce(page);
  await getButton(page, 'History').tap();
  await page.getByTestId('history-row').tap();

  await expect(getButton(page, 'YouTube')).toBeInViewport({ ratio: 1 });
});
