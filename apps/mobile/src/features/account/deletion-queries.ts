import { useQuery } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';

import { showToast } from '@/components/toast';
import { useServices } from '@/services/services-context';

import { useAccount, useAccountStore } from './account-context';
import { finishAccountDeletion } from './deletion';
import { SIGN_OUT_NOTICES } from './notices';

/** Retries a pending deletion at launch, on foreground, on reconnection and each minute. */
export function usePendingDeletion() {
  const { api } = useServices();
  const store = useAccountStore();
  const isDeleting = useAccount()?.status === 'deleting';
  return useQuery({
    queryKey: ['account-deletion'],
    queryFn: () => finishAccountDeletion(api, store).then(() => null),
    enabled: isDeleting,
    refetchOnReconnect: 'always',
    refetchInterval: millisecondsInMinute,
  });
}

/** Finishes a pending deletion, and announces a deletion that the user would otherwise miss. */
export function useAccountDeletionTasks(): void {
  const store = useAccountStore();
  usePendingDeletion();

  useEffect(
    () =>
      store.state.subscribe((account, previousAccount) => {
        if (previousAccount !== null && account?.status === 'signed_out' && account.notice) {
          showToast({ kind: 'info', ...SIGN_OUT_NOTICES[account.notice] });
        }
      }),
    [store],
  );
}
