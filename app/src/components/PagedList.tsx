import type { ReactElement } from 'react';
import { useTheme } from '../context/ThemeContext';
import { RowList } from '../services/lists/RowList';
import type { RowListProps } from '../services/lists/types';
import type { Loadable } from './Loaded';
import { ErrorState, LoadingState } from './States';

type ListProps<Item> = Pick<
  RowListProps<Item>,
  'items' | 'keyOf' | 'renderItem' | 'header' | 'footer' | 'onEndReached' | 'onScroll'
> & { empty: ReactElement };

export const USUAL_ROW_HEIGHT = 68;

export function List<Item>(props: ListProps<Item>): ReactElement {
  const { tw } = useTheme();
  return <RowList {...props} guessHeight={() => USUAL_ROW_HEIGHT} contentStyle={tw`pb-4`} />;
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
