import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// Expected figures are written as in en-US, whatever this computer's locale is.
process.env.LC_ALL = 'en_US.UTF-8';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('.', import.meta.url)) } },
  test: {
    include: ['{lib,store,plugins}/**/*.test.ts'],
    setupFiles: ['testing/seed.ts'],
    testTimeout: 60_000,
  },
});
