import Share2 from 'lucide-react-native/icons/share-2';

import { Header } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { LocalQueryFallback } from '@/components/local-query-fallback';
import { Screen } from '@/components/screen';
import { SkeletonCard } from '@/components/skeleton';
import { useShareView } from '@/components/use-share-view';
import { WeeklyReportSection } from '@/features/reports/weekly-report-section';

import { AlertsSection } from './alerts-section';
import { describePlayStyle } from './dimension-details';
import { ProfileCard } from './profile-card';
import { useProfile } from './profile-queries';
import { QuizInvitation } from './quiz-invitation';
import { TodaysPicks } from './todays-picks';

export function CoachScreen() {
  const profileQuery = useProfile();
  const profile = profileQuery.data;
  const { viewRef, shareView } = useShareView({ kind: 'profile_shared' });

  const header = (
    <Header
      title="Coach"
      subtitle={
        profile
          ? `You play like ${describePlayStyle(profile.scores)}`
          : 'Picks and tips made for you'
      }
      hasOverlap
      actions={profile && <IconButton icon={Share2} label="Share my profile" onPress={shareView} />}
    />
  );

  return (
    <Screen header={header}>
      {profile === undefined && (
        <LocalQueryFallback query={profileQuery}>
          <SkeletonCard contentHeight={230} />
        </LocalQueryFallback>
      )}
      {profile === null && <QuizInvitation />}
      {profile && (
        <>
          <ProfileCard profile={profile} chartRef={viewRef} />
          <TodaysPicks />
        </>
      )}
      <AlertsSection />
      <WeeklyReportSection />
    </Screen>
  );
}
