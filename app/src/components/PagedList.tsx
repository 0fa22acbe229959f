import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTheme } from '../context/ThemeContext';
import type { Loadable } from './Loaded';
import { ErrorState, LoadingState } from './States';

interface ListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Rows of different shapes name their kind, so that each is recycled as its own. */
  kindOf?: (item: Item) => string;
  empty: ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  onEndReached?: () => void;
}

const KEEP_SCROLL_OFFSET = { disabled: true };

/** Draws only the rows in view and reuses them, so a row must keep no state of its own. */
export function List<Item>(props: ListProps<Item>): ReactElement {
  const { tw } = useTheme();
  return (
    <FlashList
      data={props.items}
      keyExtractor={props.keyOf}
      renderItem={({ item }) => props.renderItem(item)}
      getItemType={props.kindOf}
      ListEmptyComponent={props.empty}
      ListHeaderComponent={props.header}
      ListFooterComponent={props.footer}
      onEndReached={props.onEndReached}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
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
