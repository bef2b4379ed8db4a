import { useRouter } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';

import { SectionHeading } from '@/components/section-heading';

import { NextReportCard } from './next-report-card';
import { ReportCard } from './report-card';
import { useReports, useUpcomingReport } from './report-queries';
import { getPreviousWeek } from './report-schedule';

export function WeeklyReportSection() {
  const router = useRouter();
  const latestReport = useReports().data?.[0];
  const isLatestCurrent = latestReport?.week === getPreviousWeek(useUpcomingReport().week);

  return (
    <>
      <SectionHeading
        title="Weekly Report"
        icon={Clock}
        action={latestReport && { label: 'All reports', onPress: () => router.push('/reports') }}
      />
      {latestReport && <ReportCard report={latestReport} />}
      {!isLatestCurrent && <NextReportCard />}
    </>
  );
}
