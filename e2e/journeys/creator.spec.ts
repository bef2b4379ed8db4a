import { readFile } from 'node:fs/promises';

import { addEarnings, openCreatorRewards } from '../support/creator-steps';
import { expect, test } from '../support/fixtures';
import { exportFile, importFile } from '../support/settings-steps';

test('a creator plans a cash-out, records it and exports the records', async ({ phone, page }) => {
  await phone.launch('/profile');
  await openCreatorRewards(page);

  await addEarnings(page, '20,000', { isAfterFees: true });
  await expect(page.getByText('66% of 30,000')).toBeVisible();
  await expect(page.getByText(/^On track for/)).toBeVisible();

  await addEarnings(page, '12 000', { isAfterFees: true });
  await page.getByRole('button', { name: 'Add to it' }).click();
  await expect(page.getByText('You reached your threshold')).toBeVisible();
  await expect(page.getByText('$172.80')).toBeVisible();

  await page.getByRole('button', { name: 'Record spending or a cash-out' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('30000');
  await page.getByRole('button', { name: 'Save record' }).click();
  await expect(page.getByText('6% of 30,000', { exact: true })).toBeVisible();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export for a spreadsheet' }).click();
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toMatch(/Earned,Sales,32000,100\r\n.*Cashed out,,-30000,100$/);
});

test('a creator moves to another phone with the export file', async ({
  phone,
  page,
  createPhone,
}) => {
  await phone.launch('/creator');
  await page.getByRole('button', { name: 'Turn on creator mode' }).click();
  await addEarnings(page, '21429');
  await expect(page.getByText('50% of 30,000')).toBeVisible();
  await phone.launch('/settings');
  const content = await exportFile(page);

  const newPhone = await createPhone();
  await newPhone.launch('/settings');
  await importFile(newPhone.page, content);
  await newPhone.page.getByRole('button', { name: 'Import', exact: true }).click();
  await expect(newPhone.page.getByText('Import finished')).toBeVisible();

  await newPhone.launch('/creator');
  await expect(newPhone.page.getByText('50% of 30,000')).toBeVisible();
});
