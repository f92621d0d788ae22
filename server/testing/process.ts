import { spawn, type ChildProcessWithoutNullStreams as Child } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { bundleServer } from '../bundle';
import { paths } from '../src/platform/paths';
import { superviseChild } from './children';

/** Settings as the server reads them. Of this process's own, only PATH is passed on. */
export type Environment = Record<string, string | undefined>;

export type ServerEnvironment = Environment & { DATA_DIR: string };

export interface ServerProcess {
  url: string;
  pid: number;
  /** With the port it took. Start another with it to restart this one at the same address. */
  env: ServerEnvironment;
  output(): string;
  /** kill -9. */
  kill(): Promise<void>;
  /** Asks it to shut down, and gives its exit code. */
  stop(): Promise<number | null>;
}

export interface CommandResult {
  exitCode: number | null;
  stdout: string;
  stderr: string;
}

/** The line that `bogosa serve` prints once it is ready, with its address and its port. */
export const SERVING = /running at (http:\S+:(\d+))\s/;

const BUNDLE = path.join(paths.root, '.cache', 'bogosa.js');
let bundling: Promise<void> | undefined;

async function spawnCommand(args: string[], env: Environment): Promise<Child> {
  await (bundling ??= bundleServer(BUNDLE));
  return spawn(process.execPath, [BUNDLE, ...args], { env: { PATH: process.env.PATH, ...env } });
}

/** Runs `bogosa serve` from a fresh bundle, on a free port unless `env` names one. */
export async function startServerProcess(
  env: ServerEnvironment,
  args: string[] = [],
): Promise<ServerProcess> {
  const child = await spawnCommand(['serve', ...args], { PORT: '0', ...env });
  const running = await superviseChild(child, SERVING, 'SIGKILL');
  const [, url = '', port] = running.ready;
  return {
    url,
    pid: Number(child.pid),
    env: { ...env, PORT: port },
    output: running.output,
    kill: async () => void (await running.end('SIGKILL')),
    stop: () => running.end('SIGTERM'),
  };
}

/** Runs one `bogosa` command to its end. */
export async function runCommand(
  args: string[],
  env: Environment,
  input = '',
): Promise<CommandResult> {
  const child = await spawnCommand(args, env);
  child.stdin.end(input);
  const [stdout, stderr] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { exitCode: child.exitCode, stdout, stderr };
}
