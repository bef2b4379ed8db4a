// Writes mission records. A record's ID is its date and mission, so a date never pays twice.
import { desc, lte } from 'drizzle-orm';

import type { Mission, MissionId, OperatorConfig } from '@/api/generated/types.gen';
import type { Transaction } from '@/db/database';
import { findRecord, saveRecord } from '@/db/records';
import { activityTable } from '@/db/schema/activity';
import { createMissionStateId, missionStateTable, offerClaimTable } from '@/db/schema/missions';
import { formatLocalDate, type LocalDate } from '@/lib/dates';

import { readDayRecords } from './mission-queries';
import { isTaskFinished, listOffers, TASKS_BY_MISSION_ID } from './tasks';
import { MISSION_COUNT } from './wallet';

/** The current date of activity, and the one before it, whose payout a closed app may have missed. */
const SETTLED_DATE_COUNT = 2;

export interface Payout {
  mission: Mission;
  /** Whether this was the date's last open mission. */
  completesDay: boolean;
}

/** Stores the mission's current reward, which later config edits leave unchanged. */
export async function payMission(
  transaction: Transaction,
  config: OperatorConfig,
  { date, missionId }: { date: LocalDate; missionId: MissionId },
): Promise<Payout[]> {
  const id = createMissionStateId(date, missionId);
  const mission = config.missions.find((entry) => entry.id === missionId);
  if (!mission || (await findRecord(transaction.orm, missionStateTable, id))?.done) return [];
  const state = { id, date, missionId, done: true, coins: mission.coins };
  await saveRecord(transaction, missionStateTable, state);
  const { missionStates } = await readDayRecords(transaction.orm, date);
  const doneCount = missionStates.filter(({ done }) => done).length;
  return [{ mission, completesDay: doneCount === MISSION_COUNT }];
}

export function checkIn(transaction: Transaction, config: OperatorConfig): Promise<Payout[]> {
  const date = formatLocalDate(transaction.now);
  return payMission(transaction, config, { date, missionId: 'checkin' });
}

async function settleDate(transaction: Transaction, config: OperatorConfig, date: LocalDate) {
  const { activityCounts, missionStates, offerClaims } = await readDayRecords(
    transaction.orm,
    date,
  );
  const payouts: Payout[] = [];
  for (const { id: missionId } of config.missions) {
    const task = TASKS_BY_MISSION_ID[missionId];
    const isPaid = missionStates.some((state) => state.missionId === missionId && state.done);
    if (task && !isPaid && isTaskFinished(task, activityCounts)) {
      payouts.push(...(await payMission(transaction, config, { date, missionId })));
    }
  }
  for (const offer of listOffers(config.offers, date)) {
    const isClaimed = offerClaims.some((claim) => claim.offerId === offer.id);
    if (!isClaimed && isTaskFinished(offer, activityCounts)) {
      const claim = { id: `${date}:${offer.id}`, date, offerId: offer.id };
      await saveRecord(transaction, offerClaimTable, { ...claim, status: 'pending' });
    }
  }
  return payouts;
}

/** Pays the missions that recent activity has finished, and queues the finished offers. */
export async function settleActivity(
  transaction: Transaction,
  config: OperatorConfig,
): Promise<Payout[]> {
  const recentDates = await transaction.orm
    .selectDistinct({ date: activityTable.date })
    .from(activityTable)
    .where(lte(activityTable.date, formatLocalDate(transaction.now)))
    .orderBy(desc(activityTable.date))
    .limit(SETTLED_DATE_COUNT);
  const payouts: Payout[] = [];
  for (const { date } of recentDates) {
    payouts.push(...(await settleDate(transaction, config, date)));
  }
  return payouts;
}
