import { expect, test } from '../support/fixtures';

const AD = { name: /^Ad from/ };

test('the ad’s arrival does not change the layout', async ({ phone, page }) => {
  const adRoute = new Promise<() => Promise<void>>((resolve) => {
    void page.route('**/ads', (route) => resolve(() => route.continue()));
  });
  await phone.launch('/economy');
  const sendAdRequest = await adRoute;
  const rows = page.getByRole('button', { name: /Robux/ });
  await expect(rows.nth(6)).toBeAttached();
  const boxBeforeAd = await rows.nth(6).boundingBox();

  await sendAdRequest();

  await expect(page.getByRole('button', AD)).toHaveCount(1);
  expect(await rows.nth(6).boundingBox()).toEqual(boxBeforeAd);
});

test('buying Lobbylark Plus removes the ad from Radar', async ({ phone, page }) => {
  await phone.launch();
  await expect(page.getByRole('button', AD)).toHaveCount(1);
  await phone.openTab('Profile');
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Lobbylark Plus/ }).click();

  await page.getByRole('button', { name: 'Get Plus' }).click();

  await expect(page.getByText('You have Plus')).toBeVisible();
  await expect(page.getByRole('button', { ...AD, includeHidden: true })).toHaveCount(0);
});
