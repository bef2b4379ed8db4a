import cloudUpload from '@iconify-icons/game-icons/cloud-upload';
import { router } from 'expo-router';

import { LinkRow } from '@/components/list-row';
import { useAccount } from '@/features/account/account-context';
import type { Account } from '@/features/account/account-store';
import { formatAge } from '@/lib/dates';
import { useNow } from '@/services/use-time';
import { colors } from '@/theme/tokens';

import { useBackupQuery } from './backup-queries';

function describeBackup(account: Account | null, hasFailed: boolean, now: Date): string {
  if (account?.status === 'expired') return 'Paused';
  if (account?.status !== 'signed_in') return 'Off';
  if (hasFailed) return 'Not up to date';
  return account.lastBackupAt === null ? 'Starting' : formatAge(account.lastBackupAt, now);
}

export function BackupRow() {
  const account = useAccount();
  const { isError } = useBackupQuery();
  const now = useNow();

  return (
    <LinkRow
      title="Backup"
      icon={cloudUpload}
      color={colors.info}
      value={describeBackup(account, isError, now)}
      onPress={() => router.push('/account')}
    />
  );
}
