import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { countDistinct, eq } from 'drizzle-orm';

import { getReferralSummary, redeemReferral } from '@/api/generated/sdk.gen';
import { SERVER_QUERY_KEY } from '@/api/query-client';
import { recordActivity } from '@/db/activity';
import type { Transaction } from '@/db/database';
import { activityTable } from '@/db/schema/activity';
import { requestAsInstall } from '@/features/install/install-token';
import type { Services } from '@/services/services';
import { useServices } from '@/services/services-context';

/** Keeps one activity row for each referral, since achievements read only local records. */
async function recordReferrals(transaction: Transaction, completedCount: number): Promise<void> {
  const [row] = await transaction.orm
    .select({ recordedCount: countDistinct(activityTable.subjectId) })
    .from(activityTable)
    .where(eq(activityTable.kind, 'referral_completed'));
  for (let index = row?.recordedCount ?? 0; index < completedCount; index += 1) {
    await recordActivity(transaction, { kind: 'referral_completed', subjectId: String(index) });
  }
}

export async function fetchReferralSummary(services: Services, signal?: AbortSignal) {
  const { data } = await requestAsInstall(services, (options) =>
    getReferralSummary({ ...options, signal }),
  );
  await services.database.write((transaction) => recordReferrals(transaction, data.completedCount));
  return { ...data, fetchedAt: services.clock.getNow().toISOString() };
}

function getReferralSummaryOptions(services: Services) {
  return queryOptions({
    queryKey: [SERVER_QUERY_KEY, 'referral-summary'],
    queryFn: ({ signal }) => fetchReferralSummary(services, signal),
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
