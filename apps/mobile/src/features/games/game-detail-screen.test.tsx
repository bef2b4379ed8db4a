import { buildGame, buildGameDetail, buildGameList } from '@test/factories/games';
import { renderApp } from '@test/render';
import { createTestServices, type TestServices } from '@test/services';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { activityTable } from '@/db/schema/activity';

import { saveGame } from './saved-games';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  services.server.respond('GET /games', buildGameList([{ topEarningRank: 5 }, {}, {}, {}]));
  services.server.respond('GET /games/1', buildGameDetail());
});

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function listActivityKinds() {
  const rows = await services.database.read((orm) => orm.select().from(activityTable));
  return rows.map((row) => row.kind);
}

test('shows the figures of the list while the detail request hangs', async () => {
  services.server.hang('GET /games/1');

  renderApp('/games/1', services);

  expect(await screen.findByLabelText('Visits: 1.25B')).toBeOnTheScreen();
  expect(screen.getByText('#5 Top Earning')).toBeOnTheScreen();
  expect(screen.getByText('Higher than 75% of games')).toBeOnTheScreen();
});

test('starts the chart at 7 days', async () => {
  renderApp('/games/1', services);

  expect(await screen.findByRole('tab', { name: '7D', selected: true })).toBeOnTheScreen();
});

test('each insight says when there is too little data', async () => {
  const game = { upVotes: 2, downVotes: 0, minimumAge: null, contentMaturity: null };
  services.server.respond('GET /games/1', buildGameDetail({ game }));

  renderApp('/games/1', services);

  expect(await screen.findByText(/^Too little data so far/)).toBeOnTheScreen();
  expect(screen.getByText(/^Needs 6 hours of history/)).toBeOnTheScreen();
  expect(screen.getByText('Too few votes so far')).toBeOnTheScreen();
  expect(screen.getByText(/^Not known/)).toBeOnTheScreen();
});

test('Play shows a toast when neither the app nor the web page opens', async () => {
  services.linkOpener.handledSchemes = [];
  renderApp('/games/1', services);

  await pressButton('Play on Roblox');

  expect(await screen.findByText('Couldn’t open Roblox')).toBeOnTheScreen();
});

test('records the opening and the share', async () => {
  renderApp('/games/1', services);

  await pressButton('Share');

  await waitFor(async () => {
    expect(await listActivityKinds()).toEqual(['game_opened', 'game_shared']);
  });
});

test('Undo restores a removed game', async () => {
  renderApp('/games/1', services);
  await pressButton('Save game');
  await pressButton(/^Saved\./);
  await screen.findByRole('button', { name: 'Save game' });

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: /^Saved\./ })).toBeOnTheScreen();
});

test('offers to track a saved game that the server has dropped', async () => {
  const game = buildGame({ universeId: '9', name: 'Treehouse' });
  await services.database.write((transaction) => saveGame(transaction, game));
  services.server.refuse('GET /games/9', 404, 'game_not_found');
  renderApp('/games/saved', services);

  await pressButton(/^Treehouse/);

  expect(await screen.findByRole('button', { name: 'Track' })).toBeOnTheScreen();
});

test('an unknown game is not found', async () => {
  services.server.refuse('GET /games/9', 404, 'game_not_found');

  renderApp('/games/9', services);

  expect(await screen.findByText(/can’t find that game/)).toBeOnTheScreen();
});
