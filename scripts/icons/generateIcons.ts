// Renders every launcher icon and launch screen image from logo.svg.

import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from '../chromium.ts';
import { ICON_SPECS, type IconSpec } from './iconSpecs.ts';

const logo = readFileSync(new URL('logo.svg', import.meta.url), 'utf8');

function renderHtml({ tileSize, tileRadius, tileColor }: IconSpec): string {
  return `
    <style>
      body, div { display: flex; align-items: center; justify-content: center; }
      body { height: 100vh; margin: 0; }
      div { width: ${tileSize}px; aspect-ratio: 1; border-radius: ${tileRadius}px; }
      svg { width: 62%; }
    </style>
    <div style="background: ${tileColor}">${logo}</div>`;
}

const browser = await chromium.launch(getChromiumLaunchOptions());
for (const spec of ICON_SPECS) {
  const page = await browser.newPage({
    viewport: { width: spec.canvasSize, height: spec.canvasSize },
    deviceScaleFactor: spec.pixelRatio,
  });
  await page.setContent(renderHtml(spec));
  await page.screenshot({ path: spec.path, omitBackground: true });
  await page.close();
}
await browser.close();
