import { expect, type Page } from '@playwright/test';

/** Items of the dev server's sample data. */
export const SAMPLE_ITEMS = {
  fixedAt100: { itemId: '88000000001', name: 'Starlight Visor' },
  oftenSold: { itemId: '88000000002', name: 'Aurora Crown' },
  inflated: { itemId: '88000000005', name: 'Phantom Top Hat' },
  inStock: { itemId: '88000000007', name: 'Comet Backpack' },
  neverSold: { itemId: '88000000013', name: "Founder's Spectacles" },
};

export async function watchOpenItem(page: Page): Promise<void> {
  const watchSwitch = page.getByRole('switch', { name: 'Watch value' });
  await watchSwitch.click();
  await expect(watchSwitch).toBeChecked();
}

export async function submitTarget(
  page: Page,
  direction: 'Drops to' | 'Rises to',
  price: string,
): Promise<void> {
  await page.getByRole('button', { name: /^Target price/ }).click();
  await page.getByRole('radio', { name: direction }).click();
  await page.getByRole('textbox', { name: 'Price' }).fill(price);
  await page.getByRole('button', { name: 'Save' }).click();
}

export function getAlertRows(page: Page) {
  return page.getByRole('button', { name: /went from/ });
}
