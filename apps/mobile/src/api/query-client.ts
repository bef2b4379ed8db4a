import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { MutationCache, QueryClient } from '@tanstack/react-query';
import type { Table } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { LOCAL_QUERY_KEY } from '@/db/local-queries';
import { createQueryCacheStorage } from '@/db/query-cache-storage';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tables?: readonly Table[] };
    /** Set `handlesError` when the screen shows the failure itself. */
    mutationMeta: { handlesError?: boolean };
  }
}

/** The first key element of each query that fetches from the server and is cached on the phone. */
export const SERVER_QUERY_KEY = 'server';

const SERVER_STALE_TIME_MS = 60_000;
const SERVER_REFETCH_INTERVAL_MS = 10 * 60_000;
/** Change this when a release cannot render responses that an earlier release cached. */
const CACHE_FORMAT_VERSION = '1';

export function createQueryClient(
  database: Database,
  onMutationError: (error: Error) => void,
): QueryClient {
  const queryClient = new QueryClient({
    // Local reads work offline, and an offline request fails at once and keeps its cached data.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError(error, _input, _result, mutation) {
        if (!mutation.meta?.handlesError) onMutationError(error);
      },
    }),
  });

  const { persisterFn } = experimental_createQueryPersister({
    storage: createQueryCacheStorage(database),
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    refetchOnRestore: 'always',
  });
  queryClient.setQueryDefaults([SERVER_QUERY_KEY], {
    persister: persisterFn,
    staleTime: SERVER_STALE_TIME_MS,
    refetchInterval: SERVER_REFETCH_INTERVAL_MS,
    refetchOnReconnect: 'always',
  });
  queryClient.setQueryDefaults([LOCAL_QUERY_KEY], { staleTime: Infinity });
  return queryClient;
}
