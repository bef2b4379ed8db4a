import { useEffect } from 'react';

import { showToast } from '@/components/toast';
import { useLocalMutation } from '@/db/local-queries';
import { useSettings } from '@/db/settings';
import type { PushMessage } from '@/services/push';
import { useServices } from '@/services/services-context';
import { useIsInForeground } from '@/services/use-app-status';
import { usePushPermission } from '@/services/use-push-permission';

import { buildDueReport, useUpcomingReport } from './report-queries';
import { formatWeek, getReportTime, type Week } from './report-schedule';

export const NO_SESSIONS_TITLE = 'Log sessions for a report';
const REPORT_READY_TITLE = 'Your weekly report is ready';
const NOTIFICATION_ID = 'weekly-report';

function buildNotification(week: Week, hasSessions: boolean): PushMessage {
  const content = hasSessions
    ? { title: REPORT_READY_TITLE, body: `See how you played from ${formatWeek(week)}.` }
    : { title: NO_SESSIONS_TITLE, body: 'Log what you play, and your coach sums up your week.' };
  return { id: NOTIFICATION_ID, channel: 'weeklyReport', path: `/reports/${week}`, ...content };
}

function announceReport(week: Week | null): void {
  if (week) showToast({ kind: 'info', title: REPORT_READY_TITLE, message: 'Find it in Coach.' });
}

/**
 * Builds a due report when the app opens or returns, and when a week ends. A logged session does
 * not trigger it: a report is final, and the user may be about to log more of that week.
 */
function useReportBuilding(upcomingWeek: Week): void {
  const isInForeground = useIsInForeground();
  const { mutate } = useLocalMutation(buildDueReport);

  useEffect(() => {
    if (isInForeground) mutate(undefined, { onSuccess: announceReport });
  }, [mutate, isInForeground, upcomingWeek]);
}

function useReportNotification(week: Week, hasSessions: boolean | undefined): void {
  const { push } = useServices();
  const isEnabled = useSettings().weeklyReportNotifications;
  const permission = usePushPermission();
  const isInForeground = useIsInForeground();

  // A return to the foreground schedules again, because the time zone may have changed.
  useEffect(() => {
    if (hasSessions === undefined) return;
    void (isEnabled && permission === 'granted'
      ? push.schedule(buildNotification(week, hasSessions), getReportTime(week))
      : push.cancel(NOTIFICATION_ID));
  }, [push, isEnabled, permission, week, hasSessions, isInForeground]);
}

/** Mounted once, app-wide. */
export function useWeeklyReports(): void {
  const { week, minutes } = useUpcomingReport();
  useReportBuilding(week);
  useReportNotification(week, minutes === undefined ? undefined : minutes > 0);
}
