import type { TestProject } from 'vitest/node';

import { startPostgres } from './postgres';

declare module 'vitest' {
  interface ProvidedContext {
    clusterUrl: string;
  }
}

/** Gives the `postgres` project a cluster: the one in TEST_DATABASE_URL, or a throw-away one. */
export default async function setUpCluster(project: TestProject): Promise<() => Promise<void>> {
  const url = process.env.TEST_DATABASE_URL;
  const cluster = url ? { url, stop: async () => {} } : await startPostgres();
  project.provide('clusterUrl', cluster.url);
  return () => cluster.stop();
}
