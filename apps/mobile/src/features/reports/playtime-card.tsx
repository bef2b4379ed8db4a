import { format } from 'date-fns/format';

import { Card } from '@/components/card';
import { BarChart } from '@/components/charts/bar-chart';
import { ProgressBar } from '@/components/progress-bar';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { parseLocalDate } from '@/lib/dates';
import { formatMinutes } from '@/lib/format';
import { colors } from '@/theme/tokens';

import { sumNumbers } from './report-body';
import type { Report } from './report-queries';
import { listDates } from './report-schedule';

interface WeekTotalProps {
  label: string;
  minutes: number;
  maxMinutes: number;
  color: string;
}

function WeekTotal({ label, minutes, maxMinutes, color }: WeekTotalProps) {
  return (
    <Column gap="xs">
      <Row isSpaceBetween isWrapping>
        <Text variant="caption">{label}</Text>
        <Text variant="label">{minutes === 0 ? 'Nothing logged' : formatMinutes(minutes)}</Text>
      </Row>
      <ProgressBar progress={minutes / maxMinutes} label={label} color={color} height={8} />
    </Column>
  );
}

export function PlaytimeCard({ report: { week, body } }: { report: Report }) {
  const { minutesByDay, previousWeekMinutes } = body;
  const totalMinutes = sumNumbers(minutesByDay);
  const maxMinutes = Math.max(1, totalMinutes, previousWeekMinutes);
  const bars = listDates(week).map((date, dayIndex) => ({
    label: format(parseLocalDate(date), 'EEEE'),
    axisLabel: format(parseLocalDate(date), 'EEE'),
    value: minutesByDay[dayIndex] ?? null,
  }));
  const longestDay = bars[minutesByDay.indexOf(Math.max(...minutesByDay))];

  return (
    <Card>
      <BarChart
        label="Playtime"
        bars={bars}
        initialLabel={longestDay?.label}
        color={colors.secondary}
        formatValue={formatMinutes}
        formatAxisValue={(minutes) => `${minutes}m`}
      />
      <WeekTotal
        label="This report"
        minutes={totalMinutes}
        maxMinutes={maxMinutes}
        color={colors.secondary}
      />
      <WeekTotal
        label="The week before"
        minutes={previousWeekMinutes}
        maxMinutes={maxMinutes}
        color={colors.textMuted}
      />
    </Card>
  );
}
