import { limits } from '@bogosa/contract';
import pLimit from 'p-limit';

import { unusable } from './problems';
import { isProgramFailure, plainInput, runProgram, type MediaPrograms } from './programs';

/** What a render needs to know of a clip. */
export interface ClipFacts {
  durationMs: number;
  pictureStream: number;
  /** In one frame. */
  pixels: number;
  /** A screen recording keeps the app's sound and the microphone apart. */
  soundStreams: number[];
  /** The transfer curve of an HDR clip, by the name that both ffprobe and zscale use. */
  hdrTransfer: string | null;
}

interface ProbedStream {
  index: number;
  codec_type: string;
  codec_name?: string;
  width?: number;
  height?: number;
  color_transfer?: string;
  nb_read_packets?: string;
  disposition: { attached_pic: number };
}

interface ProbeReport {
  streams: ProbedStream[];
  format: { start_time?: string; duration?: string };
}

const PICTURE_CODECS = ['h264', 'hevc', 'vp8', 'vp9', 'av1', 'mpeg4', 'h263', 'prores', 'mjpeg'];
const SOUND_CODECS = /^(aac|opus|vorbis|mp3|alac|flac|e?ac3|amr_[nw]b|pcm_.+)$/;
/** As many as a desktop recorder writes. */
const MAX_SOUND_STREAMS = 6;
const HDR_TRANSFERS = ['arib-std-b67', 'smpte2084'];
const CUT_SHORT = /moov atom not found|partial file|File ended prematurely|error reading header/;
const TOO_LARGE_TO_DECODE = /exceeds specified max pixel count/;
const TIME_LIMIT_MS = 60_000;
/** A probe decodes a frame, which at 8K takes some 200 MB. */
const fewAtATime = pLimit(3);

export async function probeClip(programs: MediaPrograms, file: string): Promise<ClipFacts> {
  // Counting packets reads the file to its end, which is how one that was cut short shows itself.
  const report: ProbeReport = JSON.parse(
    await ffprobe(programs, file, '-count_packets -show_streams -show_format -of json'),
  );
  const picture = findPicture(report.streams);
  const sounds = report.streams.filter(
    (stream) => SOUND_CODECS.test(stream.codec_name ?? '') && stream.nb_read_packets,
  );
  // A browser's recording states no duration. One that starts late may state its end instead.
  const [start, stated] = [Number(report.format.start_time) || 0, Number(report.format.duration)];
  const seconds = stated && start <= 0 ? stated : (await findEnd(programs, file)) - start;
  return {
    durationMs: Math.round(seconds * 1000),
    pictureStream: picture.index,
    pixels: pixelsOf(picture),
    soundStreams: sounds.slice(0, MAX_SOUND_STREAMS).map((stream) => stream.index),
    hdrTransfer: HDR_TRANSFERS.find((name) => name === picture.color_transfer) ?? null,
  };
}

function pixelsOf({ width = 0, height = 0 }: ProbedStream): number {
  return width * height;
}

function findPicture(streams: ProbedStream[]): ProbedStream {
  const picture = streams.find(
    (stream) => stream.codec_type === 'video' && !stream.disposition.attached_pic,
  );
  if (!picture?.nb_read_packets) throw unusable('no_picture');
  const isKnown = PICTURE_CODECS.includes(picture.codec_name ?? '');
  if (!isKnown || !picture.width) throw unusable('unknown_codec');
  if (pixelsOf(picture) > limits.upload.clipPixels) throw unusable('too_many_pixels');
  return picture;
}

/** Where the last packet ends, in seconds. */
async function findEnd(programs: MediaPrograms, file: string): Promise<number> {
  const rows = await ffprobe(
    programs,
    file,
    '-show_entries packet=pts_time,duration_time -of csv=p=0',
  );
  return rows.split('\n').reduce((end, row) => {
    const [start, length] = row.split(',').map(Number);
    return Math.max(end, (start || 0) + (length || 0));
  }, 0);
}

function refuseIfReported(stderr: string): void {
  if (TOO_LARGE_TO_DECODE.test(stderr)) throw unusable('too_many_pixels');
  if (CUT_SHORT.test(stderr)) throw unusable('cut_short');
}

async function ffprobe(programs: MediaPrograms, file: string, options: string): Promise<string> {
  const args = ['-v', 'error', ...options.split(' '), ...plainInput(file)];
  const { stdout, stderr } = await fewAtATime(() =>
    runProgram(programs.ffprobePath, args, { signal: AbortSignal.timeout(TIME_LIMIT_MS) }),
  ).catch((error: unknown) => {
    if (!isProgramFailure(error)) throw error;
    refuseIfReported(error.stderr);
    throw unusable('not_media');
  });
  refuseIfReported(stderr);
  return stdout;
}
