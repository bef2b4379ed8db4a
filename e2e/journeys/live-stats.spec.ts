import type { MetricList } from '@/api/generated/types.gen';

import { expect, test } from '../support/fixtures';
import { getMetricCard, getMetricCards } from '../support/stats-steps';

test('a top game opens Game Detail', async ({ phone, page, server }) => {
  const { topGames } = await server.request<MetricList>('GET', '/metrics');
  const gameName = topGames[0]?.name ?? '';
  await phone.launch('/stats');

  await page.getByRole('button', { name: gameName }).click();

  await expect(page.getByRole('heading', { name: gameName })).toBeVisible();
});

test('an opened metric is still readable after an offline restart', async ({ phone, page }) => {
  await phone.launch('/stats');
  await getMetricCard(page, 'Active players').click();
  await expect(page.getByRole('heading', { name: 'Players by genre' })).toBeVisible();
  // Local writes are queued, so the response is in the cache once this later read returns.
  await phone.readRecords();

  await phone.launchOffline('/metrics/active_player_count');

  await expect(page.getByRole('heading', { name: 'Players by genre' })).toBeVisible();
  await expect(page.getByText(/as of/i).filter({ visible: true })).toBeVisible();
});

test('a new server’s first refresh fills the cards live, without an invented trend', async ({
  phone,
  page,
  startServer,
}) => {
  test.slow();
  const server = await startServer(
    '--empty',
    '--no-history',
    '--game-count',
    '60',
    '--item-count',
    '60',
  );
  await phone.configure({ apiUrl: server.url });
  await phone.launch('/stats');
  await expect(page.getByText('Collecting data')).toHaveCount(12);
  await expect(page.getByText('Live', { exact: true })).toBeVisible();

  await server.request('POST', '/dev/refresh');

  await expect(getMetricCard(page, 'Active players')).toContainText('No trend yet');
  await expect(getMetricCard(page, 'Average session')).toContainText('Collecting data');
  await expect(getMetricCards(page)).toHaveCount(12);
});
