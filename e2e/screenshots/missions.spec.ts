import { expect, test } from '../support/fixtures';
import {
  buildActivity,
  buildMissionStates,
  getPastDate,
  startClockAtNoon,
} from '../support/missions-steps';
import type { Phone } from '../support/phone';

const MISSION_IDS = ['scout', 'coach', 'log', 'invite', 'offer', 'share', 'checkin'];

/** Stores six full days and the start of today, then restarts, which clears the unlock toasts. */
async function launchWithHistory(phone: Phone, path: string): Promise<void> {
  const { page } = phone;
  await phone.launch('/achievements');
  const today = await getPastDate(page, 0);
  const pastDates = await Promise.all([1, 2, 3, 4, 5, 6].map((days) => getPastDate(page, days)));
  await phone.seedRecords({
    mission_state: pastDates.flatMap((date) => buildMissionStates(date, MISSION_IDS)),
    activity: [
      ...buildActivity(today, 'game_opened', 4),
      ...buildActivity(today, 'picks_opened', 1),
      ...buildActivity(today, 'item_opened', 1),
    ],
  });
  await expect(page.getByText('8 of 66 unlocked')).toBeVisible();
  await phone.launch(path);
}

test.beforeEach(({ page }) => startClockAtNoon(page));

test('Missions on a fresh install', async ({ phone, page }) => {
  await phone.launch('/missions');
  await expect(page.getByText('0-day streak')).toBeVisible();
  await phone.captureScreen('missions-new');
});

test('Missions during a streak', async ({ phone, page }) => {
  await launchWithHistory(phone, '/missions');
  await expect(page.getByText('6-day streak')).toBeVisible();
  await phone.captureScreen('missions');

  await page.getByText('Coins are just for fun').evaluate((element) => element.scrollIntoView());
  await phone.captureScreen('missions-end');
});

test('Missions with all seven done', async ({ phone, page }) => {
  await launchWithHistory(phone, '/missions');
  const today = await getPastDate(page, 0);
  await phone.seedRecords({ mission_state: buildMissionStates(today, MISSION_IDS.slice(0, -1)) });
  await page.getByRole('button', { name: 'Check in today' }).click();
  await expect(page.getByText('Doubled!')).toBeVisible();
  await phone.captureScreen('missions-complete', { showsAchievement: true });
});

test('Offers', async ({ phone, page }) => {
  await launchWithHistory(phone, '/offers');
  await expect(page.getByText('Finish any one')).toBeVisible();
  await phone.captureScreen('offers');

  const today = await getPastDate(page, 0);
  await phone.goOffline();
  await phone.seedRecords({ activity: buildActivity(today, 'item_opened', 3) });
  await expect(page.getByText('Pending')).toBeVisible();
  await phone.captureScreen('offers-pending');

  await phone.goOnline();
  await expect(page.getByText('offer mission is done')).toBeVisible();
  await page.route('**/offers/*/confirm', (route) =>
    route.fulfill({ status: 404, json: { code: 'offer_not_found', message: '' } }),
  );
  await phone.seedRecords({ activity: buildActivity(today, 'metric_opened', 3) });
  await expect(page.getByText('Not counted')).toBeVisible();
  await phone.captureScreen('offers-done-and-refused');
});

test('Invite', async ({ phone, page }) => {
  await phone.launch('/invite');
  await expect(page.getByText('0 friends joined')).toBeVisible();
  await phone.captureScreen('invite');

  await page.getByLabel('Your friend’s code').fill('AAAA-AAAA');
  await page.getByRole('button', { name: 'Use code' }).click();
  await expect(page.getByText('We don’t know that code')).toBeVisible();
  await phone.captureScreen('invite-refused');

  await phone.launchOffline('/invite');
  await expect(page.getByText('0 friends joined')).toBeVisible();
  await phone.captureScreen('invite-offline');
});

test('Invite while loading', async ({ phone, page }) => {
  await phone.hangRequests('/installs');
  await phone.launch('/invite');
  await expect(page.getByLabel('Loading your code')).toBeVisible();
  await phone.captureScreen('invite-loading');
});

test('Invite after a server error', async ({ phone, page }) => {
  await phone.failRequests('/installs');
  await phone.launch('/invite');
  await expect(page.getByText('Couldn’t load this')).toBeVisible();
  await phone.captureScreen('invite-error');
});

test('Achievements', async ({ phone, page }) => {
  await launchWithHistory(phone, '/achievements');
  await expect(page.getByText('First Look')).toBeVisible();
  await phone.captureScreen('achievements');

  await page.getByRole('radio', { name: 'Missions' }).click();
  await phone.captureScreen('achievements-missions');

  await page.getByRole('radio', { name: 'Creator' }).click();
  const today = await getPastDate(page, 0);
  await phone.seedRecords({ activity: buildActivity(today, 'creator_opened', 1) });
  await expect(page.getByText('Achievement unlocked')).toBeVisible();
  await phone.captureScreen('achievements-unlock', { showsAchievement: true });
});
