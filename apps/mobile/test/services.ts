import { createFakeBackgroundTasks } from '@dev/fakes/background-tasks';
import { createFakeBilling } from '@dev/fakes/billing';
import { createFakeLinkOpener } from '@dev/fakes/link-opener';
import { createFakePush } from '@dev/fakes/push';
import { createFakeShareSheet } from '@dev/fakes/share-sheet';

import { createApiClient } from '@/api/client';
import { createAds } from '@/services/ads';
import type { Services } from '@/services/services';

import { createTestClock, createTestDatabase, TEST_NOW } from './database';
import { createFakeServer } from './fake-server';
import {
  createFakeEventStream,
  createFakeFileStore,
  createFakeNetwork,
  createMemoryStore,
} from './fakes';

const API_URL = 'https://api.test';

export async function createTestServices({ isOnline = true, now = TEST_NOW } = {}) {
  const clock = createTestClock(now);
  const server = createFakeServer();
  const api = createApiClient(API_URL, server.adapter);
  const services = {
    apiUrl: API_URL,
    api,
    dataSourceLabel: null,
    ads: createAds(api),
    backgroundTasks: createFakeBackgroundTasks(),
    billing: createFakeBilling(),
    clock,
    database: await createTestDatabase(clock),
    eventStream: createFakeEventStream(),
    fileStore: createFakeFileStore(),
    keyValueStore: createMemoryStore(),
    linkOpener: createFakeLinkOpener(),
    network: createFakeNetwork(isOnline),
    push: createFakePush(),
    secureStore: createMemoryStore(),
    shareSheet: createFakeShareSheet(),
  } satisfies Services;
  return { ...services, server };
}

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;
