// Arranges and reads the records behind missions and achievements.
import { runInThisContext } from 'node:vm';

import { recordActivity } from '@/db/activity';
import type { ActivityKind } from '@/db/schema/activity';
import { DEFAULT_CONFIG } from '@/features/config/use-operator-config';
import { readMissionDays } from '@/features/missions/mission-queries';
import { calculateWallet } from '@/features/missions/wallet';
import { formatLocalDate } from '@/lib/dates';

import type { TestServices } from './services';

export const REFERRAL_SUMMARY = {
  referralCode: 'K7MP4XRT',
  completedCount: 0,
  hasRedeemed: false,
  redeemableUntil: '2027-01-17T12:00:00Z',
};

export function addActivity(services: TestServices, kind: ActivityKind, subjectCount = 1) {
  return services.database.write(async (transaction) => {
    for (let index = 1; index <= subjectCount; index += 1) {
      await recordActivity(transaction, { kind, subjectId: String(index) });
    }
  });
}

/** Finishes the tasks of every mission except the check-in. */
export async function addAllMissionActivity(services: TestServices): Promise<void> {
  await addActivity(services, 'game_opened', 3);
  await addActivity(services, 'metric_opened', 3);
  for (const kind of ['picks_opened', 'session_logged', 'code_shared', 'game_shared'] as const) {
    await addActivity(services, kind);
  }
}

/** Makes the fake server register installs and confirm every offer of the default config. */
export function serveInstallRoutes({ server }: TestServices): void {
  const { referralCode } = REFERRAL_SUMMARY;
  server.respond('POST /installs', { installToken: 'token', referralCode });
  server.respond('GET /referrals', REFERRAL_SUMMARY);
  for (const { id } of DEFAULT_CONFIG.offers) {
    server.handle(`POST /offers/${id}/confirm`, ({ body }) => ({
      data: { ...(body as object), offerId: id, confirmedAt: '2027-01-10T12:00:00Z' },
    }));
  }
}

export async function readWallet({ database, clock }: TestServices) {
  return calculateWallet(await database.read(readMissionDays), formatLocalDate(clock.getNow()));
}

const SYSTEM_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Jest gives a test a copy of `process`; only the original's `env.TZ` changes how `Date` works. */
export function setTimeZone(timeZone = SYSTEM_TIME_ZONE): void {
  (runInThisContext('process') as NodeJS.Process).env.TZ = timeZone;
}
