import { create } from 'zustand';
import { onSignOut } from '@/services/session';

/** What is typed in each composer. It outlives the screen, so leaving one loses nothing. */
const useUnsentTexts = create<Record<string, string>>(() => ({}));

onSignOut(() => useUnsentTexts.setState({}, true));

export function useUnsentText(key: string): string {
  return useUnsentTexts((texts) => texts[key] ?? '');
}

export function setUnsentText(key: string, text: string): void {
  useUnsentTexts.setState({ [key]: text });
}

/** Empties the box and gives what it held. */
export function takeUnsentText(key: string): string {
  const text = useUnsentTexts.getState()[key] ?? '';
  setUnsentText(key, '');
  return text;
}

/** Puts refused text back, ahead of whatever has been typed since. */
export function restoreUnsentText(key: string, text: string): void {
  setUnsentText(key, [text, takeUnsentText(key)].filter(Boolean).join('\n'));
}
