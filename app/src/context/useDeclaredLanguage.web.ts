import { useEffect } from 'react';
import { useLanguage } from './language';

/** A browser picks its fonts and its screen reader's voice by the page's language. */
export function useDeclaredLanguage(): void {
  const language = useLanguage();
  useEffect(() => document.documentElement.setAttribute('lang', language), [language]);
}
