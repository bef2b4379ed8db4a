import { useMutation, useQueryClient } from '@tanstack/react-query';

import { DELETION_SCOPE } from '@/api/query-client';
import { useAccountStore } from '@/features/account/account-context';
import { startAccountDeletion } from '@/features/account/deletion';
import { clearDatabase } from '@/features/data/clear-database';
import { deleteInstallToken } from '@/features/install/install-token';
import { useServices } from '@/services/services-context';

/** Returns the app to the state of a fresh install. Running it again after a failure is safe. */
export function useDeleteAllData() {
  const services = useServices();
  const accountStore = useAccountStore();
  const queryClient = useQueryClient();

  return useMutation({
    scope: DELETION_SCOPE,
    meta: { handlesError: true },
    async mutationFn() {
      // This comes first, so that no backup uploads the emptied database or restores the old one.
      await startAccountDeletion(accountStore);
      await deleteInstallToken(services);
      // A response to an earlier request would otherwise be stored after the deletion.
      await queryClient.cancelQueries();
      await services.database.write(clearDatabase);
      await services.keyValueStore.clear();
      await services.push.cancelAll();
      await services.fileStore.deleteFiles();
    },
    onSettled() {
      // The write has already refreshed the queries of tables. Resetting them too would blank the app.
      void queryClient.resetQueries({ predicate: (query) => query.meta?.tables === undefined });
    },
  });
}
