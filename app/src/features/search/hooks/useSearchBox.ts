import { api, tidyText } from '@bogosa/contract';
import debounce from 'lodash.debounce';
import { useEffect, useState } from 'react';
import { useApiMutation } from '@/services/api';

const PAUSE_MS = 300;

interface SearchBox {
  typed: string;
  /** What the results are for: the typed text, once typing pauses. */
  query: string;
  type: (text: string) => void;
  /** Searches at once, and adds the text to the history. */
  submit: (text: string) => void;
}

export function useSearchBox(): SearchBox {
  const [typed, setTyped] = useState('');
  const [query, setQuery] = useState('');
  const [setQuerySoon] = useState(() => debounce(setQuery, PAUSE_MS));
  useEffect(() => setQuerySoon.cancel, [setQuerySoon]);

  // Whatever stops the history being saved stops the results too, and they say so.
  const remember = useApiMutation(api.saveSearch, {
    inlineError: true,
    invalidates: [api.listSearchHistory],
  });

  const type = (text: string): void => {
    setTyped(text);
    setQuerySoon(tidyText(text));
    if (text === '') setQuerySoon.flush();
  };
  const submit = (text: string): void => {
    type(text);
    setQuerySoon.flush();
    if (tidyText(text) !== '') remember.mutate({ body: { text } });
  };
  return { typed, query, type, submit };
}
