import {
  expectAudioPlaying,
  getAudioState,
  importTunes,
  openNowPlaying,
  tapSong,
} from '../player/playerActions.ts';
import { getButton } from '../support/appActions.ts';
import { expect, test } from '../support/browserTest.ts';

test('3. in repeat one, a song that ends restarts', async ({ page }) => {
  const getPosition = async () => (await getAudioState(page)).currentTime;
  await importTunes(page, { First: 30, Second: 31, Third: 32 });
  await tapSong(page, 'Second');
  const sheet = await openNowPlaying(page);
  await getButton(page, 'Playback mode: Sequential').click();
  await expect(getButton(page, 'Playback mode: Repeat one')).toBeVisible();

  await sheet.getByRole('slider').click({ position: { x: 296, y: 22 } });
  await expect.poll(getPosition).toBeGreaterThan(25);
  await expect.poll(getPosition).toBeLessThan(10);

  await expectAudioPlaying(page, 31);
  await expect(sheet).toContainText('Second');
});
