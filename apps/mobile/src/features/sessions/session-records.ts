import { desc, max } from 'drizzle-orm';

import { recordActivity } from '@/db/activity';
import type { Orm, Transaction } from '@/db/database';
import { saveRecord } from '@/db/records';
import { playedGameKey, playSessionTable } from '@/db/schema/profile';
import { createRandomId } from '@/lib/ids';

import type { PlayedGame } from './played-game';
import type { SessionValues } from './session-schema';

export type PlaySession = typeof playSessionTable.$inferSelect;

/** Saves a new session. Only this, and not an edit or an undo, counts for the day's mission. */
export async function logSession(transaction: Transaction, values: SessionValues): Promise<void> {
  await saveRecord(transaction, playSessionTable, { ...values, id: createRandomId() });
  await recordActivity(transaction, { kind: 'session_logged' });
}

export function readSessions(orm: Orm): Promise<PlaySession[]> {
  return orm
    .select()
    .from(playSessionTable)
    .orderBy(desc(playSessionTable.date), desc(playSessionTable.modifiedAt));
}

/** Returns each played game once, the most recently saved first. */
export function readPlayedGames(orm: Orm): Promise<PlayedGame[]> {
  const { universeId, gameName, genre, modifiedAt } = playSessionTable;
  // SQLite takes the other columns from the row that has the max().
  return orm
    .select({ universeId, gameName, genre })
    .from(playSessionTable)
    .groupBy(playedGameKey)
    .orderBy(desc(max(modifiedAt)));
}
