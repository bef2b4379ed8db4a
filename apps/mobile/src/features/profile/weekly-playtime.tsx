import { format } from 'date-fns/format';
import CalendarDays from 'lucide-react-native/icons/calendar-days';

import { Card } from '@/components/card';
import { BarChart } from '@/components/charts/bar-chart';
import { SectionHeading } from '@/components/section-heading';
import { parseLocalDate } from '@/lib/dates';
import { formatMinutes } from '@/lib/format';
import { colors } from '@/theme/tokens';

import type { PlayStatistics } from './play-statistics';

const MINUTES_PER_HOUR = 60;

export function WeeklyPlaytime({ weeks }: Pick<PlayStatistics, 'weeks'>) {
  // The axis gets round values only in the unit of its labels.
  const unit = weeks.some((week) => week.minutes >= 2 * MINUTES_PER_HOUR)
    ? { minutes: MINUTES_PER_HOUR, symbol: 'h' }
    : { minutes: 1, symbol: 'min' };
  const bars = weeks.map((week, index) => {
    const axisLabel = format(parseLocalDate(week.startDate), 'MMM d');
    const label = index === weeks.length - 1 ? 'This week' : `Week of ${axisLabel}`;
    return { label, axisLabel, value: week.minutes / unit.minutes };
  });

  return (
    <>
      <SectionHeading title="Recent weeks" icon={CalendarDays} />
      <Card>
        <BarChart
          label="Playtime"
          bars={bars}
          color={colors.secondary}
          formatValue={(value) => formatMinutes(Math.round(value * unit.minutes))}
          formatAxisValue={(value) => `${value} ${unit.symbol}`}
        />
      </Card>
    </>
  );
}
