import { createApiClient } from '@/api/client';
import { createDatabase } from '@/db/database';

import { createAds } from './ads';
import { deviceBackgroundTasks } from './background-tasks';
import { createBilling } from './billing';
import { createSystemClock } from './clock';
import { createEventStream } from './event-stream';
import { deviceFileStore } from './file-store';
import { deviceLinkOpener } from './link-opener';
import { createDeviceNetwork } from './network';
import { createDevicePush } from './push';
import type { Services } from './services';
import { deviceShareSheet } from './share-sheet';
import { openSqlite } from './sqlite';
import { deviceKeyValueStore, deviceSecureStore } from './storage';

export function createDeviceServices(apiUrl: string, clock = createSystemClock()): Services {
  const api = createApiClient(apiUrl);
  return {
    apiUrl,
    api,
    dataSourceLabel: null,
    ads: createAds(api),
    backgroundTasks: deviceBackgroundTasks,
    billing: createBilling(),
    clock,
    database: createDatabase(openSqlite(), clock),
    eventStream: createEventStream(apiUrl),
    fileStore: deviceFileStore,
    keyValueStore: deviceKeyValueStore,
    linkOpener: deviceLinkOpener,
    network: createDeviceNetwork(),
    push: createDevicePush(),
    secureStore: deviceSecureStore,
    shareSheet: deviceShareSheet,
  };
}
