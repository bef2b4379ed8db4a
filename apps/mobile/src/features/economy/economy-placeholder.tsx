import magnifyingGlass from '@iconify-icons/game-icons/magnifying-glass';
import topHat from '@iconify-icons/game-icons/top-hat';

import type { CatalogSegment } from '@/api/generated/types.gen';
import { EmptyState } from '@/components/empty-state';
import { QueryError } from '@/components/query-status';
import { Skeleton, SkeletonRows } from '@/components/skeleton';
import { useItemList } from '@/features/items/item-queries';
import { SEGMENT_LABELS } from '@/features/items/item-text';
import { searchByName } from '@/lib/text';

interface EconomyPlaceholderProps {
  segment: CatalogSegment;
  searchText: string;
  onSelectSegment: (segment: CatalogSegment) => void;
  onClearSearch: () => void;
}

/** The loading, error and empty states of the item list. */
export function EconomyPlaceholder(props: EconomyPlaceholderProps) {
  const query = useItemList(props.segment);
  if (query.data === undefined && query.isError) return <QueryError query={query} />;
  if (query.data === undefined) {
    return (
      <Skeleton label="Loading items">
        <SkeletonRows />
      </Skeleton>
    );
  }
  if (query.data.items.length > 0) return <NoMatches {...props} />;
  return props.segment === 'movers' ? (
    <EmptyState
      icon={topHat}
      title="No movers right now"
      message="A limited shows up here when its sale price changes over many sales."
      action={{ label: 'See all limiteds', onPress: () => props.onSelectSegment('limited') }}
    />
  ) : (
    <EmptyState
      icon={topHat}
      title="Collecting data"
      message="The first prices arrive in about 10 minutes."
      action={{ label: 'Check again', onPress: () => void query.refetch() }}
    />
  );
}

function NoMatches({ searchText, onSelectSegment, onClearSearch }: EconomyPlaceholderProps) {
  const itemsBySegment = {
    limited: useItemList('limited').data?.items,
    ugc: useItemList('ugc').data?.items,
  };
  const matchingSegment = (['limited', 'ugc'] as const).find(
    (segment) => searchByName(itemsBySegment[segment] ?? [], searchText).length > 0,
  );

  return (
    <EmptyState
      icon={magnifyingGlass}
      title="No items match"
      message={
        matchingSegment
          ? `There’s a match under ${SEGMENT_LABELS[matchingSegment]}.`
          : 'We follow the best-selling items. Try a shorter name.'
      }
      action={
        matchingSegment
          ? { label: 'Show it', onPress: () => onSelectSegment(matchingSegment) }
          : { label: 'Clear search', onPress: onClearSearch }
      }
    />
  );
}
