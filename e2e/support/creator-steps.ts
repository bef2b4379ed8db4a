import type { Page } from '@playwright/test';

/** Turns on creator mode on Profile, which must be open, and opens Creator Rewards. */
export async function openCreatorRewards(page: Page): Promise<void> {
  await page.getByRole('switch', { name: 'Creator mode' }).click();
  await page.getByRole('button', { name: 'Creator Rewards' }).click();
}

/** Adds this month's sales from Creator Rewards, which must be open. */
export async function addEarnings(
  page: Page,
  amount: string,
  { isAfterFees = false } = {},
): Promise<void> {
  await page.getByRole('button', { name: 'Add earnings' }).click();
  await page.getByRole('textbox', { name: 'Robux earned' }).fill(amount);
  if (isAfterFees) await page.getByRole('switch', { name: 'Already after fees' }).click();
  await page.getByRole('button', { name: 'Save earnings' }).click();
}
