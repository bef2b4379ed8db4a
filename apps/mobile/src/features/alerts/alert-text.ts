import { differenceInHours } from 'date-fns/differenceInHours';
import { format } from 'date-fns/format';

import type { PriceAlert } from '@/db/schema/alerts';
import { formatPrice, INFLATION_TITLE, PRICE_TYPE_LABELS } from '@/features/items/item-text';
import { formatInteger } from '@/lib/format';

import { getSpikePrice, SPIKE_PCT, type Target } from './alert-rules';

/** Returns what happened, such as "Jumped 16%", without the item's name. */
export function describeAlertEvent({ kind, oldPrice, newPrice }: PriceAlert): string {
  if (kind === 'above') return 'Rose to your target';
  if (kind === 'below') return 'Dropped to your target';
  return `Jumped ${formatInteger(((newPrice - oldPrice) * 100) / Math.max(oldPrice, 1))}%`;
}

export function describeAlertPrices({ oldPrice, newPrice, priceType }: PriceAlert): string {
  const label = PRICE_TYPE_LABELS[priceType];
  return oldPrice === newPrice
    ? `${label} is ${formatPrice(newPrice)}`
    : `${label} went from ${formatPrice(oldPrice)} to ${formatPrice(newPrice)}`;
}

/** Returns the warning as a sentence to append, or an empty string. */
export function getWarningSuffix({ inflationWarning }: PriceAlert): string {
  return inflationWarning ? ` ${INFLATION_TITLE}.` : '';
}

export function summarizeAlert(alert: PriceAlert): string {
  return `${describeAlertEvent(alert)}, now ${formatPrice(alert.newPrice)}.${getWarningSuffix(alert)}`;
}

export function describeSpikeTrigger(baselinePrice: number | null): string {
  const spikePrice = getSpikePrice(baselinePrice);
  return spikePrice === null
    ? 'Alerts start once it costs Robux'
    : `Alert at ${formatInteger(spikePrice)} or more (+${SPIKE_PCT}%)`;
}

/** Dates a price that is an hour or more older than the rest of its list, else returns null. */
export function describeOutdatedPrice(sampleTime: string, newestSampleTime: string): string | null {
  if (differenceInHours(newestSampleTime, sampleTime) < 1) return null;
  return `Price as of ${format(sampleTime, 'MMM d, h:mm a')}`;
}

export function describeTarget({ targetPrice, targetDirection }: Target): string | null {
  if (targetPrice === null || targetDirection === null) return null;
  return `${formatInteger(targetPrice)} or ${targetDirection === 'above' ? 'more' : 'less'}`;
}
