import {
  defineConfig,
  type TestProjectInlineConfiguration,
} from 'vitest/config';

const COMMANDS = 'server/test/commands/**/*.test.ts';
const POSTGRES = 'server/test/postgres/**/*.test.ts';
const PACKAGE = 'server/test/package/**/*.test.ts';

const project = (
  name: string,
  include: string,
  exclude: string[] = [],
): TestProjectInlineConfiguration => ({
  extends: true,
  test: { name, include: [include], exclude },
});

export default defineConfig({
  test: {
    projects: [
      project('core', 'core/**/*.test.ts'),
      // On PGlite, and again on PostgreSQL under `npm run test:postgres`.
      project('server', 'server/**/*.test.ts', [COMMANDS, POSTGRES, PACKAGE]),
      // These start dist/cli.js, so they need `npm run build:server`.
      project('commands', COMMANDS),
      project('postgres', POSTGRES),
      project('package', PACKAGE),
    ],
    testTimeout: 120_000,
    chaiConfig: { truncateThreshold: 400 },
    hookTimeout: 120_000,
    // Far from UTC and off the hour, so that a rule that leans on the host's zone fails.
    env: { TZ: 'Pacific/Chatham' },
  },
});
