import type { ReactElement, ReactNode } from 'react';
import { ErrorState, LoadingState } from './States';

/** The part of a React Query result that says how loading went. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface Props<Data> {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
}

/** Draws its children once there is data, and until then the loading, slow or failed state. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactElement {
  if (query.data !== undefined) return <>{children(query.data)}</>;
  const retry = (): void => void query.refetch();
  if (query.error && !query.isFetching) return <ErrorState error={query.error} onRetry={retry} />;
  return <LoadingState onRetry={retry} />;
}
