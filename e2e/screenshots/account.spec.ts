import type { Page } from '@playwright/test';

import {
  createEmail,
  deleteAllData,
  requestCode,
  signIn,
  submitBirthYear,
  submitEmail,
} from '../support/account-steps';
import { test } from '../support/fixtures';

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

async function refuseNextBackup(page: Page, code: string): Promise<void> {
  const refusal = { status: 401, json: { code, message: '' } };
  await page.route('**/backup', (route) => route.fulfill(refusal), { times: 1 });
  await pressButton(page, 'Back up now');
}

test('sign-in steps', async ({ phone, page, server }) => {
  await phone.launch('/account');
  await page.getByRole('textbox', { name: 'Birth year' }).waitFor();
  await phone.captureScreen('account-age');
  await submitBirthYear(page, 2000);
  await submitEmail(page, 'sam@example');
  await phone.captureScreen('account-email-error');
  const code = await requestCode(page, server, createEmail());
  await page.getByRole('textbox', { name: 'Code' }).fill(code.slice(0, 3));
  await phone.captureScreen('account-code');
  await page.getByRole('textbox', { name: 'Code' }).fill(code === '402817' ? '402818' : '402817');
  await page.getByText('That code isn’t right').waitFor();
  await phone.captureScreen('account-code-error');
});

test('under 13', async ({ phone, page }) => {
  await phone.launch('/account');
  await submitBirthYear(page, new Date().getFullYear() - 10);
  await phone.captureScreen('account-under-13');
});

test('backup states', async ({ phone, page, server }) => {
  await signIn(phone, server, `a.rather.long.family.address.${createEmail()}`);
  await phone.captureScreen('backup-finished');
  await phone.goOffline();
  await phone.captureScreen('backup-offline');
  await phone.hangRequests('/backup');
  await phone.goOnline();
  await phone.captureScreen('backup-running');
  await phone.failRequests('/backup');
  await phone.launch('/account');
  await page.getByRole('heading', { name: 'Couldn’t back up' }).waitFor();
  await phone.captureScreen('backup-error');
  await pressButton(page, 'Sign out');
  await phone.captureScreen('backup-sign-out');
});

test('paused, then a different account', async ({ phone, page, server }) => {
  await signIn(phone, server, createEmail());
  await refuseNextBackup(page, 'sign_in_expired');
  await phone.captureScreen('backup-paused');
  const code = await requestCode(page, server, createEmail());
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await page.getByText('Merge your progress?').waitFor();
  await phone.captureScreen('account-merge');
  await pressButton(page, 'Merge');
  await page.getByText(/^Last backup/).waitFor();
  await refuseNextBackup(page, 'account_deleted');
  await phone.captureScreen('account-deleted-elsewhere');
});

test('pending deletion', async ({ phone, page, server }) => {
  await signIn(phone, server, createEmail());
  await phone.failRequests('/auth');
  await phone.launch('/settings');
  await deleteAllData(page);
  await phone.launch('/account');
  await page.getByText('Still deleting your account').waitFor();
  await phone.captureScreen('account-deleting');
});

test('Lobbylark Plus', async ({ phone, page }) => {
  await phone.launch('/plus');
  await page.getByRole('button', { name: 'Get Plus' }).waitFor();
  await phone.captureScreen('plus-offers');
  await pressButton(page, 'Restore purchase');
  await phone.captureScreen('plus-nothing-to-restore');
  for (const outcome of ['cancelled', 'failed', 'granted'] as const) {
    await page.evaluate((value) => (preview.services.billing.outcome = value), outcome);
    await pressButton(page, 'Get Plus');
    await phone.captureScreen(`plus-${outcome}`);
  }
});

test('ads', async ({ phone, page }) => {
  await phone.launch('/economy');
  await page.getByRole('button', { name: /^Ad from/ }).scrollIntoViewIfNeeded();
  await phone.captureScreen('ad-card');
  await phone.launch('/settings');
  await page.getByRole('switch', { name: 'Ads that fit my games' }).click();
  await phone.captureScreen('ad-consent-age');
});
