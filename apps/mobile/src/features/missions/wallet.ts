// Coins and streaks, derived from the completed missions of each date.
import { millisecondsInDay } from 'date-fns/constants';

import { MISSION_IDS } from '@/db/schema/missions';
import type { LocalDate } from '@/lib/dates';

export const MISSION_COUNT = MISSION_IDS.length;
export const FULL_DAY_MULTIPLIER = 2;

export interface MissionDay {
  date: LocalDate;
  doneCount: number;
  /** The rewards of the completed missions, before the multiplier. */
  baseCoins: number;
  hasCheckIn: boolean;
}

export interface Wallet {
  coins: number;
  streak: number;
  bestStreak: number;
  completedMissionCount: number;
  fullDayCount: number;
  lastFullDay: LocalDate | null;
}

export function isFullDay({ doneCount }: MissionDay): boolean {
  return doneCount === MISSION_COUNT;
}

export function calculateDayCoins(day: MissionDay): number {
  return day.baseCoins * (isFullDay(day) ? FULL_DAY_MULTIPLIER : 1);
}

/** A date without a time parses as UTC, so time zones and daylight saving have no effect. */
function getDayIndex(date: LocalDate): number {
  return Date.parse(date) / millisecondsInDay;
}

/** `days` are in ascending order of date. */
export function calculateWallet(days: readonly MissionDay[], today: LocalDate): Wallet {
  const runLengthsByDayIndex = new Map<number, number>();
  let coins = 0;
  let bestStreak = 0;
  let completedMissionCount = 0;
  for (const day of days) {
    coins += calculateDayCoins(day);
    completedMissionCount += day.doneCount;
    if (!day.hasCheckIn) continue;
    const dayIndex = getDayIndex(day.date);
    const runLength = (runLengthsByDayIndex.get(dayIndex - 1) ?? 0) + 1;
    runLengthsByDayIndex.set(dayIndex, runLength);
    bestStreak = Math.max(bestStreak, runLength);
  }

  const todayIndex = getDayIndex(today);
  const fullDays = days.filter(isFullDay);
  return {
    coins,
    streak: runLengthsByDayIndex.get(todayIndex) ?? runLengthsByDayIndex.get(todayIndex - 1) ?? 0,
    bestStreak,
    completedMissionCount,
    fullDayCount: fullDays.length,
    lastFullDay: fullDays.at(-1)?.date ?? null,
  };
}
