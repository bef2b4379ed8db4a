import { queryOptions, useQuery } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import { getItem, listItems } from '@/api/generated/sdk.gen';
import type { CatalogSegment, ItemSummary } from '@/api/generated/types.gen';
import { zItemDetail, zItemList } from '@/api/generated/zod.gen';
import { SERVER_QUERY_KEY } from '@/api/query-client';
import { useServices } from '@/services/services-context';

export const CATALOG_SEGMENTS: readonly CatalogSegment[] = ['limited', 'ugc', 'movers'];

export function getItemListOptions(api: ApiClient, kind: CatalogSegment) {
  return queryOptions({
    queryKey: [SERVER_QUERY_KEY, 'catalog', 'list', kind],
    queryFn: async () => (await listItems({ client: api, query: { kind } })).data,
    meta: { schema: zItemList },
  });
}

export function useItemList(kind: CatalogSegment) {
  const { api } = useServices();
  return useQuery(getItemListOptions(api, kind));
}

export function useItemDetail(itemId: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: [SERVER_QUERY_KEY, 'catalog', 'detail', itemId],
    queryFn: async () => (await getItem({ client: api, path: { itemId } })).data,
    meta: { schema: zItemDetail },
  });
}

/** Returns the items of every segment, without refetching a cached list. An item can occur twice. */
export function useListedItems(): ItemSummary[] {
  const { api } = useServices();
  const limitedQuery = useQuery({ ...getItemListOptions(api, 'limited'), refetchOnMount: false });
  const userMadeQuery = useQuery({ ...getItemListOptions(api, 'ugc'), refetchOnMount: false });
  return [...(limitedQuery.data?.items ?? []), ...(userMadeQuery.data?.items ?? [])];
}

/** Several cached responses can hold one item. Keeps the most recent copy of each. */
export function indexNewestItems(items: readonly ItemSummary[]): Map<string, ItemSummary> {
  const itemsById = new Map<string, ItemSummary>();
  for (const item of items) {
    const knownItem = itemsById.get(item.itemId);
    if (!knownItem || Date.parse(item.fetchedAt) > Date.parse(knownItem.fetchedAt)) {
      itemsById.set(item.itemId, item);
    }
  }
  return itemsById;
}
