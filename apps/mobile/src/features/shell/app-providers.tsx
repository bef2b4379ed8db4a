import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';

import { getErrorMessage } from '@/api/errors';
import { createQueryClient } from '@/api/query-client';
import { paperSettings } from '@/components/paper-settings';
import { showToast, ToastHost } from '@/components/toast';
import { invalidateQueriesOnWrite } from '@/db/local-queries';
import { AccountProvider } from '@/features/account/account-context';
import { useServices } from '@/services/services-context';
import { paperTheme } from '@/theme/paper-theme';
import { colors } from '@/theme/tokens';

function showErrorToast(error: Error): void {
  showToast({ kind: 'error', title: 'That didn’t work', message: getErrorMessage(error) });
}

function subscribeToAppState() {
  // "inactive" is brief on iOS, as during a system prompt, and counts as the foreground.
  const subscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state !== 'background'),
  );
  return () => subscription.remove();
}

export function AppProviders({ children }: PropsWithChildren) {
  const { database, network } = useServices();
  const [queryClient] = useState(() => createQueryClient(database, showErrorToast));

  useEffect(() => invalidateQueriesOnWrite(database, queryClient), [database, queryClient]);
  useEffect(() => network.subscribe((isOnline) => onlineManager.setOnline(isOnline)), [network]);
  useEffect(subscribeToAppState, []);

  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <PaperProvider theme={paperTheme} settings={paperSettings}>
            <AccountProvider>{children}</AccountProvider>
            <ToastHost />
          </PaperProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
