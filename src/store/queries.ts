import { QueryClient } from '@tanstack/react-query';

/** The report queue and the store decide for themselves what being offline means, so nothing is paused or retried. */
export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
});

queryClient.mount();
