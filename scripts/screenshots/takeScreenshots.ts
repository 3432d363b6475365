// Writes the README's image. Like `npm run dev`, it needs PostgreSQL and uses PORT and API_PORT.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Browser } from '@playwright/test';
import { PREVIEW_PORT } from '../../dev/server/addresses.ts';
import { ensureDevelopmentDatabase } from '../../dev/server/databases.ts';
import { startDevelopmentServer } from '../../dev/server/startDevelopmentServer.ts';
import { startPreview } from '../startPreview.ts';
import { composeImages } from './composeImages.ts';
import { SCENES, type Scene } from './scenes.ts';

const OUTPUT_PATH = join(import.meta.dirname, '../../docs/images/screens.png');
const PAGE_OPTIONS = { viewport: { width: 390, height: 816 }, deviceScaleFactor: 1.5 };
const SAFE_AREA_INSETS = { top: 20, bottom: 12 };

async function captureScene(browser: Browser, url: string, scene: Scene): Promise<Buffer> {
  const { colorScheme, prepareScreen } = scene;
  const page = await browser.newPage({ ...PAGE_OPTIONS, colorScheme, reducedMotion: 'reduce' });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await page.goto(url);
  await prepareScreen(page);
  await page.getByRole('alert').waitFor({ state: 'detached' });

  const image = await page.screenshot({ style: '* { outline: none }' });
  await page.close();
  return image;
}

const apiServer = await startDevelopmentServer(await ensureDevelopmentDatabase());
const preview = await startPreview(PREVIEW_PORT);
try {
  const { browser, previewUrl } = preview.context;
  const images = [];
  for (const scene of SCENES) images.push(await captureScene(browser, previewUrl, scene));

  await writeFile(OUTPUT_PATH, await composeImages(await browser.newPage(PAGE_OPTIONS), images));
  console.log(`Wrote ${OUTPUT_PATH}`);
} finally {
  await preview.close();
  await apiServer.close();
}
