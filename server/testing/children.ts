import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';

/** A child process that has said it is ready. */
export interface RunningChild {
  /** What matched in its output. */
  ready: RegExpMatchArray;
  /** The end of what it has printed, on either stream. */
  output(): string;
  /** Sends the signal and resolves with the exit code, which is null if the signal killed it. */
  end(signal: NodeJS.Signals): Promise<number | null>;
}

const KEPT_OUTPUT_CHARS = 1_000_000;

const living = new Map<ChildProcess, NodeJS.Signals>();
process.once('exit', () => living.forEach((signal, child) => child.kill(signal)));

/**
 * Waits until the child prints `readyLine`, and rejects with its output if it exits first.
 * A child still alive when this process exits gets `orphanSignal`.
 */
export async function superviseChild(
  child: ChildProcess,
  readyLine: RegExp,
  orphanSignal: NodeJS.Signals,
): Promise<RunningChild> {
  let output = '';
  let match: RegExpMatchArray | null = null;
  living.set(child, orphanSignal);
  const closed = once(child, 'close').finally(() => living.delete(child));

  const ready = await new Promise<RegExpMatchArray>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream?.setEncoding('utf8').on('data', (chunk: string) => {
        output += chunk;
        if (output.length > 2 * KEPT_OUTPUT_CHARS) output = output.slice(-KEPT_OUTPUT_CHARS);
        match ??= output.match(readyLine);
        if (match) resolve(match);
      });
    }
    closed.then(() => reject(new Error(`${child.spawnfile} stopped early:\n${output}`)), reject);
  });

  return {
    ready,
    output: () => output,
    async end(signal) {
      child.kill(signal);
      await closed;
      return child.exitCode;
    },
  };
}
