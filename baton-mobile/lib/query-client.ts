import { QueryClient } from '@tanstack/react-query';

/** Cleared at each sign-out and workspace switch. */
export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    // Screens handle the offline state themselves, so react-query must not pause requests.
    queries: { networkMode: 'always', retry: 1 },
    mutations: { networkMode: 'always' },
  },
});
