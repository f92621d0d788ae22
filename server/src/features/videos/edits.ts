import {
  type Edit,
  finishedMs,
  lengthProblem,
  NEUTRAL_PRESET,
  type PresetParams,
  subtitleProblem,
} from '@bogosa/contract';

import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db';
import { Refusal } from '../../platform/refusal';
import { mediaKey } from '../../platform/store';
import { findClips } from '../media';
import type { PlannedClip } from './render/plan';
import { requirePreset, requireRecipe } from './templates';

type StoredClip = Omit<PlannedClip, 'file'> & { mediaId: string };

export interface CheckedEdit {
  clips: StoredClip[];
  look: PresetParams;
  durationMs: number;
}

export function clipIdsOf(edit: Edit): string[] {
  return edit.clips.map((clip) => clip.mediaId);
}

/** A device's idea of a clip's length may be a little long, so a trim's end is clamped. */
export async function planClips(
  ctx: Context,
  db: Db,
  ownerId: string,
  edit: Edit,
): Promise<StoredClip[]> {
  const factsOf = await findClips(db, { ownerId, ids: clipIdsOf(edit), now: ctx.clock.now() });
  return edit.clips.map(({ mediaId, startMs = 0, endMs = Infinity }, index) => {
    const facts = factsOf(mediaId);
    const trim = { startMs, endMs: Math.min(endMs, facts.durationMs) };
    if (trim.endMs > trim.startMs) return { ...trim, facts, mediaId };
    throw new Refusal(400, 'empty_trim', {
      en: `The trim leaves nothing of clip ${index + 1}`,
      ko: `${index + 1}번 클립에 남는 구간이 없어요`,
    });
  });
}

/** Gives each clip a file that ffmpeg can read, for as long as the scratch folder lasts. */
export async function fetchClips(
  ctx: Context,
  clips: StoredClip[],
  scratchFolder: string,
): Promise<PlannedClip[]> {
  const fetched: (StoredClip & PlannedClip)[] = [];
  for (const clip of clips) {
    const same = fetched.find(({ mediaId }) => mediaId === clip.mediaId);
    const file = same?.file ?? (await ctx.store.localPath(mediaKey(clip.mediaId), scratchFolder));
    fetched.push({ ...clip, file });
  }
  return fetched;
}

/** Refuses, with the cause, any edit that could not become a video. */
export async function checkEdit(
  ctx: Context,
  db: Db,
  ownerId: string,
  edit: Edit,
): Promise<CheckedEdit> {
  const clips = await planClips(ctx, db, ownerId, edit);
  const look = edit.presetId ? (await requirePreset(db, edit.presetId)).params : NEUTRAL_PRESET;
  if (edit.recipeId) await requireRecipe(db, edit.recipeId);
  const durationMs = finishedMs(clips, look.speed);
  const wrongLength = lengthProblem(durationMs);
  if (wrongLength) throw new Refusal(400, 'wrong_length', wrongLength);
  const lateSubtitle = subtitleProblem(edit.subtitles ?? [], durationMs);
  if (lateSubtitle) throw new Refusal(400, 'late_subtitle', lateSubtitle);
  return { clips, look, durationMs };
}
