import { api, tidyText } from '@bogosa/contract';
import { useSearchText, type SearchText } from '@/components';
import { useApiMutation } from '@/services/api';

interface SearchBox extends SearchText {
  /** Searches at once, and adds the text to the history. */
  submit: (text: string) => void;
  remember: (text: string) => void;
}

export function useSearchBox(): SearchBox {
  const search = useSearchText();
  // Whatever stops the history being saved stops the results too, and they say so.
  const saving = useApiMutation(api.saveSearch, {
    inlineError: true,
    invalidates: [api.listSearchHistory],
  });

  const remember = (text: string): void => {
    if (tidyText(text) !== '') saving.mutate({ body: { text } });
  };
  const submit = (text: string): void => {
    search.type(text);
    search.flush();
    remember(text);
  };
  return { ...search, submit, remember };
}
