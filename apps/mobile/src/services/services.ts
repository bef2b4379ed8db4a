import type { ApiClient } from '@/api/client';
import type { Database } from '@/db/database';

import type { Ads } from './ads';
import type { BackgroundTasks } from './background-tasks';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { EventStream } from './event-stream';
import type { FileStore } from './file-store';
import type { LinkOpener } from './link-opener';
import type { Network } from './network';
import type { Push } from './push';
import type { ShareSheet } from './share-sheet';
import type { KeyValueStore, SecureStore } from './storage';

/** Everything outside JavaScript that the app uses. Each entry point builds one set. */
export interface Services {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  api: ApiClient;
  /** Shown on screens with server data when that data is not Roblox's, such as "Sample data". */
  dataSourceLabel: string | null;
  ads: Ads;
  backgroundTasks: BackgroundTasks;
  billing: Billing;
  clock: Clock;
  database: Database;
  eventStream: EventStream;
  fileStore: FileStore;
  keyValueStore: KeyValueStore;
  linkOpener: LinkOpener;
  network: Network;
  push: Push;
  secureStore: SecureStore;
  shareSheet: ShareSheet;
}
