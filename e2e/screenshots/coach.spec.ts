import { buildAlert } from '@test/factories/items';
import { buildSessions } from '@test/factories/sessions';
import type { Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';

import { addLocalDays } from '@/lib/dates';
import { getPreviousWeek, getUpcomingWeek } from '@/features/reports/report-schedule';

import {
  exhaustRegenerations,
  getPicks,
  getRegenerateButton,
  seedQuizAnswers,
  selectAnswer,
} from '../support/coach-steps';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';

const FACTORY = {
  universeId: '7100000001',
  gameName: 'Skyforge Factory',
  genre: 'Tycoon',
} as const;
const VOYAGE = {
  universeId: '7100000004',
  gameName: 'Lost Tide Voyage',
  genre: 'Adventure',
} as const;
const UNLISTED = {
  universeId: null,
  gameName: '🏝️ My Cousin’s Very Long Island Obby 🌋🦜 [BETA]',
  genre: 'Other',
} as const;

function getReportCards(page: Page) {
  return page.getByRole('button', { name: /^Report for/ });
}

/** Seeds the earlier week first, since each launch builds only the latest due report. */
async function seedTwoWeeks(phone: Phone): Promise<void> {
  const week = getPreviousWeek(getUpcomingWeek(new Date()));
  const sessions = buildSessions([
    { ...FACTORY, minutes: 95, date: addLocalDays(week, -5) },
    { ...VOYAGE, minutes: 140, date: addLocalDays(week, -2) },
    { ...FACTORY, minutes: 45, date: week },
    { ...VOYAGE, minutes: 30, date: addLocalDays(week, 2) },
    { ...UNLISTED, minutes: 50, date: addLocalDays(week, 3) },
    { ...FACTORY, minutes: 110, date: addLocalDays(week, 5) },
    { ...VOYAGE, minutes: 70, date: addLocalDays(week, 6) },
  ]);
  const checkIns = [0, 1, 2, 5, 6].map((dayIndex) => {
    const date = addLocalDays(week, dayIndex);
    return { id: `${date}:checkin`, date, missionId: 'checkin', done: true, coins: 10 };
  });
  await phone.seedRecords({ play_session: sessions.slice(0, 2) });
  await phone.launch('/reports');
  await expect(getReportCards(phone.page)).toHaveCount(1);
  await phone.seedRecords({ play_session: sessions, mission_state: checkIns });
  await phone.launch('/reports');
  await expect(getReportCards(phone.page)).toHaveCount(2);
}

function scrollToHeading(page: Page, name: string): Promise<void> {
  return page.getByRole('heading', { name }).evaluate((heading) => {
    // Clears the status bar.
    heading.style.scrollMarginTop = '64px';
    heading.scrollIntoView();
  });
}

test('quiz', async ({ phone, page }) => {
  await phone.launch('/coach');
  await expect(page.getByText('Log sessions for a report')).toBeVisible();
  await phone.captureScreen('coach-empty');

  await page.getByRole('button', { name: 'Start the quiz' }).click();
  await phone.captureScreen('quiz-unanswered');

  await selectAnswer(page, 5);
  await page.getByRole('button', { name: 'Next' }).click();
  await selectAnswer(page, 4);
  await phone.captureScreen('quiz');

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await phone.captureScreen('quiz-leave');
});

test('coach without picks', async ({ phone, page }) => {
  await phone.hangRequests('/coach');
  await phone.launch('/coach');
  await seedQuizAnswers(phone);
  await phone.launch('/coach');
  await expect(page.getByRole('progressbar', { name: 'Loading today’s picks' })).toBeVisible();
  await scrollToHeading(page, 'Today’s Picks');
  await phone.captureScreen('coach-loading');

  await phone.failRequests('/coach');
  await phone.launch('/coach');
  await page.getByRole('button', { name: 'Retry' }).scrollIntoViewIfNeeded();
  await scrollToHeading(page, 'Today’s Picks');
  await phone.captureScreen('coach-error');

  await phone.goOffline();
  await phone.captureScreen('coach-offline-empty');
});

test('coach with picks', async ({ phone, page }) => {
  await phone.launch('/coach');
  await seedTwoWeeks(phone);
  await phone.seedRecords({
    alert: [
      buildAlert({
        itemId: '88000000002',
        itemName: 'Aurora Crown',
        createdAt: new Date().toISOString(),
      }),
    ],
  });
  await seedQuizAnswers(phone);
  await phone.launch('/coach');
  await expect(getPicks(page)).toHaveCount(3);
  await phone.captureScreen('coach');

  await page.getByRole('button', { name: 'Explain my scores' }).click();
  await phone.captureScreen('coach-scores');
  await page.getByRole('button', { name: 'Hide details' }).click();

  await phone.failRequests('/coach');
  await getRegenerateButton(page).click();
  await expect(page.getByText('Couldn’t get new picks')).toBeVisible();
  await scrollToHeading(page, 'Today’s Picks');
  await phone.captureScreen('coach-regenerate-error');

  await page.unrouteAll();
  await exhaustRegenerations(page);
  await scrollToHeading(page, 'Today’s Picks');
  await phone.captureScreen('coach-limit');

  await phone.launchOffline('/coach');
  await expect(page.getByText(/^Offline · as of /)).toBeVisible();
  await phone.captureScreen('coach-offline');

  await phone.failRequests('/coach');
  await page.context().setOffline(false);
  await page.evaluate((time) => preview.services.clock.setNow(time), addDays(new Date(), 1));
  await expect(page.getByText(/^Data as of /)).toBeVisible();
  await scrollToHeading(page, 'Today’s Picks');
  await phone.captureScreen('coach-stale');
});

test('weekly reports', async ({ phone, page }) => {
  await phone.launch('/reports');
  await expect(page.getByText('Log sessions for a report')).toBeVisible();
  await phone.captureScreen('reports-empty');

  await seedTwoWeeks(phone);
  await phone.launch('/reports');
  await expect(getReportCards(page)).toHaveCount(2);
  await phone.captureScreen('reports');

  await getReportCards(page).first().click();
  await phone.captureScreen('report');

  await scrollToHeading(page, 'Top games');
  await phone.captureScreen('report-details');
});
