// The globals through which Playwright configures and inspects the browser preview.
import { mergeUserData } from '@/features/data/merge';
import { readUserData, userDataSchema, type UserData } from '@/features/data/user-data';

import type { BrowserStandIns, DevServices } from './dev-services';

export interface PreviewOptions {
  apiUrl: string;
  isPanelHidden: boolean;
  fontScale: number;
  pushPermission?: BrowserStandIns['push']['permission'];
}

export interface PreviewHandle {
  services: DevServices & BrowserStandIns;
  readRecords: () => Promise<UserData['records']>;
  /** Stores rows, keyed by table name, as an import does. */
  seedRecords: (records: Record<string, object[]>) => Promise<void>;
}

declare global {
  var previewOptions: PreviewOptions | undefined;
  var preview: PreviewHandle;
}

export function createPreviewHandle(services: PreviewHandle['services']): PreviewHandle {
  const { database } = services;
  return {
    services,
    readRecords: async () => (await database.read(readUserData)).records,
    seedRecords: (records) =>
      database.write(async (transaction) => {
        const data = await readUserData(transaction.orm);
        const modifiedAt = transaction.now.getTime();
        const seededEntries = Object.entries(records).map(
          ([tableName, rows]) => [tableName, rows.map((row) => ({ modifiedAt, ...row }))] as const,
        );
        const allRecords = { ...data.records, ...Object.fromEntries(seededEntries) };
        await mergeUserData(transaction, userDataSchema.parse({ ...data, records: allRecords }));
      }),
  };
}
