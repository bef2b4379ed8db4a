// The phone's sign-in state. It is one value in secure storage, so each transition is atomic.
import { Mutex } from 'async-mutex';
import { z } from 'zod/v4';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { zSignInPublic } from '@/api/generated/zod.gen';
import type { SecureStore } from '@/services/storage';

const STORAGE_KEY = 'account';

const accountSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('signed_out'),
    /** The account that this phone's records were last merged with. */
    userId: z.string().nullable(),
    notice: z.enum(['deleted_elsewhere', 'deletion_refused']).nullable(),
  }),
  zSignInPublic.extend({
    status: z.literal('signed_in'),
    /** Distinguishes this sign-in from earlier ones, whose requests may still be in flight. */
    signInId: z.string(),
    email: z.string(),
    lastBackupAt: z.iso.datetime().nullable(),
  }),
  z.object({ status: z.literal('expired'), userId: z.string(), email: z.string() }),
  z.object({ status: z.literal('deleting'), refreshToken: z.string() }),
]);

export type Account = z.infer<typeof accountSchema>;
export type SignedInAccount = Extract<Account, { status: 'signed_in' }>;

export const NO_ACCOUNT: Account = { status: 'signed_out', userId: null, notice: null };

export interface AccountStore {
  /** Holds null until secure storage has been read. */
  state: StoreApi<Account | null>;
  read: () => Promise<Account>;
  /** Persists the result of `transition`, then publishes it. Updates run one at a time. */
  update: (transition: (account: Account) => Account) => Promise<void>;
  /** Held during a token refresh. */
  refreshMutex: Mutex;
}

export class SignInEndedError extends Error {
  constructor(signInId: string) {
    super(`signInId=${signInId} is no longer the current sign-in`);
  }
}

function parseAccount(text: string | null): Account {
  try {
    return text === null ? NO_ACCOUNT : accountSchema.parse(JSON.parse(text));
  } catch {
    // Signing in again replaces a damaged value, and no record is lost.
    return NO_ACCOUNT;
  }
}

export function createAccountStore(secureStore: SecureStore): AccountStore {
  const state = createStore<Account | null>(() => null);
  const mutex = new Mutex();

  async function loadAccount(): Promise<Account> {
    const account = state.getState() ?? parseAccount(await secureStore.getItem(STORAGE_KEY));
    state.setState(account, true);
    return account;
  }

  return {
    state,
    refreshMutex: new Mutex(),
    read: () => mutex.runExclusive(loadAccount),
    update: (transition) =>
      mutex.runExclusive(async () => {
        const account = transition(await loadAccount());
        await (account === NO_ACCOUNT
          ? secureStore.removeItem(STORAGE_KEY)
          : secureStore.setItem(STORAGE_KEY, JSON.stringify(account)));
        state.setState(account, true);
      }),
  };
}

/** Returns `account` if it is still the sign-in `signInId`, and throws otherwise. */
export function requireSignIn(account: Account, signInId: string): SignedInAccount {
  if (account.status !== 'signed_in' || account.signInId !== signInId) {
    throw new SignInEndedError(signInId);
  }
  return account;
}
