import { and, between, inArray, sum } from 'drizzle-orm';

import type { Orm, Transaction } from '@/db/database';
import { useLocalQuery } from '@/db/local-queries';
import { findRecord, saveRecord } from '@/db/records';
import { activityTable, SHARE_ACTIVITY_KINDS } from '@/db/schema/activity';
import { watchedItemTable } from '@/db/schema/alerts';
import { dnaProfileTable } from '@/db/schema/coach';
import { friendTable, playSessionTable } from '@/db/schema/profile';
import { addLocalDays, type LocalDate } from '@/lib/dates';
import { useToday } from '@/services/use-time';

import { BEHAVIOUR_DAY_COUNT, calculateScores, type Behaviour, type ProfileScores } from './scores';

/** The same on every phone, so that a merge keeps only the newer answers. */
const PROFILE_ID = 'profile';

export async function readAnswers(orm: Orm): Promise<number[] | null> {
  return (await findRecord(orm, dnaProfileTable, PROFILE_ID))?.answers ?? null;
}

export function saveAnswers(transaction: Transaction, answers: number[]): Promise<void> {
  const updatedAt = transaction.now.toISOString();
  return saveRecord(transaction, dnaProfileTable, { id: PROFILE_ID, answers, updatedAt });
}

async function readBehaviour(orm: Orm, today: LocalDate): Promise<Behaviour> {
  const firstDate = addLocalDays(today, 1 - BEHAVIOUR_DAY_COUNT);
  const { genre, minutes, date } = playSessionTable;
  return {
    genreMinutes: await orm
      .select({ genre, minutes: sum(minutes).mapWith(Number) })
      .from(playSessionTable)
      .where(between(date, firstDate, today))
      .groupBy(genre),
    watchedItemCount: await orm.$count(watchedItemTable),
    friendCount: await orm.$count(friendTable),
    shareCount: await orm.$count(
      activityTable,
      and(
        inArray(activityTable.kind, SHARE_ACTIVITY_KINDS),
        between(activityTable.date, firstDate, today),
      ),
    ),
  };
}

/** Returns null until the quiz is completed. */
export async function readProfile(orm: Orm, today: LocalDate): Promise<ProfileScores | null> {
  const answers = await readAnswers(orm);
  return answers && calculateScores(answers, await readBehaviour(orm, today));
}

export function useAnswers() {
  return useLocalQuery({ key: ['quiz-answers'], tables: [dnaProfileTable], read: readAnswers });
}

export function useProfile() {
  const today = useToday();
  return useLocalQuery({
    key: ['dna-profile', today],
    tables: [dnaProfileTable, playSessionTable, watchedItemTable, friendTable, activityTable],
    read: (orm) => readProfile(orm, today),
  });
}
