import {
  exhaustRegenerations,
  getPicks,
  getRegenerateButton,
  seedQuizAnswers,
} from '../support/coach-steps';
import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ phone, page }) => {
  await phone.launch('/coach');
  await seedQuizAnswers(phone);
  await expect(getPicks(page)).toHaveCount(3);
});

test('five regenerations show new games, then Regenerate stops with a reason', async ({ page }) => {
  const pickTexts = await exhaustRegenerations(page);

  expect(new Set(pickTexts.map((text) => text.split('\n')[0])).size).toBe(18);
  await expect(page.getByText('No regenerations left today')).toBeVisible();
  await expect(getRegenerateButton(page)).toBeDisabled();
});

test('a regeneration whose response is lost is counted once', async ({ phone, page }) => {
  await page.route(
    '**/coach/picks',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await getRegenerateButton(page).click();
  await expect(page.getByText('Couldn’t get new picks')).toBeVisible();

  await phone.launch('/coach');
  await getRegenerateButton(page).click();

  await expect(getRegenerateButton(page)).toHaveText('Regenerate · 4 left');
});
