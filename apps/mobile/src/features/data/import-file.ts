import { getTableName } from 'drizzle-orm';

import { RECORD_TYPES } from '@/db/record-types';
import type { Services } from '@/services/services';

import { planMerge, type TableChanges } from './merge-plan';
import { parseUserData, UserDataError, type UserDataErrorCode } from './parse-user-data';
import { readUserData, type UserData } from './user-data';

const MAX_IMPORT_MEGABYTES = 20;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

const MESSAGES_BY_CODE: Record<UserDataErrorCode, string> = {
  too_large: `That file is over ${MAX_IMPORT_MEGABYTES} MB, which is more than Lobbylark can import.`,
  empty: 'That file is empty.',
  not_utf8: 'That file isn’t UTF-8 text. Pick the .json file just as Lobbylark exported it.',
  foreign_file: 'That file isn’t a Lobbylark export.',
  malformed_json: 'That export is cut off or damaged. Export it again and retry.',
  newer_version: 'That export comes from a newer Lobbylark. Update the app, then try again.',
  invalid_record: 'Part of that export is missing or was changed.',
};

export interface ImportPreview {
  userData: UserData;
  changes: TableChanges[];
}

/** Lets the user pick a file and validates it, without storing anything. Null if cancelled. */
export async function previewImport({
  fileStore,
  database,
}: Services): Promise<ImportPreview | null> {
  const file = await fileStore.pickFile();
  if (file === null) return null;
  if (file.sizeBytes > MAX_IMPORT_BYTES) throw new UserDataError('too_large');
  const userData = parseUserData(await file.readBytes());
  return { userData, changes: planMerge(await database.read(readUserData), userData) };
}

/** Returns the text that tells users why a file was refused. */
export function getImportErrorMessage(error: Error): string {
  if (!(error instanceof UserDataError)) return 'That file couldn’t be opened.';
  const [, tableName, index, fieldName] = error.path;
  const type = RECORD_TYPES.find(({ table }) => getTableName(table) === tableName);
  if (type === undefined || typeof index !== 'number' || typeof fieldName !== 'string') {
    return MESSAGES_BY_CODE[error.code];
  }
  return `In ${type.label}, entry ${index + 1} has an invalid “${fieldName}”.`;
}
