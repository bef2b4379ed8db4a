import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import { useDeferredValue, useState } from 'react';

import type { CatalogSegment } from '@/api/generated/types.gen';
import { Header } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { ListScreen } from '@/components/list-screen';
import { QueryStatus } from '@/components/query-status';
import { SearchField } from '@/components/search-field';
import { Segments } from '@/components/segments';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { SponsorCard } from '@/features/ads/sponsor-card';
import { AlertsButton } from '@/features/alerts/alerts-button';
import { CATALOG_SEGMENTS, useItemList } from '@/features/items/item-queries';
import { ItemRow } from '@/features/items/item-row';
import { SEGMENT_LABELS } from '@/features/items/item-text';
import { formatAge } from '@/lib/dates';
import { searchByName } from '@/lib/text';
import { useServices } from '@/services/services-context';
import { useNow } from '@/services/use-time';

import { EconomyPlaceholder } from './economy-placeholder';

const SEGMENT_OPTIONS = CATALOG_SEGMENTS.map((value) => ({ value, label: SEGMENT_LABELS[value] }));
const SALE_CHANGE_CAPTION = 'Change in sale prices over the last 3 days';
const CHANGE_CAPTIONS: Record<CatalogSegment, string> = {
  limited: SALE_CHANGE_CAPTION,
  ugc: 'Daily change, or a limited’s 3-day change',
  movers: SALE_CHANGE_CAPTION,
};
/** The sponsor card follows this row. */
const SPONSOR_ROW_INDEX = 5;

function useSubtitle(fetchedAt: string | null | undefined): string {
  const now = useNow();
  const label = useServices().dataSourceLabel ?? 'Prices in Robux';
  return fetchedAt ? `${label} · ${formatAge(fetchedAt, now)}` : label;
}

export function EconomyScreen() {
  const [segment, setSegment] = useState<CatalogSegment>('limited');
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);
  const query = useItemList(segment);
  const items = searchByName(query.data?.items ?? [], deferredSearchText);
  const fetchedAt = query.data?.fetchedAt;
  const subtitle = useSubtitle(fetchedAt);

  return (
    <ListScreen
      header={
        <Header
          title="Economy"
          subtitle={subtitle}
          hasBackButton
          actions={
            <>
              <AlertsButton />
              <IconButton icon={Eye} label="Watchlist" onPress={() => router.push('/watchlist')} />
            </>
          }
        >
          <SearchField label="Search items" value={searchText} onChangeText={setSearchText} />
          <Segments label="Items" options={SEGMENT_OPTIONS} value={segment} onChange={setSegment} />
        </Header>
      }
      data={items}
      keyExtractor={(item) => item.itemId}
      getItemType={(_item, index) => (index === SPONSOR_ROW_INDEX ? 'sponsored' : 'plain')}
      renderItem={({ item, index }) => (
        <Column gap="md">
          <ItemRow item={item} />
          {index === SPONSOR_ROW_INDEX && <SponsorCard />}
        </Column>
      )}
      onRefresh={query.refetch}
      empty={
        <EconomyPlaceholder
          segment={segment}
          searchText={deferredSearchText}
          onSelectSegment={setSegment}
          onClearSearch={() => setSearchText('')}
        />
      }
    >
      {query.data && <QueryStatus query={query} sampledAt={fetchedAt} />}
      {items.length > 0 && <Text variant="caption">{CHANGE_CAPTIONS[segment]}</Text>}
    </ListScreen>
  );
}
