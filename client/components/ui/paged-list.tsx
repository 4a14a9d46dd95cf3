import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { usePullToRefresh } from './pull-to-refresh';
import { MissingAnswer, Spinner, StaleNote } from './query-state';
interface Props<Item> {
  query: UseInfiniteQueryResult<{ items: Item[] }>;
  row: (item: Item, index: number) => ReactElement;
  empty?: ReactElement;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactNode;
  /** What a pull asks for again, where that is more than the list. */
  onRefresh?: () => Promise<unknown>;
  /** The list goes back to its top when this changes. */
  startsOverWith?: string;
}

function Gap(): ReactElement {
  return <View style={styles.gap} />;
}

/** The list of a `usePagedCall`, in all its states. It fills a `Page` that has `scroll={false}`. */
export function PagedList<Item extends { id: string | number }>({
  query,
  row,
  empty,
  header,
  onRefresh,
  startsOverWith,
}: Props<Item>): ReactElement {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    if (startsOverWith) list.current?.scrollToTop({ animated: false });
  }, [startsOverWith]);
  // The query is a new object after every refresh. Its parts are not, so an unchanged list is left alone.
  const { data, error, hasNextPage, fetchNextPage, refetch } = query;
  const missing = data ? null : <MissingAnswer query={query} />;
  const staleNote = data && error && <StaleNote query={query} />;
  return (
    <FlashList
      ref={list}
      data={data?.items}
      keyExtractor={(item) => String(item.id)}
      renderItem={({ item, index }) => row(item, index)}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={
        <View style={[styles.header, Boolean(header) && styles.spaced]}>
          {header}
          {staleNote}
        </View>
      }
      ListEmptyComponent={missing ?? empty}
      ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : null}
      onEndReached={() =>
        hasNextPage && void fetchNextPage({ cancelRefetch: false })
      }
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={usePullToRefresh(onRefresh ?? refetch)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: space.xl,
  },
  header: { gap: space.lg },
  spaced: { paddingBottom: space.lg },
  gap: { height: space.md },
});
