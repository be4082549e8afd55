import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { tsconfigPaths: true },
  test: {
    include: ['{core,server,dev,scripts}/**/*.test.ts'],
    // A host zone with DST and a non-whole-hour offset exposes code that ignores User.timeZone.
    env: { TZ: 'America/St_Johns' },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
