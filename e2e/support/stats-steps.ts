import type { Locator, Page } from '@playwright/test';

/** Each card's accessible name ends with its measurement type and an optional caption. */
export function getMetricCards(page: Page): Locator {
  return page.getByRole('button', { name: /: .+\. (Measured|Estimate|Published)/ });
}

export function getMetricCard(page: Page, label: string): Locator {
  return getMetricCards(page).filter({ hasText: label });
}
