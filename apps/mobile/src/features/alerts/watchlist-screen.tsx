import binoculars from '@iconify-icons/game-icons/binoculars';
import EyeOff from 'lucide-react-native/icons/eye-off';

import type { ItemSummary } from '@/api/generated/types.gen';
import { Header } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { ListRow, RowGroup } from '@/components/list-row';
import { ListScreen } from '@/components/list-screen';
import { QueryStatus } from '@/components/query-status';
import { Text } from '@/components/text';
import type { WatchedItem } from '@/db/schema/alerts';
import { indexNewestItems, useListedItems } from '@/features/items/item-queries';
import { ItemRow } from '@/features/items/item-row';
import { ItemThumbnail } from '@/features/items/item-thumbnail';

import { getBaselineChangePct } from './alert-rules';
import { describeOutdatedPrice, describeSpikeTrigger, describeTarget } from './alert-text';
import { AlertsButton } from './alerts-button';
import { DeliveryNote, PermissionNotice, useLastCheckedLabel } from './check-status';
import { EmptyList } from './empty-list';
import { useWatchedPrices } from './use-price-alerts';
import { useUnwatchItem } from './use-unwatch-item';
import { useWatches, type Watch } from './watches';

export function WatchlistScreen() {
  const watchesQuery = useWatches();
  const watches = watchesQuery.data ?? [];
  const pricesQuery = useWatchedPrices();
  const itemsById = indexNewestItems([...(pricesQuery.data?.items ?? []), ...useListedItems()]);
  const subtitle = useLastCheckedLabel() ?? 'Items you get alerts for';
  const unwatchItem = useUnwatchItem();
  const rows = watches.map((watch) => ({ watch, item: itemsById.get(watch.watchedItem.id) }));
  const newestSampleTime = getNewestSampleTime(rows);

  return (
    <ListScreen
      header={
        <Header title="Watchlist" subtitle={subtitle} hasBackButton actions={<AlertsButton />} />
      }
      data={rows}
      keyExtractor={({ watch }) => watch.watchedItem.id}
      renderItem={({ item: row }) => (
        <WatchRow {...row} newestSampleTime={newestSampleTime} onUnwatch={unwatchItem} />
      )}
      onRefresh={pricesQuery.refetch}
      empty={
        <EmptyList
          query={watchesQuery}
          icon={binoculars}
          title="Nothing on your watchlist"
          message="Open an item and turn on Watch value to follow its price."
        />
      }
      footer={rows.length > 0 && <DeliveryNote />}
    >
      {rows.length > 0 && (
        <>
          <QueryStatus query={pricesQuery} sampledAt={newestSampleTime} />
          <PermissionNotice />
          <Text variant="caption">Change since you added it, or its last alert</Text>
        </>
      )}
    </ListScreen>
  );
}

function getNewestSampleTime(rows: readonly { item: ItemSummary | undefined }[]) {
  return rows
    .flatMap(({ item }) => item?.fetchedAt ?? [])
    .sort()
    .at(-1);
}

interface WatchRowProps {
  watch: Watch;
  /** Undefined while neither the server nor the cache has the item. */
  item: ItemSummary | undefined;
  newestSampleTime: string | undefined;
  onUnwatch: (watchedItem: WatchedItem) => void;
}

function WatchRow({
  watch: { watchedItem, state },
  item,
  newestSampleTime,
  onUnwatch,
}: WatchRowProps) {
  if (item) {
    const target = describeTarget(watchedItem);
    const lines = [
      describeSpikeTrigger(state.baselinePrice),
      target && `Target: ${target}`,
      newestSampleTime && describeOutdatedPrice(item.fetchedAt, newestSampleTime),
    ];
    const changePct = getBaselineChangePct(state, item);
    return <ItemRow item={{ ...item, changePct }} description={lines.filter(Boolean).join('\n')} />;
  }
  return (
    <RowGroup>
      <ListRow
        leading={<ItemThumbnail itemId={watchedItem.id} size={48} />}
        title={watchedItem.itemName}
        description="No price right now"
        trailing={
          <IconButton
            icon={EyeOff}
            variant="raised"
            label={`Stop watching ${watchedItem.itemName}`}
            onPress={() => onUnwatch(watchedItem)}
          />
        }
      />
    </RowGroup>
  );
}
