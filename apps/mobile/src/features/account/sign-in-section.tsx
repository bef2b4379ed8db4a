import saveArrow from '@iconify-icons/game-icons/save-arrow';
import { router } from 'expo-router';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Info from 'lucide-react-native/icons/info';

import { Banner } from '@/components/banner';
import { EmptyState } from '@/components/empty-state';
import { Skeleton, SkeletonCard } from '@/components/skeleton';

import type { Account } from './account-store';
import { useAgeBand } from './age-band';
import { AgeStep } from './age-step';
import { SIGN_OUT_NOTICES } from './notices';
import { SignInSteps } from './sign-in-steps';

interface SignInSectionProps {
  account: Extract<Account, { status: 'signed_out' | 'expired' }>;
}

export function SignInSection({ account }: SignInSectionProps) {
  return (
    <>
      {account.status === 'expired' && (
        <Banner
          icon={CirclePause}
          title="Backup paused"
          message="Your sign-in expired. Sign in again to keep backing up. Nothing was lost."
        />
      )}
      {account.status === 'signed_out' && account.notice !== null && (
        <Banner icon={Info} {...SIGN_OUT_NOTICES[account.notice]} />
      )}
      <AgeGatedSteps initialEmail={account.status === 'expired' ? account.email : ''} />
    </>
  );
}

function AgeGatedSteps({ initialEmail }: { initialEmail: string }) {
  switch (useAgeBand()) {
    case undefined:
      return (
        <Skeleton>
          <SkeletonCard />
        </Skeleton>
      );
    case null:
      return <AgeStep />;
    case 'under_13':
      return (
        <EmptyState
          icon={saveArrow}
          title="Save a file instead"
          message="Sign-in isn’t available for your age group. Everything else works, and you can export your progress to move it to a new phone."
          action={{ label: 'Export in Settings', onPress: () => router.navigate('/settings') }}
        />
      );
    case '13_or_over':
      return <SignInSteps initialEmail={initialEmail} />;
  }
}
