import { join } from 'node:path';
import type { PresetParams } from '@bogosa/contract';
import { plainInput, runProgram, type MediaPrograms } from '../../media';
import { pictureChain, segmentInput, soundChain } from './graph';
import { measureGainDb } from './loudness';
import {
  OUTPUT,
  SMALL,
  stillAt,
  toSegments,
  tooLargeToJoin,
  type RenderPlan,
  type Segment,
} from './plan';
import { prepareSubtitles } from './subtitles';

/** A scratch folder that the caller made and will remove. */
export interface Workspace {
  cwd: string;
  signal: AbortSignal;
}

const QUIETLY = ['-nostdin', '-v', 'error', '-y'];

export interface Tuning {
  decoder: string[];
  encoder: string[];
  /** The small rendition's. Without them, none is made. */
  smallEncoder?: string[];
}

const X264_SHORTCUTS = 'subme=1:me=dia:partitions=i8x8,i4x4:weightp=0:keyint=120';
/** A swipe waits for the opening frames, and Chromium reads 32 kB at a time: these get fewer bits. */
const LIGHT_OPENING = 'zones=0,14,b=0.4';
const SMALL_ENCODER = [
  ...'-threads 1 -preset veryfast -crf 26 -maxrate 400k -bufsize 400k -b:a 48k'.split(' '),
  ...['-x264-params', `${X264_SHORTCUTS}:${LIGHT_OPENING}`],
];
const TO_SMALL = `scale=${SMALL.width}:${SMALL.height}:flags=area`;

/** Under half the CPU time of x264's defaults at much the same size and quality: see bench/. */
export const THRIFTY: Tuning = {
  // No later frame builds on those left unfiltered, and scaling down hides their block edges.
  decoder: '-threads 2 -skip_loop_filter noref'.split(' '),
  encoder: [
    ...'-threads 2 -filter_complex_threads 1 -preset veryfast -crf 22.6'.split(' '),
    ...['-maxrate', '4M', '-bufsize', '8M', '-x264-params', X264_SHORTCUTS],
  ],
  smallEncoder: SMALL_ENCODER,
};

/** ffmpeg 7 labels the file after its first frame, which may still carry its clip's rotation. */
const AS_DELIVERED =
  'sidedata=delete,setparams=range=tv:colorspace=bt709:color_primaries=bt709:color_trc=bt709';

const DELIVERY_FORMAT = [
  '-c:v libx264 -profile:v high -pix_fmt yuv420p',
  '-colorspace bt709 -color_primaries bt709 -color_trc bt709 -color_range tv',
  `-r ${OUTPUT.frameRate} -c:a aac -aac_coder fast -b:a 128k`,
  '-map_metadata -1 -map_chapters -1 -movflags +faststart',
].flatMap((options) => options.split(' '));

/** Writes a segment's finished picture to a file of its own, with no loss that the eye can see. */
async function scaleDown(
  programs: MediaPrograms,
  segment: Segment,
  { look, file }: { look: PresetParams; file: string },
  workspace: Workspace,
): Promise<void> {
  await runProgram(
    programs.ffmpegPath,
    [
      ...[...QUIETLY, ...THRIFTY.decoder, ...segmentInput(segment)],
      ...['-filter_complex', `${pictureChain(segment, 0, look)},${AS_DELIVERED}`, '-an'],
      ...[...DELIVERY_FORMAT, ...'-threads 2 -preset ultrafast -crf 10'.split(' '), file],
    ],
    workspace,
  );
}

