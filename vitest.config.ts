import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: {
    alias: {
      '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)),
      '@test': fileURLToPath(new URL('test', import.meta.url)),
    },
  },
  test: {
    include: ['{apps,packages,dev,scripts,bench,test}/**/*.test.ts'],
    setupFiles: ['test/support/configureFastCheck.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
