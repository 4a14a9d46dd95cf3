import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['core/**/*.test.ts', 'server/**/*.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    // Far from UTC and off the hour, so that a rule that leans on the host's zone fails.
    env: { TZ: 'Pacific/Chatham' },
  },
});
