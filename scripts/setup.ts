// Installs the system programs that the tests, the benchmarks and the soak need.
import { fail } from './support/failure';
import { missingFrom, namesOf, offerToInstall, TEST_PACKAGES } from './support/system-packages';

await offerToInstall(TEST_PACKAGES, 'Testing');

const missing = missingFrom(TEST_PACKAGES);
if (missing.length > 0) {
  fail(`Testing needs ${namesOf(missing)}. Install with your package manager, then try again.`);
}
