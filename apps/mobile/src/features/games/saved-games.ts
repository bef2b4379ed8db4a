import { desc, eq } from 'drizzle-orm';

import type { Orm, Transaction } from '@/db/database';
import { useLocalQuery } from '@/db/local-queries';
import { findRecord, saveRecord } from '@/db/records';
import { savedGameTable } from '@/db/schema/games';
import type { Genre } from '@/lib/genres';

/** What identifies a game. A saved game keeps it, so that it opens without the server. */
export interface GameIdentity {
  universeId: string;
  placeId: string;
  name: string;
  genre: Genre;
}

export interface SavedGame extends GameIdentity {
  savedAt: string;
}

function selectSavedGames(orm: Orm) {
  const { id, placeId, name, genre, savedAt } = savedGameTable;
  return orm.select({ universeId: id, placeId, name, genre, savedAt }).from(savedGameTable);
}

/** Returns the saved games, newest first. */
export function useSavedGames() {
  return useLocalQuery<SavedGame[]>({
    key: ['saved-games'],
    tables: [savedGameTable],
    read: (orm) => selectSavedGames(orm).orderBy(desc(savedGameTable.savedAt)),
  });
}

export function useSavedGame(universeId: string) {
  return useLocalQuery<SavedGame | null>({
    key: ['saved-games', universeId],
    tables: [savedGameTable],
    read: async (orm) =>
      (await selectSavedGames(orm).where(eq(savedGameTable.id, universeId)))[0] ?? null,
  });
}

export function toSavedGameRecord(
  { universeId, placeId, name, genre }: GameIdentity,
  savedAt: string,
) {
  return { id: universeId, placeId, name, genre, savedAt };
}

export async function saveGame(transaction: Transaction, game: GameIdentity): Promise<void> {
  if (await findRecord(transaction.orm, savedGameTable, game.universeId)) return;
  const record = toSavedGameRecord(game, transaction.now.toISOString());
  await saveRecord(transaction, savedGameTable, record);
}
