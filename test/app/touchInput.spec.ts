import { DEMO_TRACK_WITH_ALL_LINKS as track } from '../../dev/tunes/demoTracks.ts';
import { getSongRows, launchOnMusicTab, scanDevice } from '../library/libraryActions.ts';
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

test('a sheet opened by a long press stays open on release', async ({ page }) => {
  await launchOnMusicTab(page);
  await scanDevice(page);
  const { x, y } = await getSongRows(page).first().boundingBox();
  const devTools = await page.context().newCDPSession(page);

  const touchPoints = [{ x: x + 20, y: y + 20 }];
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  // Long enough for the sheet to open, and short enough for Chromium to report a click.
  await page.waitForTimeout(900);
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await getButton(page, 'Rename').tap();
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeVisible();
});
