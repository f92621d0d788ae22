import { tidyText } from '@bogosa/contract';
import debounce from 'lodash.debounce';
import { useEffect, useState } from 'react';

const PAUSE_MS = 300;

export interface SearchText {
  typed: string;
  /** What the results are for: the typed text, once typing pauses. */
  query: string;
  type: (text: string) => void;
  /** Searches for what is typed without waiting for the pause. */
  flush: () => void;
}

export function useSearchText(): SearchText {
  const [typed, setTyped] = useState('');
  const [query, setQuery] = useState('');
  const [setQuerySoon] = useState(() => debounce(setQuery, PAUSE_MS));
  useEffect(() => setQuerySoon.cancel, [setQuerySoon]);

  const type = (text: string): void => {
    setTyped(text);
    setQuerySoon(tidyText(text));
    if (text === '') setQuerySoon.flush();
  };
  return { typed, query, type, flush: setQuerySoon.flush };
}
