import { queryOptions, useQuery } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import { getMetric, listMetrics } from '@/api/generated/sdk.gen';
import { zMetricDetail, zMetricList } from '@/api/generated/zod.gen';
import { SERVER_QUERY_KEY } from '@/api/query-client';
import { useServices } from '@/services/services-context';

export const TOP_GAMES_KEY = 'top_games_ccu';

export function getMetricListOptions(api: ApiClient) {
  return queryOptions({
    queryKey: [SERVER_QUERY_KEY, 'metrics', 'list'],
    queryFn: async () => (await listMetrics({ client: api })).data,
    meta: { schema: zMetricList },
  });
}

export function useMetricList() {
  const { api } = useServices();
  return useQuery(getMetricListOptions(api));
}

export function useMetricDetail(key: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: [SERVER_QUERY_KEY, 'metrics', 'detail', key],
    queryFn: async () => (await getMetric({ client: api, path: { key } })).data,
    meta: { schema: zMetricDetail },
  });
}
