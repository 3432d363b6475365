import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: {
    alias: {
      '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)),
      '@dev': fileURLToPath(new URL('dev', import.meta.url)),
      '@test': fileURLToPath(new URL('test', import.meta.url)),
    },
  },
  test: {
    include: ['{apps,packages,dev,scripts,bench,test}/**/*.test.ts'],
    setupFiles: ['test/support/configureFastCheck.ts'],
    silent: 'passed-only',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
