import { expect, test } from '../support/fixtures';
import { expectRanking, fetchRankedGames, getGameRows } from '../support/games-steps';

test('Acceptance check 11: in airplane mode, Radar shows the cached list with an "as of" tag', async ({
  phone,
  page,
  server,
}) => {
  const leaders = (await fetchRankedGames(server)).slice(0, 6);
  await phone.launch();
  await expectRanking(page, leaders);
  // Local writes are queued, so the list is in the cache once this later read returns.
  await phone.readRecords();

  await phone.launchOffline();

  await expectRanking(page, leaders);
  await expect(page.getByText(/Offline · as of/)).toBeVisible();
  await getGameRows(page).first().click();
  await expect(page.getByRole('group', { name: /^Playing: \d/ })).toBeVisible();
});
