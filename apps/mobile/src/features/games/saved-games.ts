import { desc } from 'drizzle-orm';

import type { Transaction } from '@/db/database';
import { useLocalQuery } from '@/db/local-queries';
import { deleteRecord, findRecord, saveRecord } from '@/db/records';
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

/** Returns the saved games, newest first. */
export function useSavedGames() {
  const { id, placeId, name, genre, savedAt } = savedGameTable;
  return useLocalQuery<SavedGame[]>({
    key: ['saved-games'],
    tables: [savedGameTable],
    read: (orm) =>
      orm
        .select({ universeId: id, placeId, name, genre, savedAt })
        .from(savedGameTable)
        .orderBy(desc(savedAt)),
  });
}

/** Keeps `game.savedAt` when it is given, so that Undo restores the game's position. */
export async function saveGame(
  transaction: Transaction,
  game: GameIdentity & { savedAt?: string },
): Promise<void> {
  const { universeId: id, placeId, name, genre, savedAt = transaction.now.toISOString() } = game;
  if (await findRecord(transaction.orm, savedGameTable, id)) return;
  await saveRecord(transaction, savedGameTable, { id, placeId, name, genre, savedAt });
}

export function deleteSavedGame(transaction: Transaction, universeId: string): Promise<void> {
  return deleteRecord(transaction, savedGameTable, universeId);
}
