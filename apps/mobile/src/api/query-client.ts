import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import { MutationCache, QueryClient } from '@tanstack/react-query';
import type { Table } from 'drizzle-orm';
import type { ZodType } from 'zod/v4';

import type { Database } from '@/db/database';
import { LOCAL_QUERY_KEY } from '@/db/local-queries';
import { createQueryCacheStorage } from '@/db/query-cache-storage';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** A write to one of these tables invalidates the query. */
      tables?: readonly Table[];
      /** Every server query sets this. Cached data that does not match it is discarded. */
      schema?: ZodType;
    };
    /** Set `handlesError` when the screen shows the failure itself. */
    mutationMeta: { handlesError?: boolean };
  }
}

/** The first key element of each query that fetches from the server and is cached on the phone. */
export const SERVER_QUERY_KEY = 'server';

/** Mutations in this scope run one at a time, so a deletion waits for a response that saves a record. */
export const DELETION_SCOPE = { id: 'deletion' };

const SERVER_STALE_TIME_MS = 60_000;
const SERVER_REFETCH_INTERVAL_MS = 10 * 60_000;

/** Throws for a damaged entry, or one in an earlier release's format, which the persister then deletes. */
function parseCacheEntry(queryClient: QueryClient, json: string): PersistedQuery {
  const entry = JSON.parse(json) as PersistedQuery;
  queryClient.getQueryCache().get(entry.queryHash)?.meta?.schema?.parse(entry.state.data);
  return entry;
}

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
    deserialize: (json) => parseCacheEntry(queryClient, json),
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
