import * as yup from 'yup';

import { decimal, id, integer, list, shown, text } from './fields';
import { DAY_MS, limits, SECOND_MS } from './limits';
import type { Localized } from './localized';

const { video, look } = limits;
const nameField = text(look.name).required();

export const presetParamsSchema = yup.object({
  speed: decimal(look.minSpeed, look.maxSpeed).required(),
  brightness: decimal(-1, 1).required(),
  contrast: decimal(0, 3).required(),
  saturation: decimal(0, 3).required(),
  warmth: decimal(-1, 1).required(),
});
export type PresetParams = yup.InferType<typeof presetParamsSchema>;

export const NEUTRAL_PRESET: PresetParams = {
  speed: 1,
  brightness: 0,
  contrast: 1,
  saturation: 1,
  warmth: 0,
};

export const presetInputSchema = yup.object({
  name: nameField,
  nameKo: nameField,
  params: presetParamsSchema.required(),
});
export type PresetInput = yup.InferType<typeof presetInputSchema>;

export const presetSchema = presetInputSchema.shape({ id: shown.id });
export type Preset = yup.InferType<typeof presetSchema>;

const slotSchema = yup.object({
  label: nameField,
  labelKo: nameField,
  durationSec: integer(1, video.maxMs / SECOND_MS).required(),
});
export type RecipeSlot = yup.InferType<typeof slotSchema>;

export const recipeInputSchema = yup.object({
  name: nameField,
  nameKo: nameField,
  slots: list(slotSchema, video.clips).required().min(1),
  presetId: id().nullable().default(null),
});
export type RecipeInput = yup.InferType<typeof recipeInputSchema>;

export const recipeSchema = recipeInputSchema.shape({ id: shown.id });
export type Recipe = yup.InferType<typeof recipeSchema>;

export const timeField = integer(0, DAY_MS);

/** Its times are on the finished video, after trim and speed. */
export const subtitleSchema = yup.object({
  startMs: timeField.required(),
  endMs: timeField.required().moreThan(yup.ref('startMs'), {
    en: 'A subtitle must end after it starts',
    ko: '자막이 끝나는 시간은 시작 시간보다 뒤여야 해요',
  }),
  text: text(video.subtitleText).required(),
});
export type Subtitle = yup.InferType<typeof subtitleSchema>;

/** The finished picture, and how a subtitle is set on it. The margin clears the feed's controls. */
export const FRAME = { width: 720, height: 1280, subtitleSize: 44, subtitleBottom: 520 } as const;

/** What fits in a row, in narrow letters. Hangul, capitals and emoji count as two. */
const ROW_WIDTH = 24;
// Phones have no `Intl.Segmenter`.
const LETTER =
  /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D.)*/gu;

/** Letters as a reader counts them: an emoji with its skin tone is one. */
export function lettersOf(typed: string): string[] {
  return typed.match(LETTER) ?? [];
}

function fitsInRow(row: string): boolean {
  const letters = lettersOf(row);
  const wide = letters.filter((letter) => /[^ -~]|[A-Z@%mw]/.test(letter));
  return letters.length + wide.length <= ROW_WIDTH;
}

/** A subtitle's rows, in the preview and the render alike. Korean is often typed with no spaces. */
export function subtitleRows(typed: string): string[] {
  return typed.split(/\r\n|[\r\n]/).flatMap((line) => {
    const rows: string[] = [];
    const append = (piece: string, gap: string): void => {
      const joined = rows.at(-1) + gap + piece;
      if (rows.length > 0 && fitsInRow(joined)) rows[rows.length - 1] = joined;
      else rows.push(piece);
    };
    for (const word of line.split(/\s+/)) {
      const pieces = fitsInRow(word) ? [word] : lettersOf(word);
      pieces.forEach((piece, index) => append(piece, index === 0 ? ' ' : ''));
    }
    return rows;
  });
}

export const editSchema = yup.object({
  clips: list(
    yup.object({ mediaId: id().required(), startMs: timeField, endMs: timeField }),
    video.clips,
  )
    .required()
    .min(1),
  presetId: id(),
  recipeId: id(),
  subtitles: list(subtitleSchema, video.subtitles),
});
export type Edit = yup.InferType<typeof editSchema>;

export interface Trim {
  startMs: number;
  endMs: number;
}

export const CANNOT_DRAFT_SUBTITLES: Localized = {
  en: "Couldn't draft subtitles; add them manually",
  ko: '자막 초안을 만들지 못했어요. 직접 입력해 주세요',
};

/** The length of the finished video. */
export function finishedMs(trims: readonly Trim[], speed: number): number {
  return Math.round(trims.reduce((sum, trim) => sum + trim.endMs - trim.startMs, 0) / speed);
}

/** Why a video of this length cannot be published, or null if it can. */
export function lengthProblem(durationMs: number): Localized | null {
  // Containers pad their sound by a few milliseconds, so "3:00" on a phone may be 180.02 s.
  const tenths = Math.round(durationMs / 100);
  if (tenths >= video.minMs / 100 && tenths <= video.maxMs / 100) return null;
  const [min, max, actual] = [video.minMs / SECOND_MS, video.maxMs / SECOND_MS, tenths / 10];
  return {
    en: `A video must last ${min} to ${max} seconds; this one lasts ${actual}`,
    ko: `영상 길이는 ${min}초에서 ${max}초 사이여야 해요. 지금은 ${actual}초예요`,
  };
}

/** Why one of these lines would never be seen, or null if all will. */
export function subtitleProblem(lines: readonly Trim[], durationMs: number): Localized | null {
  const late = lines.findIndex((line) => line.startMs >= durationMs) + 1;
  if (!late) return null;
  return {
    en: `Subtitle ${late} starts after the video ends`,
    ko: `${late}번 자막이 영상이 끝난 뒤에 시작해요`,
  };
}
