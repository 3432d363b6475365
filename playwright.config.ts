import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './scripts/chromium.ts';

const port = Number(process.env.TEST_PORT ?? 5273);
const apiPort = port + 1;
const portVariables = { PORT: String(port), API_PORT: String(apiPort) };
const baseURL = `http://127.0.0.1:${port}`;
const outputDirectory = `../.cache/preview-${port}`;

export default defineConfig({
  testDir: 'test',
  testMatch: '**/*.spec.ts',
  outputDir: `test-results/${port}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: [
    {
      command: 'node --import tsx dev/server/startBrowserTestServer.ts',
      // All tests come from one client address.
      env: { ...portVariables, WORKER_COUNT: '1', RATE_LIMIT_PER_MINUTE: '10000' },
      url: `http://127.0.0.1:${apiPort}/health`,
      // The server drops its database on this signal.
      gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
      timeout: 120_000,
    },
    {
      // A development build keeps React's warnings, which fail a test, and loads faster than the dev server.
      command: `vite build dev --mode development --minify false --logLevel error --emptyOutDir --outDir ${outputDirectory} && vite preview dev --outDir ${outputDirectory}`,
      env: { ...portVariables, NODE_ENV: 'development' },
      url: baseURL,
      timeout: 240_000,
    },
  ],
});
