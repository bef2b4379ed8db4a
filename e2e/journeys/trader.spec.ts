import type { ItemDetail } from '@/api/generated/types.gen';

import { getAlertRows, SAMPLE_ITEMS, submitTarget, watchOpenItem } from '../support/economy-steps';
import { expect, test } from '../support/fixtures';

test('a trader studies a limited, sets a target and is warned about an inflated price', async ({
  page,
  phone,
  server,
}) => {
  const { itemId, name } = SAMPLE_ITEMS.oftenSold;
  const item = await server.request<ItemDetail>('GET', `/catalog/${itemId}`);
  const price = item.price ?? 0;
  const itemRow = page.getByRole('button', { name: new RegExp(`^${name},`) });

  await test.step('finds the item and reads its sales volume', async () => {
    await phone.launch('/economy');
    await page.getByRole('searchbox', { name: 'Search items' }).fill('aurora crown');
    await itemRow.click();
    await expect(page.getByRole('img', { name: /^Sold per day/ })).toBeVisible();
    await page.getByRole('tab', { name: '1Y' }).click();
    await expect(page.getByRole('img', { name: /^Sold per week/ })).toBeVisible();
  });

  await test.step('watches it, with a target at three times its price', async () => {
    await watchOpenItem(page);
    await submitTarget(page, 'Rises to', String(price * 3));
    await expect(page.getByRole('button', { name: /^Target price, .* or more/ })).toBeVisible();
  });

  await test.step('gets one alert, with the warning, when a seller asks that much', async () => {
    await server.setItemPrice(itemId, price * 3);
    await page.getByRole('button', { name: 'View' }).click();
    await expect(getAlertRows(page)).toHaveCount(1);
    await expect(getAlertRows(page)).toContainText('Rose to your target');
    await expect(getAlertRows(page)).toContainText('No sales came close to this price');
  });

  await test.step('opens the item from the alert, and then on Roblox', async () => {
    await getAlertRows(page).click();
    await expect(page.getByText('Price may be inflated').filter({ visible: true })).toBeVisible();
    await page.getByRole('button', { name: 'Buy on Roblox' }).click();
    expect(await page.evaluate(() => preview.services.linkOpener.openedUrls)).toEqual([
      `roblox://navigation/item_details?itemType=Asset&itemId=${itemId}`,
    ]);
  });

  await test.step('reads the watchlist and the chart offline after a restart', async () => {
    await phone.launchOffline('/watchlist');
    await expect(page.getByText(/Offline · as of/).filter({ visible: true })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Alerts', exact: true })).toBeVisible();
    await itemRow.click();
    await expect(page.getByRole('img', { name: /^Average sale/ })).toBeVisible();
  });
});
