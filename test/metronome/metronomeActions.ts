import type { Page } from '@playwright/test';
import { closeOverlayWith, getButton, submitName } from '../support/appActions.ts';

export async function getBpm(page: Page): Promise<number> {
  return Number(await page.getByTestId('bpm').textContent());
}

/** Taps the slider near `bpm`, then steps to it. */
export async function setBpm(page: Page, bpm: number): Promise<void> {
  const slider = page.getByRole('slider', { name: 'Tempo' });
  const width = await slider.evaluate((element) => element.clientWidth);
  await slider.click({ position: { x: 12 + ((width - 24) * (bpm - 30)) / 270, y: 22 } });

  const difference = bpm - (await getBpm(page));
  const stepButton = getButton(page, difference > 0 ? 'Increase tempo' : 'Decrease tempo');
  for (let step = 0; step < Math.abs(difference); step++) await stepButton.click();
}

/** Chooses a subdivision or a count-in by the start of its label. */
export async function chooseClickOption(page: Page, label: string): Promise<void> {
  await getButton(page, /^Click options/).click();
  await page.getByRole('radio', { name: new RegExp(`^${label}`) }).click();
  await closeOverlayWith(page, 'Done');
}

export async function pickClickOption(page: Page, picker: string, label: string): Promise<void> {
  await getButton(page, /^Click options/).click();
  await page.getByRole('combobox', { name: picker }).selectOption({ label });
  await closeOverlayWith(page, 'Done');
}

export async function savePreset(page: Page, name: string): Promise<void> {
  await getButton(page, 'Save preset').click();
  await submitName(page, name);
}
