import { createTestClock } from '@test/database';
import { createMemoryStore } from '@test/fakes';
import { addSeconds } from 'date-fns/addSeconds';

import { resolvePendingPlay, trackPlay } from './pending-play';

const GAME = { universeId: '1', gameName: 'Pet Town', genre: 'Simulator' } as const;
const START_TIME = new Date(2027, 0, 9, 23, 30);

async function playGame({
  elapsedSeconds,
  isOpened = true,
}: {
  elapsedSeconds: number;
  isOpened?: boolean;
}) {
  const services = { clock: createTestClock(START_TIME), keyValueStore: createMemoryStore() };
  await trackPlay(services, GAME, async () => isOpened);
  services.clock.setNow(addSeconds(START_TIME, elapsedSeconds));
  return services;
}

test('suggests the elapsed minutes, on the date when the play began', async () => {
  const services = await playGame({ elapsedSeconds: 42 * 60 });

  expect(await resolvePendingPlay(services)).toEqual({
    game: GAME,
    minutes: 42,
    date: '2027-01-09',
  });
});

test('suggests no duration after 11 hours', async () => {
  const services = await playGame({ elapsedSeconds: 11 * 3600 });

  expect(await resolvePendingPlay(services)).toMatchObject({ game: GAME, minutes: null });
});

test('suggests nothing when the game did not open', async () => {
  const services = await playGame({ elapsedSeconds: 600, isOpened: false });

  expect(await resolvePendingPlay(services)).toBeNull();
});

test.each([59, -3600])('discards a play after %i seconds', async (elapsedSeconds) => {
  const services = await playGame({ elapsedSeconds });

  await resolvePendingPlay(services);

  expect(services.keyValueStore.values.size).toBe(0);
});
