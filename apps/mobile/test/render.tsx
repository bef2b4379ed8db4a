import { render } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren, ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders } from '@/features/shell/app-providers';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/services-context';

const SCREEN_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Renders the whole app at `path`, on fake timers. A second call with `services` is a restart. */
export function renderApp(path: string, services: Services) {
  return renderRouter('./src/app', {
    initialUrl: path,
    wrapper: ({ children }: PropsWithChildren) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    ),
  });
}

/** Creates the `wrapper` option of `render` and `renderHook`, without the router. */
export function createWrapper(services: Services) {
  return function Wrapper({ children }: PropsWithChildren) {
    return (
      <ServicesContext value={services}>
        <SafeAreaProvider initialMetrics={SCREEN_METRICS}>
          <AppProviders>{children}</AppProviders>
        </SafeAreaProvider>
      </ServicesContext>
    );
  };
}

export function renderWithProviders(element: ReactElement, services: Services) {
  jest.useFakeTimers();
  return render(element, { wrapper: createWrapper(services) });
}
