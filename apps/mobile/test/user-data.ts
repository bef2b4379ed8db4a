import { getTableName } from 'drizzle-orm';

import { RECORD_TYPES } from '@/db/record-types';
import { FORMAT_NAME, FORMAT_VERSION, type UserData } from '@/features/data/user-data';

/** Builds an export with `records`, keyed by table name, and every other table empty. */
export function buildUserData(
  records: Record<string, object[]> = {},
  tombstones: UserData['tombstones'] = [],
): UserData {
  const emptyTables = Object.fromEntries(
    RECORD_TYPES.map(({ table }) => [getTableName(table), []]),
  );
  const allRecords = { ...emptyTables, ...records } as UserData['records'];
  return { format: FORMAT_NAME, formatVersion: FORMAT_VERSION, records: allRecords, tombstones };
}

export function buildFriendRecord(overrides = {}) {
  return {
    id: 'friend-1',
    modifiedAt: 1,
    name: 'Sam',
    note: null,
    addedAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function encodeText(text: string): Uint8Array {
  return new Uint8Array(Buffer.from(text));
}
