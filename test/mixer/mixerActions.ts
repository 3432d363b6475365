import type { Page } from '@playwright/test';
import { closeOverlayWith, getButton, openTab, submitName } from '../support/appActions.ts';

const THUMB_SIZE = 20;

export async function openNoiseTab(page: Page): Promise<void> {
  await page.goto('/');
  await openTab(page, 'Noise');
}

export function getSoundSwitch(page: Page, name: string) {
  return page.getByRole('switch', { name });
}

export function getVolumeSlider(page: Page, soundName: string) {
  return page.getByRole('slider', { name: `${soundName} volume` });
}

export async function turnOnSound(page: Page, name: string, volume = 0.5): Promise<void> {
  await getSoundSwitch(page, name).click();
  const slider = getVolumeSlider(page, name);
  const trackWidth = (await slider.evaluate((element) => element.clientWidth)) - THUMB_SIZE;
  await slider.click({ position: { x: THUMB_SIZE / 2 + trackWidth * volume, y: 22 } });
}

export async function saveMix(page: Page, name: string): Promise<void> {
  await getButton(page, 'Save mix').click();
  await submitName(page, name);
}

export async function typeCustomMinutes(page: Page, input: string): Promise<void> {
  await getButton(page, /^Sleep timer/).click();
  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByRole('textbox', { name: 'Minutes' }).fill(input);
}

export async function startCustomTimer(page: Page, minutes: number): Promise<void> {
  await typeCustomMinutes(page, String(minutes));
  await closeOverlayWith(page, 'Start timer');
}
