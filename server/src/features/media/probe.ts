import { unusable } from './problems';
import { isProgramFailure, plainInput, runProgram, type MediaPrograms } from './programs';

/** What a render needs to know of a clip. */
export interface ClipFacts {
  durationMs: number;
  pictureStream: number;
  soundStream: number | null;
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
  format: { duration?: string };
}

const PICTURE_CODECS = ['h264', 'hevc', 'vp8', 'vp9', 'av1', 'mpeg4', 'h263', 'prores', 'mjpeg'];
const SOUND_CODECS = /^(aac|opus|vorbis|mp3|alac|flac|e?ac3|amr_[nw]b|pcm_.+)$/;
const HDR_TRANSFERS = ['arib-std-b67', 'smpte2084'];
const CUT_SHORT = /moov atom not found|partial file|File ended prematurely|error reading header/;
const MAX_FRAME_PIXELS = 8192 * 4320;
const TIME_LIMIT_MS = 60_000;

export async function probeClip(programs: MediaPrograms, file: string): Promise<ClipFacts> {
  // Counting packets reads the file to its end, which is how one that was cut short shows itself.
  const report: ProbeReport = JSON.parse(
    await ffprobe(programs, file, '-count_packets -show_streams -show_format -of json'),
  );
  const picture = findPicture(report.streams);
  const sound = report.streams.find((stream) => SOUND_CODECS.test(stream.codec_name ?? ''));
  const seconds = Number(report.format.duration) || (await measureSeconds(programs, file));
  return {
    durationMs: Math.round(seconds * 1000),
    pictureStream: picture.index,
    soundStream: sound?.nb_read_packets ? sound.index : null,
    hdrTransfer: HDR_TRANSFERS.find((name) => name === picture.color_transfer) ?? null,
  };
}

function findPicture(streams: ProbedStream[]): ProbedStream {
  const picture = streams.find(
    (stream) => stream.codec_type === 'video' && !stream.disposition.attached_pic,
  );
  if (!picture?.nb_read_packets) throw unusable('no_picture');
  const { codec_name: codec = '', width = 0, height = 0 } = picture;
  if (!PICTURE_CODECS.includes(codec) || !width) throw unusable('unknown_codec');
  if (width * height > MAX_FRAME_PIXELS) throw unusable('too_many_pixels');
  return picture;
}

/** A browser's recording states no duration, so find where its last packet ends. */
async function measureSeconds(programs: MediaPrograms, file: string): Promise<number> {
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

async function ffprobe(programs: MediaPrograms, file: string, options: string): Promise<string> {
  const { stdout, stderr } = await runProgram(
    programs.ffprobePath,
    ['-v', 'error', ...options.split(' '), ...plainInput(file)],
    { signal: AbortSignal.timeout(TIME_LIMIT_MS) },
  ).catch((error: unknown) => {
    if (!isProgramFailure(error)) throw error;
    throw unusable(CUT_SHORT.test(error.stderr) ? 'cut_short' : 'not_media');
  });
  if (CUT_SHORT.test(stderr)) throw unusable('cut_short');
  return stdout;
}
