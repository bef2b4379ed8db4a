import { getErrorMessage } from '@/api/errors';
import { UserDataError } from '@/features/data/parse-user-data';

import { BackupDecryptionError } from './backup-codec';

const MESSAGES_BY_CODE = {
  backup_conflict: 'Another phone is backing up right now. Try again in a moment.',
  payload_too_large: 'Your progress is too big to back up. You can export it in Settings.',
};

export function getBackupErrorMessage(error: Error): string {
  if (error instanceof UserDataError && error.code === 'newer_version') {
    return 'Your backup comes from a newer Lobbylark. Update the app to use it.';
  }
  if (error instanceof UserDataError || error instanceof BackupDecryptionError) {
    return 'We can’t open your backup, so we left it untouched. To be safe, export this phone’s progress in Settings.';
  }
  return getErrorMessage(error, MESSAGES_BY_CODE);
}
