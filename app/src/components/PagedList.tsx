import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '@/constants';
import { commonMessages, useMessages } from '@/context';
import { Button } from './Button';
import { QueryPlaceholder } from './QueryView';
import { GridSkeleton, ListSkeleton } from './Skeleton';
import { EmptyState, LoadingState, type EmptyStateProps } from './states';
import { usePullToRefresh } from './usePullToRefresh';

interface PagedListProps<Item> {
  /** From `useApiList`: its data is the items of every page loaded so far. */
  query: UseInfiniteQueryResult<Item[]>;
  renderItem: (item: Item, index: number) => ReactElement;
  empty: EmptyStateProps;
  /** Leaves out the items that the screen shows elsewhere. */
  omit?: (item: Item) => boolean;
  /** Scrolls with the list, edge to edge, and stays through every state. */
  header?: ReactElement;
  columns?: number;
  /** Between items. */
  gap?: number;
  /** Around the items. */
  inset?: number;
  /** Runs on a pull, beside the list's own refetch. */
  onRefresh?: () => Promise<unknown>;
}

export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  omit,
  header,
  columns = 1,
  gap = space.md,
  inset = space.lg,
  onRefresh,
}: PagedListProps<Item>): ReactElement {
  const refreshControl = usePullToRefresh(() => Promise.all([query.refetch(), onRefresh?.()]));
  const items = (query.data ?? []).filter((item) => !omit?.(item));
  const rows = Array.from({ length: Math.ceil(items.length / columns) }, (_, row) =>
    Array.from({ length: columns }, (__, column) => items[row * columns + column]),
  );
  const skeleton = columns > 1 ? <GridSkeleton columns={columns} /> : <ListSkeleton />;
  const loadMore = (): void => {
    if (query.hasNextPage && !query.isFetchNextPageError)
      void query.fetchNextPage({ cancelRefetch: false });
  };

  return (
    <FlatList
      data={rows}
      keyExtractor={([first]) => first?.id ?? ''}
      renderItem={({ item: cells, index: row }) => (
        <View
          style={[
            styles.row,
            { gap, paddingHorizontal: inset, paddingTop: row === 0 ? inset : gap },
          ]}
        >
          {cells.map((item, column) => (
            <View key={item?.id ?? column} style={styles.cell}>
              {item && renderItem(item, row * columns + column)}
            </View>
          ))}
        </View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        query.data ? (
          <EmptyState {...empty} />
        ) : (
          <QueryPlaceholder query={query} skeleton={skeleton} />
        )
      }
      ListFooterComponent={<NextPage query={query} />}
      onEndReached={loadMore}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: inset }]}
    />
  );
}

function NextPage({ query }: { query: UseInfiniteQueryResult }): ReactElement | null {
  const text = useMessages(commonMessages);
  if (query.isFetchingNextPage) return <LoadingState />;
  if (!query.isFetchNextPageError) return null;
  return (
    <Button
      variant="plain"
      icon="refresh"
      label={text.retry}
      onPress={() => query.fetchNextPage()}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
