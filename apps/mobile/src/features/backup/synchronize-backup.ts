// Download, merge, upload. Each step is atomic and a merge is idempotent, so a run can be
// interrupted at any point, and can overlap another run, without losing or doubling a record.
import { getErrorCode } from '@/api/errors';
import { downloadBackup, uploadBackup } from '@/api/generated/sdk.gen';
import type { Database } from '@/db/database';
import { requireSignIn } from '@/features/account/account-store';
import { sendAuthorizedRequest, type SignInScope } from '@/features/account/authorized-request';
import { mergeUserData } from '@/features/data/merge';
import { planMerge } from '@/features/data/merge-plan';
import { readUserData, type UserData } from '@/features/data/user-data';
import type { Clock } from '@/services/clock';

import { decodeBackup, encodeBackup } from './backup-codec';

const MAX_ATTEMPT_COUNT = 4;
const NO_BACKUP_REVISION = 0;

export interface BackupScope extends SignInScope {
  database: Database;
  clock: Clock;
}

interface RemoteBackup {
  revision: number;
  data: UserData | null;
}

async function fetchRemoteBackup(scope: BackupScope, backupKey: string): Promise<RemoteBackup> {
  try {
    const { data: backup } = await sendAuthorizedRequest(scope, downloadBackup);
    return { revision: backup.revision, data: decodeBackup(backup.ciphertext, backupKey) };
  } catch (error) {
    if (getErrorCode(error) !== 'backup_not_found') throw error;
    return { revision: NO_BACKUP_REVISION, data: null };
  }
}

async function mergeAndUpload(scope: BackupScope, backupKey: string): Promise<void> {
  const remote = await fetchRemoteBackup(scope, backupKey);
  const mergedData = await scope.database.write(async (transaction) => {
    // "Delete all my data" may have run during the download, and must not be undone.
    requireSignIn(await scope.store.read(), scope.signInId);
    if (remote.data) await mergeUserData(transaction, remote.data);
    return readUserData(transaction.orm);
  });
  if (remote.data && planMerge(remote.data, mergedData).length === 0) return;

  const body = { ciphertext: encodeBackup(mergedData, backupKey) };
  const headers = { 'If-Match': `"${remote.revision}"` };
  await sendAuthorizedRequest(scope, (options) => uploadBackup({ ...options, body, headers }));
}

/** Makes the phone and the server's backup hold the same records. */
export async function synchronizeBackup(scope: BackupScope): Promise<void> {
  const { store, signInId, clock } = scope;
  const { backupKey } = requireSignIn(await store.read(), signInId);
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      await mergeAndUpload(scope, backupKey);
      break;
    } catch (error) {
      const isRetryable = getErrorCode(error) === 'backup_conflict';
      if (!isRetryable || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
  const lastBackupAt = clock.getNow().toISOString();
  await store.update((account) => ({ ...requireSignIn(account, signInId), lastBackupAt }));
}
