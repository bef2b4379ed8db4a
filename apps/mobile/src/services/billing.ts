export interface BillingOffer {
  id: string;
  title: string;
  /** Formatted by the store, in the user's currency. */
  priceText: string;
}

export interface Billing {
  getOffers: () => Promise<BillingOffer[]>;
  /** Rejects when the purchase fails. */
  purchase: (offerId: string) => Promise<'purchased' | 'cancelled'>;
  /** Returns whether an earlier purchase was found. */
  restore: () => Promise<boolean>;
  /** Returns whether Lobbylark Plus is active. */
  entitlement: () => Promise<boolean>;
}

/** The app has no billing vendor, so it offers nothing and the purchase entry stays hidden. */
export function createBilling(): Billing {
  return {
    getOffers: () => Promise.resolve([]),
    purchase: (offerId) => Promise.reject(new Error(`offerId=${offerId} is not for sale`)),
    restore: () => Promise.resolve(false),
    entitlement: () => Promise.resolve(false),
  };
}
