import { completeQuiz, getPicks, getRegenerateButton } from '../support/coach-steps';
import { expect, test } from '../support/fixtures';

test('Acceptance check 11: offline, Coach shows saved picks with an "as of" tag and no Regenerate', async ({
  phone,
  page,
}) => {
  await phone.launch('/coach');
  await completeQuiz(page);
  const savedPicks = await getPicks(page).allTextContents();

  await phone.launchOffline('/coach');

  await expect(getPicks(page)).toHaveText(savedPicks);
  await expect(page.getByText(/^Offline · as of /)).toBeVisible();
  await expect(getRegenerateButton(page)).toBeDisabled();
});
