import { router, type Href } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/services/services-context';

/** Opens the screen of a tapped notification, including the one that launched the app. */
export function useNotificationTaps(): void {
  const { push } = useServices();
  useEffect(() => push.subscribeToTaps((path) => router.navigate(path as Href)), [push]);
}
