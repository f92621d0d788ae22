import * as yup from 'yup';

import type { Page } from './endpoint';
import { choice, shown } from './fields';
import type { Localized } from './localized';

/** The other ways to read a query that finds nothing as typed, in the order in which they are tried. */
export const REINTERPRETATIONS = ['particle', 'unfinished', 'initials', 'keyboard'] as const;

const reinterpretationSchema = yup.object({
  how: choice(REINTERPRETATIONS).required(),
  /** What was looked for. */
  text: shown.text,
});
export type Reinterpretation = yup.InferType<typeof reinterpretationSchema>;

export interface SearchPage<Item> extends Page<Item> {
  reinterpreted?: Reinterpretation;
}

export function searchPageOf<Item>(item: yup.ISchema<Item>): yup.Schema<SearchPage<Item>> {
  return yup.object({
    items: shown.list(item),
    nextCursor: shown.text.nullable(),
    reinterpreted: reinterpretationSchema.optional().default(undefined),
  });
}

export function describeReinterpretation({ how, text }: Reinterpretation): Localized {
  switch (how) {
    case 'particle':
      return { en: `Showing results for “${text}”`, ko: `‘${text}’ 검색 결과예요` };
    case 'unfinished':
      return { en: `Showing results for “${text}…”`, ko: `‘${text}…’ 입력을 완성해서 찾았어요` };
    case 'initials':
      return {
        en: `Showing results with the initials “${text}”`,
        ko: `초성 ‘${text}’ 검색 결과예요`,
      };
    case 'keyboard':
      return {
        en: `Showing results for “${text}”, as typed in Korean`,
        ko: `한글로 바꾼 ‘${text}’ 검색 결과예요`,
      };
  }
}
