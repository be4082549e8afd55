import { defineConfig } from 'vitest/config';

export default defineConfig({
  cacheDir: '../../.cache/vitest-native',
  test: { testTimeout: 120_000, hookTimeout: 600_000 },
});
