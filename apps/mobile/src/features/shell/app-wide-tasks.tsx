import { useAccountDeletionTasks } from '@/features/account/deletion-queries';
import { useAchievementUnlocks } from '@/features/achievements/use-achievement-unlocks';
import { usePriceAlerts } from '@/features/alerts/use-price-alerts';
import { useAutomaticBackup } from '@/features/backup/backup-queries';
import { useFirstPicksRequest } from '@/features/coach/picks-queries';
import { useReferralSummary } from '@/features/invite/referral-queries';
import { useLiveUpdates } from '@/features/live-updates/use-live-updates';
import { useMissionTasks } from '@/features/missions/use-mission-tasks';
import { useHasPlus } from '@/features/plus/plus-queries';
import { useWeeklyReports } from '@/features/reports/use-weekly-reports';
import { PlayReturnPrompt } from '@/features/sessions/play-return-prompt';

import { useListPrefetch } from './use-list-prefetch';
import { useNotificationTaps } from './use-notification-taps';

/** Runs the work that belongs to no screen, for as long as the app is open. */
export function AppWideTasks() {
  useListPrefetch();
  useNotificationTaps();
  useLiveUpdates();
  usePriceAlerts();
  useMissionTasks();
  useAchievementUnlocks();
  useReferralSummary();
  useFirstPicksRequest();
  useWeeklyReports();
  useAutomaticBackup();
  useAccountDeletionTasks();
  useHasPlus();
  return <PlayReturnPrompt />;
}
