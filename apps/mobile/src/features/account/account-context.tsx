import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';

import { showToast } from '@/components/toast';
import { useServices } from '@/services/services-context';

import { createAccountStore, type Account, type AccountStore } from './account-store';

const AccountStoreContext = createContext<AccountStore | null>(null);

export function AccountProvider({ children }: PropsWithChildren) {
  const { secureStore } = useServices();
  const [store] = useState(() => createAccountStore(secureStore));

  useEffect(() => {
    store.read().catch(() => {
      showToast({
        kind: 'error',
        title: 'Couldn’t check your sign-in',
        message: 'Restart the app.',
      });
    });
  }, [store]);

  return <AccountStoreContext value={store}>{children}</AccountStoreContext>;
}

export function useAccountStore(): AccountStore {
  const store = use(AccountStoreContext);
  if (store === null) throw new Error('useAccountStore requires an AccountProvider');
  return store;
}

/** Returns null until secure storage has been read. */
export function useAccount(): Account | null {
  return useStore(useAccountStore().state);
}
