import { addEarnings, openCreatorRewards } from '../support/creator-steps';
import { expect, test } from '../support/fixtures';
import { submitFriend, submitSession } from '../support/profile-steps';

test('Acceptance check 12: after Delete all my data and a restart, every record is gone', async ({
  phone,
  page,
}) => {
  await phone.launch('/missions');
  await page.getByRole('button', { name: 'Check in today' }).click();
  await phone.openTab('Profile');
  await page.getByRole('button', { name: 'Log Session' }).click();
  await submitSession(page, 'Tiny Orchard', '45');
  await page.getByRole('button', { name: /^Friends/ }).click();
  await submitFriend(page, 'Sam');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await openCreatorRewards(page);
  await addEarnings(page, '21429');
  await expect(page.getByText('50% of 30,000')).toBeVisible();

  await phone.launch('/settings');
  const stored = await phone.readRecords();
  for (const tableName of ['play_session', 'friend', 'earning_entry', 'mission_state']) {
    expect(stored[tableName], tableName).not.toEqual([]);
  }
  await page.getByRole('button', { name: 'Delete all my data' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await expect(page.getByText('Your data is deleted')).toBeVisible();

  await phone.launch('/profile');
  await expect(page.getByText('Log a session to start tracking')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Friends: 0' })).toBeVisible();
  expect(Object.values(await phone.readRecords()).flat()).toEqual([]);
});
