import { defineConfig } from 'vitest/config';

// Files named *.pg.test.ts need several connections; those named *.unit.test.ts need no database.
const SERVER = 'server/**/*.test.ts';
const POSTGRES_ONLY = 'server/**/*.pg.test.ts';
const UNIT = 'server/**/*.unit.test.ts';

export default defineConfig({
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
    // Neither Seoul nor UTC, so that a day boundary taken from the machine's zone shows.
    env: { TZ: 'America/Los_Angeles' },
    projects: [
      { extends: true, test: { name: 'unit', include: [UNIT, 'contract/**/*.test.ts'] } },
      {
        extends: true,
        test: { name: 'embedded', include: [SERVER], exclude: [UNIT, POSTGRES_ONLY] },
      },
      {
        extends: true,
        test: {
          name: 'postgres',
          include: [SERVER],
          exclude: [UNIT],
          globalSetup: 'server/testing/cluster-setup.ts',
          setupFiles: 'server/testing/cluster-env.ts',
        },
      },
    ],
  },
});
