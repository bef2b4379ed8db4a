import { endOfDay } from 'date-fns/endOfDay';
import { between, desc, eq, lt, max, sum } from 'drizzle-orm';

import type { Orm, Transaction } from '@/db/database';
import { useLocalQuery } from '@/db/local-queries';
import { findRecord, saveRecord } from '@/db/records';
import { alertTable } from '@/db/schema/alerts';
import { coachAdviceTable, weeklyBodySchema, type WeeklyBody } from '@/db/schema/coach';
import { playedGameKey, playSessionTable } from '@/db/schema/profile';
import { readMissionDays } from '@/features/missions/mission-queries';
import { parseLocalDate } from '@/lib/dates';
import { createNameBasedId } from '@/lib/ids';
import { useNow } from '@/services/use-time';

import { buildReportBody, type WeekRecords } from './report-body';
import {
  getLastDate,
  getPreviousWeek,
  getUpcomingWeek,
  getWeekOfDate,
  type Week,
} from './report-schedule';

export interface Report {
  week: Week;
  body: WeeklyBody;
}

async function readWeekMinutes(orm: Orm, week: Week): Promise<number> {
  const [row] = await orm
    .select({ minutes: sum(playSessionTable.minutes).mapWith(Number) })
    .from(playSessionTable)
    .where(between(playSessionTable.date, week, getLastDate(week)));
  return row?.minutes ?? 0;
}

async function readWeekRecords(orm: Orm, week: Week): Promise<WeekRecords> {
  const lastDate = getLastDate(week);
  const startTime = parseLocalDate(week).toISOString();
  const endTime = endOfDay(parseLocalDate(lastDate)).toISOString();
  const { universeId, gameName, genre, minutes, date } = playSessionTable;
  const missionDays = await readMissionDays(orm);
  return {
    week,
    sessions: await orm
      .select({ gameKey: playedGameKey, universeId, name: gameName, genre, minutes, date })
      .from(playSessionTable)
      .where(between(date, week, lastDate))
      .orderBy(date),
    previousWeekMinutes: await readWeekMinutes(orm, getPreviousWeek(week)),
    missionDays: missionDays.filter((day) => day.date >= week && day.date <= lastDate),
    alertCount: await orm.$count(alertTable, between(alertTable.createdAt, startTime, endTime)),
  };
}

/**
 * Builds the report of the latest due week that has sessions, which after a long absence is not
 * the week just ended. Returns that week, or null if there is nothing to build.
 */
export async function buildDueReport(transaction: Transaction): Promise<Week | null> {
  const { orm, now } = transaction;
  const [lastSession] = await orm
    .select({ date: max(playSessionTable.date) })
    .from(playSessionTable)
    .where(lt(playSessionTable.date, getUpcomingWeek(now)));
  if (!lastSession?.date) return null;

  const week = getWeekOfDate(lastSession.date);
  const id = createNameBasedId('weekly', week);
  if (await findRecord(orm, coachAdviceTable, id)) return null;
  await saveRecord(transaction, coachAdviceTable, {
    id,
    kind: 'weekly',
    date: week,
    body: buildReportBody(await readWeekRecords(orm, week)),
    createdAt: now.toISOString(),
    regenCountToday: 0,
  });
  return week;
}

/** Returns the newest first. */
export async function readReports(orm: Orm): Promise<Report[]> {
  const rows = await orm
    .select()
    .from(coachAdviceTable)
    .where(eq(coachAdviceTable.kind, 'weekly'))
    .orderBy(desc(coachAdviceTable.date));
  return rows.map(({ date, body }) => ({ week: date, body: weeklyBodySchema.parse(body) }));
}

export function useReports() {
  return useLocalQuery({ key: ['weekly-reports'], tables: [coachAdviceTable], read: readReports });
}

/** Returns the week whose report is due next, and its playtime so far (undefined while loading). */
export function useUpcomingReport(): { week: Week; minutes: number | undefined } {
  const week = getUpcomingWeek(useNow());
  const { data } = useLocalQuery({
    key: ['week-minutes', week],
    tables: [playSessionTable],
    read: (orm) => readWeekMinutes(orm, week),
  });
  return { week, minutes: data };
}
