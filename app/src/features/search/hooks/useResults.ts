import {
  api,
  SEARCH_TYPES,
  type Reinterpretation,
  type SearchResult,
  type SearchType,
} from '@bogosa/contract';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useApiList } from '@/services/api';
import { reinterpretationOf } from '../reinterpretation';

type ResultList = UseInfiniteQueryResult<SearchResult[]>;

interface Results {
  type: SearchType;
  choose: (type: SearchType) => void;
  list: ResultList;
  reinterpreted: Reinterpretation | undefined;
}

function useResultList(q: string, type: SearchType): ResultList {
  return useApiList(api.search, { query: { q, type } }, { enabled: q !== '' });
}

/** Opens on the tab last chosen, or on another whose results match better. */
export function useResults(query: string): Results {
  const [chosen, setChosen] = useState({ type: 'videos' as SearchType, query: '' });
  const lists: Record<SearchType, ResultList> = {
    videos: useResultList(query, 'videos'),
    products: useResultList(query, 'products'),
    creators: useResultList(query, 'creators'),
  };
  const mayHaveResults = (type: SearchType): boolean => lists[type].data?.length !== 0;
  const readingIn = (type: SearchType): Reinterpretation | undefined =>
    reinterpretationOf(api.search, { query: { q: query, type } });
  const promising = [chosen.type, ...SEARCH_TYPES].filter(mayHaveResults);
  const best = promising.find((type) => !readingIn(type)) ?? promising[0] ?? chosen.type;
  const type = chosen.query === query ? chosen.type : best;
  return {
    type,
    choose: (next) => setChosen({ type: next, query }),
    list: lists[type],
    reinterpreted: readingIn(type),
  };
}
