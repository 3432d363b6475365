import { getButton, pressPanelButton } from '../support/appActions.ts';
import {
  blockMainThread,
  captureSeconds,
  getCapturedOnsetTimes,
  installAudioCapture,
  waitForSuspendedContext,
} from '../support/audioCapture.ts';
import { expect, test } from '../support/browserTest.ts';
import { getMaxGridErrorMs, getRelativeTimesMs } from '../support/onsets.ts';
import { chooseClickOption, pickClickOption, setBpm } from './metronomeActions.ts';

test.beforeEach(async ({ page }) => {
  await installAudioCapture(page);
  await page.goto('/');
});

test('keeps every click within 1 ms across a 5 s JavaScript stall', async ({ page }) => {
  await setBpm(page, 137);
  await chooseClickOption(page, 'Sixteenth');
  await getButton(page, 'Start').click();
  await captureSeconds(page, 1);
  await blockMainThread(page, 5000);
  await captureSeconds(page, 1);

  const times = await getCapturedOnsetTimes(page);
  expect(times.at(-1) - times[0]).toBeGreaterThan(6);
  expect(getMaxGridErrorMs(times, 60 / 137 / 4)).toBeLessThan(1);
});

test('counts in two bars of beats before the subdivisions begin', async ({ page }) => {
  await pickClickOption(page, 'Beats per bar', '3');
  await chooseClickOption(page, 'Triplet');
  await chooseClickOption(page, '2 bars');
  await getButton(page, 'Start').click();
  await captureSeconds(page, 4);

  const timesMs = getRelativeTimesMs(await getCapturedOnsetTimes(page));
  expect(timesMs.slice(0, 10)).toEqual([0, 500, 1000, 1500, 2000, 2500, 3000, 3167, 3333, 3500]);
});

test('plays only whole old or new beats across a tempo change', async ({ page }) => {
  await getButton(page, 'Start').click();
  await captureSeconds(page, 1.2);
  await setBpm(page, 300);
  await captureSeconds(page, 1.5);

  const timesMs = getRelativeTimesMs(await getCapturedOnsetTimes(page));
  const intervalsMs = timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]);
  expect(intervalsMs.join(' ')).toMatch(/^(500 )+(200 ?)+$/);
});

test('is silent after Stop', async ({ page }) => {
  await setBpm(page, 300);
  await getButton(page, 'Start').click();
  await captureSeconds(page, 0.5);
  await getButton(page, 'Stop').click();
  const stopTime = await page.evaluate(() => audioCapture.getContext().currentTime);

  // A suspended context would hide a source that was left running.
  await waitForSuspendedContext(page);
  await page.evaluate(() => audioCapture.getContext().resume());
  await captureSeconds(page, 1);

  expect((await getCapturedOnsetTimes(page)).at(-1)).toBeLessThan(stopTime + 0.005);
});

for (const event of ['Call begins', 'Unplug headphones', 'Lock screen: pause']) {
  test(`shows Start again after "${event}"`, async ({ page }) => {
    await getButton(page, 'Start').click();
    await expect(getButton(page, 'Stop')).toBeVisible();
    await pressPanelButton(page, event);
    await expect(getButton(page, 'Start')).toBeVisible();
  });
}
