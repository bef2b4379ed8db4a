// The one price check, which the open app and the background task both run.
import { listItemPrices } from '@/api/generated/sdk.gen';
import type { ItemSummary } from '@/api/generated/types.gen';
import type { PriceAlert } from '@/db/schema/alerts';
import { readSettings } from '@/db/settings';
import { getItemPath } from '@/features/items/item-links';
import type { PushMessage } from '@/services/push';
import type { Services } from '@/services/services';

import { recordAlerts } from './alert-records';
import { describeAlertEvent, describeAlertPrices, getWarningSuffix } from './alert-text';
import { readWatches } from './watches';

export const ALERT_TASK_NAME = 'check-watched-prices';
/** The server's limit for one request. */
export const MAX_IDS_PER_REQUEST = 200;

type CheckServices = Pick<Services, 'api' | 'database' | 'push'>;

interface CheckResult {
  items: ItemSummary[];
  /** The new alerts, unless the user switched alert notifications off. */
  announcedAlerts: PriceAlert[];
}

function createAlertMessage(alert: PriceAlert): PushMessage {
  return {
    id: alert.id,
    channel: 'alerts',
    title: `${alert.itemName}: ${describeAlertEvent(alert)}`,
    body: `${describeAlertPrices(alert)}.${getWarningSuffix(alert)}`,
    path: getItemPath(alert.itemId),
  };
}

async function fetchPrices(api: Services['api'], itemIds: string[]): Promise<ItemSummary[]> {
  const items: ItemSummary[] = [];
  for (let startIndex = 0; startIndex < itemIds.length; startIndex += MAX_IDS_PER_REQUEST) {
    const ids = itemIds.slice(startIndex, startIndex + MAX_IDS_PER_REQUEST).join(',');
    items.push(...(await listItemPrices({ client: api, query: { ids } })).data.items);
  }
  return items;
}

export async function checkPrices({ api, database, push }: CheckServices): Promise<CheckResult> {
  const itemIds = (await database.read(readWatches)).map(({ watchedItem }) => watchedItem.id);
  const items = await fetchPrices(api, itemIds);
  const announcedAlerts = await database.write(async (transaction) => {
    const alerts = await recordAlerts(transaction, items);
    return (await readSettings(transaction.orm)).alertNotifications ? alerts : [];
  });
  // The alerts are stored already, so a failed notification does not fail the check.
  await Promise.allSettled(announcedAlerts.map((alert) => push.deliver(createAlertMessage(alert))));
  return { items, announcedAlerts };
}

/** Each entry point calls this at module scope, because the system runs the task without React. */
export function defineAlertTask(services: CheckServices & Pick<Services, 'backgroundTasks'>): void {
  services.backgroundTasks.define(ALERT_TASK_NAME, async () => {
    await checkPrices(services);
  });
}
