import { expect, test } from '../support/fixtures';
import { getMetricCard, getMetricCards } from '../support/stats-steps';

const PLAYERS_PATH = '/metrics/active_player_count';

test('Live Stats with data', async ({ phone, page }) => {
  await phone.launch('/stats');
  await expect(getMetricCards(page)).toHaveCount(12);
  await phone.captureScreen('stats');

  await page.mouse.move(100, 400);
  await page.mouse.wheel(0, 2000);
  await phone.captureScreen('stats-scrolled');

  await phone.launchOffline('/stats');
  await phone.captureScreen('stats-offline');

  await getMetricCard(page, 'Like ratio').click();
  await expect(page.getByText('Recent trend')).toBeVisible();
  await phone.captureScreen('metric-offline');
});

test('Metric Detail of each measurement type', async ({ phone, page }) => {
  await phone.launch('/stats');
  const labelsByName = {
    'metric-measured': 'Active players',
    'metric-estimate': 'Trading volume',
    'metric-published': 'Creator payouts',
    'metric-rate': 'Cash-out rate',
    'metric-top-games': 'Top games by CCU',
  };
  for (const [name, label] of Object.entries(labelsByName)) {
    await getMetricCard(page, label).click();
    await expect(page.getByRole('heading', { name: 'How we get it' })).toBeVisible();
    await phone.captureScreen(name);
    await page.getByRole('button', { name: 'Back' }).click();
  }
});

test('Metric Detail with related figures, then with a failed refresh', async ({ phone, page }) => {
  await phone.launch(PLAYERS_PATH);
  await page.getByRole('tab', { name: '30D' }).click();
  await page.getByText('Daily users').scrollIntoViewIfNeeded();
  await phone.captureScreen('metric-related');

  await phone.readRecords();
  await phone.failRequests('/metrics');
  await phone.launch(PLAYERS_PATH);
  await expect(page.getByText(/as of/i).filter({ visible: true })).toBeVisible();
  await phone.captureScreen('metric-stale');
});

test('loading', async ({ phone, page }) => {
  await phone.hangRequests('/metrics');
  await phone.launch('/stats');
  await expect(page.getByRole('progressbar', { name: 'Loading stats' })).toBeVisible();
  await phone.captureScreen('stats-loading');

  await phone.launch(PLAYERS_PATH);
  await expect(page.getByRole('progressbar', { name: 'Loading the chart' })).toBeVisible();
  await phone.captureScreen('metric-loading');
});

test('server error without a cache', async ({ phone, page }) => {
  await phone.failRequests('/metrics');
  await phone.launch('/stats');
  await expect(page.getByText('Couldn’t load this')).toBeVisible();
  await phone.captureScreen('stats-error');

  await phone.launch(PLAYERS_PATH);
  await expect(page.getByText('Couldn’t load this')).toBeVisible();
  await phone.captureScreen('metric-error');
});

test('a server with one sample', async ({ phone, page, startServer }) => {
  test.slow();
  const server = await startServer('--no-history', '--game-count', '60', '--item-count', '60');
  await phone.configure({ apiUrl: server.url });
  await phone.launch('/stats');
  await expect(getMetricCards(page)).toHaveCount(12);
  await phone.captureScreen('stats-one-sample');

  await getMetricCard(page, 'Average session').click();
  await expect(page.getByRole('heading', { name: 'How we get it' })).toBeVisible();
  await phone.captureScreen('metric-collecting');
});
