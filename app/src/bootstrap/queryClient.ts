import { QueryClient } from '@tanstack/react-query';

/** A failure is shown at once, with Retry. The engine's events say when to fetch again. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});
