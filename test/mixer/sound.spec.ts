import { getButton, pressPanelButton } from '../support/appActions.ts';
import {
  captureSeconds,
  getCapturedFrameCount,
  getCapturedLevels,
  installAudioCapture,
} from '../support/audioCapture.ts';
import { expect, test } from '../support/browserTest.ts';
import { openNoiseTab, startCustomTimer, turnOnSound } from './mixerActions.ts';

async function measureSettledLevel(page) {
  await captureSeconds(page, 0.3);
  const startFrame = await getCapturedFrameCount(page);
  await captureSeconds(page, 1.01);
  return (await getCapturedLevels(page, startFrame))[0];
}

test('resumes in the fade after a call, and is restored by cancelling', async ({ page }) => {
  await installAudioCapture(page);
  await openNoiseTab(page);
  await turnOnSound(page, 'White noise');
  await getButton(page, 'Play mix').click();
  const fullLevel = await measureSettledLevel(page);

  const startMs = Date.now();
  await page.clock.setFixedTime(startMs);
  await startCustomTimer(page, 1);
  await pressPanelButton(page, 'Call begins');
  await expect(getButton(page, 'Play mix')).toBeVisible();

  await page.clock.setFixedTime(startMs + 45_000);
  await pressPanelButton(page, 'Call ends');
  expect((await measureSettledLevel(page)) / fullLevel).toBeCloseTo(0.45, 1);

  await getButton(page, /^Sleep timer/).click();
  await page.getByRole('radio', { name: 'Off' }).click();
  await captureSeconds(page, 14);
  expect((await measureSettledLevel(page)) / fullLevel).toBeCloseTo(1, 1);
});
