import type { ApiClient } from '@/api/client';
import { revokeSignIn } from '@/api/generated/sdk.gen';
import type { SignInPublic } from '@/api/generated/types.gen';
import { createRandomId } from '@/lib/ids';

import type { Account, AccountStore } from './account-store';

/** Returns whether this phone's records were last merged with an account other than `userId`. */
export function isAccountSwitch(account: Account, userId: string): boolean {
  return account.status !== 'deleting' && account.userId !== null && account.userId !== userId;
}

export function saveSignIn(store: AccountStore, signIn: SignInPublic, email: string) {
  return store.update((account) => {
    if (account.status === 'deleting') {
      throw new Error('A pending account deletion must finish before a new sign-in');
    }
    return {
      ...signIn,
      status: 'signed_in',
      signInId: createRandomId(),
      email,
      lastBackupAt: null,
    };
  });
}

/** A failure is harmless: the phone has discarded the only copy of the token, which expires. */
export async function discardRefreshToken(api: ApiClient, refreshToken: string): Promise<void> {
  await revokeSignIn({ client: api, body: { refreshToken } }).catch(() => undefined);
}

/** Signs out without waiting for the server. The user's records stay on the phone. */
export async function signOut(api: ApiClient, store: AccountStore): Promise<void> {
  const account = await store.read();
  if (account.status === 'deleting') return;
  await store.update(() => ({ status: 'signed_out', userId: account.userId, notice: null }));
  if (account.status === 'signed_in') void discardRefreshToken(api, account.refreshToken);
}
