import { useEffect } from 'react';

import { showToast } from '@/components/toast';
import { useLocalMutation } from '@/db/local-queries';
import { playSessionTable } from '@/db/schema/profile';
import { useSettings } from '@/db/settings';
import type { PushMessage } from '@/services/push';
import { useServices } from '@/services/services-context';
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

/** Builds a due report at launch, when a week ends, and when a session is logged for a past week. */
function useReportBuilding(upcomingWeek: Week): void {
  const { database } = useServices();
  const { mutate } = useLocalMutation(buildDueReport);

  useEffect(() => {
    mutate(undefined, { onSuccess: announceReport });
    return database.subscribe((changedTables) => {
      // Not announced, since that would replace the session's own toast and its Undo.
      if (changedTables.has(playSessionTable)) mutate();
    });
  }, [database, mutate, upcomingWeek]);
}

function useReportNotification(week: Week, hasSessions: boolean | undefined): void {
  const { push } = useServices();
  const isEnabled = useSettings().weeklyReportNotifications;
  const permission = usePushPermission();

  useEffect(() => {
    if (hasSessions === undefined) return;
    void (isEnabled && permission === 'granted'
      ? push.schedule(buildNotification(week, hasSessions), getReportTime(week))
      : push.cancel(NOTIFICATION_ID));
  }, [push, isEnabled, permission, week, hasSessions]);
}

/** Mounted once, app-wide. */
export function useWeeklyReports(): void {
  const { week, minutes } = useUpcomingReport();
  useReportBuilding(week);
  useReportNotification(week, minutes === undefined ? undefined : minutes > 0);
}
