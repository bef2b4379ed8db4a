import { expect, test } from '../support/fixtures';
import { expectRanking, fetchRankedGames } from '../support/games-steps';

test('Acceptance check 1: a fresh install opens a ranked list with genre chips and no sign-in prompt', async ({
  phone,
  page,
  server,
}) => {
  const games = await fetchRankedGames(server);

  await phone.launch();

  await expectRanking(page, games.slice(0, 6));
  for (const name of ['All', 'Adventure', 'RPG', 'Tycoon', 'Simulator']) {
    await expect(page.getByRole('radio', { name, exact: true })).toBeVisible();
  }
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText(/sign in/i)).toHaveCount(0);
});
