import { expect, test } from '../support/fixtures';
import {
  expectRanking,
  fetchRankedGames,
  getGameRows,
  openSearch,
  selectSort,
  UNLISTED_GAME,
} from '../support/games-steps';

test('a player discovers a game, tracks a tiny one and logs it after playing', async ({
  phone,
  page,
  server,
}) => {
  const shooters = (await fetchRankedGames(server)).filter(
    (game) => game.robloxGenre === 'Shooter',
  );
  await page.clock.install();
  await phone.launch();

  await test.step('browse a genre behind More, and see what is rising', async () => {
    await page.getByRole('radio', { name: 'More' }).click();
    await page.getByRole('radio', { name: /^Shooter/ }).click();
    await expectRanking(page, shooters);
    await page.getByRole('radio', { name: 'All', exact: true }).click();
    await selectSort(page, 'Rising');
    await expect(getGameRows(page).first()).toHaveAccessibleName(/\+[\d.]+% in 24 hours$/);
  });

  await test.step('read its insights', async () => {
    await getGameRows(page).first().click();
    await expect(page.getByText(/^Busiest · about/)).toBeVisible();
    await page.getByRole('img', { name: /^Tuesday: busiest at/ }).tap({ position: { x: 3, y: 9 } });
    await expect(page.getByText('Tuesdays at 12 AM')).toBeVisible();
    await expect(page.getByText('Estimate for one visit')).toBeVisible();
    await expect(page.getByText(/^From .+ votes$/)).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
  });

  await test.step('paste a message with a link to a game outside the charts', async () => {
    await (await openSearch(page)).fill(`try my game ${UNLISTED_GAME.link} thanks!`);
    await expect(page.getByRole('heading', { name: UNLISTED_GAME.name })).toBeVisible();
    await expect(page.getByText('Tracking this game')).toBeVisible();
    await expect(page.getByText(/^Too little data so far/)).toBeVisible();
  });

  await test.step('play it, come back 25 minutes later and log it', async () => {
    await page.getByRole('button', { name: 'Play on Roblox' }).click();
    await page.waitForFunction(() => preview.services.linkOpener.openedUrls.length > 0);
    await page.clock.fastForward('25:00');
    await phone.launch();
    await expect(page.getByRole('textbox', { name: /^Minutes/ })).toHaveValue('25');
    await page.getByRole('button', { name: 'Log it' }).click();
    await expect
      .poll(async () => (await phone.readRecords()).play_session)
      .toMatchObject([{ gameName: UNLISTED_GAME.name, minutes: 25 }]);
  });

  await test.step('find it under saved games, and not in the ranking', async () => {
    await page.getByRole('button', { name: 'Saved games' }).click();
    await expect(
      page.getByRole('button', { name: /^My First Treehouse, .* playing/ }),
    ).toBeVisible();
    const rankedNames = (await fetchRankedGames(server)).map((game) => game.name);
    expect(rankedNames).not.toContain(UNLISTED_GAME.name);
  });
});

test('changing the genre, the sort or the search text makes no request', async ({
  phone,
  page,
  server,
}) => {
  await phone.launch();
  await page.getByRole('button', { name: /^Ad from/ }).waitFor();
  const requestedUrls: string[] = [];
  page.on('request', (request) => {
    const url = request.url();
    // A row that appears for the first time loads its thumbnail.
    if (url.startsWith(server.url) && request.resourceType() !== 'image') requestedUrls.push(url);
  });

  await page.getByRole('radio', { name: 'Simulator' }).click();
  await selectSort(page, 'Players');
  await page.getByRole('radio', { name: 'All', exact: true }).click();
  await (await openSearch(page)).pressSequentially('CAFE etoile');

  await expect(getGameRows(page)).toHaveAccessibleName(/Café Étoile/);
  expect(requestedUrls).toEqual([]);
});
