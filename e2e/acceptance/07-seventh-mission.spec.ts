import type { Page } from '@playwright/test';

import { completeQuiz } from '../support/coach-steps';
import { expect, test } from '../support/fixtures';
import { SAMPLE_GAME } from '../support/games-steps';
import { getDoneMark, getTaskCard, startClockAtNoon } from '../support/missions-steps';
import { submitSession } from '../support/profile-steps';

function startMission(page: Page, title: string): Promise<void> {
  return getTaskCard(page, title).getByRole('button').click();
}

function goBack(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Back', exact: true }).click();
}

async function openRankedGames(page: Page, ranks: number[]): Promise<void> {
  for (const rank of ranks) {
    await page.getByRole('button', { name: `Rank ${rank}: ` }).click();
    await expect(page.getByRole('button', { name: 'Play on Roblox' })).toBeVisible();
    await goBack(page);
  }
}

test('Acceptance check 7: the seventh mission doubles the day to 140 coins', async ({
  phone,
  page,
}) => {
  await startClockAtNoon(page);
  await phone.launch('/missions');

  await test.step('check in', async () => {
    await page.getByRole('button', { name: 'Check in today' }).click();
    await expect(getDoneMark(page, 'Daily check-in')).toBeVisible();
  });

  await test.step('scout', async () => {
    await startMission(page, 'Scout 3 games');
    await openRankedGames(page, [1, 2, 3]);
    await phone.openTab('Missions');
    await expect(getDoneMark(page, 'Scout 3 games')).toBeVisible();
  });

  await test.step('coach', async () => {
    await startMission(page, 'Ask your coach');
    await completeQuiz(page);
    await phone.openTab('Missions');
    await expect(getDoneMark(page, 'Ask your coach')).toBeVisible();
  });

  await test.step('log', async () => {
    await startMission(page, 'Log a session');
    await submitSession(page, SAMPLE_GAME.name, '20');
    await expect(getDoneMark(page, 'Log a session')).toBeVisible();
  });

  await test.step('invite', async () => {
    await startMission(page, 'Invite a friend');
    await page.getByRole('button', { name: 'Copy' }).click();
    await expect(page.getByText('Code copied')).toBeVisible();
    await goBack(page);
    await expect(getDoneMark(page, 'Invite a friend')).toBeVisible();
  });

  await test.step('offer', async () => {
    await startMission(page, 'Finish an offer');
    // One of these two is listed on every weekday, and six games finish either.
    await page.getByRole('button', { name: /^Go: (Deep scout|Weekend tour)$/ }).click();
    await openRankedGames(page, [4, 5, 6]);
    await phone.openTab('Missions');
    await expect(getDoneMark(page, 'Finish an offer')).toBeVisible();
  });

  const banner = page.getByRole('group', { name: 'Daily bonus' });
  await expect(banner).toContainText('6/7');
  await expect(page.getByRole('img', { name: '60 coins' })).toBeVisible();

  await test.step('share', async () => {
    await startMission(page, 'Share a find');
    await page.getByRole('button', { name: 'Share', exact: true }).click();
    await goBack(page);
  });

  await expect(page.getByRole('img', { name: '140 coins' })).toBeVisible();
  await expect(banner).toContainText('×2');
  await expect(banner).toContainText('Doubled! You got 140 coins today');
});
