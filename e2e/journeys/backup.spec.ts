import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import {
  advanceServerClock,
  createEmail,
  deleteAllData,
  requestCode,
  signIn,
  submitBirthYear,
} from '../support/account-steps';
import type { DevServer } from '../support/dev-server';
import { expect, test } from '../support/fixtures';
import { buildMissionStates, getPastDate } from '../support/missions-steps';
import type { Phone } from '../support/phone';
import { submitFriend } from '../support/profile-steps';

const RESEND_INTERVAL_SECONDS = 60;
const ACCESS_TOKEN_LIFETIME_SECONDS = 900;
const SHARED_MISSION_IDS = ['checkin', 'offer', 'invite', 'scout', 'coach'];
const MAX_DUMP_BYTES = 256 * 1024 * 1024;

async function dumpDatabase(server: DevServer): Promise<string> {
  const { databaseUrl } = await server.request<{ databaseUrl: string }>('GET', '/dev/state');
  const options = { maxBuffer: MAX_DUMP_BYTES };
  return (await promisify(execFile)('pg_dump', ['--data-only', databaseUrl], options)).stdout;
}

/** Adds a friend, and finishes six of yesterday's missions, without a connection. */
async function playOffline(phone: Phone, friend: string, note: string, lastMissionId: string) {
  await phone.launch('/friends');
  await phone.page.getByRole('button', { name: 'Add friend' }).waitFor();
  await phone.goOffline();
  await submitFriend(phone.page, friend, note);
  await phone.page.getByText(note).waitFor();
  const yesterday = await getPastDate(phone.page, 1);
  const missionIds = [...SHARED_MISSION_IDS, lastMissionId];
  await phone.seedRecords({ mission_state: buildMissionStates(yesterday, missionIds) });
  await phone.goOnline();
}

async function backUpNow({ page }: Phone): Promise<void> {
  const download = page.waitForResponse((response) => response.url().endsWith('/backup'));
  await page.getByRole('button', { name: 'Back up now' }).click();
  await download;
  await page.getByRole('heading', { name: 'All backed up' }).waitFor();
}

test('two installs that changed offline end equal, and the server learns nothing', async ({
  phone,
  createPhone,
  server,
}) => {
  const email = createEmail();
  const otherPhone = await createPhone();
  await playOffline(phone, 'Marisol', 'Met in the volcano obby', 'share');
  await playOffline(otherPhone, 'Thaddeus', 'Trades hats on Fridays', 'log');

  await signIn(phone, server, email);
  await advanceServerClock(server, RESEND_INTERVAL_SECONDS);
  await signIn(otherPhone, server, ` ${email.toUpperCase()} `);

  // A merge unlocks achievements, which take another backup to reach the other phone.
  await expect(async () => {
    await backUpNow(otherPhone);
    await backUpNow(phone);
    expect(await phone.readRecords()).toEqual(await otherPhone.readRecords());
  }).toPass();
  const records = await phone.readRecords();
  expect(records.friend).toHaveLength(2);
  expect(records.achievement_unlock).not.toHaveLength(0);
  for (const install of [phone, otherPhone]) {
    await install.launch();
    const wallet = install.page.getByRole('button', { name: '1-day streak, 140 coins' });
    await expect(wallet).toBeVisible();
  }

  const dump = await dumpDatabase(server);
  expect(dump).toMatch(/COPY public\.backup .*\n[\da-f-]{36}\t/);
  for (const text of [email, 'Marisol', 'Thaddeus', 'volcano obby', 'hats on Fridays']) {
    // pg_dump writes binary columns in hexadecimal.
    const pattern = new RegExp(`${text}|${Buffer.from(text).toString('hex')}`, 'i');
    expect(pattern.test(dump), `the dump contains "${text}"`).toBe(false);
    expect(server.log).not.toMatch(pattern);
  }
});

test('a code pasted with a space signs in', async ({ phone, page, server }) => {
  await phone.launch('/account');
  await submitBirthYear(page, 2000);
  const code = await requestCode(page, server, createEmail());
  const spacedCode = `${code.slice(0, 3)} ${code.slice(3)}`;
  await page.evaluate((text) => navigator.clipboard.writeText(text), spacedCode);

  await page.getByRole('button', { name: 'Paste code' }).click();

  await expect(page.getByText(/^Last backup/)).toBeVisible();
});

test('the user stays signed in when the response to a token refresh is lost', async ({
  phone,
  page,
  server,
}) => {
  await signIn(phone, server, createEmail());
  await advanceServerClock(server, ACCESS_TOKEN_LIFETIME_SECONDS);
  await page.route('**/auth/refresh', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await page.getByRole('button', { name: 'Back up now' }).click();
  await page.getByRole('heading', { name: 'Couldn’t back up' }).waitFor();

  await page.getByRole('button', { name: 'Back up now' }).click();

  await expect(page.getByText('Backup finished')).toBeVisible();
});

test('a deletion started offline finishes later and signs the other phone out', async ({
  phone,
  page,
  createPhone,
  server,
}) => {
  const email = createEmail();
  const otherPhone = await createPhone();
  await signIn(otherPhone, server, email);
  await advanceServerClock(server, RESEND_INTERVAL_SECONDS);
  await signIn(phone, server, email);
  await phone.launch('/settings');
  await page.getByRole('heading', { name: 'Settings' }).waitFor();
  await phone.goOffline();
  await deleteAllData(page);

  const deletion = page.waitForResponse((response) => response.request().method() === 'DELETE');
  await phone.goOnline();
  await deletion;

  await otherPhone.launch('/account');
  await expect(otherPhone.page.getByText(/deleted on another phone/).first()).toBeVisible();
});
