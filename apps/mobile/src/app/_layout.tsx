export { RootErrorBoundary as ErrorBoundary } from '@/features/shell/root-error-boundary';
export { RootLayout as default } from '@/features/shell/root-layout';

// A screen opened by a link or a notification has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
