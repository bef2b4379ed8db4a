// Decides which version of each record wins. Versions are totally ordered, so a merge is
// idempotent and gives the same result in any order.
import { getTableColumns, getTableName } from 'drizzle-orm';

import type { RecordType, StoredRecord } from '@/db/record-type';
import { RECORD_TYPES } from '@/db/record-types';

import type { UserData } from './user-data';

/** One state of a record; `record` is null once it is deleted. */
export interface RecordVersion extends StoredRecord {
  record: Record<string, unknown> | null;
}

export interface TableChanges {
  type: RecordType;
  /** The incoming versions that beat the local ones. */
  versions: RecordVersion[];
  addedCount: number;
  updatedCount: number;
  deletedCount: number;
}

function getPriority(type: RecordType, { record }: RecordVersion): number {
  return record === null ? 0 : (type.getMergePriority?.(record) ?? 0);
}

function serializeVersion(type: RecordType, { record }: RecordVersion): string {
  const columnNames = Object.keys(getTableColumns(type.table));
  return JSON.stringify(record && columnNames.map((name) => record[name]));
}

function isNewerVersion(
  type: RecordType,
  candidate: RecordVersion,
  current: RecordVersion,
): boolean {
  const difference =
    getPriority(type, candidate) - getPriority(type, current) ||
    candidate.modifiedAt - current.modifiedAt;
  if (difference !== 0) return difference > 0;
  return serializeVersion(type, candidate) > serializeVersion(type, current);
}

function indexVersions(type: RecordType, data: UserData): Map<string, RecordVersion> {
  const tableName = getTableName(type.table);
  const records = data.records[tableName] ?? [];
  const tombstones = data.tombstones.filter((tombstone) => tombstone.tableName === tableName);
  const versions: RecordVersion[] = [
    ...records.map((record) => ({
      id: record.id,
      modifiedAt: record.modifiedAt,
      record: { ...record },
    })),
    ...tombstones.map(({ id, modifiedAt }) => ({ id, modifiedAt, record: null })),
  ];

  const versionsById = new Map<string, RecordVersion>();
  for (const version of versions) {
    const current = versionsById.get(version.id);
    if (!current || isNewerVersion(type, version, current)) versionsById.set(version.id, version);
  }
  return versionsById;
}

function planTableChanges(type: RecordType, local: UserData, incoming: UserData): TableChanges {
  const localVersions = indexVersions(type, local);
  const versions = [...indexVersions(type, incoming).values()].filter((version) => {
    const localVersion = localVersions.get(version.id);
    return !localVersion || isNewerVersion(type, version, localVersion);
  });
  const replacing = versions.filter(({ id }) => localVersions.get(id)?.record);
  const updatedCount = replacing.filter(({ record }) => record).length;
  return {
    type,
    versions,
    addedCount: versions.filter(({ record }) => record).length - updatedCount,
    updatedCount,
    deletedCount: replacing.length - updatedCount,
  };
}

/** Lists the tables that merging `incoming` into `local` changes. */
export function planMerge(local: UserData, incoming: UserData): TableChanges[] {
  return RECORD_TYPES.map((type) => planTableChanges(type, local, incoming)).filter(
    ({ versions }) => versions.length > 0,
  );
}
