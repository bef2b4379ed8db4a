import { expect, test } from '../support/fixtures';

const AD = { name: /^Ad from/ };

test('the ad’s arrival does not change the layout', async ({ phone, page }) => {
  const adRoute = new Promise<() => Promise<void>>((resolve) => {
    void page.route('**/ads', (route) => resolve(() => route.continue()));
  });
  await page.setViewportSize({ width: 390, height: 1400 });
  await phone.launch('/economy');
  const sendAdRequest = await adRoute;
  const rowBelowAd = page.getByRole('button', { name: /Lowest ask|List price/ }).nth(8);
  const boxBeforeAd = await rowBelowAd.boundingBox();

  await sendAdRequest();

  await expect(page.getByRole('button', AD)).toHaveCount(1);
  expect(await rowBelowAd.boundingBox()).toEqual(boxBeforeAd);
});

test('buying Lobbylark Plus removes the ad from Radar', async ({ phone, page }) => {
  await phone.launch();
  await expect(page.getByRole('button', AD)).toHaveCount(1);
  await phone.openTab('Profile');
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Lobbylark Plus/ }).click();

  await page.getByRole('button', { name: 'Get Plus' }).click();
  await page.getByRole('button', { name: 'Back to Radar' }).click();

  await expect(page.getByRole('tab', { name: 'Radar', selected: true })).toBeVisible();
  await expect(page.getByRole('button', AD)).toHaveCount(0);
});
