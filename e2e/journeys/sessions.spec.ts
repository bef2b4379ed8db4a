import { expect, test } from '../support/fixtures';
import { buildSessionRecords, playGame, submitSession } from '../support/profile-steps';

const GAME_PATH = '/games/7100000001';

test('coming back from Play logs the elapsed minutes in one tap', async ({ page, phone }) => {
  await page.clock.install();
  await phone.launch(GAME_PATH);
  await playGame(page, 42);

  await page.getByRole('button', { name: 'Log it' }).click();

  await expect(page.getByText('42 min of Skyforge Factory')).toBeVisible();
  expect((await phone.readRecords()).play_session).toMatchObject([{ minutes: 42 }]);
});

test('a restart 11 hours after Play asks for the duration and saves nothing', async ({
  page,
  phone,
}) => {
  await page.clock.install();
  await phone.launch(GAME_PATH);
  await playGame(page, 11 * 60);

  await phone.launch();

  await expect(page.getByText('How long did you play Skyforge Factory?')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Minutes' })).toHaveValue('');
  expect((await phone.readRecords()).play_session).toEqual([]);
});

test('a double tap on Save logs one session', async ({ page, phone }) => {
  await phone.launch('/sessions/new');
  await page.getByRole('textbox', { name: 'Game' }).fill('My Obby');
  await page.getByRole('radio', { name: '30 min' }).click();

  await page.getByRole('button', { name: 'Save session' }).dblclick();

  await expect(page.getByText('Session logged')).toBeVisible();
  expect((await phone.readRecords()).play_session).toHaveLength(1);
});

test('a session is logged on the day picked in the calendar', async ({ page, phone }) => {
  await page.clock.install({ time: '2027-01-10T12:00:00Z' });
  await phone.launch('/sessions/new');
  await page.getByRole('button', { name: /^Date:/ }).click();
  await page.getByTestId('react-native-paper-dates-day-2027-0-7').click();

  await submitSession(page, 'Tiny Orchard', '20');

  await expect(page.getByText('Session logged')).toBeVisible();
  expect((await phone.readRecords()).play_session).toMatchObject([{ date: '2027-01-07' }]);
});

test('the history of 10,000 sessions mounts only the rows near the screen', async ({
  page,
  phone,
}) => {
  await phone.launch('/sessions');
  await phone.seedRecords({ play_session: buildSessionRecords(10_000) });
  const rows = page.getByRole('button', { name: /^Edit / });
  await expect(page.getByText('10,000 sessions')).toBeVisible();

  await rows.first().hover();
  await page.mouse.wheel(0, 500_000);

  await expect(page.getByRole('heading', { name: 'Today' })).toBeHidden();
  await expect(rows).not.toHaveCount(0);
  expect(await rows.count()).toBeLessThan(40);
});
