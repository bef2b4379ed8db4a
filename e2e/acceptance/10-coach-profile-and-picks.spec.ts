import { completeQuiz, getPicks, getProfileChart } from '../support/coach-steps';
import { expect, test } from '../support/fixtures';

test('Acceptance check 10: after the quiz, Coach shows 4 scores and 3 picks with reasons', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await phone.openTab('Coach');

  await completeQuiz(page);

  for (const score of ['Grinding 50', 'Trading 19', 'Social 25', 'Creative 44']) {
    await expect(getProfileChart(page)).toContainText(score);
  }
  await expect(getPicks(page)).toHaveText(Array<RegExp>(3).fill(/ this [^.]+\. [^.]+\./));
});
