// Decides which missions and offers the activity of one date has finished.
import { getISODay } from 'date-fns/getISODay';

import type { MissionId, Offer } from '@/api/generated/types.gen';
import { SHARE_ACTIVITY_KINDS, type ActivityKind } from '@/db/schema/activity';
import { parseLocalDate, type LocalDate } from '@/lib/dates';

/** The number of different subjects of each kind on one date. */
export type ActivityCounts = Partial<Record<ActivityKind, number>>;

export interface Task {
  kinds: readonly ActivityKind[];
  goal: number;
}

/** The check-in needs a tap and the offer needs the server, so neither has a task. */
export const TASKS_BY_MISSION_ID: Partial<Record<MissionId, Task>> = {
  scout: { kinds: ['game_opened'], goal: 3 },
  coach: { kinds: ['picks_opened'], goal: 1 },
  log: { kinds: ['session_logged'], goal: 1 },
  invite: { kinds: ['code_shared'], goal: 1 },
  share: { kinds: SHARE_ACTIVITY_KINDS, goal: 1 },
};

const KINDS_BY_OFFER_TASK_KEY = {
  games_opened: ['game_opened'],
  items_opened: ['item_opened'],
  metrics_opened: ['metric_opened'],
} as const satisfies Record<string, readonly ActivityKind[]>;

export type OfferTaskKey = keyof typeof KINDS_BY_OFFER_TASK_KEY;

export type ListedOffer = Offer & Task & { taskKey: OfferTaskKey };

function isOfferTaskKey(key: string): key is OfferTaskKey {
  return Object.keys(KINDS_BY_OFFER_TASK_KEY).includes(key);
}

/** Returns the offers of `date` whose task this version of the app can observe. */
export function listOffers(offers: readonly Offer[], date: LocalDate): ListedOffer[] {
  const weekday = getISODay(parseLocalDate(date));
  return offers.flatMap(({ taskKey, ...offer }) =>
    isOfferTaskKey(taskKey) && offer.weekdays.includes(weekday)
      ? [{ ...offer, taskKey, kinds: KINDS_BY_OFFER_TASK_KEY[taskKey] }]
      : [],
  );
}

export function getTaskProgress({ kinds, goal }: Task, counts: ActivityCounts): number {
  const total = kinds.reduce((sum, kind) => sum + (counts[kind] ?? 0), 0);
  return Math.min(total, goal);
}

export function isTaskFinished(task: Task, counts: ActivityCounts): boolean {
  return getTaskProgress(task, counts) === task.goal;
}
