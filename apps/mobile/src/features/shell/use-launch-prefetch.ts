import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getGameListOptions } from '@/features/games/game-queries';
import { CATALOG_SEGMENTS, getItemListOptions } from '@/features/items/item-queries';
import { getMetricListOptions } from '@/features/stats/metric-queries';
import { useServices } from '@/services/services-context';

/** Loads every list at launch, so that a screen not yet visited opens at once, offline too. */
export function useLaunchPrefetch(): void {
  const { api } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    void queryClient.prefetchQuery(getGameListOptions(api));
    void queryClient.prefetchQuery(getMetricListOptions(api));
    for (const segment of CATALOG_SEGMENTS) {
      void queryClient.prefetchQuery(getItemListOptions(api, segment));
    }
  }, [api, queryClient]);
}
