import type { Locator, Page } from '@playwright/test';
import { getButton, openTab, pressPanelButton } from '../support/appActions.ts';

/** Longer than a recording plus the request timeout. */
const ATTEMPT_TIMEOUT_MS = 40_000;

export function getResultCard(page: Page): Locator {
  return page.getByTestId('recognition-result');
}

export async function openRecognize(page: Page): Promise<void> {
  await page.goto('/');
  await openTab(page, 'Recognize');
}

/** Presses `buttonName` and waits until the attempt has ended. */
export async function listenOnce(page: Page, buttonName = 'Listen'): Promise<void> {
  await getButton(page, buttonName).click();
  await getButton(page, 'Stop listening').waitFor();
  await getButton(page, 'Listen').waitFor({ timeout: ATTEMPT_TIMEOUT_MS });
}

export function playNearbyTune(page: Page, title: string): Promise<void> {
  return pressPanelButton(page, `Play ${title}`);
}

export async function swipeLeft(row: Locator): Promise<void> {
  const { mouse } = row.page();
  const bounds = await row.boundingBox();
  if (!bounds) throw new Error('row is not visible');

  const { x, y, width, height } = bounds;
  await mouse.move(x + width * 0.8, y + height / 2);
  await mouse.down();
  await mouse.move(x + width * 0.3, y + height / 2, { steps: 10 });
  await mouse.up();
}
