import { expect, test } from '../support/fixtures';
import { submitSession } from '../support/profile-steps';

test('Acceptance check 5: a 45-minute session shows 45 min and 1 game played', async ({
  page,
  phone,
}) => {
  await phone.launch();
  await phone.openTab('Profile');
  await expect(page.getByText('Log a session to start tracking')).toBeVisible();

  await page.getByRole('button', { name: 'Log Session' }).click();
  await submitSession(page, 'Skyforge Factory', '45');

  await expect(page.getByRole('group', { name: 'Playtime: 45 min' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Games played: 1', exact: true })).toBeVisible();
});
