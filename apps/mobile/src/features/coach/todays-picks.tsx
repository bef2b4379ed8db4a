import { useIsFocused } from 'expo-router';
import Flame from 'lucide-react-native/icons/flame';
import Hourglass from 'lucide-react-native/icons/hourglass';

import { getErrorCode } from '@/api/errors';
import { AsOfTag } from '@/components/as-of-tag';
import { Banner } from '@/components/banner';
import { ErrorState } from '@/components/error-state';
import { QueryError } from '@/components/query-status';
import { RetryBanner } from '@/components/retry-banner';
import { SectionHeading } from '@/components/section-heading';
import { useRecordOpening } from '@/db/activity';
import { formatRecentTime } from '@/lib/dates';
import { useIsInForeground, useIsOnline } from '@/services/use-app-status';
import { useNow, useToday } from '@/services/use-time';

import { findAdviceOfDate, usePicksAdvice, type PicksAdvice } from './advice-queries';
import { PickCarousel, PickCarouselSkeleton } from './pick-carousel';
import { useFirstPicksRequest, useRegeneratePicks } from './picks-queries';
import { getPicksErrorMessage } from './picks-request';

const TITLE = 'Today’s Picks';
const FAILURE_TITLE = 'Couldn’t get new picks';

/** Stands in for picks until the first ones are saved. */
function PicksPlaceholder() {
  const request = useFirstPicksRequest();
  const history = usePicksAdvice();
  const isOnline = useIsOnline();

  if (history.isPending) return <PickCarouselSkeleton />;
  if (history.isError) {
    return (
      <ErrorState message="Your saved picks didn’t open." onRetry={() => void history.refetch()} />
    );
  }
  if (!isOnline) return <QueryError query={request} />;
  if (!request.isError) return <PickCarouselSkeleton />;
  return (
    <ErrorState
      title={FAILURE_TITLE}
      message={getPicksErrorMessage(request.error)}
      onRetry={() => void request.refetch()}
      isRetrying={request.isFetching}
    />
  );
}

function AdviceTimeTag({ advice }: { advice: PicksAdvice }) {
  const timeLabel = formatRecentTime(advice.createdAt, useNow());
  return <AsOfTag timeLabel={timeLabel} isOffline={!useIsOnline()} />;
}

/** Shows an earlier day's picks until today's arrive. */
function EarlierPicks({ advice }: { advice: PicksAdvice }) {
  const request = useFirstPicksRequest();
  const isOnline = useIsOnline();
  const action = { label: 'Regenerate', isDisabled: true, onPress: () => void request.refetch() };

  return (
    <>
      <SectionHeading title={TITLE} icon={Flame} action={action} />
      <AdviceTimeTag advice={advice} />
      {isOnline && request.isError && (
        <RetryBanner
          title={FAILURE_TITLE}
          message={getPicksErrorMessage(request.error)}
          onRetry={() => void request.refetch()}
          isRetrying={request.isFetching}
        />
      )}
      <PickCarousel picks={advice.body.picks} />
    </>
  );
}

function CurrentPicks({ advice }: { advice: PicksAdvice }) {
  const regeneration = useRegeneratePicks();
  const isOnline = useIsOnline();
  const isRefused = getErrorCode(regeneration.error) === 'regeneration_limit_reached';
  const remainingCount = isRefused ? 0 : advice.body.remainingRegenerationCount;
  const action = {
    label: regeneration.isPending ? 'Picking…' : `Regenerate · ${remainingCount} left`,
    isDisabled: !isOnline || remainingCount === 0 || regeneration.isPending,
    onPress: () => regeneration.mutate(),
  };

  return (
    <>
      <SectionHeading title={TITLE} icon={Flame} action={action} />
      {!isOnline && <AdviceTimeTag advice={advice} />}
      {isOnline && regeneration.isError && !isRefused && (
        <RetryBanner
          title={FAILURE_TITLE}
          message={getPicksErrorMessage(regeneration.error)}
          onRetry={action.onPress}
        />
      )}
      {/* The key scrolls back to the first card after a regeneration. */}
      <PickCarousel key={advice.id} picks={advice.body.picks} />
      {remainingCount === 0 && (
        <Banner
          icon={Hourglass}
          isAlert
          title="No regenerations left today"
          message="You get 5 a day. Fresh picks arrive tomorrow."
        />
      )}
    </>
  );
}

export function TodaysPicks() {
  const today = useToday();
  const history = usePicksAdvice().data ?? [];
  const advice = findAdviceOfDate(history, today) ?? history[0];
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  useRecordOpening('picks_opened', advice && isFocused && isInForeground ? today : undefined);

  if (!advice) {
    return (
      <>
        <SectionHeading title={TITLE} icon={Flame} />
        <PicksPlaceholder />
      </>
    );
  }
  // The key discards the previous day's refusal.
  return advice.date === today ? (
    <CurrentPicks key={today} advice={advice} />
  ) : (
    <EarlierPicks advice={advice} />
  );
}
