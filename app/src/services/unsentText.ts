import { createPersistedMap } from '@/services/storage';

/** What is typed in each composer, so that leaving a screen or closing the app loses nothing. */
const unsentTexts = createPersistedMap<string>('unsent-text');

export function useUnsentText(key: string): string {
  return unsentTexts.useValues((texts) => texts[key] ?? '');
}

export function setUnsentText(key: string, text: string): void {
  if (text) unsentTexts.put(key, text);
  else unsentTexts.remove(key);
}

/** Empties the box and gives what it held. */
export function takeUnsentText(key: string): string {
  const text = unsentTexts.useValues.getState()[key] ?? '';
  setUnsentText(key, '');
  return text;
}

/** Puts refused text back, ahead of whatever has been typed since. */
export function restoreUnsentText(key: string, text: string): void {
  setUnsentText(key, [text, takeUnsentText(key)].filter(Boolean).join('\n'));
}
