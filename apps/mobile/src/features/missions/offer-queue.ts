// Sends pending offer claims to the server. The claims are records, so they survive a restart.
import { getErrorCode } from '@/api/errors';
import { confirmOffer } from '@/api/generated/sdk.gen';
import type { OperatorConfig } from '@/api/generated/types.gen';
import { findRecord, saveRecord } from '@/db/records';
import { offerClaimTable } from '@/db/schema/missions';
import { requestAsInstall } from '@/features/install/install-token';
import type { Services } from '@/services/services';

import { readPendingClaims, type OfferClaim } from './mission-queries';
import { payMission, type Payout } from './payouts';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** A retry cannot change these answers. Every other failure is retried. */
const REFUSAL_CODES = [
  'offer_not_found',
  'offer_unavailable',
  'offer_date_out_of_range',
  'invalid_request',
];

export interface QueueResult {
  payouts: Payout[];
  /** The number of claims that are still pending. */
  failureCount: number;
}

export function getRetryDelayMs(retryIndex: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryIndex, MAX_RETRY_DELAY_MS);
}

async function sendClaim(services: Services, claim: OfferClaim): Promise<OfferClaim['status']> {
  try {
    await requestAsInstall(services, (options) =>
      confirmOffer({
        ...options,
        path: { offer_id: claim.offerId },
        body: { localDate: claim.date },
      }),
    );
    return 'confirmed';
  } catch (error) {
    return REFUSAL_CODES.includes(getErrorCode(error)) ? 'refused' : 'pending';
  }
}

function saveAnswer({ database }: Services, config: OperatorConfig, claim: OfferClaim) {
  return database.write(async (transaction) => {
    // The user may have deleted all data, or a merge may have settled the claim, meanwhile.
    const storedClaim = await findRecord(transaction.orm, offerClaimTable, claim.id);
    if (storedClaim?.status !== 'pending') return [];
    await saveRecord(transaction, offerClaimTable, claim);
    if (claim.status === 'refused') return [];
    return payMission(transaction, config, { date: claim.date, missionId: 'offer' });
  });
}

/** Tries each pending claim once. A confirmed claim pays the offer mission of its own date. */
export async function flushOfferQueue(
  services: Services,
  config: OperatorConfig,
): Promise<QueueResult> {
  const result: QueueResult = { payouts: [], failureCount: 0 };
  for (const claim of await services.database.read(readPendingClaims)) {
    const status = await sendClaim(services, claim);
    if (status === 'pending') result.failureCount += 1;
    else result.payouts.push(...(await saveAnswer(services, config, { ...claim, status })));
  }
  return result;
}
