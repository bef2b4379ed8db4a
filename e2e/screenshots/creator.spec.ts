import { format } from 'date-fns/format';
import { subMonths } from 'date-fns/subMonths';

import { addEarnings } from '../support/creator-steps';
import { test } from '../support/fixtures';

const EARLIER_AMOUNTS = [3400, 2700, 2350, 1900, 1250, 1400, 1050, 520, 610, 380, 150];

test('creator rewards', async ({ phone, page }) => {
  await phone.launch('/creator');
  await page.getByText('Creator mode is off').waitFor();
  await phone.captureScreen('creator-off');
  await page.getByRole('button', { name: 'Turn on creator mode' }).click();
  await page.getByText('Add your first earnings').waitFor();
  await phone.captureScreen('creator-empty');

  await addEarnings(page, '4,010');
  await phone.seedRecords({
    earning_entry: EARLIER_AMOUNTS.map((amount, index) => ({
      id: `entry-${index}`,
      month: format(subMonths(new Date(), index + 1), 'yyyy-MM'),
      source: index % 3 === 0 ? 'engagement' : 'sales',
      amount,
      isAfterFees: false,
    })),
    balance_change: [
      { id: 'spent', kind: 'spent', amount: -400, date: format(new Date(), 'yyyy-MM-dd') },
    ],
    checklist_tick: [{ id: 'minimum_age' }, { id: 'verified_email' }],
  });
  await page.getByText('2 of 6').waitFor();
  await phone.launch('/creator');
  await page.getByText('Last 12 months').waitFor();
  await phone.captureScreen('creator');
  await page.getByText('What it’s worth').scrollIntoViewIfNeeded();
  await phone.captureScreen('creator-steps');
  await page.getByRole('button', { name: 'Edit balance' }).click();
  await phone.captureScreen('creator-balance');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'See all' }).click();
  await phone.captureScreen('creator-records');

  await addEarnings(page, '1.5');
  await phone.captureScreen('earnings-error');
  await page.getByRole('button', { name: /^Month:/ }).click();
  await page.getByRole('button', { name: 'Previous year' }).click();
  await phone.captureScreen('earnings-month');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('textbox', { name: 'Robux earned' }).fill('500');
  await page.getByRole('button', { name: 'Save earnings' }).click();
  await phone.captureScreen('earnings-duplicate');

  await phone.launch('/creator/withdrawal');
  await page.getByRole('button', { name: 'Save record' }).click();
  await phone.captureScreen('withdrawal-error');
});
