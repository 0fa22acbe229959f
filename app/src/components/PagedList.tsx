import { useCallback, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { Loadable } from './Loaded';
import { ErrorState, LoadingState } from './States';

interface ListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  onEndReached?: () => void;
}

/**
 * Draws only the rows near the view. Not FlashList: in a browser it measures the rows of a covered
 * screen as having no height, and then draws every one of them.
 */
export function List<Item>(props: ListProps<Item>): ReactElement {
  const { tw } = useTheme();
  const { renderItem } = props;
  const renderCell = useCallback(({ item }: { item: Item }) => renderItem(item), [renderItem]);
  return (
    <FlatList
      strictMode
      data={props.items}
      keyExtractor={props.keyOf}
      renderItem={renderCell}
      ListEmptyComponent={props.empty}
      ListHeaderComponent={props.header}
      ListFooterComponent={props.footer}
      onEndReached={props.onEndReached}
      onEndReachedThreshold={1}
      initialNumToRender={12}
      maxToRenderPerBatch={4}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={tw`pb-4`}
    />
  );
}

/** What `usePagedEndpoint` returns: the pages so far, flattened. */
export interface Paged<Item> extends Loadable<Item[]> {
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
}

type PagedProps<Item> = Omit<ListProps<Item>, 'items' | 'footer' | 'onEndReached'> & {
  query: Paged<Item>;
};

export function PagedList<Item>({ query, empty, ...list }: PagedProps<Item>): ReactElement {
  const retry = (): void => void (query.hasNextPage ? query.fetchNextPage() : query.refetch());
  const progress =
    query.error && !query.isFetching ? (
      <ErrorState error={query.error} onRetry={retry} />
    ) : (
      <LoadingState onRetry={retry} />
    );
  return (
    <List
      {...list}
      items={query.data ?? []}
      empty={query.data ? empty : progress}
      footer={query.hasNextPage ? progress : undefined}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching && !query.error) query.fetchNextPage();
      }}
    />
  );
}
