import { buildReportBody, describePlaytimeChange, type WeekRecords } from './report-body';

type Session = WeekRecords['sessions'][number];

function buildSession(gameKey: string, overrides: Partial<Session> = {}): Session {
  const game = { gameKey, universeId: gameKey, name: `Game ${gameKey}` };
  return { ...game, genre: 'Adventure', minutes: 30, date: '2027-01-04', ...overrides };
}

function buildCheckInDays(dayCount: number): WeekRecords['missionDays'] {
  const day = { date: '2027-01-04', doneCount: 1, baseCoins: 10, hasCheckIn: true };
  return Array.from({ length: dayCount }, () => day);
}

function buildBody(records: Partial<WeekRecords>) {
  return buildReportBody({
    week: '2027-01-04',
    sessions: [buildSession('1'), buildSession('2')],
    previousWeekMinutes: 0,
    missionDays: buildCheckInDays(4),
    alertCount: 0,
    ...records,
  });
}

test('lists the three most played games', () => {
  const sessions = [10, 40, 20, 30].map((minutes, index) => buildSession(`${index}`, { minutes }));

  expect(buildBody({ sessions }).topGames.map((game) => game.minutes)).toEqual([40, 30, 20]);
});

test('a renamed game is one game, under its latest name', () => {
  const sessions = [
    buildSession('1', { name: '[🎃] Pets' }),
    buildSession('1', { name: '[❄️] Pets' }),
  ];

  expect(buildBody({ sessions }).topGames).toMatchObject([{ name: '[❄️] Pets', minutes: 60 }]);
});

test('coins include the bonus of a full day', () => {
  const missionDays = [{ date: '2027-01-04', doneCount: 7, baseCoins: 70, hasCheckIn: true }];

  expect(buildBody({ missionDays })).toMatchObject({ missionCount: 7, coins: 140 });
});

test.each<[string, Partial<WeekRecords>, RegExp]>([
  ['a four-hour day', { sessions: [buildSession('1', { minutes: 240 })] }, /Plan a break/],
  ['one dominant game', { sessions: [buildSession('1')] }, /Today’s Picks/],
  ['few check-ins', { missionDays: buildCheckInDays(3) }, /build a streak/],
  ['a price alert', { alertCount: 1 }, /Prices moved/],
  ['an unplayed genre', {}, /any RPG games/],
])('%s selects its suggestion', (_name, records, expectedText) => {
  expect(buildBody(records).suggestion).toMatch(expectedText);
});

test.each([
  [0, 'Nothing was logged the week before'],
  [45, '15 min more than the week before'],
  [60, 'The same as the week before'],
  [180, '2 h less than the week before'],
])('60 minutes after %i reads "%s"', (previousWeekMinutes, expectedText) => {
  expect(describePlaytimeChange(buildBody({ previousWeekMinutes }))).toBe(expectedText);
});
