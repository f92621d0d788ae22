import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

/** Homebrew's plain ffmpeg lacks what a render needs, and it keeps the full one off the PATH. */
const FULL_BUILDS = ['/opt/homebrew', '/usr/local'].map((brew) => `${brew}/opt/ffmpeg-full/bin`);

/** The parts that a build may leave out, by the option that lists them. */
const NEEDED_PARTS = [
  { list: '-encoders', name: 'libx264', job: 'any video' },
  { list: '-filters', name: 'ass', job: 'subtitles' },
  { list: '-filters', name: 'zscale', job: "an iPhone's HDR clips" },
];

export function defaultProgram(name: 'ffmpeg' | 'ffprobe'): string {
  return FULL_BUILDS.map((folder) => `${folder}/${name}`).find(existsSync) ?? name;
}

/** What keeps this ffmpeg from rendering every video, if anything does. */
export function ffmpegProblem(program: string): string | undefined {
  const lacking: string[] = [];
  for (const { list, name, job } of NEEDED_PARTS) {
    const { error, stdout } = spawnSync(program, [list], { encoding: 'utf8' });
    if (error) return 'ffmpeg is missing, so nobody can publish a video';
    if (!stdout.includes(` ${name} `)) lacking.push(`${name} (for ${job})`);
  }
  return lacking.length > 0 ? `ffmpeg was built without ${lacking.join(' and ')}` : undefined;
}
