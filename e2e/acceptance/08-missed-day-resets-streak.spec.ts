import { expect, test } from '../support/fixtures';

test('Acceptance check 8: the streak is 0 after a day without a check-in', async ({
  phone,
  page,
}) => {
  await page.clock.install({ time: new Date('2027-01-10T12:00') });
  await phone.launch('/missions');
  await page.getByRole('button', { name: 'Check in today' }).click();
  await expect(page.getByRole('heading', { name: '1-day streak' })).toBeVisible();

  await page.clock.fastForward('24:00:00');
  await expect(page.getByRole('button', { name: 'Check in today' })).toBeVisible();
  await expect(page.getByRole('heading', { name: '1-day streak' })).toBeVisible();

  await phone.openTab('Radar');
  await page.clock.fastForward('24:00:00');
  await phone.openTab('Missions');

  await expect(page.getByRole('heading', { name: '0-day streak' })).toBeVisible();
  await expect(page.getByText('Best: 1')).toBeVisible();
});
