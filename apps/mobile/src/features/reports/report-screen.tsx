import { useLocalSearchParams } from 'expo-router';
import Share2 from 'lucide-react-native/icons/share-2';

import { Button } from '@/components/button';
import { Header } from '@/components/header';
import { Screen } from '@/components/screen';
import { Skeleton, SkeletonCard, SkeletonStatTiles } from '@/components/skeleton';
import { useShareView } from '@/components/use-share-view';
import { useRecordOpening } from '@/db/activity';

import { ReminderPrompt } from './reminder-prompt';
import { useReports, type Report } from './report-queries';
import { formatWeek } from './report-schedule';
import { ReportSummary } from './report-summary';
import { ReportsScreen } from './reports-screen';

const TITLE = 'Weekly Report';

function LoadedReport({ report }: { report: Report }) {
  const { week } = report;
  const { viewRef, shareView } = useShareView({ kind: 'report_shared', subjectId: week });
  useRecordOpening('report_opened', week);

  return (
    <Screen
      header={<Header title={TITLE} subtitle={formatWeek(week)} hasBackButton />}
      bottomBar={<Button label="Share as image" icon={Share2} onPress={shareView} />}
    >
      <ReportSummary ref={viewRef} report={report} />
      <ReminderPrompt />
    </Screen>
  );
}

export function ReportScreen() {
  const { week } = useLocalSearchParams<{ week: string }>();
  const { data: reports, isPending } = useReports();
  const report = reports?.find((entry) => entry.week === week);

  if (isPending) {
    return (
      <Screen header={<Header title={TITLE} hasBackButton />}>
        <Skeleton>
          <SkeletonCard contentHeight={80} />
          <SkeletonCard contentHeight={200} />
          <SkeletonStatTiles />
        </Skeleton>
      </Screen>
    );
  }
  // A week without sessions has no report, and the list says how to get one.
  return report ? <LoadedReport report={report} /> : <ReportsScreen />;
}
