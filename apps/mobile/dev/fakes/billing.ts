import type { Billing } from '@/services/billing';

export interface FakeBilling extends Billing {
  outcome: 'granted' | 'cancelled' | 'failed';
  isEntitled: boolean;
}

export function createFakeBilling(): FakeBilling {
  const billing: FakeBilling = {
    outcome: 'granted',
    isEntitled: false,
    getOffers: async () => [{ id: 'plus-monthly', title: 'Monthly', priceText: '$1.99' }],
    async purchase(offerId) {
      if (billing.outcome === 'failed') throw new Error(`Purchase of offerId=${offerId} failed`);
      if (billing.outcome === 'cancelled') return 'cancelled';
      billing.isEntitled = true;
      return 'purchased';
    },
    restore: async () => billing.isEntitled,
    entitlement: async () => billing.isEntitled,
  };
  return billing;
}
