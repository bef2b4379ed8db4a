import { REFERRAL_SUMMARY, serveInstallRoutes } from '@test/missions';
import { createTestServices, type TestServices } from '@test/services';

import { activityTable } from '@/db/schema/activity';

import { fetchReferralSummary } from './referral-queries';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  serveInstallRoutes(services);
});

async function receiveSummary(referralCode: string, completedCount: number): Promise<void> {
  services.server.respond('GET /referrals', { ...REFERRAL_SUMMARY, referralCode, completedCount });
  await fetchReferralSummary(services);
}

function countRecordedReferrals(): Promise<number> {
  return services.database.read((orm) => orm.$count(activityTable));
}

test('a referral is recorded once, however many days it is fetched on', async () => {
  await receiveSummary('CCCCCCCC', 1);
  services.clock.setNow(new Date(2027, 0, 11));

  await receiveSummary('CCCCCCCC', 2);

  expect(await countRecordedReferrals()).toBe(2);
});

test('referrals of a new install add to those restored from an earlier one', async () => {
  await receiveSummary('CCCCCCCC', 2);

  await receiveSummary('DDDDDDDD', 1);

  expect(await countRecordedReferrals()).toBe(3);
});
