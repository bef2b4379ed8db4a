import flame from '@iconify-icons/game-icons/flame';
import present from '@iconify-icons/game-icons/present';
import twoCoins from '@iconify-icons/game-icons/two-coins';
import { format } from 'date-fns/format';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { addLocalDays, parseLocalDate, type LocalDate } from '@/lib/dates';
import { BORDER_WIDTH, colors, getTintColor, radii, spacing } from '@/theme/tokens';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';

import type { MissionDay, Wallet } from './wallet';

const STRIP_DAY_COUNT = 7;

const DAY_STYLES = {
  done: { icon: Check, color: colors.success, label: 'checked in' },
  open: { icon: Circle, color: colors.warning, label: 'not checked in yet' },
  upcoming: { icon: twoCoins, color: colors.textMuted, label: 'still to come' },
};

function getDayStyle(date: LocalDate, today: LocalDate, hasCheckIn: boolean) {
  if (hasCheckIn) return DAY_STYLES.done;
  return date === today ? DAY_STYLES.open : DAY_STYLES.upcoming;
}

interface StreakStripProps {
  streak: number;
  checkInDates: Set<LocalDate>;
  today: LocalDate;
}

/** Starts on the streak's first date, or as early as still includes `today`. */
function StreakStrip({ streak, checkInDates, today }: StreakStripProps) {
  const pastDayCount = Math.min(checkInDates.has(today) ? streak - 1 : streak, STRIP_DAY_COUNT - 1);
  const dates = Array.from({ length: STRIP_DAY_COUNT }, (_, index) =>
    addLocalDays(today, index - pastDayCount),
  );

  return (
    <Row gap="xs">
      {dates.map((date) => {
        const { icon, color, label } = getDayStyle(date, today, checkInDates.has(date));
        return (
          <Column
            key={date}
            isFlexible
            gap="xs"
            accessible
            role="img"
            aria-label={`${format(parseLocalDate(date), 'EEEE')}: ${label}`}
            style={[styles.day, date === today && { borderColor: color }]}
          >
            <Text variant="small" numberOfLines={1} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {format(parseLocalDate(date), 'EEE')}
            </Text>
            <Icon icon={icon} size={17} color={color} />
          </Column>
        );
      })}
    </Row>
  );
}

interface StreakCardProps {
  wallet: Wallet;
  days: readonly MissionDay[];
  today: LocalDate;
  onCheckIn: () => void;
}

export function StreakCard({ wallet, days, today, onCheckIn }: StreakCardProps) {
  const checkInDates = new Set(days.filter((day) => day.hasCheckIn).map((day) => day.date));

  return (
    <Card>
      <Row>
        <Icon
          icon={flame}
          size={26}
          color={wallet.streak > 0 ? colors.primary : colors.textMuted}
        />
        <Column isFlexible>
          <Text role="heading" variant="heading">{`${wallet.streak}-day streak`}</Text>
        </Column>
        <Text variant="caption">{`Best: ${wallet.bestStreak}`}</Text>
      </Row>
      <StreakStrip streak={wallet.streak} checkInDates={checkInDates} today={today} />
      {checkInDates.has(today) ? (
        <Row style={styles.confirmation}>
          <Icon icon={Check} size={18} color={colors.success} />
          <Text variant="label" color={colors.success} style={styles.confirmationText}>
            Checked in. See you tomorrow!
          </Text>
        </Row>
      ) : (
        <Button label="Check in today" tone="success" icon={present} onPress={onCheckIn} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  day: {
    alignItems: 'center',
    paddingVertical: 6,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.transparent,
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceRaised,
  },
  // As tall as the button that it replaces, so that the cards below stay where they are.
  confirmation: {
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.xl,
    backgroundColor: getTintColor(colors.success),
  },
  confirmationText: { flexShrink: 1 },
});
