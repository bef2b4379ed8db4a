import { expect, test } from '../support/fixtures';
import { buildSessionRecords, playGame, submitFriend } from '../support/profile-steps';

const FRIENDS = [
  { name: 'PixelPanda', note: 'Tycoon partner, online after school' },
  { name: 'nova_builds', note: 'Makes the best obbies' },
  { name: 'Zoë', note: null },
  {
    name: '🦊WWWWWWWWWWWWWWWWWWW',
    note: '=1+1 <b>and a note that is long enough to need a second line</b>',
  },
].map((friend, index) => ({
  ...friend,
  id: `friend-${index}`,
  addedAt: '2027-01-01T12:00:00.000Z',
}));

test('profile', async ({ page, phone }) => {
  await phone.launch('/profile');
  await expect(page.getByText('Log a session to start tracking')).toBeVisible();
  await phone.captureScreen('profile-empty');

  await phone.seedRecords({ play_session: buildSessionRecords(62), friend: FRIENDS });
  await expect(page.getByText('Playtime by genre')).toBeVisible();
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await phone.captureScreen('profile');

  await page.getByRole('switch', { name: 'Creator mode' }).click();
  await page
    .getByRole('img', { name: /^Playtime:/ })
    .evaluate((chart) => chart.scrollIntoView({ block: 'center' }));
  await phone.captureScreen('profile-weeks');
  await page.mouse.wheel(0, 2000);
  await phone.captureScreen('profile-most-played');
});

test('log session', async ({ page, phone }) => {
  await phone.launch('/sessions/new');
  await expect(
    page.getByRole('group', { name: 'Suggested games' }).getByRole('button'),
  ).toHaveCount(5);
  await phone.captureScreen('log-session');

  await page.getByRole('textbox', { name: 'Minutes' }).fill('1.5');
  await page.getByRole('button', { name: 'Save session' }).click();
  await phone.captureScreen('log-session-errors');

  await page.getByRole('textbox', { name: 'Game' }).fill('Lake');
  await phone.captureScreen('log-session-search');

  await page.getByRole('button', { name: 'Use “Lake”' }).click();
  await page.getByRole('radio', { name: '30 min' }).click();
  await phone.captureScreen('log-session-unlisted');

  await page.getByRole('button', { name: 'Back' }).click();
  await phone.captureScreen('log-session-discard');

  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('button', { name: /^Date:/ }).click();
  await phone.captureScreen('log-session-date');
});

test('session history', async ({ page, phone }) => {
  await phone.launch('/sessions');
  await expect(page.getByText('Log a session to start tracking')).toBeVisible();
  await phone.captureScreen('sessions-empty');

  await phone.seedRecords({ play_session: buildSessionRecords(30) });
  await page
    .getByRole('button', { name: /^Delete / })
    .first()
    .click();
  await expect(page.getByText('Session deleted')).toBeVisible();
  await phone.captureScreen('sessions');

  await page
    .getByRole('button', { name: /^Edit / })
    .first()
    .click();
  await phone.captureScreen('edit-session');
});

test('friends', async ({ page, phone }) => {
  await phone.launch('/friends');
  await expect(page.getByText('Who do you play with?')).toBeVisible();
  await phone.captureScreen('friends-empty');

  await phone.seedRecords({ friend: FRIENDS });
  await submitFriend(page, 'Sam', 'Trades hats');
  await expect(page.getByRole('dialog')).toBeHidden();
  await phone.captureScreen('friends');

  await submitFriend(page, 'SAM');
  await expect(page.getByText('SAM is already on your list')).toBeVisible();
  await phone.captureScreen('friends-repeated-name');
});

test('return from Play', async ({ page, phone }) => {
  await page.clock.install();
  await phone.launch('/games/7100000001');
  await playGame(page, 42);
  await expect(page.getByText('Welcome back!')).toBeVisible();
  await phone.captureScreen('play-return');
});
