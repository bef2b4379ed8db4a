import { test } from '../support/fixtures';
import { buildExportWithFriend, importFile } from '../support/settings-steps';

test('settings', async ({ phone, page }) => {
  await phone.launch('/settings');
  await page.getByRole('switch', { name: 'Price alerts' }).waitFor();
  await phone.captureScreen('settings');

  await page.getByRole('button', { name: 'Cash-out threshold' }).click();
  await page.getByRole('textbox', { name: 'Threshold' }).fill('21.429');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await phone.captureScreen('settings-threshold-error');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await importFile(page, await buildExportWithFriend(page, 'Sam'));
  await phone.captureScreen('settings-import-preview');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await importFile(page, '{"scores": []}');
  await phone.captureScreen('settings-import-error');
  await page.getByRole('button', { name: 'OK' }).click();
  await phone.captureScreen('settings-data');

  await page.getByRole('button', { name: 'Delete all my data' }).click();
  await phone.captureScreen('settings-delete');
});

test('settings with notifications denied', async ({ phone, page }) => {
  await phone.configure({ pushPermission: 'denied' });
  await phone.launch('/settings');
  await page.getByRole('button', { name: 'Open system settings' }).waitFor();
  await phone.captureScreen('settings-denied');
});

test('about', async ({ phone, page }) => {
  await phone.launch('/about');
  await page.getByText('An independent fan app').waitFor();
  await phone.captureScreen('about');
});

test('not found', async ({ phone, page }) => {
  await phone.launch('/unknown');
  await page.getByRole('button', { name: 'Go to Radar' }).waitFor();
  await phone.captureScreen('not-found');
});
