import { focusManager, queryOptions, skipToken, useQuery } from '@tanstack/react-query';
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
function useBackupOptions() {
  const { api, database, clock } = useServices();
  const store = useAccountStore();
  const account = useAccount();
  const signInId = account?.status === 'signed_in' ? account.signInId : null;

  return queryOptions({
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

/** Reports the backup's status. Opening a screen starts no run, since a run reads every record. */
export function useBackupQuery() {
  return useQuery({ ...useBackupOptions(), refetchOnMount: false });
}

/** Keeps the backup query active, and runs it again once the user's records stop changing. */
export function useAutomaticBackup(): void {
  const { database } = useServices();
  const { isEnabled, refetch } = useQuery(useBackupOptions());

  useEffect(() => {
    if (!isEnabled) return;
    let timeout: ReturnType<typeof setTimeout> | undefined;

    function startBackup(): void {
      clearTimeout(timeout);
      timeout = undefined;
      void refetch();
    }

    const unsubscribeFromWrites = database.subscribe((changedTables) => {
      if (!RECORD_TYPES.some(({ table }) => changedTables.has(table))) return;
      clearTimeout(timeout);
      timeout = setTimeout(startBackup, BACKUP_DEBOUNCE_MS);
    });
    // Timers stop in the background, so the last change would wait for the next visit.
    const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
      if (!isFocused && timeout !== undefined) startBackup();
    });
    return () => {
      clearTimeout(timeout);
      unsubscribeFromWrites();
      unsubscribeFromFocus();
    };
  }, [database, isEnabled, refetch]);
}
