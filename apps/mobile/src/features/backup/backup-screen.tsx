import lockedChest from '@iconify-icons/game-icons/locked-chest';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { ListRow, RowGroup } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { Skeleton, SkeletonCard } from '@/components/skeleton';
import { useAccount } from '@/features/account/account-context';
import type { Account } from '@/features/account/account-store';
import { CenteredHeader } from '@/features/account/centered-header';
import { PendingDeletionCard } from '@/features/account/pending-deletion-card';
import { SignInSection } from '@/features/account/sign-in-section';
import { SignOutButton } from '@/features/account/sign-out-button';
import { colors } from '@/theme/tokens';

import { BackupStatusCard } from './backup-status-card';

export function BackupScreen() {
  const account = useAccount();
  const isSignedIn = account?.status === 'signed_in';

  return (
    <Screen
      header={
        <CenteredHeader
          title={isSignedIn ? 'Your backup' : 'Keep your progress safe'}
          icon={lockedChest}
          subtitle={isSignedIn ? account.email : 'Backup is free, and always your choice.'}
        />
      }
    >
      <AccountSection account={account} />
      <RowGroup>
        <ListRow
          icon={Smartphone}
          color={colors.info}
          title="Ready for a new phone"
          description="Sign in there to get your records, coins and badges back."
        />
        <ListRow
          icon={Lock}
          color={colors.success}
          title="Locked before it leaves"
          description="Your backup is encrypted on this phone."
        />
        <ListRow
          icon={Mail}
          color={colors.highlight}
          title="Our server forgets your email"
          description="It’s used to sign you in, and never saved there."
        />
      </RowGroup>
      {(isSignedIn || account?.status === 'expired') && (
        <SignOutButton tone="neutral" icon={LogOut} />
      )}
    </Screen>
  );
}

function AccountSection({ account }: { account: Account | null }) {
  switch (account?.status) {
    case undefined:
      return (
        <Skeleton>
          <SkeletonCard />
        </Skeleton>
      );
    case 'signed_in':
      return <BackupStatusCard lastBackupAt={account.lastBackupAt} />;
    case 'deleting':
      return <PendingDeletionCard />;
    case 'signed_out':
    case 'expired':
      return <SignInSection account={account} />;
  }
}
