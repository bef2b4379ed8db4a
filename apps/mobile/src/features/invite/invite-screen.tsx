import shakingHands from '@iconify-icons/game-icons/shaking-hands';
import Ticket from 'lucide-react-native/icons/ticket';

import { Header } from '@/components/header';
import { ListRow, RowGroup } from '@/components/list-row';
import { QueryError, QueryStatus } from '@/components/query-status';
import { Screen } from '@/components/screen';
import { SectionHeading } from '@/components/section-heading';
import { Skeleton, SkeletonCard, SkeletonRows } from '@/components/skeleton';
import { formatCount } from '@/lib/format';
import { useIsOnline } from '@/services/use-app-status';
import { colors } from '@/theme/tokens';

import { CodeCard } from './code-card';
import { RedeemCard } from './redeem-card';
import { useReferralSummary } from './referral-queries';

function InviteContent({ query }: { query: ReturnType<typeof useReferralSummary> }) {
  const isOnline = useIsOnline();
  const summary = query.data;

  if (!summary) {
    return query.isError ? (
      <QueryError query={query} />
    ) : (
      <Skeleton label="Loading your code">
        <SkeletonCard contentHeight={210} />
        <SkeletonRows rowCount={1} />
        <SkeletonCard />
      </Skeleton>
    );
  }
  const isStale = !isOnline || query.isError;
  return (
    <>
      <CodeCard referralCode={summary.referralCode} />
      <QueryStatus query={query} sampledAt={isStale ? summary.fetchedAt : null} />
      <RowGroup>
        <ListRow
          icon={shakingHands}
          color={colors.success}
          title={`${formatCount(summary.completedCount, 'friend')} joined`}
          description="Each friend who enters your code counts toward your Social achievements."
        />
      </RowGroup>
      <SectionHeading icon={Ticket} title="Enter a code" />
      <RedeemCard summary={summary} />
    </>
  );
}

export function InviteScreen() {
  const query = useReferralSummary();

  return (
    <Screen
      header={
        <Header hasBackButton hasOverlap title="Invite" subtitle="Games are better together" />
      }
      onRefresh={query.refetch}
    >
      <InviteContent query={query} />
    </Screen>
  );
}
