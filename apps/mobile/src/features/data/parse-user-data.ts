import { z } from 'zod/v4';

import { FORMAT_NAME, FORMAT_VERSION, userDataSchema, type UserData } from './user-data';

export type UserDataErrorCode =
  | 'too_large'
  | 'empty'
  | 'not_utf8'
  | 'foreign_file'
  | 'malformed_json'
  | 'newer_version'
  | 'invalid_record';

export class UserDataError extends Error {
  constructor(
    readonly code: UserDataErrorCode,
    /** For "invalid_record", the path of the first invalid value. */
    readonly path: readonly PropertyKey[] = [],
  ) {
    super(`User data is unreadable: code=${code} path=${path.map(String).join('.')}`);
  }
}

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), formatVersion: z.unknown() });
const FORMAT_MARKER = new RegExp(`"format"\\s*:\\s*"${FORMAT_NAME}"`);

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new UserDataError('not_utf8');
  }
}

function parseJson(text: string): unknown {
  if (text.trim() === '') throw new UserDataError('empty');
  try {
    return JSON.parse(text);
  } catch {
    throw new UserDataError(FORMAT_MARKER.test(text) ? 'malformed_json' : 'foreign_file');
  }
}

/** Validates an export or a decrypted backup. Throws a `UserDataError` that names the cause. */
export function parseUserData(bytes: Uint8Array): UserData {
  const json = parseJson(decodeText(bytes));
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new UserDataError('foreign_file');
  if (Number(header.data.formatVersion) > FORMAT_VERSION) throw new UserDataError('newer_version');

  const result = userDataSchema.safeParse(json);
  if (!result.success) throw new UserDataError('invalid_record', result.error.issues[0]?.path);
  return result.data;
}
