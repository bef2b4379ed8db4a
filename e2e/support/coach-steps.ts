import { expect, type Page } from '@playwright/test';

import type { Phone } from './phone';

const QUIZ_ANSWERS = [5, 3, 2, 4, 5, 2, 4, 5];

export function getPicks(page: Page) {
  return page.getByRole('button', { name: /^Pick: / });
}

export function getRegenerateButton(page: Page) {
  return page.getByRole('button', { name: /^Regenerate/ });
}

export function getProfileChart(page: Page) {
  return page.getByRole('img', { name: /^Your scores/ });
}

export async function selectAnswer(page: Page, answer: number): Promise<void> {
  await page.getByRole('radio', { name: new RegExp(`^${answer},`) }).click();
}

/** Starts on Coach, answers every question, and waits for the picks. */
export async function completeQuiz(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Start the quiz' }).click();
  for (const answer of QUIZ_ANSWERS) {
    await selectAnswer(page, answer);
    await page.getByRole('button', { name: /^(Next|See my profile)$/ }).click();
  }
  await expect(getPicks(page)).toHaveCount(3);
}

export function seedQuizAnswers(phone: Phone): Promise<void> {
  const profile = { id: 'profile', answers: QUIZ_ANSWERS, updatedAt: new Date().toISOString() };
  return phone.seedRecords({ dna_profile: [profile] });
}

/** Regenerates until none is left, and returns the text of every pick that was shown. */
export async function exhaustRegenerations(page: Page): Promise<string[]> {
  const pickTexts = await getPicks(page).allInnerTexts();
  for (let remainingCount = 4; remainingCount >= 0; remainingCount -= 1) {
    await getRegenerateButton(page).click();
    await expect(getRegenerateButton(page)).toHaveText(`Regenerate · ${remainingCount} left`);
    pickTexts.push(...(await getPicks(page).allInnerTexts()));
  }
  return pickTexts;
}
