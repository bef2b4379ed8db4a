import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import {
  buildActivity,
  getDoneMark,
  getPastDate,
  getTaskCard,
  startClockAtNoon,
} from '../support/missions-steps';

function readCode(page: Page): Promise<string> {
  return page.getByRole('img', { name: /^Your code/ }).innerText();
}

async function submitCode(page: Page, code: string): Promise<void> {
  await page.getByLabel('Your friend’s code').fill(code);
  await page.getByRole('button', { name: 'Use code' }).click();
}

test('a friend enters a code, and the inviter sees the referral', async ({
  phone,
  page,
  createPhone,
}) => {
  await phone.launch('/invite');
  const code = await readCode(page);
  const friendPhone = await createPhone();
  await friendPhone.launch('/invite');

  await submitCode(friendPhone.page, ` ${code.toLowerCase()} `);
  await expect(friendPhone.page.getByText('Code accepted')).toBeVisible();
  await phone.launch('/invite');

  await expect(page.getByText('1 friend joined')).toBeVisible();
  await expect(page.getByText('Plus One')).toBeVisible();
});

test('the user’s own code is refused with its reason', async ({ phone, page }) => {
  await phone.launch('/invite');

  await submitCode(page, await readCode(page));

  await expect(page.getByText('That’s your own code')).toBeVisible();
});

test('an offer finished offline survives a restart and is confirmed later', async ({
  phone,
  page,
}) => {
  await startClockAtNoon(page);
  await phone.launchOffline('/missions');
  const today = await getPastDate(page, 0);
  await phone.seedRecords({ activity: buildActivity(today, 'metric_opened', 3) });
  await expect(getTaskCard(page, 'Finish an offer')).toContainText('Pending');

  await phone.launchOffline('/missions');
  await expect(getTaskCard(page, 'Finish an offer')).toContainText('Pending');
  await phone.goOnline();

  await expect(getDoneMark(page, 'Finish an offer')).toBeVisible();
});

for (const [offerName, screenTitle] of [
  [/^Go: (Stat check|Number cruncher)$/, 'Live Stats'],
  [/^Go: (Window shopper|Price detective)$/, 'Economy'],
] as const) {
  test(`an offer leads straight to ${screenTitle}`, async ({ phone, page }) => {
    await phone.launch('/missions');
    await getTaskCard(page, 'Finish an offer').getByRole('button').click();

    await page.getByRole('button', { name: offerName }).click();

    await expect(page.getByRole('heading', { name: screenTitle })).toBeVisible();
  });
}
