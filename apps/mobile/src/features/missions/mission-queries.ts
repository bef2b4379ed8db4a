import { count, eq, sql, sum } from 'drizzle-orm';
import { useMemo } from 'react';

import type { Orm } from '@/db/database';
import { useLocalQuery } from '@/db/local-queries';
import { activityTable } from '@/db/schema/activity';
import { missionStateTable, offerClaimTable } from '@/db/schema/missions';
import type { LocalDate } from '@/lib/dates';
import { useToday } from '@/services/use-time';

import type { ActivityCounts } from './tasks';
import { calculateWallet, type MissionDay, type Wallet } from './wallet';

export type MissionState = typeof missionStateTable.$inferSelect;
export type OfferClaim = typeof offerClaimTable.$inferSelect;

export interface DayRecords {
  missionStates: MissionState[];
  offerClaims: OfferClaim[];
  activityCounts: ActivityCounts;
}

/** Returns each date that has a completed mission, in ascending order. */
export function readMissionDays(orm: Orm): Promise<MissionDay[]> {
  const { date, missionId, done, coins } = missionStateTable;
  return orm
    .select({
      date,
      doneCount: count(),
      baseCoins: sum(coins).mapWith(Number),
      hasCheckIn: sql`max(${eq(missionId, 'checkin')})`.mapWith(Boolean),
    })
    .from(missionStateTable)
    .where(eq(done, true))
    .groupBy(date)
    .orderBy(date);
}

export async function readDayRecords(orm: Orm, date: LocalDate): Promise<DayRecords> {
  const activityRows = await orm
    .select({ kind: activityTable.kind, subjectCount: count() })
    .from(activityTable)
    .where(eq(activityTable.date, date))
    .groupBy(activityTable.kind);
  return {
    activityCounts: Object.fromEntries(activityRows.map((row) => [row.kind, row.subjectCount])),
    missionStates: await orm
      .select()
      .from(missionStateTable)
      .where(eq(missionStateTable.date, date)),
    offerClaims: await orm.select().from(offerClaimTable).where(eq(offerClaimTable.date, date)),
  };
}

export function readPendingClaims(orm: Orm): Promise<OfferClaim[]> {
  const { status, id } = offerClaimTable;
  return orm.select().from(offerClaimTable).where(eq(status, 'pending')).orderBy(id);
}

export function useMissionDays() {
  return useLocalQuery({
    key: ['mission-days'],
    tables: [missionStateTable],
    read: readMissionDays,
  });
}

export function useDayRecords(date: LocalDate) {
  return useLocalQuery({
    key: ['mission-day-records', date],
    tables: [missionStateTable, offerClaimTable, activityTable],
    read: (orm) => readDayRecords(orm, date),
  });
}

export function usePendingClaims() {
  return useLocalQuery({
    key: ['pending-offer-claims'],
    tables: [offerClaimTable],
    read: readPendingClaims,
  });
}

export function useWallet(): Wallet | undefined {
  const today = useToday();
  const days = useMissionDays().data;
  return useMemo(() => days && calculateWallet(days, today), [days, today]);
}
