import { expect, test } from '../support/fixtures';
import { expectRanking, fetchRankedGames, getGameRows } from '../support/games-steps';

// Tall enough for the virtualised list to mount every RPG row.
test.use({ viewport: { width: 390, height: 2000 } });

test('Acceptance check 2: the RPG chip lists only RPG games, in ranking order', async ({
  phone,
  page,
  server,
}) => {
  const rpgGames = (await fetchRankedGames(server)).filter((game) => game.genre === 'RPG');
  await phone.launch();

  await page.getByRole('radio', { name: 'RPG' }).click();

  await expectRanking(page, rpgGames);
  await expect(getGameRows(page)).toHaveCount(rpgGames.length);
});
