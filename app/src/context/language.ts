import type { Language, Localized } from '@bogosa/contract';
import { useCallback } from 'react';
import { useDeviceSettings } from './deviceSettings';

export type Catalogue<Messages> = Record<Language, Messages>;

/** The English side sets the shape, so a missing Korean line is a type error. */
export function defineMessages<Messages extends object>(catalogue: {
  en: Messages;
  ko: NoInfer<Messages>;
}): Catalogue<Messages> {
  return catalogue;
}

export function useLanguage(): Language {
  return useDeviceSettings((settings) => settings.language);
}

/** For code outside React. Components use `useLanguage`, which re-renders on a change. */
export function currentLanguage(): Language {
  return useDeviceSettings.getState().language;
}

export function useMessages<Messages>(catalogue: Catalogue<Messages>): Messages {
  return catalogue[useLanguage()];
}

/** Shows the contract's `{ en, ko }` texts. A plain string is already in the right language. */
export function useLocalize(): (text: Localized | string) => string {
  const language = useLanguage();
  return useCallback((text) => (typeof text === 'string' ? text : text[language]), [language]);
}
