import type {
  CatalogSegment,
  InflationWarning,
  ItemSummary,
  PriceType,
} from '@/api/generated/types.gen';
import { formatCompact, formatCount, formatInteger } from '@/lib/format';

/** A longer figure does not fit a list row or a stat tile. */
const MAX_EXACT_PRICE = 9_999_999;

export const INFLATION_TITLE = 'Price may be inflated';

export const SEGMENT_LABELS: Record<CatalogSegment, string> = {
  limited: 'Limited',
  ugc: 'User-made',
  movers: 'Movers',
};

export const PRICE_TYPE_LABELS: Record<PriceType, string> = {
  list: 'List price',
  resale: 'Lowest asking price',
};

export const SHORT_PRICE_TYPE_LABELS: Record<PriceType, string> = {
  list: 'List price',
  resale: 'Lowest ask',
};

export function formatPrice(price: number | null): string {
  if (price === null) return 'Off sale';
  if (price === 0) return 'Free';
  return price > MAX_EXACT_PRICE ? formatCompact(price) : formatInteger(price);
}

/** Formats a price that has no label or heading to name its currency. */
export function formatRobux(price: number | null): string {
  return price ? `${formatPrice(price)} Robux` : formatPrice(price);
}

export function describeStock({
  remaining,
  total,
}: Pick<ItemSummary, 'remaining' | 'total'>): string | null {
  if (remaining === null || total === null) return null;
  if (remaining === 0) return `Sold out · ${formatCount(total, 'copy', 'copies')}`;
  return `${formatInteger(remaining)} of ${formatInteger(total)} left`;
}

export function describeInflation({ medianPrice, saleCount }: InflationWarning): string {
  const sales = saleCount === 0 ? 'No sales' : `Only ${formatCount(saleCount, 'sale')}`;
  return `It usually sold for ${formatInteger(medianPrice)} in the last 30 days. ${sales} came close to this price.`;
}
