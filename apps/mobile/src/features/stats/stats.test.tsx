import { focusManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { screen as routerScreen } from 'expo-router/testing-library';

import {
  buildDailyHistory,
  buildMetric,
  buildMetricDetail,
  buildMetricList,
  buildSpark,
} from '@test/factories/stats';
import { renderApp } from '@test/render';
import { createTestServices, type TestServices } from '@test/services';

import { activityTable } from '@/db/schema/activity';

const DETAIL_ROUTE = 'GET /metrics/active_player_count';
const DETAIL_PATH = '/metrics/active_player_count';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  services.server.respond('GET /metrics', buildMetricList());
  services.server.respond(DETAIL_ROUTE, buildMetricDetail());
});

async function openStats() {
  await renderApp('/stats', services);
  return screen.findByRole('button', { name: /^Active players/ });
}

async function sendEvent(event: string, data = '{}') {
  await act(() => services.eventStream.connections.at(-1)?.sendEvent({ event, data }));
}

function changePlayerCount(value: number) {
  services.server.respond('GET /metrics', buildMetricList({ metrics: [buildMetric({ value })] }));
}

describe('Live Stats', () => {
  test('a card names its value, change and measurement type', async () => {
    expect(await openStats()).toHaveAccessibleName(
      'Active players: 7.42M, +3.2% vs 24 hours ago. Measured',
    );
  });

  test('a card without history shows no number', async () => {
    const metric = buildMetric({ value: null, changePct: null, spark: buildSpark() });
    services.server.respond('GET /metrics', buildMetricList({ metrics: [metric] }));

    expect(await openStats()).toHaveTextContent('Active playersCollecting dataMeasured');
  });

  test('a top game opens Game Detail', async () => {
    const list = buildMetricList({
      metrics: [buildMetric({ key: 'top_games_ccu', label: 'Top games by CCU' })],
      topGames: [{ universeId: '7', name: 'Pet Town', genre: 'Simulator', playing: 900 }],
    });
    services.server.respond('GET /metrics', list);
    await renderApp('/stats', services);

    await userEvent.press(await screen.findByRole('button', { name: 'Pet Town, 900 playing' }));

    expect(routerScreen).toHavePathname('/games/7');
  });

  test('the header opens Economy', async () => {
    await openStats();

    await userEvent.press(screen.getByRole('button', { name: 'Economy' }));

    expect(routerScreen).toHavePathname('/economy');
  });

  test('an unreadable response keeps the cards, under a retry banner', async () => {
    await openStats();
    services.server.respond('GET /metrics', '<html>Log in to this Wi-Fi</html>');

    await sendEvent('refresh', '{"changedTopics":["metrics"]}');

    expect(await screen.findByRole('button', { name: /retry|try again/i })).toBeOnTheScreen();
    expect(screen.getByText('7.42M')).toBeOnTheScreen();
  });
});

describe('Metric Detail', () => {
  test('opening a metric records an activity', async () => {
    await userEvent.press(await openStats());

    await waitFor(async () => {
      const rows = await services.database.read((orm) => orm.select().from(activityTable));
      expect(rows).toMatchObject([{ kind: 'metric_opened', subjectId: 'active_player_count' }]);
    });
  });

  test('30D extends the chart', async () => {
    const history = buildDailyHistory([100, ...Array<number>(7).fill(200)]);
    services.server.respond(DETAIL_ROUTE, buildMetricDetail({ history, historyStep: 'day' }));
    await renderApp(DETAIL_PATH, services);
    await screen.findByRole('img', { name: /steady at 200/ });

    await userEvent.press(screen.getByRole('tab', { name: '30D' }));

    expect(screen.getByRole('img', { name: /from 100 to 200/ })).toBeOnTheScreen();
  });

  test('the card’s value and sparkline stay when the detail fails to load', async () => {
    services.server.timeOut(DETAIL_ROUTE);

    await userEvent.press(await openStats());

    expect(await screen.findByText('Recent trend')).toBeOnTheScreen();
    expect(screen.getByRole('group', { name: 'Latest: 7.42M' })).toBeOnTheScreen();
  });

  test('an unknown key shows Not found', async () => {
    services.server.refuse('GET /metrics/unknown', 404, 'not_found');

    await renderApp('/metrics/unknown', services);

    expect(await screen.findByText('We don’t have that stat.')).toBeOnTheScreen();
  });
});

describe('live updates', () => {
  afterEach(async () => {
    await act(() => focusManager.setFocused(undefined));
  });

  test('a refresh event refetches only the changed topic', async () => {
    await openStats();
    changePlayerCount(900);
    services.server.requests.length = 0;

    await sendEvent('refresh', '{"changedTopics":["metrics"]}');

    expect(await screen.findByText('900')).toBeOnTheScreen();
    expect(services.server.requests.map(({ route }) => route)).toEqual(['GET /metrics']);
  });

  test('the stream closes in the background', async () => {
    await openStats();

    await act(() => focusManager.setFocused(false));

    expect(services.eventStream.connections.map(({ signal }) => signal.aborted)).toEqual([true]);
  });

  test('a reconnection refetches what it may have missed', async () => {
    await openStats();
    await act(() => focusManager.setFocused(false));
    await act(() => focusManager.setFocused(true));
    changePlayerCount(900);

    await sendEvent('ready');

    expect(await screen.findByText('900')).toBeOnTheScreen();
  });
});
