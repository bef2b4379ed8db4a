import { buildGameDetail } from '@test/factories/games';
import { createWrapper } from '@test/render';
import { createTestServices } from '@test/services';
import { act, renderHook } from '@testing-library/react-native';

import { readUserData } from '@/features/data/user-data';
import { useTrackGame } from '@/features/games/use-track-game';

import { useDeleteAllData } from './use-delete-all-data';

const RESPONSE_DELAY_MS = 5000;

test('a game lookup in flight saves nothing after the deletion', async () => {
  const services = await createTestServices();
  jest.useFakeTimers();
  services.server.respond('POST /installs', { installToken: 'token', referralCode: 'ABCD2345' });
  services.server.handle('POST /games/track', async () => {
    await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
    return { data: buildGameDetail({ isTracked: true }) };
  });
  const { result } = renderHook(() => ({ lookup: useTrackGame(), deletion: useDeleteAllData() }), {
    wrapper: createWrapper(services),
  });

  await act(async () => {
    result.current.lookup.mutate('5555');
    result.current.deletion.mutate();
    await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS * 2);
  });

  expect(result.current.lookup.isSuccess).toBe(true);
  expect((await services.database.read(readUserData)).records.saved_game).toEqual([]);
});
