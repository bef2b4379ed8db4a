import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getGameListOptions } from '@/features/games/game-queries';
import { CATALOG_SEGMENTS, getItemListOptions } from '@/features/items/item-queries';
import { getMetricListOptions } from '@/features/stats/metric-queries';
import { useServices } from '@/services/services-context';
import { useIsInForeground, useIsOnline } from '@/services/use-app-status';

/** A list without an observer would otherwise leave memory after five minutes. */
const KEEP_IN_MEMORY = { gcTime: Infinity };

/**
 * Loads every list, so that a screen not yet visited opens at once, offline too.
 * A query without an observer never refetches, so this repeats on reconnect and on foreground.
 */
export function useListPrefetch(): void {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (!isOnline || !isInForeground) return;
    // A failure stays in its query's state, and the screen shows it.
    void Promise.allSettled([
      queryClient.query(getGameListOptions(api)),
      queryClient.query({ ...getMetricListOptions(api), ...KEEP_IN_MEMORY }),
      ...CATALOG_SEGMENTS.map((segment) =>
        queryClient.query({ ...getItemListOptions(api, segment), ...KEEP_IN_MEMORY }),
      ),
    ]);
  }, [api, queryClient, isOnline, isInForeground]);
}
