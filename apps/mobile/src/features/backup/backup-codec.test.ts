import { createDecipheriv } from 'node:crypto';
import { gunzipSync } from 'node:zlib';

import { buildSignIn } from '@test/factories/account';
import { buildFriendRecord, buildUserData } from '@test/user-data';

import { BackupDecryptionError, decodeBackup, encodeBackup } from './backup-codec';

const { backupKey } = buildSignIn();
const data = buildUserData({ friend: [buildFriendRecord({ name: 'Zoë 🎃', note: '=1+1' })] });

test('a decoded backup equals the encoded data', () => {
  expect(decodeBackup(encodeBackup(data, backupKey), backupKey)).toEqual(data);
});

test('a backup is standard gzip inside AES-256-GCM', () => {
  const bytes = Buffer.from(encodeBackup(data, backupKey), 'base64');
  const key = Buffer.from(backupKey, 'base64');
  const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, 12));
  decipher.setAuthTag(bytes.subarray(-16));

  const plaintext = Buffer.concat([decipher.update(bytes.subarray(12, -16)), decipher.final()]);

  expect(JSON.parse(gunzipSync(plaintext).toString())).toEqual(data);
});

test('each encoding uses a new nonce', () => {
  const [first, second] = [1, 2].map(() => encodeBackup(data, backupKey).slice(0, 16));

  expect(first).not.toBe(second);
});

test('a truncated backup is refused', () => {
  const ciphertext = encodeBackup(data, backupKey).slice(0, -8);

  expect(() => decodeBackup(ciphertext, backupKey)).toThrow(BackupDecryptionError);
});
