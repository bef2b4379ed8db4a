import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useEffect } from 'react';
import { z } from 'zod/v4';

import { zItemList } from '@/api/generated/zod.gen';
import { SERVER_QUERY_KEY } from '@/api/query-client';
import { showToast } from '@/components/toast';
import { watchedItemTable, type PriceAlert } from '@/db/schema/alerts';
import { formatCount } from '@/lib/format';
import { useServices } from '@/services/services-context';

import { summarizeAlert } from './alert-text';
import { ALERT_TASK_NAME, checkPrices } from './price-check';
import { useWatches } from './watches';

const watchedPricesSchema = z.object({
  items: zItemList.shape.items,
  checkedAt: z.iso.datetime().optional(),
});

function showAlertToast(alerts: readonly PriceAlert[]): void {
  const [firstAlert] = alerts;
  if (!firstAlert) return;
  showToast({
    kind: 'success',
    icon: BellRing,
    ...(alerts.length === 1
      ? { title: firstAlert.itemName, message: summarizeAlert(firstAlert) }
      : { title: formatCount(alerts.length, 'new price alert') }),
    action: { label: 'View', onPress: () => router.navigate('/alerts') },
  });
}

/**
 * Each fetch of this query is a price check: on launch, on foreground, on reconnect, on a live
 * update, and when the watchlist changes. Prices restored from the cache are never evaluated.
 */
export function useWatchedPrices() {
  const services = useServices();
  return useQuery({
    queryKey: [SERVER_QUERY_KEY, 'catalog', 'watched-prices'],
    queryFn: async () => {
      const { items, announcedAlerts } = await checkPrices(services);
      showAlertToast(announcedAlerts);
      // An empty watchlist makes no request, so it must not count as a check of a later watch.
      const checkedAt = items.length > 0 ? services.clock.getNow().toISOString() : undefined;
      return { items, checkedAt };
    },
    refetchOnWindowFocus: 'always',
    meta: { tables: [watchedItemTable], schema: watchedPricesSchema },
  });
}

/** Keeps checks running while the app is open, and registers the task that runs while it is not. */
export function usePriceAlerts(): void {
  const { backgroundTasks } = useServices();
  const watches = useWatches().data;
  const hasWatches = watches && watches.length > 0;
  const { mutate: setTaskRegistered } = useMutation({
    mutationFn: (isRegistered: boolean) =>
      isRegistered
        ? backgroundTasks.register(ALERT_TASK_NAME)
        : backgroundTasks.unregister(ALERT_TASK_NAME),
    // Background checks are best effort, and the user can do nothing about a refusal.
    meta: { handlesError: true },
  });

  useWatchedPrices();
  useEffect(() => {
    if (hasWatches !== undefined) setTaskRegistered(hasWatches);
  }, [hasWatches, setTaskRegistered]);
}
