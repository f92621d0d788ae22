// Every check, side by side. `npm test -- lint types` runs only the steps named.
import { availableParallelism } from 'node:os';
import { EXPO_ENV } from './support/expo';
import { fail } from './support/failure';
import { runSteps, summarize, type Step } from './support/steps';

const cores = availableParallelism();
// Each step keeps two or three processes busy per worker, so more lanes would only starve them.
const lanes = Math.min(cores, 2);
const workers = Math.max(1, Math.floor(cores / 2));

/** The longest come first, so that the lanes end together. */
const STEPS: Step[] = [
  { name: 'build', command: 'npm run --silent build' },
  { name: 'browser', command: `playwright test --workers=${workers}`, after: 'build' },
  { name: 'postgres', command: `vitest run --project postgres --maxWorkers=${workers}` },
  { name: 'embedded', command: `vitest run --project '!postgres' --maxWorkers=${workers}` },
  { name: 'app', command: `jest --ci --maxWorkers=${workers}`, cwd: 'app' },
  {
    name: 'phone-bundles',
    // Hermes has no compiler for Linux on Arm, and the bundles alone show a web-only import.
    command: `expo export -p ios -p android --no-bytecode --no-minify --max-workers ${workers} --output-dir .expo/export-phones`,
    cwd: 'app',
    env: EXPO_ENV,
  },
  { name: 'manifests', command: 'tsx scripts/check-manifests.ts' },
  { name: 'soak', command: 'tsx soak/run.ts --quick' },
  { name: 'lint', command: 'npm run --silent lint' },
  { name: 'types', command: 'npm run --silent typecheck' },
  { name: 'format', command: 'prettier --check --log-level warn .' },
];

function select(names: string[]): Step[] {
  if (names.length === 0) return STEPS;
  const known = STEPS.map((step) => step.name);
  const unknown = names.find((name) => !known.includes(name));
  if (unknown) fail(`There is no step "${unknown}". The steps are ${known.join(', ')}.`);
  const named = STEPS.filter((step) => names.includes(step.name));
  return STEPS.filter((step) => named.some((each) => each === step || each.after === step.name));
}

const results = await runSteps(select(process.argv.slice(2)), lanes);
console.log(`\n${summarize(results)}`);
process.exitCode = results.every((result) => result.outcome === 'passed') ? 0 : 1;
