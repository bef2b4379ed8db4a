import present from '@iconify-icons/game-icons/present';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Gift from 'lucide-react-native/icons/gift';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { Banner } from '@/components/banner';
import { EmptyState } from '@/components/empty-state';
import { Header } from '@/components/header';
import { LocalQueryFallback } from '@/components/local-query-fallback';
import { Screen } from '@/components/screen';
import { SkeletonRows } from '@/components/skeleton';
import { Text } from '@/components/text';
import { useOperatorConfig } from '@/features/config/use-operator-config';
import { formatCount } from '@/lib/format';
import { useIsOnline } from '@/services/use-app-status';
import { useNow, useToday } from '@/services/use-time';
import { colors } from '@/theme/tokens';

import { useDayRecords, usePendingClaims, type DayRecords } from './mission-queries';
import { OfferCard } from './offer-card';
import { formatTimeUntilReset } from './reset-countdown';
import { listOffers } from './tasks';

function OfferMissionBanner({ records }: { records: DayRecords }) {
  const isOnline = useIsOnline();
  const pendingCount = usePendingClaims().data?.length ?? 0;

  if (pendingCount > 0) {
    return (
      <Banner
        icon={isOnline ? Clock : WifiOff}
        title={`${formatCount(pendingCount, 'offer')} waiting to be confirmed`}
        message={`${isOnline ? 'We keep trying by ourselves.' : 'We’ll confirm when you’re back online.'} An offer counts for the day you finished it.`}
      />
    );
  }
  if (records.missionStates.some(({ missionId, done }) => missionId === 'offer' && done)) {
    return (
      <Banner
        icon={CircleCheck}
        color={colors.success}
        title="Today’s offer mission is done"
        message="The others are just for fun until tomorrow."
      />
    );
  }
  return (
    <Banner
      icon={Gift}
      color={colors.secondary}
      title="Finish any one"
      message="That collects the coins for today’s offer mission."
    />
  );
}

function OffersContent() {
  const today = useToday();
  const offers = listOffers(useOperatorConfig().offers, today);
  const recordsQuery = useDayRecords(today);
  const records = recordsQuery.data;

  if (!records) {
    return (
      <LocalQueryFallback query={recordsQuery}>
        <SkeletonRows rowCount={4} />
      </LocalQueryFallback>
    );
  }
  if (offers.length === 0) {
    return (
      <EmptyState
        icon={present}
        color={colors.warning}
        title="Today’s offers need a newer app"
        message="Update Lobbylark to see them."
      />
    );
  }
  return (
    <>
      <OfferMissionBanner records={records} />
      {offers.map((offer) => (
        <OfferCard key={offer.id} offer={offer} records={records} />
      ))}
      <Text variant="caption" align="center">
        Offers never ask you to install, buy or sign up for anything.
      </Text>
    </>
  );
}

export function OffersScreen() {
  const subtitle = `New offers in ${formatTimeUntilReset(useNow())}`;

  return (
    <Screen header={<Header hasBackButton hasOverlap title="Offers" subtitle={subtitle} />}>
      <OffersContent />
    </Screen>
  );
}
