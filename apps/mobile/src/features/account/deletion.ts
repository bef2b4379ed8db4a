// Account deletion has two steps, so that it can start offline.
import type { ApiClient } from '@/api/client';
import { getErrorCode } from '@/api/errors';
import { deleteAccount, refreshTokens } from '@/api/generated/sdk.gen';

import { NO_ACCOUNT, type Account, type AccountStore } from './account-store';

const DELETION_REFUSED: Account = {
  status: 'signed_out',
  userId: null,
  notice: 'deletion_refused',
};

/** Signs out, and keeps only the credential that `finishAccountDeletion` needs. */
export function startAccountDeletion(store: AccountStore): Promise<void> {
  return store.update((account) => {
    switch (account.status) {
      case 'signed_in':
      case 'deleting':
        return { status: 'deleting', refreshToken: account.refreshToken };
      case 'expired':
        return DELETION_REFUSED;
      case 'signed_out':
        return NO_ACCOUNT;
    }
  });
}

async function deleteOnServer(api: ApiClient, refreshToken: string): Promise<Account> {
  try {
    // The successor is never used, so `refreshToken` stays valid for a retry.
    const { data: tokens } = await refreshTokens({ client: api, body: { refreshToken } });
    await deleteAccount({ client: api, auth: tokens.accessToken });
    return NO_ACCOUNT;
  } catch (error) {
    const code = getErrorCode(error);
    if (code === 'account_deleted') return NO_ACCOUNT;
    if (code === 'sign_in_expired') return DELETION_REFUSED;
    throw error;
  }
}

/** Deletes the account on the server if a deletion is pending. It stays pending on rejection. */
export async function finishAccountDeletion(api: ApiClient, store: AccountStore): Promise<void> {
  const account = await store.read();
  if (account.status !== 'deleting') return;
  const outcome = await deleteOnServer(api, account.refreshToken);
  await store.update((current) => (current.status === 'deleting' ? outcome : current));
}
