/** HTTP calls through React Query. Every query's key starts with its endpoint's path. */
import type { Endpoint, EndpointInput, EndpointOutput } from '@bulkhead/protocol/endpoint';
import type { Page } from '@bulkhead/protocol/paging';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Paged } from '../components/PagedList';
import { useEngine } from '../context/EngineContext';

interface QueryOptions {
  enabled?: boolean;
  refetchInterval?: number;
}

export function useEndpoint<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  options?: QueryOptions,
): UseQueryResult<EndpointOutput<E>> {
  const { api } = useEngine();
  return useQuery({
    ...options,
    queryKey: [endpoint.path, 'one', input],
    queryFn: () => api.call(endpoint, input),
  });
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
  const { data, error, isFetching, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...options,
    queryKey: [endpoint.path, 'pages', input],
    queryFn: ({ pageParam: cursor }) =>
      api.call(endpoint, { ...input, [part]: { ...fields, cursor } }) as Promise<Page<ItemOf<E>>>,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    placeholderData: keepPreviousData,
  });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  return {
    data: items,
    total: data?.pages[0]?.total,
    error,
    isFetching,
    refetch,
    hasNextPage,
    fetchNextPage,
  };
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
