import { fileURLToPath } from 'node:url';
import type { Page } from '@playwright/test';
import { findOnsetTimes } from './onsets.ts';

declare global {
  /** Defined in the page by audioCapture.page.js. */
  const audioCapture: {
    getContext(): AudioContext;
    getFrameCount(): number;
    /** Resolves when the next block that is not silent has been rendered. */
    waitForSound(): Promise<void>;
    getSamples(startFrame: number): Float32Array;
  };
}

/** Call before navigating. It captures Web Audio output, but not `<audio>` elements. */
export async function installAudioCapture(page: Page): Promise<void> {
  await page.addInitScript({
    path: fileURLToPath(new URL('audioCapture.page.js', import.meta.url)),
  });
}

export function getCapturedFrameCount(page: Page): Promise<number> {
  return page.evaluate(() => audioCapture.getFrameCount());
}

export function getCapturedAudio(page: Page, startFrame = 0) {
  return page.evaluate(
    (frame) => ({
      samples: audioCapture.getSamples(frame),
      sampleRate: audioCapture.getContext().sampleRate,
    }),
    startFrame,
  );
}

/** Returns the time of each captured click on the audio clock, in seconds. */
export async function getCapturedOnsetTimes(page: Page): Promise<number[]> {
  const { samples, sampleRate } = await getCapturedAudio(page);
  return findOnsetTimes(samples, sampleRate);
}

/** Waits on the audio clock, which falls behind real time on a loaded machine. */
export async function captureSeconds(page: Page, seconds: number): Promise<void> {
  await page.waitForFunction(() => audioCapture.getFrameCount() > 0);
  const endFrame = await page.evaluate((duration) => {
    const { currentTime, sampleRate } = audioCapture.getContext();
    return (currentTime + duration) * sampleRate;
  }, seconds);
  await page.waitForFunction((frame) => audioCapture.getFrameCount() >= frame, endFrame, {
    polling: 50,
    timeout: (2 * seconds + 30) * 1000,
  });
}

export async function blockMainThread(page: Page, durationMs: number): Promise<void> {
  await page.evaluate((duration) => {
    const endTime = performance.now() + duration;
    while (performance.now() < endTime);
  }, durationMs);
}

/** Returns the RMS level of each whole second captured from `startFrame` on. */
export function getCapturedLevels(page: Page, startFrame: number): Promise<number[]> {
  return page.evaluate((frame) => {
    const samples = audioCapture.getSamples(frame);
    const { sampleRate } = audioCapture.getContext();
    return Array.from({ length: Math.floor(samples.length / sampleRate) }, (_, second) => {
      const window = samples.subarray(second * sampleRate, (second + 1) * sampleRate);
      return Math.sqrt(window.reduce((sum, sample) => sum + sample ** 2, 0) / sampleRate);
    });
  }, startFrame);
}

export async function waitForSuspendedContext(page: Page): Promise<void> {
  await page.waitForFunction(() => audioCapture.getContext().state === 'suspended');
}
