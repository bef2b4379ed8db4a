import { and, count, desc, eq } from 'drizzle-orm';

import type { ItemSummary } from '@/api/generated/types.gen';
import type { Transaction } from '@/db/database';
import { useLocalQuery } from '@/db/local-queries';
import { saveRecord } from '@/db/records';
import { alertTable, watchStateTable, type PriceAlert, type WatchState } from '@/db/schema/alerts';
import { createNameBasedId } from '@/lib/ids';

import { evaluatePrice } from './alert-rules';
import { readWatches } from './watches';

const UNREAD_CONDITION = eq(alertTable.read, false);

/** Returns the alerts, newest first. */
export function useAlerts() {
  return useLocalQuery<PriceAlert[]>({
    key: ['alerts'],
    tables: [alertTable],
    read: (orm) => orm.select().from(alertTable).orderBy(desc(alertTable.createdAt)),
  });
}

export function useUnreadAlertCount(): number {
  const { data } = useLocalQuery({
    key: ['unread-alert-count'],
    tables: [alertTable],
    read: (orm) => orm.select({ unreadCount: count() }).from(alertTable).where(UNREAD_CONDITION),
  });
  return data?.[0]?.unreadCount ?? 0;
}

/** Marks the alerts of `itemId` as read, or all alerts when it is null. */
export async function markAlertsRead(
  transaction: Transaction,
  itemId: string | null,
): Promise<void> {
  const condition =
    itemId === null ? UNREAD_CONDITION : and(UNREAD_CONDITION, eq(alertTable.itemId, itemId));
  for (const alert of await transaction.orm.select().from(alertTable).where(condition)) {
    await saveRecord(transaction, alertTable, { ...alert, read: true });
  }
}

/**
 * Evaluates the watched items among `items`, and returns the alerts that it stored.
 * The state is read in the same transaction, so two checks at once create one alert.
 */
export async function recordAlerts(
  transaction: Transaction,
  items: readonly ItemSummary[],
): Promise<PriceAlert[]> {
  const { orm, now } = transaction;
  const itemsById = new Map(items.map((item) => [item.itemId, item]));
  const alerts: PriceAlert[] = [];
  for (const { watchedItem, state } of await readWatches(orm)) {
    const item = itemsById.get(watchedItem.id);
    if (!item) continue;
    const result = evaluatePrice({ item, target: watchedItem, state, now });
    if (!isSameState(state, result.state)) {
      await saveRecord(transaction, watchStateTable, result.state);
    }
    if (!result.alert) continue;
    const alert = {
      // Two phones that see the same sample create the same record.
      id: createNameBasedId('alert', item.itemId, item.fetchedAt),
      itemId: item.itemId,
      itemName: item.name,
      inflationWarning: item.inflationWarning,
      createdAt: now.toISOString(),
      read: false,
      ...result.alert,
    };
    await saveRecord(transaction, alertTable, alert);
    alerts.push(alert);
  }
  return alerts;
}

/** An unchanged state is not saved, since each save makes the backup upload again. */
function isSameState(first: WatchState, second: WatchState): boolean {
  return (
    first.baselinePrice === second.baselinePrice &&
    first.baselinePriceType === second.baselinePriceType &&
    first.lastAlertAt === second.lastAlertAt &&
    first.isTargetAnnounced === second.isTargetAnnounced
  );
}
