import { addEarnings, openCreatorRewards } from '../support/creator-steps';
import { expect, test } from '../support/fixtures';

test('Acceptance check 9: 21429 at 70% is 50% of the threshold, and 0% once deleted', async ({
  phone,
  page,
}) => {
  await phone.launch('/profile');
  await openCreatorRewards(page);

  await addEarnings(page, '21429');
  await expect(page.getByText('50% of 30,000', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Delete Sales' }).click();
  await expect(page.getByText('0% of 30,000', { exact: true })).toBeVisible();
});
