import { sql } from 'drizzle-orm';
import { z } from 'zod/v4';

import type { Orm, Transaction } from '@/db/database';
import { useLocalQuery } from '@/db/local-queries';
import { deleteRecord, findRecord, saveRecord } from '@/db/records';
import { friendTable } from '@/db/schema/profile';
import { createNameBasedId } from '@/lib/ids';
import { createTypedLineSchema, createTypedNameSchema, normalizeName } from '@/lib/typed-names';

export const MAX_FRIEND_NAME_LENGTH = 20;
const MAX_NOTE_LENGTH = 120;

export const friendSchema = z.object({
  name: createTypedNameSchema(MAX_FRIEND_NAME_LENGTH, 'Enter a name'),
  note: createTypedLineSchema(MAX_NOTE_LENGTH),
});

export type FriendValues = z.infer<typeof friendSchema>;
export type Friend = typeof friendTable.$inferSelect;

/** Adds a friend or changes `editedFriend`. The ID follows the name, so a rename replaces the record. */
export async function saveFriend(
  transaction: Transaction,
  { name, note }: FriendValues,
  editedFriend?: Friend,
): Promise<'saved' | 'duplicate_name'> {
  const id = createNameBasedId('friend', normalizeName(name));
  if (id !== editedFriend?.id) {
    if (await findRecord(transaction.orm, friendTable, id)) return 'duplicate_name';
    if (editedFriend) await deleteRecord(transaction, friendTable, editedFriend.id);
  }
  await saveRecord(transaction, friendTable, {
    id,
    name,
    note: note === '' ? null : note,
    addedAt: editedFriend?.addedAt ?? transaction.now.toISOString(),
  });
  return 'saved';
}

export function readFriends(orm: Orm): Promise<Friend[]> {
  return orm
    .select()
    .from(friendTable)
    .orderBy(sql`${friendTable.name} collate nocase`);
}

export function useFriends() {
  return useLocalQuery({ key: ['friends'], tables: [friendTable], read: readFriends });
}
