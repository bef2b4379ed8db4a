import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ phone, page }) => {
  await phone.configure({ isPanelHidden: false });
  await phone.launch();
  await page.getByRole('button', { name: 'Dev panel' }).click();
});

test('the dev panel makes the server fail', async ({ page, server }) => {
  await page.getByRole('radio', { name: 'failing' }).click();

  await expect.poll(async () => (await fetch(`${server.url}/games`)).status).toBe(503);
});

test('the dev panel sets an item’s price', async ({ page, server }) => {
  await page.getByRole('button', { name: 'Set price and refresh' }).click();

  await expect
    .poll(() => server.request('GET', '/catalog/88000000001'))
    .toMatchObject({ price: 116 });
});
