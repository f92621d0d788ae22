import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import sharp from 'sharp';
import type { DemoVideo } from '../catalogue';
import { choreograph, type Sprite } from './motion';
import { FRAME } from './scenes';
import { shotFor, type Shot } from './storyboard';
import { svgDocument, text, type Svg } from './svg';
import { tune } from './tune';

const FPS = 24;
const ENCODING =
  '-c:v libx264 -preset veryfast -crf 22 -threads 2 -c:a aac -b:a 24k -movflags +faststart'.split(
    ' ',
  );
// ffmpeg converts RGB with the BT.601 matrix, while players assume BT.709 at this size.
const COLOUR_TAGS = '-colorspace smpte170m -color_primaries bt709 -color_trc iec61966-2-1'.split(
  ' ',
);

const holdStill = (seconds: number): string => `loop=${seconds * FPS - 1}:1,setpts=N/${FPS}/TB`;

const run = promisify(execFile);

const backdrop = ({ scene, palette, headline, subline }: Shot): Svg =>
  scene(palette) +
  text(headline, FRAME.width / 2, 258, 60, palette.ink) +
  text(subline, FRAME.width / 2, 314, 29, palette.ink, 400);

function spriteFilters({ radians, visible }: Sprite, seconds: number): string {
  const filters = [holdStill(seconds)];
  if (radians) filters.push(`rotate='${radians}':c=none`);
  if (visible) {
    const half = (visible.to - visible.from) / 2;
    filters.push(
      `fade=in:st=${visible.from}:d=${half}:alpha=1`,
      `fade=out:st=${visible.from + half}:d=${half}:alpha=1`,
    );
  }
  return filters.join(',');
}

// Compositing in 4:4:4 lets sprites move by single pixels; 4:2:0 would snap them to even ones.
const filterGraph = (sprites: Sprite[], seconds: number): string =>
  [
    `[0]format=yuv444p,${holdStill(seconds)}[stack0]`,
    ...sprites.flatMap((sprite, i) => [
      `[${i + 1}]format=yuva444p,${spriteFilters(sprite, seconds)}[sprite${i}]`,
      `[stack${i}][sprite${i}]overlay=x='${sprite.centreX}-w/2':y='${sprite.centreY}-h/2':format=yuv444[stack${i + 1}]`,
    ]),
    `[stack${sprites.length}]format=yuv420p[clip]`,
  ].join(';');

/** Writes `<slug>.mp4` and its first frame, `<slug>.jpg`, into the folder. */
export async function renderClip(
  video: DemoVideo,
  tuneSeed: number,
  folder: string,
): Promise<void> {
  const seconds = video.durationMs / 1000;
  const shot = shotFor(video.slug);
  const sprites = choreograph(video.productSlugs, shot.motif, seconds);
  const layers = [
    svgDocument(backdrop(shot), FRAME.width, FRAME.height),
    ...sprites.map(({ art, size }) => svgDocument(art, size)),
  ];
  const scratch = await mkdtemp(join(tmpdir(), 'bogosa-art-'));
  try {
    const inputs = await Promise.all(
      layers.map(async (layer, i) => {
        const file = join(scratch, `${i}.png`);
        await sharp(layer).png({ compressionLevel: 1 }).toFile(file);
        return ['-framerate', `${FPS}`, '-threads', '1', '-i', file];
      }),
    );
    const target = join(folder, video.slug);
    await run('ffmpeg', [
      ...[
        '-nostdin',
        '-y',
        '-v',
        'error',
        ...inputs.flat(),
        '-f',
        'lavfi',
        '-i',
        tune(tuneSeed, seconds),
      ],
      ...['-filter_complex_threads', '1', '-filter_complex', filterGraph(sprites, seconds)],
      ...['-map', '[clip]', '-map', `${layers.length}:a`, '-t', `${seconds}`, '-r', `${FPS}`],
      ...[...ENCODING, ...COLOUR_TAGS, `${target}.mp4`],
    ]);
    await run('ffmpeg', [
      '-nostdin',
      '-y',
      '-i',
      `${target}.mp4`,
      '-frames:v',
      '1',
      '-q:v',
      '5',
      `${target}.jpg`,
    ]);
  } finally {
    await rm(scratch, { recursive: true });
  }
}
