import { createSessionSchema } from './session-schema';

const TODAY = '2027-01-10';

function parseSession(overrides: object) {
  const input = {
    universeId: null,
    gameName: 'My Obby',
    genre: 'Other',
    minutes: '45',
    date: TODAY,
  };
  return createSessionSchema(TODAY).safeParse({ ...input, ...overrides });
}

test.each([
  ['1', 1],
  ['1,440', 1440],
])('accepts %s minutes', (minutes, expectedMinutes) => {
  expect(parseSession({ minutes }).data?.minutes).toBe(expectedMinutes);
});

test.each([
  [{ minutes: '0' }, 'Enter 1 or more'],
  [{ minutes: '1441' }, 'Enter 1,440 or less'],
  [{ date: '2027-01-11' }, 'Pick today or an earlier day'],
  [{ gameName: ' ' }, 'Pick a game or type its name'],
])('refuses %j', (overrides, expectedMessage) => {
  expect(parseSession(overrides).error?.issues[0]?.message).toBe(expectedMessage);
});
