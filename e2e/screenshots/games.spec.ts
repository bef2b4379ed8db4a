import { test } from '../support/fixtures';
import {
  getGameRows,
  openSearch,
  SAMPLE_GAME,
  selectSort,
  UNLISTED_GAME,
} from '../support/games-steps';

const LONG_NAME_GAME_PATH = '/games/7100000024';

test('radar', async ({ phone, page }) => {
  await phone.launch();
  await getGameRows(page).first().waitFor();
  await page.waitForFunction(() => document.images[0]?.complete);
  await phone.captureScreen('radar');

  await page.getByRole('button', { name: 'Earnings index is an estimate' }).click();
  await phone.captureScreen('radar-help');
  await page.getByRole('button', { name: 'Got it' }).click();

  await selectSort(page, 'Rising');
  await phone.captureScreen('radar-rising');
  await page.getByRole('radio', { name: 'More' }).click();
  await phone.captureScreen('radar-more-genres');
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 560);
  await phone.captureScreen('radar-rows');
});

test('radar search', async ({ phone, page }) => {
  await phone.launch();
  const searchBox = await openSearch(page);
  const searchTextByName = {
    'radar-search': 'to',
    'radar-no-matches': 'zzz',
    'radar-link-without-id': 'https://www.roblox.com/share?code=abc',
  };
  for (const [name, searchText] of Object.entries(searchTextByName)) {
    await searchBox.fill(searchText);
    await phone.captureScreen(name);
  }

  await searchBox.fill('987654');
  await phone.captureScreen('radar-place-id');
  await searchBox.press('Enter');
  await page.getByText('Couldn’t open that game').waitFor();
  await phone.captureScreen('radar-place-not-found');
});

test('radar without data', async ({ phone, page, server }) => {
  await phone.hangRequests('/games');
  await phone.launch();
  await page.getByRole('progressbar', { name: 'Loading games' }).waitFor();
  await phone.captureScreen('radar-loading');
  await phone.launch(SAMPLE_GAME.path);
  await page.getByRole('progressbar', { name: 'Loading the game' }).waitFor();
  await phone.captureScreen('game-loading');

  await phone.failRequests('/games');
  await phone.launch();
  await page.getByText('Couldn’t load this').waitFor();
  await phone.captureScreen('radar-error');
  await phone.goOffline();
  await phone.captureScreen('radar-first-launch-offline');

  await phone.goOnline();
  await page.route(`${server.url}/games`, (route) =>
    route.fulfill({ json: { games: [], fetchedAt: null } }),
  );
  await phone.launch();
  await page.getByText('Scanning for games').waitFor();
  await phone.captureScreen('radar-empty');
});

test('radar from the cache', async ({ phone, page }) => {
  await phone.launch();
  await getGameRows(page).first().waitFor();
  await phone.readRecords();

  await phone.failRequests('/games');
  await phone.launch();
  await page.getByText('Couldn’t refresh').waitFor();
  await phone.captureScreen('radar-stale');
  await phone.goOffline();
  await phone.captureScreen('radar-offline');
  await getGameRows(page).first().click();
  await phone.captureScreen('game-offline');
});

test('game detail', async ({ phone, page }) => {
  await phone.launch(SAMPLE_GAME.path);
  await page.getByText('Achievement unlocked').waitFor();
  await page.getByText('Achievement unlocked').waitFor({ state: 'hidden' });
  await page.getByRole('img', { name: /^Players/ }).tap();
  await phone.captureScreen('game');
  await page.getByRole('tab', { name: '30D' }).click();
  await phone.captureScreen('game-30-days');
  await page.getByText('Player record').scrollIntoViewIfNeeded();
  await phone.captureScreen('game-insights');

  await phone.launch(LONG_NAME_GAME_PATH);
  await page.getByRole('tab', { name: '24H' }).click();
  await phone.captureScreen('game-long-name');

  await phone.launch('/games/5');
  await page.getByText('We can’t find that game').waitFor();
  await phone.captureScreen('game-not-found');
});

test('tracked and saved games', async ({ phone, page }) => {
  await phone.launch('/games/saved');
  await page.getByText('No saved games yet').waitFor();
  await phone.captureScreen('saved-games-empty');

  await page.getByRole('button', { name: 'Find games' }).click();
  await getGameRows(page).first().click();
  await page.getByRole('button', { name: 'Save game' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await (await openSearch(page)).fill(UNLISTED_GAME.link);
  await page.getByText('Tracking this game').waitFor();
  await phone.captureScreen('game-tracked');
  await page.getByText('Player record').scrollIntoViewIfNeeded();
  await phone.captureScreen('game-too-little-data');

  await phone.launch('/games/saved');
  await page.getByText(UNLISTED_GAME.name).waitFor();
  await phone.captureScreen('saved-games');
});
