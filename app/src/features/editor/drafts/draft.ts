import {
  finishedMs,
  fitMoments,
  lengthProblem,
  NEUTRAL_PRESET,
  subtitleProblem,
  type Edit,
  type Localized,
  type Moment,
  type Preset,
  type PresetParams,
  type ProductSummary,
  type Recipe,
  type Subtitle,
  type Trim,
  type Visibility,
  type VideoDetails,
} from '@bogosa/contract';
import { randomUUID } from 'expo-crypto';

/** A stretch of a clip's own file. */
export interface Piece extends Trim {
  /** Its name in the device's clip store. */
  fileName: string;
}

/** Once the cut has changed under a subtitle or a moment, it notes the footage that it was set on. */
export type Timed<Span extends Trim> = Span & { footage?: Piece[] };

export interface DraftClip extends Piece {
  mimeType: string;
  sizeBytes: number;
  durationMs: number;
  /** Set once the server has it, so that a retry does not send it again. */
  mediaId?: string;
}

export interface DraftDetails {
  caption: string;
  visibility: Visibility;
  products: ProductSummary[];
  moments: Timed<Moment>[];
}

/** A video in the making. It lives on the device until the server has published it. */
export interface Draft extends DraftDetails {
  id: string;
  /** Sent with every try, so that a lost reply never publishes twice. */
  requestKey: string;
  ownerId: string;
  updatedAt: number;
  clips: DraftClip[];
  preset: Preset | null;
  recipe: Recipe | null;
  subtitles: Timed<Subtitle>[];
  coverMs: number;
  /** How far the last try at publishing got. */
  stage: 'editing' | 'uploading' | 'processing' | 'failed';
  failure?: Localized | string;
  videoId?: string;
  /** The details that the server was last known to have. Where the draft's differ, it was edited. */
  synced?: VideoDetails;
}

export type Cut = Pick<Draft, 'clips' | 'preset'>;

export function blankDraft(id: string, ownerId: string): Draft {
  return {
    id,
    requestKey: randomUUID(),
    ownerId,
    updatedAt: 0,
    clips: [],
    preset: null,
    recipe: null,
    subtitles: [],
    coverMs: 0,
    caption: '',
    visibility: 'public',
    products: [],
    moments: [],
    stage: 'editing',
  };
}

export function lookOf(draft: Pick<Draft, 'preset'>): PresetParams {
  return draft.preset?.params ?? NEUTRAL_PRESET;
}

export function lengthOf(draft: Cut): number {
  return finishedMs(draft.clips, lookOf(draft).speed);
}

export function isUnderway(draft: Draft): boolean {
  return draft.stage === 'uploading' || draft.stage === 'processing';
}

/** What the server would refuse this edit for, found before anything is uploaded. */
export function editProblem(draft: Draft): Localized | null {
  return lengthProblem(lengthOf(draft)) ?? subtitleProblem(draft.subtitles, lengthOf(draft));
}

export function isTrimmedOut({ startMs, endMs }: Trim): boolean {
  return endMs <= startMs;
}

function toSend<Span extends Trim>(spans: Timed<Span>[]): Omit<Timed<Span>, 'footage'>[] {
  return spans.filter((span) => !isTrimmedOut(span)).map(({ footage: _, ...span }) => span);
}

export function toVideoDetails(details: DraftDetails, durationMs: number): VideoDetails {
  const { caption, visibility, products } = details;
  const productIds = products.map((product) => product.id);
  const moments = fitMoments(toSend(details.moments), { productIds, durationMs });
  return { caption, visibility, productIds, moments };
}

/** The edit list of a draft whose clips have all been uploaded. */
export function toEdit({ clips, preset, recipe, subtitles }: Draft): Edit {
  return {
    clips: clips.flatMap(({ mediaId, startMs, endMs }) =>
      mediaId ? [{ mediaId, startMs, endMs }] : [],
    ),
    presetId: preset?.id,
    recipeId: recipe?.id,
    subtitles: toSend(subtitles),
  };
}

export function withClip(
  clips: DraftClip[],
  fileName: string,
  change: Partial<DraftClip>,
): DraftClip[] {
  return clips.map((clip) => (clip.fileName === fileName ? { ...clip, ...change } : clip));
}

export function withClipMoved(clips: DraftClip[], from: number, to: number): DraftClip[] {
  const moved = [...clips];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved;
}
