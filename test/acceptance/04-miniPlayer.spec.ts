import {
  expectAudioPlaying,
  getAudioState,
  getMiniPlayer,
  importTunes,
  tapSong,
} from '../player/playerActions.ts';
import { getButton, openTab } from '../support/appActions.ts';
import { expect, test } from '../support/browserTest.ts';

test('4. the mini player stays on the Metronome tab and controls playback', async ({ page }) => {
  await importTunes(page, { First: 40, Second: 41 });
  await tapSong(page, 'First');

  await openTab(page, 'Metronome');
  await expect(getMiniPlayer(page)).toContainText('First');
  await expectAudioPlaying(page, 40);

  await getButton(page, 'Pause song').click();
  await expect.poll(() => getAudioState(page)).toMatchObject({ paused: true });

  await getButton(page, 'Play song').click();
  await expectAudioPlaying(page, 40);

  await getButton(page, 'Next song').click();
  await expect(getMiniPlayer(page)).toContainText('Second');
  await expectAudioPlaying(page, 41);
});
