import type { PresetParams } from '@bogosa/contract';

import { plainInput } from '../../media';
import { OUTPUT, type Segment } from './plan';

const { width, height, frameRate, sampleRate } = OUTPUT;
// Without `full_chroma_int`, a change of matrix darkens the picture a little.
const TO_BT709 = 'out_color_matrix=bt709:out_range=tv:flags=bicubic+full_chroma_int';
const CHROMA_STEPS_AT_FULL_WARMTH = 24;

/**
 * Seeks to the keyframe before the trim and leaves the exact cut to the graph. An exact seek would
 * drop the frame on show at that moment, which a screen recording may hold for seconds.
 */
export function segmentInput(segment: Segment): string[] {
  const seek = segment.startMs ? ['-noaccurate_seek', '-ss', `${segment.startMs}ms`] : [];
  return [...seek, ...plainInput(segment.file)];
}

export function pictureChain(segment: Segment, input: number, look: PresetParams): string {
  const { pictureStream, hdrTransfer } = segment.facts;
  const fitted = `w='2*ceil(min(${width},${height}*dar)/2)':h='2*ceil(min(${height},${width}/dar)/2)'`;
  const filters = [
    `setpts=PTS/${look.speed}`,
    // The last frame is held before the cut is made, since a cut may begin after the picture ends.
    `fps=${frameRate}:eof_action=pass`,
    'tpad=stop=-1:stop_mode=clone',
    `fps=${frameRate}:start_time=0`,
    `trim=end_frame=${segment.frames}`,
    ...(hdrTransfer
      ? [`scale=${fitted}`, ...toneMap(hdrTransfer)]
      : [`scale=${fitted}:${TO_BT709}`]),
    'format=yuv420p',
    ...grade(look),
    `pad=${width}:${height}:-1:-1`,
    'setsar=1',
  ];
  return `[${input}:${pictureStream}]${filters.join(',')}`;
}

/** A mute clip gets silence, so that the clips after it keep their sound in step. */
export function soundChain(segment: Segment, input: number, speed: number, gainDb = 0): string {
  const { soundStreams } = segment.facts;
  const cut = `atrim=end_sample=${(segment.frames * sampleRate) / frameRate},asetpts=N/SR/TB`;
  if (soundStreams.length === 0) return `anullsrc=r=${sampleRate}:cl=stereo,${cut}`;
  const aligned = [
    // ffmpeg 7 can hang if it is left to `aresample` to drop what precedes the trim.
    'atrim=start=0',
    `aresample=${sampleRate}:async=1:min_hard_comp=0.02:first_pts=0`,
    'aformat=sample_fmts=fltp:channel_layouts=stereo',
  ].join(',');
  const track = (stream: number): string => `[track${input}_${stream}]`;
  const tracks = soundStreams.map((stream) => `[${input}:${stream}]${aligned}${track(stream)};`);
  const filters = [
    soundStreams.length > 1 ? `amix=inputs=${soundStreams.length}:normalize=0` : 'anull',
    'apad',
    ...(speed === 1 ? [] : [`atempo=${speed}`]),
    `volume=${gainDb}dB`,
    cut,
  ];
  return [...tracks, ...soundStreams.map(track), filters.join(',')].join('');
}

/** Puts HDR's reference white (203 nits) at full white and rolls the highlights off above it. */
function toneMap(transfer: string): string[] {
  return [
    `zscale=tin=${transfer}:pin=bt2020:min=bt2020nc:t=linear:npl=203`,
    'format=gbrpf32le',
    'zscale=p=bt709',
    'tonemap=mobius:param=0.65:desat=0:peak=4.9',
    'zscale=t=iec61966-2-1:m=bt709:r=tv',
  ];
}

/** The whole preset is one look-up table per plane, so the picture never leaves YUV. */
function grade({ brightness, contrast, saturation, warmth }: PresetParams): string[] {
  if (brightness === 0 && contrast === 1 && saturation === 1 && warmth === 0) return [];
  const curve = (middle: number, slope: number, shift: number): string =>
    `'clip((val-${middle})*${slope}+${(middle + shift).toFixed(2)},minval,maxval)'`;
  const tint = warmth * CHROMA_STEPS_AT_FULL_WARMTH;
  const luma = curve(126, contrast, brightness * 219);
  return [`lutyuv=y=${luma}:u=${curve(128, saturation, -tint)}:v=${curve(128, saturation, tint)}`];
}
