// Installs the system programs that the tests, the benchmarks, the soak and the gallery need.
import { fail } from './support/failure';
import {
  missingFrom,
  namesOf,
  offerSeaweedFs,
  offerToInstall,
  TEST_PACKAGES,
} from './support/system-packages';

await offerToInstall(TEST_PACKAGES, 'Testing');

const missing = missingFrom(TEST_PACKAGES);
if (missing.length > 0) {
  fail(`Testing needs ${namesOf(missing)}. Install with your package manager, then try again.`);
}

const command = await offerSeaweedFs();
if (command) {
  const advice = `The tests of S3 storage need SeaweedFS. Install it with: ${command}`;
  if (process.env.CI) fail(advice);
  console.log(`${advice}\nUntil then they are skipped.`);
}
