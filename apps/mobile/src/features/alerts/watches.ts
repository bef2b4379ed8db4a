import { desc, eq } from 'drizzle-orm';

import type { ItemSummary } from '@/api/generated/types.gen';
import type { Orm, Transaction } from '@/db/database';
import { useLocalQuery } from '@/db/local-queries';
import { deleteRecord, findRecord, saveRecord } from '@/db/records';
import {
  watchedItemTable,
  watchStateTable,
  type WatchedItem,
  type WatchState,
} from '@/db/schema/alerts';

import type { Target } from './alert-rules';

export interface Watch {
  watchedItem: WatchedItem;
  state: WatchState;
}

export const NO_TARGET: Target = { targetPrice: null, targetDirection: null };

function createEmptyState(id: string): WatchState {
  return {
    id,
    baselinePrice: null,
    baselinePriceType: null,
    lastAlertAt: null,
    isTargetAnnounced: false,
  };
}

/** Returns the watches, newest first. An imported watch may lack its state. */
export async function readWatches(orm: Orm): Promise<Watch[]> {
  const rows = await orm
    .select({ watchedItem: watchedItemTable, state: watchStateTable })
    .from(watchedItemTable)
    .leftJoin(watchStateTable, eq(watchStateTable.id, watchedItemTable.id))
    .orderBy(desc(watchedItemTable.addedAt));
  return rows.map(({ watchedItem, state }) => ({
    watchedItem,
    state: state ?? createEmptyState(watchedItem.id),
  }));
}

export function useWatches() {
  return useLocalQuery({
    key: ['watches'],
    tables: [watchedItemTable, watchStateTable],
    read: readWatches,
  });
}

/** Starts watching from the item's current price. */
export async function watchItem(transaction: Transaction, item: ItemSummary): Promise<void> {
  const { itemId: id } = item;
  if (await findRecord(transaction.orm, watchedItemTable, id)) return;
  const earlierState = await findRecord(transaction.orm, watchStateTable, id);
  await saveRecord(transaction, watchedItemTable, {
    id,
    itemName: item.name,
    addedAt: transaction.now.toISOString(),
    ...NO_TARGET,
  });
  await saveRecord(transaction, watchStateTable, {
    ...createEmptyState(id),
    baselinePrice: item.price,
    baselinePriceType: item.priceType,
    lastAlertAt: earlierState?.lastAlertAt ?? null,
  });
}

/** Keeps the state, for Undo and for the limit of one alert a day. */
export function unwatchItem(transaction: Transaction, itemId: string): Promise<void> {
  return deleteRecord(transaction, watchedItemTable, itemId);
}

export function restoreWatchedItem(transaction: Transaction, item: WatchedItem): Promise<void> {
  return saveRecord(transaction, watchedItemTable, item);
}

export async function saveTarget(
  transaction: Transaction,
  { itemId, ...target }: Target & { itemId: string },
): Promise<void> {
  const watchedItem = await findRecord(transaction.orm, watchedItemTable, itemId);
  if (watchedItem === null) return;
  await saveRecord(transaction, watchedItemTable, { ...watchedItem, ...target });
  const state = await findRecord(transaction.orm, watchStateTable, itemId);
  if (state?.isTargetAnnounced) {
    await saveRecord(transaction, watchStateTable, { ...state, isTargetAnnounced: false });
  }
}