/** Both renditions come from one decode and one filter graph. Gives their paths in the workspace. */
export async function encodeVideo(
  programs: MediaPrograms,
  { clips, look, subtitles }: RenderPlan,
  workspace: Workspace,
  tuning: Tuning = THRIFTY,
): Promise<{ video: string; small: string }> {
  const segments = toSegments(clips, look.speed);
  const inputs = segments.map((segment) => [...tuning.decoder, ...segmentInput(segment)]);
  const oversized = tooLargeToJoin(segments);
  const graph: string[] = [];
  for (const [input, segment] of segments.entries()) {
    let picture = pictureChain(segment, input, look);
    if (oversized.includes(segment)) {
      const file = join(workspace.cwd, `picture${input}.mp4`);
      await scaleDown(programs, segment, { look, file }, workspace);
      picture = `[${inputs.length}:v]null`;
      inputs.push([...tuning.decoder, ...plainInput(file)]);
    }
    const gainDb = await measureGainDb(programs, segment, look.speed, workspace);
    graph.push(
      `${picture}[picture${input}]`,
      `${soundChain(segment, input, look.speed, gainDb)}[sound${input}]`,
    );
  }
  const pairs = segments.map((_, input) => `[picture${input}][sound${input}]`).join('');
  const burnIn = subtitles.length ? await prepareSubtitles(workspace.cwd, subtitles) : undefined;
  graph.push(
    `${pairs}concat=n=${segments.length}:v=1:a=1[joined][mixed]`,
    `[joined]${AS_DELIVERED},${burnIn?.filter ?? 'null'}[picture]`,
    '[mixed]alimiter=limit=0.89:level=0:latency=1[sound]',
  );
  const [video, small] = [join(workspace.cwd, 'video.mp4'), join(workspace.cwd, 'small.mp4')];
  const output = (name: string, encoder: string[], file: string): string[] => [
    ...['-map', `[${name}picture]`, '-map', `[${name}sound]`],
    ...[...DELIVERY_FORMAT, ...encoder, file],
  ];
  let outputs = output('', tuning.encoder, video);
  if (tuning.smallEncoder) {
    graph.push(
      `[picture]split[large_picture][copy];[copy]${TO_SMALL}[small_picture]`,
      '[sound]asplit[large_sound][small_sound]',
    );
    outputs = [
      ...output('large_', tuning.encoder, video),
      ...output('small_', tuning.smallEncoder, small),
    ];
  }
  await runProgram(
    programs.ffmpegPath,
    [...QUIETLY, ...inputs.flat(), '-filter_complex', graph.join(';'), ...outputs],
    { ...workspace, env: burnIn?.env },
  );
  return { video, small };
}

/** Gives the path of a small rendition of a finished video, inside the workspace. */
export async function encodeSmall(
  programs: MediaPrograms,
  videoFile: string,
  workspace: Workspace,
): Promise<string> {
  const small = join(workspace.cwd, 'small.mp4');
  await runProgram(
    programs.ffmpegPath,
    [
      ...[...QUIETLY, ...THRIFTY.decoder, ...plainInput(videoFile), '-vf', TO_SMALL],
      ...[...DELIVERY_FORMAT, ...SMALL_ENCODER, small],
    ],
    workspace,
  );
  return small;
}

/** Gives the path of a JPEG of the frame at `atMs`, with no subtitle, as the cover picker shows it. */
export async function extractCover(
  programs: MediaPrograms,
  plan: RenderPlan,
  atMs: number,
  workspace: Workspace,
): Promise<string> {
  const still = stillAt(plan, atMs);
  // JPEG viewers assume BT.601 at full range, whatever the video was.
  const toJpegColours = 'scale=out_color_matrix=bt601:out_range=pc,format=yuvj420p';
  const graph = [pictureChain(still, 0, plan.look), AS_DELIVERED, toJpegColours].join(',');
  await runProgram(
    programs.ffmpegPath,
    [
      ...[...QUIETLY, ...segmentInput(still), '-filter_complex', graph],
      ...['-frames:v', '1', '-q:v', '4', '-update', '1', 'cover.jpg'],
    ],
    workspace,
  );
  return join(workspace.cwd, 'cover.jpg');
}

/** Gives the path of the edit's sound at its natural speed, as speech engines want it. */
export async function extractSpeech(
  programs: MediaPrograms,
  clips: RenderPlan['clips'],
  workspace: Workspace,
): Promise<string> {
  const wavFile = join(workspace.cwd, 'speech.wav');
  const segments = toSegments(clips, 1);
  const graph = [
    ...segments.map((segment, input) => `${soundChain(segment, input, 1)}[sound${input}]`),
    `${segments.map((_, input) => `[sound${input}]`).join('')}concat=n=${segments.length}:v=0:a=1[speech]`,
  ];
  await runProgram(
    programs.ffmpegPath,
    [
      ...[...QUIETLY, ...segments.flatMap(segmentInput)],
      ...['-filter_complex', graph.join(';'), '-map', '[speech]', '-ar', '16000', '-ac', '1'],
      // pocketsphinx expects the samples straight after a 44-byte header.
      ...['-map_metadata', '-1', '-bitexact', wavFile],
    ],
    workspace,
  );
  return wavFile;
}
