import { inject } from 'vitest';

// The kit reads it from the environment, because the browser tests use the kit without Vitest.
process.env.TEST_CLUSTER_URL = inject('clusterUrl');
