import envelope from '@iconify-icons/game-icons/envelope';
import lockedChest from '@iconify-icons/game-icons/locked-chest';
import padlock from '@iconify-icons/game-icons/padlock';
import smartphone from '@iconify-icons/game-icons/smartphone';
import LogOut from 'lucide-react-native/icons/log-out';

import { DetailHero } from '@/components/detail-hero';
import { ListRow, RowGroup } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { Skeleton, SkeletonCard } from '@/components/skeleton';
import { useAccount } from '@/features/account/account-context';
import type { Account } from '@/features/account/account-store';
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
        <DetailHero
          title={isSignedIn ? 'Your backup' : 'Keep your progress safe'}
          icon={lockedChest}
          tags={isSignedIn ? [account.email] : ['Free', 'Optional']}
        />
      }
    >
      <AccountSection account={account} />
      <RowGroup>
        <ListRow
          icon={smartphone}
          color={colors.info}
          title="Ready for a new phone"
          description="Sessions, coins, streak and badges come with you."
        />
        <ListRow
          icon={padlock}
          color={colors.success}
          title="Locked before it leaves"
          description="Your backup is encrypted on this phone."
        />
        <ListRow
          icon={envelope}
          color={colors.highlight}
          title="Our server forgets your email"
          description="It’s used to sign you in, and never saved there."
        />
      </RowGroup>
      {isSignedIn && <SignOutButton tone="neutral" icon={LogOut} />}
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
