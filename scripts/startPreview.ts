import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { build, preview, type InlineConfig } from 'vite';
import { getChromiumLaunchOptions } from './chromium.ts';

/** Serves a production build of the preview on `port`, or the next free one, and launches Chromium. */
export async function startPreview(port: number) {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'tactwell-preview-'));
  const viteConfig: InlineConfig = {
    root: join(import.meta.dirname, '../dev'),
    logLevel: 'error',
    build: { outDir: outputDirectory },
    preview: { port, strictPort: false },
  };
  await build(viteConfig);
  const server = await preview(viteConfig);
  const previewUrl = server.resolvedUrls?.local[0];
  if (!previewUrl) throw new Error('The preview server has no local URL');

  const browser = await chromium.launch(
    getChromiumLaunchOptions(['--autoplay-policy=no-user-gesture-required']),
  );
  console.log(`Chromium ${browser.version()}`);

  async function close() {
    await browser.close();
    await server.close();
    await rm(outputDirectory, { recursive: true });
  }
  return { context: { browser, previewUrl }, close };
}
