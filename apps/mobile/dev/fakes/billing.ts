import type { Billing, BillingOffer } from '@/services/billing';

export interface FakeBilling extends Billing {
  /** What the store does with the next purchase. "failed" also fails a restore. */
  outcome: 'granted' | 'cancelled' | 'failed';
  /** Whether Lobbylark Plus is active on this phone. */
  isEntitled: boolean;
  /** Whether the store account has a purchase that a restore finds. */
  hasEarlierPurchase: boolean;
}

const OFFERS: BillingOffer[] = [
  { id: 'plus-monthly', title: 'Monthly', priceText: '$1.99 a month' },
  { id: 'plus-yearly', title: 'Yearly', priceText: '$14.99 a year' },
];

export function createFakeBilling(): FakeBilling {
  const billing: FakeBilling = {
    outcome: 'granted',
    isEntitled: false,
    hasEarlierPurchase: false,
    getOffers: async () => OFFERS,
    async purchase(offerId) {
      if (billing.outcome === 'failed') throw new Error(`Purchase of offerId=${offerId} failed`);
      if (billing.outcome === 'cancelled') return 'cancelled';
      billing.isEntitled = true;
      return 'purchased';
    },
    async restore() {
      if (billing.outcome === 'failed') throw new Error('The restore failed');
      billing.isEntitled ||= billing.hasEarlierPurchase;
      return billing.isEntitled;
    },
    entitlement: async () => billing.isEntitled,
  };
  return billing;
}
