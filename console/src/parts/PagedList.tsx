import { describeReinterpretation, type Localized, type SearchPage } from '@bogosa/contract';
import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { common } from '../text/common';
import { useTranslator } from '../text/language';
import { Button } from './Button';
import { Problem } from './Problem';

interface PagedListProps<Item> {
  queryKey: QueryKey;
  load(cursor: string | undefined): Promise<SearchPage<Item>>;
  empty: Localized;
  /** For a list that the server works through by itself. */
  refreshMs?: number;
  children(item: Item): ReactNode;
}

/** A card for each item, with the loading, empty and error states. */
export function PagedList<Item extends { id: string | number }>({
  queryKey,
  load,
  empty,
  refreshMs,
  children,
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslator();
  const list = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => load(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (last) => last.nextCursor,
    refetchInterval: refreshMs,
  });
  const items = list.data?.pages.flatMap((page) => page.items) ?? [];
  const reinterpreted = list.data?.pages[0]?.reinterpreted;

  if (list.isPending || (list.isSuccess && items.length === 0)) {
    return (
      <p className="card state" role="status">
        {t(list.isPending ? common.loading : empty)}
      </p>
    );
  }
  return (
    <>
      {list.isError && (
        <div className="card state stack">
          <Problem error={list.error} />
          <Button label={common.retry} look="primary" onClick={() => void list.refetch()} />
        </div>
      )}
      {reinterpreted && <p role="status">{t(describeReinterpretation(reinterpreted))}</p>}
      <ul className="stack">
        {items.map((item) => (
          <li key={item.id} className="card stack">
            {children(item)}
          </li>
        ))}
      </ul>
      {list.hasNextPage && (
        <Button
          label={common.more}
          disabled={list.isFetching}
          onClick={() => void list.fetchNextPage()}
        />
      )}
    </>
  );
}
