import { useFonts } from 'expo-font';
import { Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { CrashScreen } from '@/components/crash-screen';
import { useLocalQuery } from '@/db/local-queries';
import { settingsQuery } from '@/db/settings';
import { fontAssets } from '@/theme/fonts';
import { navigationTheme } from '@/theme/navigation-theme';

import { AppProviders } from './app-providers';
import { AppWideTasks } from './app-wide-tasks';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts are loaded and the database is migrated. */
function RootNavigator() {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const settings = useLocalQuery(settingsQuery);
  const isReady = (areFontsLoaded || fontError !== null) && !settings.isPending;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (settings.isLoadingError) {
    return (
      <CrashScreen
        message="Lobbylark couldn’t open your saved data. Free up some space on your phone, then try again."
        onRetry={() => void settings.refetch()}
      />
    );
  }
  return (
    <ThemeProvider value={navigationTheme}>
      <Stack screenOptions={{ headerShown: false }} />
      <AppWideTasks />
    </ThemeProvider>
  );
}

export function RootLayout() {
  return (
    <AppProviders>
      <StatusBar style="light" />
      <RootNavigator />
    </AppProviders>
  );
}
