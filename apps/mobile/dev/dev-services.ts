import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createSystemClock } from '@/services/clock';
import { createDeviceServices } from '@/services/device-services';
import type { Services } from '@/services/services';

import { createFakeBackgroundTasks } from './fakes/background-tasks';
import { createFakeBilling, type FakeBilling } from './fakes/billing';
import { browserSecureStore, createBrowserFileStore } from './fakes/browser-storage';
import { createAdjustableClock, type AdjustableClock } from './fakes/clock';
import { createFakeLinkOpener } from './fakes/link-opener';
import { createFakePush } from './fakes/push';
import { createFakeShareSheet } from './fakes/share-sheet';

const DEV_SERVER_PORT = 8000;

export interface DevServices extends Services {
  billing: FakeBilling;
  clock: AdjustableClock;
}

/** Stand-ins for what only a phone has. */
export function createBrowserStandIns() {
  return {
    backgroundTasks: createFakeBackgroundTasks(),
    fileStore: createBrowserFileStore(),
    linkOpener: createFakeLinkOpener(),
    push: createFakePush(),
    secureStore: browserSecureStore,
    shareSheet: createFakeShareSheet(),
  };
}

export type BrowserStandIns = ReturnType<typeof createBrowserStandIns>;

/** The dev server runs on the machine that served this bundle. */
export function getDevServerUrl(): string {
  const bundleHost = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
  return `http://${new URL(`http://${bundleHost ?? 'localhost'}`).hostname}:${DEV_SERVER_PORT}`;
}

export function createDevServices(apiUrl: string): DevServices {
  const clock = createAdjustableClock(createSystemClock());
  return {
    ...createDeviceServices(apiUrl, clock),
    billing: createFakeBilling(),
    clock,
    dataSourceLabel: process.env.EXPO_PUBLIC_LIVE_DATA ? null : 'Sample data',
  };
}
