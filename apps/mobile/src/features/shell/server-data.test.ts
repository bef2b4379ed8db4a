// How every screen with server data treats its cache. None of it depends on the platform.
import { buildGame, buildGameDetail, buildGameList } from '@test/factories/games';
import { buildItem, buildItemDetail, buildItemList } from '@test/factories/items';
import { buildDailyHistory, buildMetricDetail, buildMetricList } from '@test/factories/stats';
import { renderApp } from '@test/render';
import { createTestServices, type TestServices } from '@test/services';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { router } from 'expo-router';
import { setImmediate } from 'node:timers/promises';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import defaultConfig from '@/api/generated/default-config.json';
import * as screenModule from '@/components/screen';
import * as thumbnailModule from '@/components/thumbnail';
import { queryCacheTable } from '@/db/schema/device';
import { watchItem } from '@/features/alerts/watches';
import { readUserData } from '@/features/data/user-data';
import { saveGame } from '@/features/games/saved-games';

const HOURLY_POINTS = [
  { at: '2027-01-09T10:00:00Z', playing: 1234 },
  { at: '2027-01-09T11:00:00Z', playing: 5678 },
];

const RESPONSES_BY_ROUTE = {
  'GET /config': defaultConfig,
  'GET /games': buildGameList([{}, { name: 'Knights' }, { name: 'Farm' }, { name: 'Obby' }]),
  'GET /games/1': buildGameDetail({ history: { hourlyPoints: HOURLY_POINTS } }),
  'GET /metrics': buildMetricList(),
  'GET /metrics/active_player_count': buildMetricDetail({ history: buildDailyHistory([1, 2]) }),
  'GET /catalog': buildItemList([{}]),
  'GET /catalog/7': buildItemDetail(),
  'GET /catalog/prices': buildItemList([{}]),
  'GET /referrals': {
    referralCode: 'CCCCCCCC',
    completedCount: 2,
    hasRedeemed: false,
    redeemableUntil: '2027-01-17T00:00:00Z',
  },
};

/** Each `text` comes only from the response that the screen refreshes. */
const SCREENS = [
  { path: '/', text: /^Obby$/ },
  { path: '/stats', text: /^Active players$/ },
  { path: '/games/1', text: /^5,678$/ },
  { path: '/games/saved', text: /^96\.2K$/ },
  { path: '/metrics/active_player_count', text: /^We add up the people/ },
  { path: '/economy', text: /^Midnight Top Hat$/ },
  { path: '/items/7', text: /^Sold per day/ },
  { path: '/watchlist', text: /^100$/ },
  { path: '/alerts', text: /^Last checked/ },
  { path: '/invite', text: /^2 friends joined$/ },
] as const;

let services: TestServices;

const FAULTS: Record<string, (route: string) => void> = {
  'a timeout': (route) => services.server.timeOut(route),
  'a 5xx': (route) => services.server.refuse(route, 503, 'service_unavailable'),
  'a captive portal': (route) => services.server.respond(route, '<html>Log in to the Wi-Fi</html>'),
  'a schema mismatch': (route) => services.server.respond(route, { games: 1, items: [{}] }),
};

function serveResponses(): void {
  for (const [route, body] of Object.entries(RESPONSES_BY_ROUTE)) {
    // Each response is a new object, as it is after JSON parsing.
    services.server.handle(route, () => ({ data: JSON.parse(JSON.stringify(body)) as unknown }));
  }
}

/** Lets pending requests, renders and cache writes finish. */
async function settleApp(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(100));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

async function launchApp(path: string) {
  const view = renderApp(path, services);
  await settleApp();
  await settleApp();
  return view;
}

/** A reconnection refetches every query that is on screen. */
async function reconnect(): Promise<void> {
  act(() => services.network.setOnline(false));
  act(() => services.network.setOnline(true));
  await settleApp();
}

function countRequests(expectedRoute: string): number {
  return services.server.requests.filter(({ route }) => route === expectedRoute).length;
}

function readCachedData() {
  const { key, value } = queryCacheTable;
  const data = sql`json_extract(${value}, '$.state.data')`;
  return services.database.read((orm) =>
    orm.select({ key, data }).from(queryCacheTable).orderBy(key),
  );
}

