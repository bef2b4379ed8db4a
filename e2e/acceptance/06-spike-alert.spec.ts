import { getAlertRows, SAMPLE_ITEMS, watchOpenItem } from '../support/economy-steps';
import { expect, test } from '../support/fixtures';

test('Acceptance check 6: a rise from 100 to 116 alerts once, and 120 does not alert again', async ({
  page,
  phone,
  server,
}) => {
  const { itemId } = SAMPLE_ITEMS.fixedAt100;
  const listPriceNotifications = async () =>
    (await phone.getDeliveredNotifications()).filter(({ channel }) => channel === 'alerts');
  await phone.launch(`/items/${itemId}`);
  await expect(page.getByRole('group', { name: 'List price: 100' })).toBeVisible();
  await watchOpenItem(page);

  await server.setItemPrice(itemId, 116);

  await expect(page.getByText('Jumped 16%, now 116.')).toBeVisible();
  expect(await listPriceNotifications()).toMatchObject([
    { body: 'List price went from 100 to 116.', path: `/items/${itemId}` },
  ]);
  await page.getByRole('button', { name: 'View' }).click();
  await expect(getAlertRows(page)).toHaveCount(1);

  // Waiting for this response proves that a check saw 120, and not only a list.
  const priceCheck = page.waitForResponse(
    async (response) =>
      response.url().includes('/catalog/prices') && (await response.text()).includes('"price":120'),
  );
  await server.setItemPrice(itemId, 120);
  await priceCheck;

  await page.getByRole('button', { name: 'Watchlist' }).click();
  await expect(page.getByRole('button', { name: /List price 120.*Alert at 134/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Alerts, 1 unread' })).toBeVisible();
  expect(await listPriceNotifications()).toHaveLength(1);
});
