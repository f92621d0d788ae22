import {
  finishedMs,
  lengthProblem,
  NEUTRAL_PRESET,
  subtitleProblem,
  type Edit,
  type Localized,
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

export interface DraftClip extends Trim {
  /** Its name in the device's clip store. */
  fileName: string;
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
  subtitles: Subtitle[];
  coverMs: number;
  /** How far the last try at publishing got. */
  stage: 'editing' | 'uploading' | 'processing' | 'failed';
  failure?: Localized | string;
  videoId?: string;
}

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
    stage: 'editing',
  };
}

export function lookOf(draft: Pick<Draft, 'preset'>): PresetParams {
  return draft.preset?.params ?? NEUTRAL_PRESET;
}

export function lengthOf(draft: Draft): number {
  return finishedMs(draft.clips, lookOf(draft).speed);
}

export function isUnderway(draft: Draft): boolean {
  return draft.stage === 'uploading' || draft.stage === 'processing';
}

/** What the server would refuse this edit for, found before anything is uploaded. */
export function editProblem(draft: Draft): Localized | null {
  return lengthProblem(lengthOf(draft)) ?? subtitleProblem(draft.subtitles, lengthOf(draft));
}

export function toVideoDetails({ caption, visibility, products }: DraftDetails): VideoDetails {
  return { caption, visibility, productIds: products.map((product) => product.id) };
}

/** The edit list of a draft whose clips have all been uploaded. */
export function toEdit({ clips, preset, recipe, subtitles }: Draft): Edit {
  return {
    clips: clips.flatMap(({ mediaId, startMs, endMs }) =>
      mediaId ? [{ mediaId, startMs, endMs }] : [],
    ),
    presetId: preset?.id,
    recipeId: recipe?.id,
    subtitles,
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
