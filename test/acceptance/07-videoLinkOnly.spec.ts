import { DEMO_TRACK_WITH_VIDEO_LINK as track } from '../../dev/tunes/demoTracks.ts';
import { createMicrophoneTest } from '../recognition/fakeMicrophone.ts';
import { getResultCard, listenOnce, openRecognize } from '../recognition/recognitionActions.ts';
import { getButton } from '../support/appActions.ts';
import { expect } from '../support/browserTest.ts';

const test = createMicrophoneTest(track);

test('7. a match with only a video link shows one button, which opens it', async ({ page }) => {
  // The preview's in-app browser is window.open. Replacing it keeps the test off the internet.
  const openedUrls = [];
  await page.exposeFunction('open', (url) => openedUrls.push(url));
  await openRecognize(page);

  await listenOnce(page);
  await expect(getResultCard(page).getByRole('button')).toHaveText(['YouTube']);

  await getButton(page, 'YouTube').click();
  await expect.poll(() => openedUrls).toEqual([track.links.youtube]);
});
