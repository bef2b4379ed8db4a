import { skipToken, useQuery } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';

import { RECORD_TYPES } from '@/db/record-types';
import { useAccount, useAccountStore } from '@/features/account/account-context';
import { useServices } from '@/services/services-context';

import { synchronizeBackup } from './synchronize-backup';

export const BACKUP_DEBOUNCE_MS = 5_000;
const RETRY_INTERVAL_MS = 5 * millisecondsInMinute;

/**
 * Synchronization is idempotent, so it is a query: TanStack Query runs it after sign-in, at launch,
 * on foreground and on reconnection, and shares its status between screens.
 */
export function useBackupQuery() {
  const { api, database, clock } = useServices();
  const store = useAccountStore();
  const account = useAccount();
  const signInId = account?.status === 'signed_in' ? account.signInId : null;

  return useQuery({
    queryKey: ['backup', signInId],
    queryFn:
      signInId === null
        ? skipToken
        : () => synchronizeBackup({ api, database, clock, store, signInId }).then(() => null),
    // Without data, `refetch` would join a run that has already read the records.
    initialData: null,
    refetchOnReconnect: 'always',
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_INTERVAL_MS,
  });
}

/** Keeps the backup query active, and runs it again once the user's records stop changing. */
export function useAutomaticBackup(): void {
  const { database } = useServices();
  const { isEnabled, refetch } = useBackupQuery();

  useEffect(() => {
    if (!isEnabled) return;
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = database.subscribe((changedTables) => {
      if (!RECORD_TYPES.some(({ table }) => changedTables.has(table))) return;
      clearTimeout(timeout);
      timeout = setTimeout(() => void refetch(), BACKUP_DEBOUNCE_MS);
    });
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [database, isEnabled, refetch]);
}
