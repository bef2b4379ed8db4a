import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { eq } from 'drizzle-orm';
import { z } from 'zod/v4';

import { getReferralSummary, redeemReferral } from '@/api/generated/sdk.gen';
import type { ReferralSummary } from '@/api/generated/types.gen';
import { zReferralSummary } from '@/api/generated/zod.gen';
import { SERVER_QUERY_KEY } from '@/api/query-client';
import { recordActivity } from '@/db/activity';
import type { Transaction } from '@/db/database';
import { activityTable } from '@/db/schema/activity';
import { requestAsInstall } from '@/features/install/install-token';
import type { Services } from '@/services/services';
import { useServices } from '@/services/services-context';

const cachedSummarySchema = zReferralSummary.extend({ fetchedAt: z.iso.datetime() });

/**
 * Keeps one activity row for each referral, since achievements read only local records.
 * `subjectId` includes the code, because restored rows can belong to another install.
 */
async function recordReferrals(
  transaction: Transaction,
  { referralCode, completedCount }: ReferralSummary,
): Promise<void> {
  const rows = await transaction.orm
    .select({ subjectId: activityTable.subjectId })
    .from(activityTable)
    .where(eq(activityTable.kind, 'referral_completed'));
  const recordedIds = new Set(rows.map((row) => row.subjectId));
  for (let index = 0; index < completedCount; index += 1) {
    const subjectId = `${referralCode}:${index}`;
    if (!recordedIds.has(subjectId)) {
      await recordActivity(transaction, { kind: 'referral_completed', subjectId });
    }
  }
}

export async function fetchReferralSummary(services: Services, signal?: AbortSignal) {
  const { data } = await requestAsInstall(services, (options) =>
    getReferralSummary({ ...options, signal }),
  );
  await services.database.write((transaction) => recordReferrals(transaction, data));
  return { ...data, fetchedAt: services.clock.getNow().toISOString() };
}

function getReferralSummaryOptions(services: Services) {
  return queryOptions({
    queryKey: [SERVER_QUERY_KEY, 'referral-summary'],
    queryFn: ({ signal }) => fetchReferralSummary(services, signal),
    meta: { schema: cachedSummarySchema },
  });
}

/** The first request registers the install, so mounting this at launch does so in the background. */
export function useReferralSummary() {
  return useQuery(getReferralSummaryOptions(useServices()));
}

export function useRedeemCode() {
  const services = useServices();
  const queryClient = useQueryClient();
  const { queryKey } = getReferralSummaryOptions(services);
  return useMutation({
    mutationFn: (code: string) =>
      requestAsInstall(services, (options) => redeemReferral({ ...options, body: { code } })),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey }),
    meta: { handlesError: true },
  });
}