beforeEach(async () => {
  services = await createTestServices();
  serveResponses();
  services.server.respond('POST /installs', { installToken: 't', referralCode: 'CCCCCCCC' });
  await services.database.write(async (transaction) => {
    await saveGame(transaction, buildGame());
    await watchItem(transaction, buildItem());
  });
});

afterEach(() => jest.restoreAllMocks());

describe.each(SCREENS)('$path', ({ path, text }) => {
  test.each(Object.entries(FAULTS))(
    'keeps its data under a retry banner after %s',
    async (_name, breakRoute) => {
      await launchApp(path);
      const cachedData = await readCachedData();

      Object.keys(RESPONSES_BY_ROUTE).forEach(breakRoute);
      await reconnect();

      expect(screen.getByText('Couldn’t refresh')).toBeOnTheScreen();
      expect(screen.getByText(text)).toBeOnTheScreen();
      expect(await readCachedData()).toEqual(cachedData);
    },
  );
});

describe('a damaged cache', () => {
  async function visitEveryScreen(): Promise<void> {
    const view = await launchApp('/');
    for (const { path, text } of SCREENS) {
      act(() => router.navigate(path));
      await screen.findByText(text);
      if (router.canDismiss()) act(() => router.dismiss());
    }
    await settleApp();
    view.unmount();
  }

  test.each([
    ['invalid JSON', sql`substr(value, 1, 40)`],
    ['JSON of the wrong shape', sql`json_set(value, '$.state.data', json('{"games":[null]}'))`],
  ])('with %s is rebuilt, and the user’s records stay', async (_name, value) => {
    await visitEveryScreen();
    const cachedData = await readCachedData();
    const userData = await services.database.read(readUserData);
    await services.database.write(async ({ orm }) => orm.update(queryCacheTable).set({ value }));

    await visitEveryScreen();

    expect(await readCachedData()).toEqual(cachedData);
    expect(await services.database.read(readUserData)).toEqual(userData);
  });
});

describe('the list of a screen that was never opened', () => {
  test('is refetched by each launch', async () => {
    (await launchApp('/')).unmount();

    await launchApp('/');

    expect(countRequests('GET /metrics')).toBe(2);
  });

  test('is available offline after a restart', async () => {
    (await launchApp('/')).unmount();
    services.server.disconnect();
    services.network.setOnline(false);

    await launchApp('/stats');

    expect(screen.getByText('Active players')).toBeOnTheScreen();
  });

  test('is fetched on reconnection after a first launch offline', async () => {
    services.server.disconnect();
    services.network.setOnline(false);
    await launchApp('/');
    serveResponses();

    await reconnect();
    services.server.disconnect();
    act(() => router.navigate('/stats'));

    expect(await screen.findByText('Active players')).toBeOnTheScreen();
  });
});

test.each([
  ['/', 'GET /games'],
  ['/economy', 'GET /catalog'],
])('an unchanged refresh re-renders no row of %s', async (path, route) => {
  const renderThumbnail = jest.spyOn(thumbnailModule, 'Thumbnail');
  await launchApp(path);
  const renderCount = renderThumbnail.mock.calls.length;
  const requestCount = countRequests(route);

  await reconnect();

  expect(countRequests(route)).toBeGreaterThan(requestCount);
  expect(renderCount).toBeGreaterThan(0);
  expect(renderThumbnail).toHaveBeenCalledTimes(renderCount);
});

test('scrubbing a chart does not re-render its screen', async () => {
  const renderScreen = jest.spyOn(screenModule, 'Screen');
  await launchApp('/games/1');
  const chart = screen.getByRole('img', { name: /^Players:/ });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 348 } } });
  // Gesture Handler applies new callbacks through the real setImmediate.
  await act(() => setImmediate());
  const renderCount = renderScreen.mock.calls.length;

  act(() => fireGestureHandler(getByGestureTestId('chart-drag'), [{ x: 0 }, { x: 0 }]));

  expect(screen.getByText('1,234')).toBeOnTheScreen();
  expect(renderCount).toBeGreaterThan(0);
  expect(renderScreen).toHaveBeenCalledTimes(renderCount);
});
