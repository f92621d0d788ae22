import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { stripVTControlCharacters } from 'node:util';

export interface Step {
  name: string;
  command: string;
  cwd?: string;
  env?: Record<string, string>;
  /** The step that must pass first. It comes earlier in the list. */
  after?: string;
}

export interface StepResult {
  name: string;
  outcome: 'passed' | 'failed' | 'skipped';
  seconds: number;
  /** The last lines that it printed. */
  ending: string[];
}

/** Enough for a test runner's closing counts. */
const LINES_OF_AN_ENDING = 6;

async function runStep({ name, command, cwd, env }: Step): Promise<StepResult> {
  console.log(`▶ ${name}: ${command}`);
  const startedAt = performance.now();
  const child = spawn(command, {
    cwd,
    shell: true,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: { ...process.env, ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk: string) => (output += chunk));
  }
  await once(child, 'close');

  const passed = child.exitCode === 0;
  const seconds = Math.round((performance.now() - startedAt) / 1000);
  const lines = stripVTControlCharacters(output).split('\n');
  const ending = lines.filter((line) => line.trim()).slice(-LINES_OF_AN_ENDING);
  const shown = passed ? ending : lines;
  console.log([`${passed ? '✔' : '✘'} ${name} (${seconds} s)`, ...shown].join('\n    '));
  return { name, outcome: passed ? 'passed' : 'failed', seconds, ending };
}

/** Runs the steps `lanes` at a time, always taking the first one that is free to start. */
export async function runSteps(steps: Step[], lanes: number): Promise<StepResult[]> {
  const waiting = new Set(steps);
  const results = new Map<string, StepResult>();
  const isFree = ({ after }: Step): boolean => after === undefined || results.has(after);

  async function work(): Promise<void> {
    const step = [...waiting].find(isFree);
    if (!step) return;
    waiting.delete(step);
    const isBlocked = step.after !== undefined && results.get(step.after)?.outcome !== 'passed';
    results.set(
      step.name,
      isBlocked
        ? { name: step.name, outcome: 'skipped', seconds: 0, ending: [] }
        : await runStep(step),
    );
    return work();
  }

  await Promise.all(Array.from({ length: lanes }, work));
  return steps.flatMap((step) => results.get(step.name) ?? []);
}

export function summarize(results: StepResult[]): string {
  const width = Math.max(...results.map(({ name }) => name.length));
  const count = (outcome: StepResult['outcome']): string =>
    `${results.filter((result) => result.outcome === outcome).length} ${outcome}`;
  return [
    ...results.flatMap(({ name, outcome, seconds, ending }) => [
      `${name.padEnd(width)}  ${outcome.padEnd(7)} ${String(seconds).padStart(4)} s`,
      ...(outcome === 'failed' ? ending.map((line) => `    ${line}`) : []),
    ]),
    `Steps: ${count('passed')}, ${count('failed')}, ${count('skipped')}`,
  ].join('\n');
}
