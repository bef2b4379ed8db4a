import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/services/services-context';

const ENTITLEMENT_QUERY_KEY = ['billing', 'entitlement'];

/** Read again on each foreground, since a subscription can lapse or be cancelled in the store. */
export function useHasPlus(): boolean | undefined {
  const { billing } = useServices();
  const { data, isError } = useQuery({
    queryKey: ENTITLEMENT_QUERY_KEY,
    queryFn: () => billing.entitlement(),
    // The sponsor card mounts again on each scroll, which must not query the store.
    refetchOnMount: false,
  });
  return data ?? (isError ? false : undefined);
}

export function useOffersQuery() {
  const { billing } = useServices();
  return useQuery({ queryKey: ['billing', 'offers'], queryFn: () => billing.getOffers() });
}

export type BillingAction = { kind: 'purchase'; offerId: string } | { kind: 'restore' };
export type BillingOutcome = 'purchased' | 'cancelled' | 'restored' | 'nothing_to_restore';

export function useBillingMutation() {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(action: BillingAction): Promise<BillingOutcome> {
      if (action.kind === 'purchase') return billing.purchase(action.offerId);
      return (await billing.restore()) ? 'restored' : 'nothing_to_restore';
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: ENTITLEMENT_QUERY_KEY }),
    meta: { handlesError: true },
  });
}
