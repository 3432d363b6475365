import { DEMO_TRACK_WITH_ALL_LINKS as track } from '../../dev/tunes/demoTracks.ts';
import { createMicrophoneTest } from '../recognition/fakeMicrophone.ts';
import {
  getResultCard,
  listenOnce,
  openRecognize,
  swipeLeft,
} from '../recognition/recognitionActions.ts';
import { getButton } from '../support/appActions.ts';
import { expect } from '../support/browserTest.ts';

const test = createMicrophoneTest(track);

test('6. a match is shown, listed in History and deleted by a swipe', async ({ page }) => {
  await openRecognize(page);

  await listenOnce(page);
  await expect(getResultCard(page)).toContainText(track.title + track.artist + track.album);
  await expect(page.getByText('9 of 10 free uses left today')).toBeVisible();

  await getButton(page, 'History').click();
  const row = page.getByTestId('history-row');
  await expect(row).toContainText(track.title + track.artist);

  await swipeLeft(row);
  await getButton(page, `Delete ${track.title}`).click();
  await expect(page.getByRole('heading', { name: 'No matches yet' })).toBeVisible();
});
