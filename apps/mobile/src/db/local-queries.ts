// Connects the database to TanStack Query: a read runs again after a write to one of its tables.
import {
  useMutation,
  useQuery,
  type Query,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Table } from 'drizzle-orm';

import type { Unsubscribe } from '@/lib/listeners';
import { useServices } from '@/services/services-context';

import type { Database, Orm, Transaction } from './database';

export const LOCAL_QUERY_KEY = 'local';

export interface LocalQuery<Data> {
  /** Unique, and includes every argument of `read`. */
  key: readonly unknown[];
  /** Every table that `read` selects from. */
  tables: readonly Table[];
  /** Returns null, never undefined, for a missing record. */
  read: (orm: Orm) => Promise<Data>;
}

export function useLocalQuery<Data>({ key, tables, read }: LocalQuery<Data>): UseQueryResult<Data> {
  const { database } = useServices();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, ...key],
    queryFn: () => database.read(read),
    meta: { tables },
  });
}

/** Runs `write` in one transaction. A failure shows a toast unless `meta.handlesError` is set. */
export function useLocalMutation<Input = void, Result = void>(
  write: (transaction: Transaction, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { database } = useServices();
  return useMutation({
    mutationFn: (input: Input) => database.write((transaction) => write(transaction, input)),
  });
}

export function invalidateQueriesOnWrite(
  database: Database,
  queryClient: QueryClient,
): Unsubscribe {
  return database.subscribe((changedTables) => {
    const predicate = (query: Query) =>
      query.meta?.tables?.some((table) => changedTables.has(table)) ?? false;
    // Otherwise the next screen starts with outdated data, and a form keeps it as default values.
    queryClient.removeQueries({ predicate, type: 'inactive' });
    void queryClient.invalidateQueries({ predicate });
  });
}
