import { execFile } from 'node:child_process';
import { constants, getPriority, setPriority } from 'node:os';
import { promisify } from 'node:util';

import { limits } from '@bogosa/contract';

import { diskFull } from '../../platform/refusal';
import { programMissing } from './problems';

export interface MediaPrograms {
  ffmpegPath: string;
  ffprobePath: string;
}

export interface RunOptions {
  signal: AbortSignal;
  cwd?: string;
  env?: NodeJS.ProcessEnv;
}

const execute = promisify(execFile);
/** The very lowest would starve renders on a busy server, and a child cannot outrank its parent. */
const LOW_PRIORITY = Math.max(constants.priority.PRIORITY_BELOW_NORMAL, getPriority());
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;
/** Decoders count a frame with its padding. */
const MAX_DECODED_PIXELS = Math.round(limits.upload.clipPixels * 1.05);

const NO_SPACE = /: (No space left on device|Dis[ck] quota exceeded)$/m;
const NOT_BUILT_IN = /(?:No such filter:|Unknown encoder) '(\w+)'/;

/** What a program says that is the server's fault, and never the file's. */
function refuseIfServerFault(stderr = ''): void {
  if (NO_SPACE.test(stderr)) throw diskFull();
  const [, lacking] = NOT_BUILT_IN.exec(stderr) ?? [];
  if (lacking) throw programMissing(`ffmpeg with ${lacking}`);
}

/** Runs a program with no shell, at low priority so that it never starves the feed or checkout. */
export async function runProgram(
  command: string,
  args: string[],
  options: RunOptions,
): Promise<{ stdout: string; stderr: string }> {
  const running = execute(command, args, {
    ...options,
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  if (running.child.pid) setPriority(running.child.pid, LOW_PRIORITY);
  const output = await running.catch((error: NodeJS.ErrnoException & { stderr?: string }) => {
    // An abort only asks the program to stop, and one that is stuck does not listen.
    running.child.kill('SIGKILL');
    refuseIfServerFault(error.stderr);
    throw error.code === 'ENOENT' ? programMissing(command) : error;
  });
  // ffmpeg 5 ends with status 0 even if it could not write the file's index.
  refuseIfServerFault(output.stderr);
  return output;
}

/** True when the program ran and gave up, as opposed to being absent or stopped by us. */
export function isProgramFailure(error: unknown): error is Error & { stderr: string } {
  return error instanceof Error && 'code' in error && typeof error.code === 'number';
}

/**
 * The only way an upload is handed to ffmpeg or ffprobe. Playlists, concat scripts and image
 * sequences are formats too, and would make them open other files or addresses.
 */
export function plainInput(file: string): string[] {
  return [
    ...['-protocol_whitelist', 'file', '-format_whitelist', 'mov,matroska'],
    ...['-max_pixels', String(MAX_DECODED_PIXELS), '-i', `file:${file}`],
  ];
}
