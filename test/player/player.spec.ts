import { closeOverlayWith, getButton, pressPanelButton } from '../support/appActions.ts';
import { expect, expectNoAxeViolations, test } from '../support/browserTest.ts';
import {
  expectAudioPlaying,
  getAudioState,
  getMiniPlayer,
  importTunes,
  openNowPlaying,
  tapSong,
} from './playerActions.ts';

test('sequential plays to the end and stops on the last song at 0:00', async ({ page }) => {
  await importTunes(page, { First: 1, Second: 1.5, Third: 2 });
  await tapSong(page, 'First');

  await expect(getMiniPlayer(page)).toContainText('Third');
  await expect(getButton(page, 'Play song')).toBeVisible();
  const sheet = await openNowPlaying(page);
  await expect(sheet.getByRole('slider')).toHaveAttribute('aria-valuetext', '0:00 of 0:02');
});

test('a relaunch restores the song at the position that was sought', async ({ page }) => {
  await importTunes(page, { First: 60 });
  await tapSong(page, 'First');
  await getButton(page, 'Pause song').click();
  const sheet = await openNowPlaying(page);
  await sheet.getByRole('slider').click();
  await expect(sheet).toContainText('0:30−0:30');
  await closeOverlayWith(page, 'Done');

  await page.reload();
  await getButton(page, 'Play song').click();

  await expectAudioPlaying(page, 60);
  expect((await getAudioState(page)).currentTime).toBeGreaterThan(30);
});

test('missing files are marked and reported in one toast', async ({ page }) => {
  await importTunes(page, { First: 1, Second: 2 });
  await pressPanelButton(page, 'Erase all audio files');
  await tapSong(page, 'First');

  await expect(page.getByRole('alert')).toContainText('Couldn’t play 2 songs');
  await expect(page.getByTestId('song-row')).toContainText(['Unavailable', 'Unavailable']);
});

test('the mini player stays in Settings', async ({ page }) => {
  await importTunes(page, { First: 30 });
  await tapSong(page, 'First');
  await getButton(page, 'Settings').click();

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await expect(getMiniPlayer(page)).toContainText('First');
});

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`on a small ${colorScheme} screen`, () => {
    test.use({ colorScheme, viewport: { width: 360, height: 640 } });

    test('the player is accessible and fits with a long title', async ({ page }) => {
      await importTunes(page, { ['A very long title '.repeat(5).trim()]: 60 });
      await tapSong(page, 'A very long title');
      await expectNoAxeViolations(page);

      await openNowPlaying(page);
      await expect(getButton(page, /^Playback mode/)).toBeInViewport({ ratio: 1 });
      await expectNoAxeViolations(page);
    });
  });
}
