import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { formatCount, formatMinutes } from '@/lib/format';
import { colors, radii } from '@/theme/tokens';

import { sumNumbers } from './report-body';
import type { Report } from './report-queries';
import { formatWeek } from './report-schedule';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 38;

function DayBars({ minutesByDay }: { minutesByDay: readonly number[] }) {
  const maxMinutes = Math.max(1, ...minutesByDay);

  return (
    <View aria-hidden style={styles.bars}>
      {minutesByDay.map((minutes, dayIndex) => {
        const height = Math.max(MIN_BAR_HEIGHT, (minutes / maxMinutes) * MAX_BAR_HEIGHT);
        return (
          <View key={dayIndex} style={[styles.bar, minutes === 0 && styles.emptyBar, { height }]} />
        );
      })}
    </View>
  );
}

/** A summary that opens the report. */
export function ReportCard({ report: { week, body } }: { report: Report }) {
  const router = useRouter();
  const summary = `${formatMinutes(sumNumbers(body.minutesByDay))} in ${formatCount(body.gameCount, 'game')}`;

  return (
    <Card
      layout="row"
      aria-label={`Report for ${formatWeek(week)}: ${summary}`}
      onPress={() => router.push({ pathname: '/reports/[week]', params: { week } })}
    >
      <DayBars minutesByDay={body.minutesByDay} />
      <Column isFlexible>
        <Text variant="subheading">{formatWeek(week)}</Text>
        <Text variant="caption">{summary}</Text>
      </Column>
      <Icon icon={ChevronRight} size={18} color={colors.textMuted} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { height: MAX_BAR_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { width: 6, borderRadius: radii.pill, backgroundColor: colors.secondary },
  emptyBar: { backgroundColor: colors.border },
});
