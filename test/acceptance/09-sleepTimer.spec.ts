import { openNoiseTab, turnOnSound, typeCustomMinutes } from '../mixer/mixerActions.ts';
import { getButton } from '../support/appActions.ts';
import {
  getCapturedFrameCount,
  getCapturedLevels,
  installAudioCapture,
  waitForSuspendedContext,
} from '../support/audioCapture.ts';
import { expect, test } from '../support/browserTest.ts';

test('9. a one-minute sleep timer fades the mix to silence and stops it', async ({ page }) => {
  test.slow();
  await installAudioCapture(page);
  await openNoiseTab(page);
  await turnOnSound(page, 'White noise');
  await getButton(page, 'Play mix').click();
  await typeCustomMinutes(page, '1');
  await getButton(page, 'Start timer').click();
  const startFrame = await getCapturedFrameCount(page);

  await expect(getButton(page, 'Play mix')).toBeVisible({ timeout: 70_000 });
  await expect(getButton(page, 'Sleep timer')).toHaveText('Timer');

  // A suspended context would hide a source that was left running.
  await waitForSuspendedContext(page);
  await page.evaluate(() => audioCapture.getContext().resume());
  const countCapturedSeconds = async () => (await getCapturedLevels(page, startFrame)).length;
  await expect.poll(countCapturedSeconds).toBeGreaterThan(61);

  const levels = await getCapturedLevels(page, startFrame);
  expect(levels[0]).toBeGreaterThan(0.02);
  expect([29, 37, 45, 52, 59].map((second) => levels[second] / levels[0])).toEqual(
    [1, 0.75, 0.483, 0.25, 0.019].map((volume) => expect.closeTo(volume, 1)),
  );
  expect(levels[61]).toBe(0);
});
