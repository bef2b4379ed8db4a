import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

import type { Push, PushMessage } from '@/services/push';

const REMINDER_HOUR = 18;
/** Single notifications, since a repeating one cannot skip a day. They end after a week away. */
const SCHEDULED_DAY_COUNT = 7;

export interface ReminderState {
  isEnabled: boolean;
  isCheckedIn: boolean;
  streak: number;
}

function buildReminder(dayOffset: number, { isCheckedIn, streak }: ReminderState): PushMessage {
  // The streak is known only for the first day without a check-in.
  const isStreakAtRisk = streak > 0 && dayOffset === (isCheckedIn ? 1 : 0);
  return {
    id: `mission-reminder-${dayOffset}`,
    channel: 'missionReminder',
    title: isStreakAtRisk ? `Keep your ${streak}-day streak going` : 'Today’s missions are ready',
    body: 'Check in before midnight to collect your coins.',
    path: '/missions',
  };
}

/** Replaces the scheduled reminders. Today's is left out once the check-in is done. */
export async function scheduleReminders(
  push: Push,
  state: ReminderState,
  now: Date,
): Promise<void> {
  for (let dayOffset = 0; dayOffset < SCHEDULED_DAY_COUNT; dayOffset += 1) {
    const time = setHours(addDays(startOfDay(now), dayOffset), REMINDER_HOUR);
    const message = buildReminder(dayOffset, state);
    const isSkipped = !state.isEnabled || time <= now || (dayOffset === 0 && state.isCheckedIn);
    await (isSkipped ? push.cancel(message.id) : push.schedule(message, time));
  }
}
