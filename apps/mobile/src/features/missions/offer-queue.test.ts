import { addActivity, readWallet, serveInstallRoutes } from '@test/missions';
import { createTestServices, type TestServices } from '@test/services';

import { offerClaimTable } from '@/db/schema/missions';
import { DEFAULT_CONFIG } from '@/features/config/use-operator-config';

import { readMissionDays, readPendingClaims } from './mission-queries';
import { flushOfferQueue, getRetryDelayMs } from './offer-queue';
import { settleActivity } from './payouts';

const STAT_CHECK_ROUTE = 'POST /offers/stat_check/confirm';

let services: TestServices;

async function finishOffer(kind: 'metric_opened' | 'item_opened') {
  await addActivity(services, kind, 2);
  await services.database.write((transaction) => settleActivity(transaction, DEFAULT_CONFIG));
}

beforeEach(async () => {
  services = await createTestServices();
  serveInstallRoutes(services);
  await finishOffer('metric_opened');
});

test('a finished offer pays nothing until the server confirms it', async () => {
  expect((await readWallet(services)).coins).toBe(0);
});

test('a late confirmation is credited to the date of the offer', async () => {
  services.clock.setNow(new Date('2027-01-13T08:00'));

  await flushOfferQueue(services, DEFAULT_CONFIG);

  expect(await services.database.read(readMissionDays)).toMatchObject([
    { date: '2027-01-10', baseCoins: 10 },
  ]);
});

test('two offers on one date pay once', async () => {
  await finishOffer('item_opened');

  await flushOfferQueue(services, DEFAULT_CONFIG);

  expect((await readWallet(services)).coins).toBe(10);
});

test.each([
  [401, 'invalid_install_token'],
  [429, 'rate_limited'],
  [503, 'service_unavailable'],
  [404, 'not_found'],
])('status %d with code %s leaves the claim pending', async (status, code) => {
  services.server.refuse(STAT_CHECK_ROUTE, status, code);

  const { failureCount } = await flushOfferQueue(services, DEFAULT_CONFIG);

  expect(failureCount).toBe(1);
  expect(await services.database.read(readPendingClaims)).toHaveLength(1);
});

test('a captive portal page confirms nothing', async () => {
  services.server.respond(STAT_CHECK_ROUTE, '<html>Log in</html>');

  expect(await flushOfferQueue(services, DEFAULT_CONFIG)).toEqual({ payouts: [], failureCount: 1 });
});

test('a refused claim does not block the next one', async () => {
  services.server.refuse(STAT_CHECK_ROUTE, 404, 'offer_not_found');
  await finishOffer('item_opened');

  await flushOfferQueue(services, DEFAULT_CONFIG);

  expect((await readWallet(services)).coins).toBe(10);
});

test('a refused claim is not queued again', async () => {
  services.server.refuse(STAT_CHECK_ROUTE, 409, 'offer_unavailable');
  await flushOfferQueue(services, DEFAULT_CONFIG);

  await finishOffer('metric_opened');

  expect(await services.database.read(readPendingClaims)).toEqual([]);
});

test('a claim deleted during its request is not paid', async () => {
  services.server.handle(STAT_CHECK_ROUTE, async () => {
    await services.database.write(async ({ orm }) => orm.delete(offerClaimTable));
    const confirmedAt = '2027-01-10T12:00:00Z';
    return { data: { offerId: 'stat_check', localDate: '2027-01-10', confirmedAt } };
  });

  await flushOfferQueue(services, DEFAULT_CONFIG);

  expect((await readWallet(services)).coins).toBe(0);
});

test('the retry delay doubles up to five minutes', () => {
  expect([0, 1, 2, 20].map(getRetryDelayMs)).toEqual([2_000, 4_000, 8_000, 300_000]);
});
