import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Presses the overlay's button `name` and waits until the overlay has closed. */
export async function closeOverlayWith(page: Page, name: string): Promise<void> {
  const overlay = page.getByRole('dialog');
  await overlay.getByRole('button', { name, exact: true }).click();
  await overlay.waitFor({ state: 'detached' });
}

export async function submitName(page: Page, name: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await closeOverlayWith(page, 'Save');
}

/** Presses a button of the preview's panel, which a phone-sized window hides. */
export async function pressPanelButton(page: Page, label: string): Promise<void> {
  await page.locator('#panel').getByText(label, { exact: true }).dispatchEvent('click');
}
