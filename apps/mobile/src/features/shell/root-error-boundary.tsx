import type { ErrorBoundaryProps } from 'expo-router';

import { CrashScreen } from '@/components/crash-screen';

export function RootErrorBoundary({ retry }: ErrorBoundaryProps) {
  return <CrashScreen onRetry={() => void retry()} />;
}
