import { expect, test } from '../support/fixtures';
import { getMetricCards } from '../support/stats-steps';

test('Acceptance check 3: Live Stats shows 12 cards, each with a value, a change and a sparkline', async ({
  phone,
  page,
}) => {
  await phone.launch();

  await phone.openTab('Stats');

  const cards = getMetricCards(page);
  await expect(cards).toHaveCount(12);
  for (const card of await cards.all()) {
    await expect(card.getByText(/^\$?[\d.]+([KMBT%]| min)?$/).first()).toBeVisible();
    await expect(card.getByText(/^([+-][\d.]+|0\.0)%$/)).toBeVisible();
    await expect(card.getByRole('img', { name: /: (from|steady at) / })).toBeVisible();
  }
});
