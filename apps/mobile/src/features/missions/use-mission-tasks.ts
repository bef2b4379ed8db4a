import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { activityTable } from '@/db/schema/activity';
import { useSettings } from '@/db/settings';
import { useRestoredOperatorConfig } from '@/features/config/use-operator-config';
import { useServices } from '@/services/services-context';
import { useIsInForeground, useIsOnline } from '@/services/use-app-status';
import { usePushPermission } from '@/services/use-push-permission';
import { useToday } from '@/services/use-time';

import { announcePayouts } from './announce-payouts';
import { useMissionDays, usePendingClaims, useWallet } from './mission-queries';
import { flushOfferQueue, getRetryDelayMs } from './offer-queue';
import { settleActivity } from './payouts';
import { scheduleReminders, type ReminderState } from './reminders';
import { useDerivedWrite } from './use-derived-write';

const PAYOUT_SOURCE_TABLES = [activityTable];

/** Flushes at once when a claim is added or the app reconnects or returns, then with backoff. */
function useOfferQueue(): void {
  const services = useServices();
  const config = useRestoredOperatorConfig();
  const claims = usePendingClaims().data;
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (!config || !claims?.length || !isOnline || !isInForeground) return;
    let isActive = true;
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    const flushWithBackoff = async (retryIndex: number) => {
      // A failed write leaves its claim pending, as a failed request does.
      const result = await flushOfferQueue(services, config).catch(() => null);
      announcePayouts(result?.payouts ?? []);
      if (!isActive || result?.failureCount === 0) return;
      const delayMs = getRetryDelayMs(retryIndex);
      timeoutId = setTimeout(() => void flushWithBackoff(retryIndex + 1), delayMs);
    };

    void flushWithBackoff(0);
    return () => {
      isActive = false;
      clearTimeout(timeoutId);
    };
  }, [services, config, claims, isOnline, isInForeground]);
}

function useMissionReminders(): void {
  const { push, clock } = useServices();
  const today = useToday();
  const permission = usePushPermission();
  const isInForeground = useIsInForeground();
  const isEnabled = useSettings().missionReminderNotifications;
  const streak = useWallet()?.streak;
  const isCheckedIn = useMissionDays().data?.some((day) => day.date === today && day.hasCheckIn);
  const { mutate } = useMutation({
    mutationFn: (state: ReminderState) => scheduleReminders(push, state, clock.getNow()),
    // Runs one schedule at a time, so that the latest state wins.
    scope: { id: 'mission-reminders' },
  });

  // A return to the foreground schedules again, because the time zone may have changed.
  useEffect(() => {
    if (streak === undefined || isCheckedIn === undefined) return;
    if (permission === 'granted') mutate({ isEnabled, isCheckedIn, streak });
  }, [mutate, permission, isEnabled, isCheckedIn, streak, today, isInForeground]);
}

/** Pays missions, sends finished offers and schedules reminders. Mounted once, app-wide. */
export function useMissionTasks(): void {
  useDerivedWrite({
    tables: PAYOUT_SOURCE_TABLES,
    write: settleActivity,
    onSuccess: announcePayouts,
  });
  useOfferQueue();
  useMissionReminders();
}
