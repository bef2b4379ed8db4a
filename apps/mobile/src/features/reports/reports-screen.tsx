import histogram from '@iconify-icons/game-icons/histogram';

import { EmptyState } from '@/components/empty-state';
import { Header } from '@/components/header';
import { ListScreen } from '@/components/list-screen';
import { LocalQueryFallback } from '@/components/local-query-fallback';
import { SectionHeading } from '@/components/section-heading';
import { SkeletonRows } from '@/components/skeleton';

import { NextReportCard } from './next-report-card';
import { ReminderPrompt } from './reminder-prompt';
import { ReportCard } from './report-card';
import { useReports } from './report-queries';

function ReportsPlaceholder() {
  const query = useReports();

  if (!query.data) {
    return (
      <LocalQueryFallback query={query}>
        <SkeletonRows rowCount={3} />
      </LocalQueryFallback>
    );
  }
  return (
    <EmptyState
      icon={histogram}
      title="No reports yet"
      message="Each one shows your playtime by day, your top games and a tip from your coach."
    />
  );
}

export function ReportsScreen() {
  const reports = useReports().data ?? [];

  return (
    <ListScreen
      header={
        <Header title="Weekly Reports" subtitle="A new one every Monday" hasBackButton hasOverlap />
      }
      data={reports}
      keyExtractor={(report) => report.week}
      renderItem={({ item }) => <ReportCard report={item} />}
      empty={<ReportsPlaceholder />}
    >
      <NextReportCard />
      <ReminderPrompt />
      {reports.length > 0 && <SectionHeading title="Past reports" />}
    </ListScreen>
  );
}
