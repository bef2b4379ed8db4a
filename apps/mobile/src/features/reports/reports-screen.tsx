import { ErrorState } from '@/components/error-state';
import { Header } from '@/components/header';
import { ListScreen } from '@/components/list-screen';
import { SectionHeading } from '@/components/section-heading';

import { NextReportCard } from './next-report-card';
import { ReminderPrompt } from './reminder-prompt';
import { ReportCard } from './report-card';
import { useReports } from './report-queries';

export function ReportsScreen() {
  const { data: reports = [], isLoadingError, refetch } = useReports();

  return (
    <ListScreen
      header={
        <Header title="Weekly Reports" subtitle="A new one every Monday" hasBackButton hasOverlap />
      }
      data={reports}
      keyExtractor={(report) => report.week}
      renderItem={({ item }) => <ReportCard report={item} />}
      empty={
        isLoadingError && (
          <ErrorState message="Your reports didn’t open." onRetry={() => void refetch()} />
        )
      }
    >
      <NextReportCard />
      <ReminderPrompt />
      {reports.length > 0 && <SectionHeading title="Past reports" />}
    </ListScreen>
  );
}
