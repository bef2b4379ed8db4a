import { createTestClock, createTestDatabase, openTestSqlite } from '@test/database';
import { insertSessions } from '@test/factories/sessions';

import { createDatabase } from '@/db/database';
import type { PlaySession } from '@/features/sessions/session-records';

import { formatPlaytime } from './format-playtime';
import { readPlayStatistics } from './play-statistics';

const SUNDAY = '2027-01-10';

async function calculateStatistics(sessions: Partial<PlaySession>[]) {
  const database = await createTestDatabase();
  await insertSessions(database, sessions);
  return database.read((orm) => readPlayStatistics(orm, SUNDAY));
}

test('has zero totals without sessions', async () => {
  expect(await calculateStatistics([])).toMatchObject({
    totalMinutes: 0,
    gameCount: 0,
    genres: [],
    topGames: [],
  });
});

test('counts a renamed game once, under its latest name', async () => {
  const { topGames } = await calculateStatistics([
    { gameName: '[❄️] Pet Town', date: '2027-01-09' },
    { gameName: '[🎃 UPD] Pet Town', date: '2026-10-30' },
  ]);

  expect(topGames).toMatchObject([{ gameName: '[❄️] Pet Town', minutes: 60, sessionCount: 2 }]);
});

test('counts an unlisted game once, whatever its case', async () => {
  const { gameCount } = await calculateStatistics([
    { universeId: null, gameName: 'My Obby' },
    { universeId: null, gameName: 'my obby' },
  ]);

  expect(gameCount).toBe(1);
});

test('tells an unlisted game named "1" from the game with that ID', async () => {
  const { gameCount } = await calculateStatistics([
    { universeId: '1' },
    { universeId: null, gameName: '1' },
  ]);

  expect(gameCount).toBe(2);
});

test('orders genres by playtime', async () => {
  const { genres } = await calculateStatistics([
    { genre: 'RPG', minutes: 40 },
    { genre: 'Tycoon', minutes: 25 },
    { genre: 'Tycoon', minutes: 20 },
  ]);

  expect(genres).toEqual([
    { genre: 'Tycoon', minutes: 45 },
    { genre: 'RPG', minutes: 40 },
  ]);
});

test('sums each week from Monday to Sunday, across the new year', async () => {
  const { weeks } = await calculateStatistics([
    { date: '2026-12-28', minutes: 1 },
    { date: '2027-01-03', minutes: 2 },
    { date: '2027-01-04', minutes: 10 },
    { date: SUNDAY, minutes: 20 },
  ]);

  expect(weeks.slice(-3)).toEqual([
    { startDate: '2026-12-21', minutes: 0 },
    { startDate: '2026-12-28', minutes: 3 },
    { startDate: '2027-01-04', minutes: 30 },
  ]);
});

test('totals 10,000 sessions without loading them', async () => {
  const executeSql = await openTestSqlite();
  let returnedRowCount = 0;
  const database = createDatabase(async (sql, params) => {
    const rows = await executeSql(sql, params);
    returnedRowCount += rows.length;
    return rows;
  }, createTestClock());
  await insertSessions(
    database,
    Array.from({ length: 10_000 }, (_, index) => ({ universeId: String(index % 500) })),
  );

  const statistics = await database.read((orm) => readPlayStatistics(orm, SUNDAY));

  expect(statistics).toMatchObject({ totalMinutes: 300_000, gameCount: 500 });
  expect(returnedRowCount).toBeLessThan(25);
});

test.each([
  [45, '45 min'],
  [599, '9 h 59 min'],
  [2339, '38 h'],
  [300_000, '5,000 h'],
])('formats a playtime of %i minutes as %s', (minutes, expectedText) => {
  expect(formatPlaytime(minutes)).toBe(expectedText);
});
