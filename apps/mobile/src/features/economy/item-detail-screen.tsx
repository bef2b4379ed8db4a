import { useLocalSearchParams } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';

import { getErrorCode } from '@/api/errors';
import type { ItemSummary } from '@/api/generated/types.gen';
import { Banner } from '@/components/banner';
import { Chip } from '@/components/chip';
import { DetailHero, HERO_TOKEN_SIZE } from '@/components/detail-hero';
import { Header } from '@/components/header';
import { NotFoundScreen } from '@/components/not-found-screen';
import { QueryError, QueryStatus } from '@/components/query-status';
import { Screen } from '@/components/screen';
import { Skeleton, SkeletonCard, SkeletonStatTiles } from '@/components/skeleton';
import { useRecordOpening } from '@/db/activity';
import { useLocalMutation } from '@/db/local-queries';
import { markAlertsRead } from '@/features/alerts/alert-records';
import { useWatchedPrices } from '@/features/alerts/use-price-alerts';
import { WatchCard } from '@/features/alerts/watch-card';
import { isBundleId } from '@/features/items/item-links';
import { indexNewestItems, useItemDetail, useListedItems } from '@/features/items/item-queries';
import { describeInflation, INFLATION_TITLE } from '@/features/items/item-text';
import { ItemThumbnail } from '@/features/items/item-thumbnail';
import { useServices } from '@/services/services-context';
import { gradients } from '@/theme/tokens';

import { BuyButton, ShareItemButton } from './item-actions';
import { ItemTiles, RarityCard } from './item-facts';
import { PriceHistoryCard } from './price-history-card';
import { PriceHistoryPreview } from './price-history-preview';
import { getYesterdaySaleCount } from './price-series';

interface ItemContentProps {
  item: ItemSummary;
  query: ReturnType<typeof useItemDetail>;
}

const UNKNOWN_ITEM_CODES = ['item_not_found', 'invalid_request'];

/** Includes the cached lists, so that an item renders while its detail loads, and offline. */
function useNewestCopy(itemId: string, detail: ItemSummary | undefined): ItemSummary | undefined {
  const listedItems = useListedItems();
  const watchedItems = useWatchedPrices().data?.items ?? [];
  const copies = [...watchedItems, ...listedItems].filter((item) => item.itemId === itemId);
  return indexNewestItems(detail ? [detail, ...copies] : copies).get(itemId);
}

export function ItemDetailScreen() {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const query = useItemDetail(itemId);
  const item = useNewestCopy(itemId, query.data);
  const { mutate: markRead } = useLocalMutation(markAlertsRead);

  useRecordOpening('item_opened', item?.itemId);
  useEffect(() => markRead(itemId), [markRead, itemId]);

  if (item) return <ItemContent item={item} query={query} />;
  if (UNKNOWN_ITEM_CODES.includes(getErrorCode(query.error))) {
    return <NotFoundScreen message="We don’t have prices for this item." />;
  }
  return (
    <Screen header={<Header title="Item" hasBackButton hasOverlap gradient={gradients.violet} />}>
      {query.isError ? (
        <QueryError query={query} />
      ) : (
        <Skeleton label="Loading item">
          <SkeletonStatTiles />
          <SkeletonCard contentHeight={200} />
          <SkeletonCard contentHeight={40} />
        </Skeleton>
      )}
    </Screen>
  );
}

function listTags({ itemId, isLimited, kind }: ItemSummary): string[] {
  const tags = [
    isLimited && 'Limited',
    kind === 'ugc' ? 'User-made' : 'By Roblox',
    isBundleId(itemId) && 'Bundle',
  ];
  return tags.filter((tag) => tag !== false);
}

function ItemContent({ item, query }: ItemContentProps) {
  const { dataSourceLabel } = useServices();

  return (
    <Screen
      header={
        <DetailHero
          title={item.name}
          tags={listTags(item)}
          image={<ItemThumbnail itemId={item.itemId} size={HERO_TOKEN_SIZE} />}
          gradient={gradients.violet}
          actions={
            <>
              {dataSourceLabel !== null && <Chip label={dataSourceLabel} variant="glass" />}
              <ShareItemButton item={item} />
            </>
          }
        />
      }
      onRefresh={query.refetch}
      bottomBar={<BuyButton item={item} />}
    >
      <ItemTiles item={item} yesterdaySaleCount={getYesterdaySaleCount(item, query.data)} />
      <QueryStatus query={query} sampledAt={item.fetchedAt} />
      {item.inflationWarning && (
        <Banner
          icon={TriangleAlert}
          title={INFLATION_TITLE}
          message={describeInflation(item.inflationWarning)}
        />
      )}
      <WatchCard item={item} />
      <PriceHistory item={item} query={query} />
      <RarityCard item={item} />
    </Screen>
  );
}

function PriceHistory({ item, query }: ItemContentProps) {
  if (query.data) return <PriceHistoryCard item={query.data} />;
  if (query.isError) return <PriceHistoryPreview item={item} />;
  return (
    <Skeleton label="Loading price history">
      <SkeletonCard contentHeight={200} />
    </Skeleton>
  );
}
