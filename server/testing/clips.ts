import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { defaultProgram } from '../src/platform/ffmpeg';

export const programs = {
  ffmpegPath: defaultProgram('ffmpeg'),
  ffprobePath: defaultProgram('ffprobe'),
};

export const RED = [0xd0, 0x30, 0x30];
export const BLUE = [0x30, 0x30, 0xd0];
export const BLACK = [0, 0, 0];

interface ClipRecipe {
  seconds?: number;
  size?: string;
  /** Filters applied to a picture that is red above blue. */
  filters?: string;
  /** An ffmpeg sound source, or null for a mute clip. */
  sound?: string | null;
  /** ffmpeg's output options. */
  encoding?: string;
}

/** A temporary folder in which a test makes its own media. */
export interface Fixtures {
  path(name: string): string;
  clip(name: string, recipe?: ClipRecipe): Promise<string>;
  remove(): Promise<void>;
}

export async function ffmpeg(...args: string[]): Promise<Buffer> {
  const options = { encoding: 'buffer', maxBuffer: 256 * 1024 * 1024 } as const;
  return (await promisify(execFile)(programs.ffmpegPath, ['-v', 'error', '-y', ...args], options))
    .stdout;
}

export async function openFixtures(): Promise<Fixtures> {
  const folder = await mkdtemp(path.join(tmpdir(), 'bogosa-clips-'));
  return {
    path: (name) => path.join(folder, name),
    remove: () => rm(folder, { recursive: true, force: true }),
    async clip(name, recipe = {}) {
      const { seconds = 3, size = '180x320', filters = 'null', sound = 'sine=f=440' } = recipe;
      const { encoding = '-c:v libx264 -preset ultrafast -pix_fmt yuv420p' } = recipe;
      const picture = `color=0xD03030:s=${size}:r=30,drawbox=y=ih/2:h=ih/2:c=0x3030D0:t=fill`;
      const file = path.join(folder, name);
      await ffmpeg(
        ...['-f', 'lavfi', '-i', `${picture},trim=end=${seconds},${filters}`],
        ...(sound ? ['-f', 'lavfi', '-i', `${sound},atrim=end=${seconds}`] : []),
        ...[...encoding.split(' '), file],
      );
      return file;
    },
  };
}

/** The 720×1280 frame on show at a moment, as RGB bytes. */
export function frameOf(fileOrUrl: string, ms: number): Promise<Buffer> {
  const rgb = '-frames:v 1 -pix_fmt rgb24 -f rawvideo -'.split(' ');
  return ffmpeg('-ss', `${ms}ms`, '-i', fileOrUrl, ...rgb);
}

export function colourAt(frame: Buffer, x: number, y: number): number[] {
  const start = (y * 720 + x) * 3;
  return [...frame.subarray(start, start + 3)];
}

/** The largest difference between two colours in any channel. */
export function distance(one: number[], other: number[]): number {
  return Math.max(...one.map((value, channel) => Math.abs(value - (other[channel] ?? 0))));
}

/** One byte a pixel: 255 where the frame is white, as only a subtitle is in these clips. */
export function inkOf(frame: Buffer): Uint8Array {
  return Uint8Array.from({ length: frame.length / 3 }, (_, pixel) =>
    frame.readUInt8(pixel * 3 + 1) > 170 ? 255 : 0,
  );
}
