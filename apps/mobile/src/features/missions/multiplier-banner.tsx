import { GradientCard } from '@/components/gradient-card';
import { ProgressBar } from '@/components/progress-bar';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { colors, gradients } from '@/theme/tokens';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';

import {
  calculateDayCoins,
  FULL_DAY_MULTIPLIER,
  isFullDay,
  MISSION_COUNT,
  type MissionDay,
} from './wallet';

/** `day` is undefined until the first mission of the day is done. */
export function MultiplierBanner({ day }: { day: MissionDay | undefined }) {
  const doneCount = day?.doneCount ?? 0;
  const isApplied = day !== undefined && isFullDay(day);

  return (
    <GradientCard
      role="group"
      aria-label="Daily bonus"
      layout="row"
      gradient={isApplied ? gradients.green : gradients.orange}
    >
      <Text variant="display" color={colors.white} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {`×${FULL_DAY_MULTIPLIER}`}
      </Text>
      <Column isFlexible gap="xs">
        <Text variant="label" color={colors.white}>
          {isApplied
            ? `Doubled! You got ${calculateDayCoins(day)} coins today`
            : `Finish all ${MISSION_COUNT} to double today’s coins`}
        </Text>
        <ProgressBar
          isOnGradient
          height={8}
          progress={doneCount / MISSION_COUNT}
          label="Missions done today"
        />
      </Column>
      <Text variant="subheading" color={colors.white}>{`${doneCount}/${MISSION_COUNT}`}</Text>
    </GradientCard>
  );
}
