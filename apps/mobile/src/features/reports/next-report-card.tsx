import calendar from '@iconify-icons/game-icons/calendar';
import { format } from 'date-fns/format';
import { useRouter } from 'expo-router';

import { ArtToken } from '@/components/art-token';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Skeleton, SkeletonRows } from '@/components/skeleton';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { useIsLargeText } from '@/components/use-is-large-text';
import { formatMinutes } from '@/lib/format';

import { useUpcomingReport } from './report-queries';
import { getReportTime } from './report-schedule';
import { NO_SESSIONS_TITLE } from './use-weekly-reports';

/** The no-break space keeps "9 AM" on one line. */
const DUE_TIME_FORMAT = 'MMM d, h\u00A0a';

/** Says when the next report is due, and what it holds so far. */
export function NextReportCard() {
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const { week, minutes } = useUpcomingReport();

  if (minutes === undefined) {
    return (
      <Skeleton>
        <SkeletonRows rowCount={1} />
      </Skeleton>
    );
  }
  return (
    <Card layout="row">
      {!isLargeText && <ArtToken icon={calendar} />}
      <Column isFlexible>
        <Text variant="bodyStrong">
          {minutes === 0 ? NO_SESSIONS_TITLE : `${formatMinutes(minutes)} logged so far`}
        </Text>
        <Text variant="caption">{`Next: ${format(getReportTime(week), DUE_TIME_FORMAT)}`}</Text>
      </Column>
      <Button
        label="Log"
        aria-label="Log a session"
        size="small"
        onPress={() => router.push('/sessions/new')}
      />
    </Card>
  );
}
