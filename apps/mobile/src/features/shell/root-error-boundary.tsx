import type { ErrorBoundaryProps } from 'expo-router';

import { CrashScreen } from '@/components/crash-screen';
import { queryCacheTable } from '@/db/schema/device';
import { useServices } from '@/services/services-context';

export function RootErrorBoundary({ retry }: ErrorBoundaryProps) {
  const { database } = useServices();

  // A damaged cached response would crash the screen again, and the server can replace it.
  function rebuildCacheAndRetry(): void {
    void database.write(async ({ orm }) => orm.delete(queryCacheTable)).then(retry, retry);
  }

  return <CrashScreen onRetry={rebuildCacheAndRetry} />;
}
