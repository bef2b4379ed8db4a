// A backup is the export's JSON, gzipped, then encrypted with AES-256-GCM: nonce, ciphertext, tag.
import { gcm } from '@noble/ciphers/aes.js';
import { concatBytes } from '@noble/ciphers/utils.js';
import { fromByteArray, toByteArray } from 'base64-js';
import { getRandomBytes } from 'expo-crypto';
import { gunzipSync, gzipSync, strToU8 } from 'fflate';

import { parseUserData } from '@/features/data/parse-user-data';
import type { UserData } from '@/features/data/user-data';

const NONCE_SIZE_BYTES = 12;

export class BackupDecryptionError extends Error {
  constructor(cause: unknown) {
    super('The backup is damaged or was encrypted with another key', { cause });
  }
}

/** `backupKey` and the result are in base64. */
export function encodeBackup(data: UserData, backupKey: string): string {
  const nonce = getRandomBytes(NONCE_SIZE_BYTES);
  const plaintext = gzipSync(strToU8(JSON.stringify(data)));
  return fromByteArray(concatBytes(nonce, gcm(toByteArray(backupKey), nonce).encrypt(plaintext)));
}

function decryptBackup(ciphertext: string, backupKey: string): Uint8Array {
  try {
    const bytes = toByteArray(ciphertext);
    const cipher = gcm(toByteArray(backupKey), bytes.subarray(0, NONCE_SIZE_BYTES));
    return gunzipSync(cipher.decrypt(bytes.subarray(NONCE_SIZE_BYTES)));
  } catch (error) {
    throw new BackupDecryptionError(error);
  }
}

/** Throws a `BackupDecryptionError` or a `UserDataError`. */
export function decodeBackup(ciphertext: string, backupKey: string): UserData {
  return parseUserData(decryptBackup(ciphertext, backupKey));
}
