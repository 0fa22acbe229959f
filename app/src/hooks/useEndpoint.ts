/** Loading through React Query. The key of an endpoint's query starts with its path. */
import type { Endpoint, EndpointInput, EndpointOutput } from '@bulkhead/protocol/endpoint';
import type { Page } from '@bulkhead/protocol/paging';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Loadable } from '../components/Loaded';
import type { Paged } from '../components/PagedList';
import { useEngine } from '../context/EngineContext';

interface QueryOptions {
  enabled?: boolean;
  refetchInterval?: number;
}

/** React Query would join a first request that hangs, so Retry gives that one up first. */
function useAfresh(queryKey: QueryKey): (fetch: () => unknown) => () => Promise<unknown> {
  const queries = useQueryClient();
  return (fetch) => () => queries.cancelQueries({ queryKey, exact: true }).then(() => fetch());
}

/** For anything that is loaded once and can fail, such as an engine method's answer. */
export function useLoad<Data>(
  queryKey: QueryKey,
  queryFn: () => Promise<Data>,
  options?: QueryOptions,
): Loadable<Data> {
  const { data, error, isFetching, refetch } = useQuery({ ...options, queryKey, queryFn });
  return { data, error, isFetching, refetch: useAfresh(queryKey)(refetch) };
}

export function usePages<Item, Cursor>(
  queryKey: QueryKey,
  loadPage: (
    cursor: Cursor | undefined,
  ) => Promise<{ items: Item[]; next: Cursor | null; total?: number }>,
  options?: QueryOptions,
): Paged<Item> & { total: number | undefined } {
  const afresh = useAfresh(queryKey);
  const { data, error, isFetching, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...options,
    queryKey,
    queryFn: ({ pageParam }) => loadPage(pageParam as Cursor | undefined),
    initialPageParam: undefined as Cursor | undefined,
    getNextPageParam: (page) => page.next,
    placeholderData: keepPreviousData,
  });
  return {
    data: useMemo(() => data?.pages.flatMap((page) => page.items), [data]),
    total: data?.pages[0]?.total,
    error,
    isFetching,
    hasNextPage,
    fetchNextPage,
    refetch: afresh(refetch),
  };
}

export function useEndpoint<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  options?: QueryOptions,
): Loadable<EndpointOutput<E>> {
  const { api } = useEngine();
  return useLoad([endpoint.path, 'one', input], () => api.call(endpoint, input), options);
}

type ItemOf<E extends Endpoint> = EndpointOutput<E> extends Page<infer Item> ? Item : never;

/** For an endpoint that answers with a `Page`. While a new search loads, the last one stays. */
export function usePagedEndpoint<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  options?: QueryOptions,
): Paged<ItemOf<E>> & { total: number | undefined } {
  const { api } = useEngine();
  const part = endpoint.body ? 'body' : 'query';
  const fields = (input as Partial<Record<typeof part, object>>)[part];
  return usePages(
    [endpoint.path, 'pages', input],
    (cursor: string | undefined) =>
      api.call(endpoint, { ...input, [part]: { ...fields, cursor } }) as Promise<Page<ItemOf<E>>>,
    options,
  );
}

/** A call that changes something. On success every query is refetched, so no list is left stale. */
export function useEndpointMutation<E extends Endpoint>(
  endpoint: E,
): UseMutationResult<EndpointOutput<E>, Error, EndpointInput<E>> {
  const { api } = useEngine();
  const queries = useQueryClient();
  return useMutation({
    mutationFn: (input: EndpointInput<E>) => api.call(endpoint, input),
    onSuccess: () => void queries.invalidateQueries(),
  });
}
