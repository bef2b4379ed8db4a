import type { ItemDetail, ItemList, ItemSummary } from '@/api/generated/types.gen';
import type { PriceAlert } from '@/db/schema/alerts';

import { TEST_NOW } from '../database';

export function buildItem(overrides: Partial<ItemSummary> = {}): ItemSummary {
  return {
    itemId: '7',
    name: 'Midnight Top Hat',
    creatorName: 'Hat Works',
    kind: 'ugc',
    isLimited: true,
    price: 100,
    priceType: 'resale',
    recentAveragePrice: 95,
    changePct: 4.3,
    spark: [90, null, 95],
    remaining: 0,
    total: 500,
    inflationWarning: null,
    fetchedAt: TEST_NOW.toISOString(),
    ...overrides,
  };
}

export function buildItemList(itemOverrides: Partial<ItemSummary>[]): ItemList {
  return {
    items: itemOverrides.map((overrides, index) =>
      buildItem({ itemId: String(7 + index), ...overrides }),
    ),
    fetchedAt: TEST_NOW.toISOString(),
  };
}

export function buildItemDetail(overrides: Partial<ItemDetail> = {}): ItemDetail {
  return {
    ...buildItem(),
    yesterdaySaleCount: 41,
    priceHistorySource: 'sales',
    priceHistory: [
      { at: '2027-01-07', price: 90, saleCount: 12 },
      { at: '2027-01-08', price: null, saleCount: 0 },
      { at: '2027-01-09', price: 95, saleCount: 41 },
    ],
    recentPrices: [{ at: TEST_NOW.toISOString(), price: 100 }],
    ...overrides,
  };
}

export function buildAlert(overrides: Partial<PriceAlert> = {}): PriceAlert {
  return {
    id: 'alert-1',
    itemId: '7',
    itemName: 'Midnight Top Hat',
    kind: 'spike',
    oldPrice: 100,
    newPrice: 116,
    priceType: 'resale',
    inflationWarning: null,
    createdAt: TEST_NOW.toISOString(),
    read: false,
    ...overrides,
  };
}
