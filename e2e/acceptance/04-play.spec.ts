import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { SAMPLE_GAME } from '../support/games-steps';

async function tapPlay(page: Page, handledSchemes: string[]): Promise<void> {
  await page.evaluate((schemes) => {
    preview.services.linkOpener.handledSchemes = schemes;
  }, handledSchemes);
  await page.getByRole('button', { name: 'Play on Roblox' }).click();
}

function getOpenedUrls(page: Page): Promise<string[]> {
  return page.evaluate(() => preview.services.linkOpener.openedUrls);
}

test.beforeEach(({ phone }) => phone.launch(SAMPLE_GAME.path));

test('Acceptance check 4: Play opens the Roblox app', async ({ page }) => {
  await tapPlay(page, ['roblox', 'https']);

  await expect
    .poll(() => getOpenedUrls(page))
    .toEqual([`roblox://experiences/start?placeId=${SAMPLE_GAME.placeId}`]);
});

test('Acceptance check 4: Play opens the web page when the app is missing', async ({ page }) => {
  await tapPlay(page, ['https']);

  await expect
    .poll(() => getOpenedUrls(page))
    .toEqual([`https://www.roblox.com/games/${SAMPLE_GAME.placeId}`]);
});
