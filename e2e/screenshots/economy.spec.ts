import { getAlertRows, SAMPLE_ITEMS, submitTarget, watchOpenItem } from '../support/economy-steps';
import { expect, test } from '../support/fixtures';

const { fixedAt100, oftenSold, inflated, inStock, neverSold } = SAMPLE_ITEMS;

test('Economy', async ({ page, phone }) => {
  await phone.launch('/economy');
  await expect(page.getByText(oftenSold.name)).toBeVisible();
  await phone.captureScreen('economy');
  await page.getByRole('tab', { name: 'User-made' }).click();
  await phone.captureScreen('economy-user-made');
  await page.getByRole('tab', { name: 'Movers' }).click();
  await phone.captureScreen('economy-movers');
  await page.getByRole('searchbox').fill(fixedAt100.name);
  await phone.captureScreen('economy-no-match');

  await phone.launchOffline('/economy');
  await expect(page.getByText(/Offline · as of/).filter({ visible: true })).toBeVisible();
  await phone.captureScreen('economy-offline');
  await page.getByText(oftenSold.name).click();
  await expect(page.getByRole('img', { name: /^Daily price/ })).toBeVisible();
  await page.getByText('Rarity').scrollIntoViewIfNeeded();
  await phone.captureScreen('item-offline');
});

for (const [name, path] of [
  ['economy', '/economy'],
  ['item', `/items/${oftenSold.itemId}`],
] as const) {
  test(`${name} without data`, async ({ page, phone }) => {
    await phone.hangRequests('/catalog');
    await phone.launch(path);
    await expect(page.getByRole('progressbar', { name: /Loading item/ })).toBeVisible();
    await phone.captureScreen(`${name}-loading`);

    await phone.failRequests('/catalog');
    await phone.launch(path);
    await expect(page.getByText('Couldn’t load this')).toBeVisible();
    await phone.captureScreen(`${name}-error`);
  });
}

test('Item Detail', async ({ page, phone }) => {
  const items = { item: oftenSold, 'item-inflated': inflated, 'item-never-sold': neverSold };
  for (const [name, { itemId }] of Object.entries(items)) {
    await phone.launch(`/items/${itemId}`);
    await expect(page.getByRole('tab', { name: '30D' })).toBeVisible();
    await phone.captureScreen(name);
  }

  await phone.launch(`/items/${oftenSold.itemId}`);
  for (const range of ['1D', '1Y']) {
    await page.getByRole('tab', { name: range }).click();
    await page.getByText('Rarity').scrollIntoViewIfNeeded();
    await phone.captureScreen(`item-${range.toLowerCase()}`);
  }

  await phone.launch(`/items/${inStock.itemId}`);
  await watchOpenItem(page);
  await page.getByRole('progressbar', { name: 'Copies left' }).scrollIntoViewIfNeeded();
  await phone.captureScreen('item-watched');
  await submitTarget(page, 'Rises to', '1');
  await expect(page.getByText(/It’s already there/)).toBeVisible();
  await phone.captureScreen('item-target-error');
});

test('Watchlist and Alerts', async ({ page, phone, server }) => {
  await phone.configure({ pushPermission: 'denied' });
  await phone.launch('/alerts');
  await expect(page.getByText('No alerts yet')).toBeVisible();
  await phone.captureScreen('alerts-empty');
  await page.getByRole('button', { name: 'Watchlist' }).click();
  await phone.captureScreen('watchlist-empty');

  for (const { itemId } of [inflated, oftenSold, fixedAt100]) {
    await phone.launch(`/items/${itemId}`);
    await watchOpenItem(page);
  }
  await submitTarget(page, 'Drops to', '80');
  await expect(page.getByText('80 or less')).toBeVisible();
  await server.setItemPrice(fixedAt100.itemId, 75);
  await expect(page.getByText(/One alert a day/)).toBeVisible();
  await phone.captureScreen('item-alerted');
  await page.getByRole('button', { name: 'View' }).click();
  await page.getByRole('button', { name: 'Mark all as read' }).click();
  await server.setItemPrice(inflated.itemId, 45_000);
  await expect(getAlertRows(page)).toHaveCount(2);
  // A restart removes the alert's toast, which would cover the rows.
  await phone.launch('/alerts');
  await expect(getAlertRows(page)).toHaveCount(2);
  await phone.captureScreen('alerts');
  await page.getByRole('button', { name: 'Watchlist' }).click();
  await phone.captureScreen('watchlist');

  await phone.launchOffline('/watchlist');
  await expect(page.getByText(/Offline · as of/).filter({ visible: true })).toBeVisible();
  await phone.captureScreen('watchlist-offline');
});
