import { createTestClock, createTestDatabase } from '@test/database';
import { insertSessions } from '@test/factories/sessions';

import { recordActivity } from '@/db/activity';
import type { Database } from '@/db/database';

import { readProfile, saveAnswers } from './profile-queries';

const TODAY = '2027-01-10';

async function readBehaviourScores(database: Database) {
  await database.write((transaction) => saveAnswers(transaction, [3, 3, 3, 3, 3, 3, 3, 3]));
  return (await database.read((orm) => readProfile(orm, TODAY)))?.behaviourScores;
}

test('there is no profile before the quiz', async () => {
  const database = await createTestDatabase();

  expect(await database.read((orm) => readProfile(orm, TODAY))).toBeNull();
});

test('only sessions of the last 30 days count', async () => {
  const database = await createTestDatabase();
  await insertSessions(database, [
    { date: '2026-12-11', genre: 'RPG', minutes: 600 },
    { date: '2026-12-12', genre: 'RPG', minutes: 10 },
    { date: TODAY, genre: 'Adventure', minutes: 30 },
  ]);

  expect(await readBehaviourScores(database)).toMatchObject({ grinding: 25, creative: 75 });
});

test('only shares of the last 30 days count toward Social', async () => {
  const clock = createTestClock(new Date(2026, 11, 11));
  const database = await createTestDatabase(clock);
  await database.write((transaction) => recordActivity(transaction, { kind: 'game_shared' }));
  clock.setNow(new Date(2027, 0, 10));
  await database.write((transaction) => recordActivity(transaction, { kind: 'game_shared' }));
  await database.write((transaction) => recordActivity(transaction, { kind: 'game_opened' }));

  expect(await readBehaviourScores(database)).toMatchObject({ social: 10 });
});
