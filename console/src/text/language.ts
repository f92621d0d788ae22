import { isLocalized, type Language, type Localized } from '@bogosa/contract';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

const NO_BREAK_SPACE = '\u00a0';

export const useLanguage = create(
  persist(
    (): { language: Language } => ({ language: navigator.language.startsWith('ko') ? 'ko' : 'en' }),
    { name: 'bogosa.operator-language' },
  ),
);

export interface Translator {
  /** Text from the server arrives as a string, already in the right language. */
  t(text: Localized | string): string;
  time(iso: string): string;
}

export function useTranslator(): Translator {
  const { language } = useLanguage();
  return {
    t: (text) => (isLocalized(text) ? text[language] : text),
    time: (iso) =>
      new Date(iso)
        .toLocaleString(language, { dateStyle: 'medium', timeStyle: 'short' })
        .replaceAll(' ', NO_BREAK_SPACE),
  };
}
