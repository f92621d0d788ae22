import * as yup from 'yup';

import type { Localized } from './localized';

/** A stock message makes sense beside its field only, so it carries the field's name too. */
export interface FieldMessage extends Localized {
  field?: string;
}

type Bounds = { path: string; min?: number; max?: number };

function stock(
  write: (min: string, max: string) => Localized,
): (bounds: Bounds) => FieldMessage & Record<string, unknown> {
  const figure = (value = 0): string => value.toLocaleString('en-US');
  return ({ path, min, max }) => ({ ...write(figure(min), figure(max)), field: path });
}

const required = stock(() => ({ en: 'This is required', ko: '꼭 입력해 주세요' }));
const notValid = stock(() => ({ en: "This isn't a valid value", ko: '올바른 값이 아니에요' }));
const unstorable = stock(() => ({
  en: "This has a character that can't be saved",
  ko: '저장할 수 없는 문자가 있어요',
}));
const tooLong = stock((_min, max) => ({
  en: `Use at most ${max} characters`,
  ko: `${max}자까지 입력할 수 있어요`,
}));

// Set before any schema is built, since yup reads its messages then.
yup.setLocale({
  mixed: {
    default: notValid,
    required,
    defined: required,
    notNull: required,
    oneOf: notValid,
    notType: notValid,
  },
  string: { matches: notValid, email: notValid },
  number: {
    integer: stock(() => ({ en: 'Enter a whole number', ko: '정수로 입력해 주세요' })),
    min: stock((min) => ({ en: `Enter ${min} or more`, ko: `${min} 이상으로 입력해 주세요` })),
    max: stock((_min, max) => ({ en: `Enter ${max} or less`, ko: `${max} 이하로 입력해 주세요` })),
  },
  array: {
    min: stock((min) => ({ en: `Add at least ${min}`, ko: `${min}개 이상 추가해 주세요` })),
    max: stock((_min, max) => ({ en: `Add at most ${max}`, ko: `${max}개까지 추가할 수 있어요` })),
  },
});

/** Undoes yup's coercion, which would read "1 2" as 12 and `true` as "true". */
const asSent = (_cast: unknown, sent: unknown): unknown => sent;

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /\0|\p{Surrogate}/u;
const ID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

export function codePoints(value: string): number {
  return [...value].length;
}

export function isId(value: unknown): value is string {
  return typeof value === 'string' && ID.test(value);
}

// Unicode's marks that draw nothing, among them the Hangul fillers, and the blank Braille cell.
const INVISIBLE = '\\p{Default_Ignorable_Code_Point}\\u2800';
// NUL is left in, to be refused: text that has one was not typed.
const VISIBLE = `(?:[^\\s\\p{Cc}${INVISIBLE}]|\\0)`;
// These draw nothing either, but belong to the emoji or flag before them.
const EMOJI_TAIL = '[\\p{Variation_Selector}\\u{E0020}-\\u{E007F}]*';
const FIRST_TO_LAST_VISIBLE = new RegExp(`${VISIBLE}(?:.*${VISIBLE})?${EMOJI_TAIL}`, 'su');
const INVISIBLE_MARKS = new RegExp(`[${INVISIBLE}]`, 'gu');
const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
/** A field holds a line for each 25 characters of its limit: 1 in a name, 20 in a comment. */
const CHARACTERS_PER_LINE = 25;

function visiblePart(value: string): string {
  return FIRST_TO_LAST_VISIBLE.exec(value)?.[0] ?? '';
}

/** Leaves one blank line at most between two others, and runs the lines past the last together. */
function foldLines(value: string, maxLines: number): string {
  const lines = value
    .split(LINE_BREAK)
    .map((line) => visiblePart(line) && line)
    .filter((line, place, all) => line || all[place - 1]);
  if (lines.length > maxLines)
    lines.push(
      lines
        .splice(maxLines - 1)
        .filter(Boolean)
        .join(' '),
    );
  return lines.join('\n');
}

/**
 * Text as a field of `max` characters stores it: composed (NFC), with nothing invisible around it,
 * and its line breaks folded. Text that shows nothing is empty.
 */
export function tidyText(value: string, max = Infinity): string {
  const maxLines = Math.max(1, Math.floor(max / CHARACTERS_PER_LINE));
  return foldLines(visiblePart(value.normalize('NFC')), maxLines);
}

/** A number, address or word as it is compared: at ordinary width, with no invisible marks. */
export function plainText(typed: string): string {
  return typed.replace(INVISIBLE_MARKS, '').normalize('NFKC').trim();
}

/** Text that a person typed, of at most `max` code points. */
export function text(max: number): yup.StringSchema {
  return yup
    .string()
    .transform((_cast, sent) => (typeof sent === 'string' ? tidyText(sent, max) : sent))
    .test('storable', unstorable, (value) => !value || !UNSTORABLE.test(value))
    .test({
      name: 'max',
      params: { max },
      message: tooLong,
      test: (value) => !value || value.length <= max || codePoints(value) <= max,
    });
}

/** Digits as people type them: full-width ones are folded, and `separators` are dropped. */
export function digitText(max: number, separators: RegExp): yup.StringSchema {
  return text(max).transform((typed: unknown) =>
    typeof typed === 'string' ? plainText(typed).replace(separators, '') : typed,
  );
}

export function id(): yup.StringSchema {
  return yup
    .string()
    .transform((_cast, sent) => (typeof sent === 'string' ? sent.toLowerCase() : sent))
    .matches(ID);
}

export function integer(min: number, max: number): yup.NumberSchema {
  return yup.number().transform(asSent).integer().min(min).max(max);
}

export function decimal(min: number, max: number): yup.NumberSchema {
  return yup.number().transform(asSent).min(min).max(max);
}

export function flag(): yup.BooleanSchema {
  return yup.boolean().transform(asSent);
}

export function choice<const T extends string>(
  values: readonly T[],
): yup.StringSchema<T | undefined> {
  return yup.string<T>().transform(asSent).oneOf(values);
}

/** A list of at most `max` items. A longer one is refused before its items are looked at. */
export function list<T>(
  item: yup.ISchema<T>,
  max: number,
  tooMany?: Localized,
): yup.ArraySchema<T[] | undefined, yup.AnyObject> {
  return yup
    .array(item)
    .transform((items: unknown) => (Array.isArray(items) ? items.slice(0, max + 1) : items))
    .max(max, tooMany);
}

/** A transform for lists in which a repeat says nothing new. */
export function withoutRepeats(items: unknown): unknown {
  return Array.isArray(items) ? [...new Set(items)] : items;
}

/** The fields that answers are described with. Answers are checked in tests only. */
export const shown = {
  id: id().required(),
  text: yup.string().defined(),
  integer: yup.number().integer().required(),
  decimal: yup.number().required(),
  flag: yup.boolean().required(),
  time: yup.string().datetime().required(),
  list: <T>(item: yup.ISchema<T>): yup.ArraySchema<T[], yup.AnyObject> =>
    yup.array(item).required(),
  localized: yup.object({ en: yup.string().defined(), ko: yup.string().defined() }),
};
