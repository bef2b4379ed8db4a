// Decides whether a price raises an alert. Every kind of check uses these rules.
import { millisecondsInDay } from 'date-fns/constants';

import type { ItemSummary } from '@/api/generated/types.gen';
import type { PriceAlert, WatchedItem, WatchState } from '@/db/schema/alerts';

export const SPIKE_PCT = 15;
const COOLDOWN_MS = millisecondsInDay;

export type Target = Pick<WatchedItem, 'targetPrice' | 'targetDirection'>;

type ItemPrice = Pick<ItemSummary, 'price' | 'priceType'>;

interface PriceCheck {
  item: ItemPrice;
  target: Target;
  state: WatchState;
  now: Date;
}

interface PriceCheckResult {
  state: WatchState;
  alert: Pick<PriceAlert, 'kind' | 'oldPrice' | 'newPrice' | 'priceType'> | null;
}

/** Returns the lowest price that is a spike, or null while there is no baseline to rise from. */
export function getSpikePrice(baselinePrice: number | null): number | null {
  return baselinePrice ? Math.ceil((baselinePrice * (100 + SPIKE_PCT)) / 100) : null;
}

/** Returns null if the price types differ, since a list price and a resale price are not comparable. */
function getComparableBaseline(state: WatchState, { priceType }: ItemPrice): number | null {
  return state.baselinePriceType === priceType ? state.baselinePrice : null;
}

/** Returns the change that the spike rule compares with `SPIKE_PCT`, or null if there is none. */
export function getBaselineChangePct(state: WatchState, item: ItemPrice): number | null {
  const baselinePrice = getComparableBaseline(state, item);
  if (!baselinePrice || item.price === null) return null;
  return ((item.price - baselinePrice) * 100) / baselinePrice;
}

export function isTargetReached(price: number, { targetPrice, targetDirection }: Target): boolean {
  if (targetPrice === null || targetDirection === null) return false;
  return targetDirection === 'above' ? price >= targetPrice : price <= targetPrice;
}

/** Returns when the item may alert again, or null if it may alert now. */
export function getCooldownEnd({ lastAlertAt }: WatchState, now: Date): Date | null {
  if (lastAlertAt === null) return null;
  const lastAlertTime = Date.parse(lastAlertAt);
  // The absolute value keeps an alert from a wrongly set clock from silencing the item for long.
  const isCoolingDown = Math.abs(now.getTime() - lastAlertTime) < COOLDOWN_MS;
  return isCoolingDown ? new Date(lastAlertTime + COOLDOWN_MS) : null;
}

export function evaluatePrice({ item, target, state, now }: PriceCheck): PriceCheckResult {
  const { price, priceType } = item;
  if (price === null || priceType === null) return { state, alert: null };

  const isAtTarget = isTargetReached(price, target);
  const unchangedState = { ...state, isTargetAnnounced: state.isTargetAnnounced && isAtTarget };
  if (getCooldownEnd(state, now)) return { state: unchangedState, alert: null };

  const resetState = { ...unchangedState, baselinePrice: price, baselinePriceType: priceType };
  const baselinePrice = getComparableBaseline(state, item);
  const spikePrice = getSpikePrice(baselinePrice);
  const isSpike = spikePrice !== null && price >= spikePrice;
  const targetKind = isAtTarget && !state.isTargetAnnounced ? target.targetDirection : null;
  const kind = targetKind ?? (isSpike ? 'spike' : null);
  if (kind === null) {
    return { state: spikePrice === null ? resetState : unchangedState, alert: null };
  }
  return {
    state: { ...resetState, lastAlertAt: now.toISOString(), isTargetAnnounced: isAtTarget },
    alert: {
      kind,
      oldPrice: getOldPrice(kind, baselinePrice, price),
      newPrice: price,
      priceType,
    },
  };
}

/** Returns `price` unless the move from `baselinePrice` has the direction that `kind` announces. */
function getOldPrice(
  kind: PriceAlert['kind'],
  baselinePrice: number | null,
  price: number,
): number {
  if (baselinePrice === null) return price;
  return kind === 'below' ? Math.max(baselinePrice, price) : Math.min(baselinePrice, price);
}
