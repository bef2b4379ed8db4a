import { buildGameDetail, buildGameList } from '@test/factories/games';
import { renderApp } from '@test/render';
import { createTestServices, type TestServices } from '@test/services';
import { fireEvent, screen } from '@testing-library/react-native';

const GAME_LIST = buildGameList([
  { name: 'Skyforge', genre: 'Tycoon', earningsIndex: 100 },
  { name: 'Knights', genre: 'RPG', earningsIndex: 86.5 },
  { name: '2048', genre: 'Other', robloxGenre: 'Puzzle', earningsIndex: 70.5 },
  { name: 'Pet Town', earningsIndex: 0, trend24h: null },
]);

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  services.server.respond('GET /games', GAME_LIST);
  services.server.respond('POST /installs', { installToken: 't', referralCode: 'CCCCCCCC' });
});

async function openSearch() {
  renderApp('/', services);
  await screen.findByText('Skyforge');
  fireEvent.press(screen.getByRole('button', { name: 'Search games' }));
  return screen.getByPlaceholderText('Game name, link or place ID');
}

function listTrackedPlaces() {
  const { requests } = services.server;
  return requests.filter(({ route }) => route === 'POST /games/track').map(({ body }) => body);
}

test('describes each ranked game, and leaves out an unknown trend', async () => {
  renderApp('/', services);

  const name = 'Rank 4: Pet Town, Simulator, 96.2K playing, earnings index estimate <0.1';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('filters by a genre behind More', async () => {
  renderApp('/', services);
  fireEvent.press(await screen.findByRole('radio', { name: 'More' }));

  fireEvent.press(screen.getByRole('radio', { name: 'Puzzle · 1' }));

  expect(await screen.findByRole('button', { name: /^Rank 1: 2048/ })).toBeOnTheScreen();
  expect(screen.queryByText('Skyforge')).toBeNull();
});

test('explains a server that has no games yet', async () => {
  services.server.respond('GET /games', buildGameList([]));

  renderApp('/', services);

  expect(await screen.findByText('Scanning for games')).toBeOnTheScreen();
});

test('explains a first launch offline', async () => {
  renderApp('/', await createTestServices({ isOnline: false }));

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});

test('shows the cached list under a retry banner when the response is not the schema', async () => {
  const firstLaunch = renderApp('/', services);
  await screen.findByText('Skyforge');
  firstLaunch.unmount();
  services.server.respond('GET /games', '<html>Log in to the Wi-Fi</html>');

  renderApp('/', services);

  expect(await screen.findByText('Couldn’t refresh')).toBeOnTheScreen();
  expect(screen.getByText('Skyforge')).toBeOnTheScreen();
});

test('a pasted link to an unlisted game opens and saves it', async () => {
  const game = { universeId: '9', name: 'Treehouse', earningsIndex: null };
  services.server.respond('POST /games/track', buildGameDetail({ game, isTracked: true }));

  fireEvent.changeText(await openSearch(), 'play roblox.com/games/5555/Treehouse with me');

  expect(await screen.findByRole('button', { name: /^Saved\./ })).toBeOnTheScreen();
  expect(listTrackedPlaces()).toEqual([{ placeId: '5555' }]);
});

test('a pasted link to a listed game opens it without the server', async () => {
  fireEvent.changeText(await openSearch(), 'roblox.com/games/102');

  expect(await screen.findByRole('heading', { name: 'Knights' })).toBeOnTheScreen();
  expect(listTrackedPlaces()).toEqual([]);
});

test('a number that names a game is a search', async () => {
  fireEvent.changeText(await openSearch(), '2048');

  expect(await screen.findByRole('button', { name: /^Rank 3: 2048/ })).toBeOnTheScreen();
  expect(listTrackedPlaces()).toEqual([]);
});

test('a typed place ID is sent once, on submit, and a refusal is explained', async () => {
  services.server.refuse('POST /games/track', 404, 'place_not_found');
  const searchBox = await openSearch();
  for (const text of ['5', '55', '555', '5555', '55555']) fireEvent.changeText(searchBox, text);

  fireEvent(searchBox, 'submitEditing');

  expect(await screen.findByText(/no public game with that link or ID/)).toBeOnTheScreen();
  expect(listTrackedPlaces()).toEqual([{ placeId: '55555' }]);
});
