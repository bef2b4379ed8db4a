import { completeQuiz, listPicksRequests, servePicks } from '@test/factories/coach';
import { buildGameList } from '@test/factories/games';
import { createTestServices, type TestServices } from '@test/services';

import { activityTable } from '@/db/schema/activity';
import { dnaProfileTable } from '@/db/schema/coach';

import { readPicksAdvice } from './advice-queries';
import { getPicksErrorMessage, requestPicks } from './picks-request';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  servePicks(services);
  await completeQuiz(services);
});

function sendRequest({ isRegeneration = false } = {}) {
  return requestPicks(services, { isRegeneration });
}

function readHistory() {
  return services.database.read(readPicksAdvice);
}

test('sends only the scores, game IDs, local date and idempotency key', async () => {
  await sendRequest();

  expect(listPicksRequests(services)).toEqual([
    {
      scores: { grinding: 50, trading: 19, social: 0, creative: 31 },
      universeIds: ['2', '3', '4'],
      localDate: '2027-01-10',
      idempotencyKey: expect.any(String) as string,
    },
  ]);
});

test('requests the first picks once a day', async () => {
  await sendRequest();
  await sendRequest();

  expect(listPicksRequests(services)).toHaveLength(1);
});

test('five regenerations repeat no game of the day', async () => {
  await sendRequest();
  for (let index = 0; index < 5; index += 1) await sendRequest({ isRegeneration: true });

  expect(new Set(listPicksRequests(services).flatMap((body) => body.universeIds)).size).toBe(18);
});

test('a retry after a timeout repeats the request, key included', async () => {
  await sendRequest();
  services.server.timeOut('POST /coach/picks');
  await expect(sendRequest({ isRegeneration: true })).rejects.toThrow('timeout');
  servePicks(services);

  await sendRequest({ isRegeneration: true });

  const [, failedRequest, retriedRequest] = listPicksRequests(services);
  expect(retriedRequest).toEqual(failedRequest);
});

test('a regeneration is recorded as an activity, and the first picks are not', async () => {
  await sendRequest();
  await sendRequest({ isRegeneration: true });

  const rows = await services.database.read((orm) => orm.select().from(activityTable));
  expect(rows.map((row) => row.kind)).toEqual(['picks_regenerated']);
});

test('picks older than a week are deleted', async () => {
  for (const dayOfMonth of [10, 11, 18]) {
    services.clock.setNow(new Date(2027, 0, dayOfMonth, 12));
    await sendRequest();
  }

  expect((await readHistory()).map((advice) => advice.date)).toEqual(['2027-01-18', '2027-01-11']);
});

test('nothing is saved if the data is deleted during the request', async () => {
  services.server.handle('POST /installs', async () => {
    await services.database.write(({ orm }) => orm.delete(dnaProfileTable));
    return { data: { installToken: 'token', referralCode: 'CCCCCCCC' } };
  });

  await sendRequest();

  expect(await readHistory()).toEqual([]);
});

test('an empty ranking has its own message', async () => {
  services.server.respond('GET /games', buildGameList([]));

  const message = await sendRequest().catch(getPicksErrorMessage);

  expect(message).toMatch(/no new games to pick from/);
});
