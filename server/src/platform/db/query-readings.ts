import { plainText, type Reinterpretation } from '@bogosa/contract';
import {
  combineCharacter,
  convertQwertyToHangul,
  disassemble,
  disassembleCompleteCharacter,
  removeLastCharacter,
} from 'es-hangul';

/** The form in which text is stored for search and compared: with no case, width or spacing. */
export function searchKey(...parts: string[]): string {
  return parts.map((part) => plainText(part).toLowerCase().replace(/\s/g, '')).join('\n');
}

/** A word to look for in folded text. */
export interface Term {
  /** A regular expression, as PostgreSQL and JavaScript both read it. */
  pattern: string;
  /** What every match holds, with an initial consonant in place of each syllable left open. */
  outline: string;
}

export interface Reading {
  terms: Term[];
  reinterpreted?: Reinterpretation;
}

const CONSONANT = /[ㄱ-ㅎ]/;
const KOREAN_WORD = /^[가-힣]+[ㄱ-ㅎ]?$/;
const PARTICLES = '으로|에서|에게|부터|까지|이랑|하고|처럼|[이가을를은는의에로와과도만랑]';
// A lone syllable keeps all but the surest particles, or 사과 would find 사진기.
const WITH_PARTICLE = new RegExp(`^(.{2,}?)(?:${PARTICLES})$|^(.)[을를은는]$`);
/** From 고 to 굏, the most syllables that can grow out of one. */
const MOST_COMPLETIONS = 4 * 28;

export function joinTerms(terms: Term[]): Term {
  return {
    pattern: terms.map(({ pattern }) => pattern).join(''),
    outline: terms.map(({ outline }) => outline).join(''),
  };
}

function exactly(word: string): Term {
  const outline = searchKey(word);
  return { pattern: outline.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'), outline };
}

function startingWith(consonant: string): Term {
  const [first, last] = [
    combineCharacter(consonant, 'ㅏ'),
    combineCharacter(consonant, 'ㅣ', 'ㅎ'),
  ];
  return { pattern: `[${first}-${last}]`, outline: consonant };
}

/** Keyboards join two consonants typed in a row, such as ㅂ and ㅅ, into one letter. */
function asInitials(word: string): Term {
  const terms = [...word].flatMap((letter) =>
    CONSONANT.test(letter) ? [...disassemble(letter)].map(startingWith) : exactly(letter),
  );
  return joinTerms(terms);
}

/** 리 may yet become 림, and 클 may become 큶, or 크 with a syllable that starts with ㄹ. */
function growingFrom(syllable: string): Term {
  const { choseong = '', jongseong = '' } = disassembleCompleteCharacter(syllable) ?? {};
  const typed = disassemble(syllable);
  const completions = Array.from({ length: MOST_COMPLETIONS }, (_, step) =>
    String.fromCharCode(syllable.charCodeAt(0) + step),
  ).filter((later) => disassemble(later).startsWith(typed));
  const ways = [`[${completions.join('')}]`];
  if (jongseong)
    ways.push(removeLastCharacter(syllable) + startingWith(jongseong.slice(-1)).pattern);
  return { pattern: `(?:${ways.join('|')})`, outline: choseong };
}

function asUnfinished(words: string[]): Term[] | undefined {
  const [, start = '', end] = /^(.*)([가-힣ㄱ-ㅎ])$/.exec(words.at(-1) ?? '') ?? [];
  if (!end) return undefined;
  const ending = CONSONANT.test(end) ? asInitials(end) : growingFrom(end);
  return [...words.slice(0, -1).map(exactly), joinTerms([exactly(start), ending])];
}

/** Only words that come out as Korean are converted, so `bb zntus` is `bb 쿠션`. */
function onKoreanKeyboard(word: string): string {
  const converted = /^[a-z]+$/i.test(word) ? convertQwertyToHangul(word) : '';
  return KOREAN_WORD.test(converted) ? converted : word;
}

/** The query as typed, and then each other reading that applies to it. */
export function* readingsOf(query: string): Generator<Reading> {
  const typed = query.split(/\s+/).filter((word) => searchKey(word));
  const text = typed.join(' ');
  const reading = (
    how: Reinterpretation['how'],
    words: string[],
    terms = words.map(exactly),
  ): Reading => ({
    terms,
    reinterpreted: { how, text: words.join(' ') },
  });
  yield { terms: typed.map(exactly) };

  const stems = typed.map((word) => word.replace(WITH_PARTICLE, '$1$2'));
  if (stems.join(' ') !== text) yield reading('particle', stems);

  const hasInitials = CONSONANT.test(text.slice(0, -1));
  const unfinished = !hasInitials && asUnfinished(typed);
  if (unfinished) yield reading('unfinished', typed, unfinished);
  if (hasInitials) yield reading('initials', typed, typed.map(asInitials));

  // A phone capitalises the first letter, which would double its consonant.
  for (const keys of new Set([text, text.toLowerCase()])) {
    const words = keys.split(' ').map(onKoreanKeyboard);
    if (words.join(' ') === keys) continue;
    yield reading('keyboard', words);
    const stillTyping = asUnfinished(words);
    if (stillTyping) yield reading('keyboard', words, stillTyping);
  }
}
