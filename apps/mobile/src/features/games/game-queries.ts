import { queryOptions, useQuery } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import { getGame, listGames } from '@/api/generated/sdk.gen';
import { zGameDetail, zGameList } from '@/api/generated/zod.gen';
import { SERVER_QUERY_KEY } from '@/api/query-client';
import { useServices } from '@/services/services-context';

export function getGameListOptions(api: ApiClient) {
  return queryOptions({
    queryKey: [SERVER_QUERY_KEY, 'games', 'list'],
    queryFn: async () => (await listGames({ client: api })).data,
    meta: { schema: zGameList },
  });
}

export function getGameDetailOptions(api: ApiClient, universeId: string) {
  return queryOptions({
    queryKey: [SERVER_QUERY_KEY, 'games', 'detail', universeId],
    queryFn: async () => (await getGame({ client: api, path: { universeId } })).data,
    meta: { schema: zGameDetail },
  });
}

/** Returns the whole ranked set, in rank order. */
export function useGameList() {
  const { api } = useServices();
  return useQuery(getGameListOptions(api));
}
