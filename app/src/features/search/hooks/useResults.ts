import { api, SEARCH_TYPES, type SearchResult, type SearchType } from '@bogosa/contract';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useApiList } from '@/services/api';

type ResultList = UseInfiniteQueryResult<SearchResult[]>;

interface Results {
  type: SearchType;
  choose: (type: SearchType) => void;
  list: ResultList;
}

function useResultList(q: string, type: SearchType): ResultList {
  return useApiList(api.search, { query: { q, type } }, { enabled: q !== '' });
}

/** Opens on the tab last chosen, or on another if only that one has results. */
export function useResults(query: string): Results {
  const [chosen, setChosen] = useState({ type: 'videos' as SearchType, query: '' });
  const lists: Record<SearchType, ResultList> = {
    videos: useResultList(query, 'videos'),
    products: useResultList(query, 'products'),
    creators: useResultList(query, 'creators'),
  };
  const mayHaveResults = (type: SearchType): boolean => lists[type].data?.length !== 0;
  const type =
    chosen.query === query
      ? chosen.type
      : ([chosen.type, ...SEARCH_TYPES].find(mayHaveResults) ?? chosen.type);
  return { type, choose: (next) => setChosen({ type: next, query }), list: lists[type] };
}
