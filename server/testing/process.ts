import { spawn, type ChildProcessWithoutNullStreams as Child } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { bundleServer } from '../bundle';
import { paths } from '../src/platform/paths';
import { type RunningChild, superviseChild } from './children';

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

/** One version of the `bogosa` command, run as a process. */
export interface Command {
  /** Runs `bogosa serve`, on a free port unless `env` names one. */
  serve(env: ServerEnvironment, args?: string[]): Promise<ServerProcess>;
  /** Starts a command, and resolves once it has printed `ready`. */
  start(args: string[], env: Environment, ready: RegExp): Promise<RunningChild>;
  /** Runs one command to its end. */
  run(args: string[], env: Environment, input?: string): Promise<CommandResult>;
}

/** `bundle` makes the file to run and gives its path. It is called once, when first needed. */
export function commandFrom(bundle: () => Promise<string>): Command {
  let bundling: Promise<string> | undefined;
  const spawnCommand = async (args: string[], env: Environment): Promise<Child> =>
    spawn(process.execPath, [await (bundling ??= bundle()), ...args], {
      env: { PATH: process.env.PATH, ...env },
    });

  return {
    async serve(env, args = []) {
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
    },
    start: async (args, env, ready) =>
      superviseChild(await spawnCommand(args, env), ready, 'SIGKILL'),
    async run(args, env, input = '') {
      const child = await spawnCommand(args, env);
      child.stdin.end(input);
      const [stdout, stderr] = await Promise.all([
        text(child.stdout),
        text(child.stderr),
        once(child, 'close'),
      ]);
      return { exitCode: child.exitCode, stdout, stderr };
    },
  };
}

/** Today's command, from a fresh bundle. */
export const {
  serve: startServerProcess,
  start: startCommand,
  run: runCommand,
} = commandFrom(async () => {
  const file = path.join(paths.root, '.cache', 'bogosa.js');
  await bundleServer(file);
  return file;
});
