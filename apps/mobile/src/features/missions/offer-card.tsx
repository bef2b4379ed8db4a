import compass from '@iconify-icons/game-icons/compass';
import cutDiamond from '@iconify-icons/game-icons/cut-diamond';
import histogram from '@iconify-icons/game-icons/histogram';
import { router, type Href } from 'expo-router';

import type { Art } from '@/components/icon';
import { ProgressBar } from '@/components/progress-bar';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { colors } from '@/theme/tokens';

import type { DayRecords } from './mission-queries';
import { TaskCard } from './task-card';
import { getTaskProgress, type ListedOffer, type OfferTaskKey } from './tasks';

const TASK_DETAILS: Record<OfferTaskKey, { icon: Art; color: string; route: Href }> = {
  games_opened: { icon: compass, color: colors.info, route: '/' },
  items_opened: { icon: cutDiamond, color: colors.highlight, route: '/economy' },
  metrics_opened: { icon: histogram, color: colors.secondary, route: '/stats' },
};

const STATUSES_BY_CLAIM_STATUS = {
  pending: 'pending',
  confirmed: 'done',
  refused: 'refused',
} as const;

export function OfferCard({ offer, records }: { offer: ListedOffer; records: DayRecords }) {
  const { route, ...art } = TASK_DETAILS[offer.taskKey];
  const claim = records.offerClaims.find(({ offerId }) => offerId === offer.id);
  const status = claim ? STATUSES_BY_CLAIM_STATUS[claim.status] : 'open';
  const progress = getTaskProgress(offer, records.activityCounts);

  return (
    <TaskCard
      title={offer.title}
      art={art}
      status={status}
      // Leaves Offers, so that a tab opens in the existing tab bar, not in a second one.
      action={{ label: 'Go', onPress: () => router.dismissTo(route) }}
    >
      <Text variant="caption">{offer.description}</Text>
      <Row>
        <Column isFlexible>
          <ProgressBar
            height={8}
            progress={progress / offer.goal}
            color={status === 'done' ? colors.success : art.color}
            label={`${offer.title} progress`}
          />
        </Column>
        <Text variant="caption">{`${progress} of ${offer.goal}`}</Text>
      </Row>
      {status === 'refused' && (
        <Text variant="caption" color={colors.error}>
          This offer has ended, or your phone’s date is wrong. Check the date, or try another offer.
        </Text>
      )}
    </TaskCard>
  );
}
