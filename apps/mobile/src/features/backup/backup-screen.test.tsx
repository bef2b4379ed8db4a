import {
  buildSignIn,
  createFakeBackup,
  EMAIL,
  listRequests,
  signInOnPhone,
} from '@test/factories/account';
import { renderWithProviders } from '@test/render';
import { createTestServices } from '@test/services';
import { buildFriendRecord } from '@test/user-data';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addSeconds } from 'date-fns/addSeconds';

import { saveRecord } from '@/db/records';
import { friendTable } from '@/db/schema/profile';
import { startAccountDeletion } from '@/features/account/deletion';
import { signOut } from '@/features/account/sign-in';
import { readUserData } from '@/features/data/user-data';

import { BACKUP_DEBOUNCE_MS, useAutomaticBackup } from './backup-queries';
import { BackupScreen } from './backup-screen';

const OTHER_USER_ID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';

let services;
beforeEach(async () => {
  jest.useRealTimers();
  focusManager.setFocused(undefined);
  services = await createTestServices();
  services.server.respond('POST /auth/codes', { resendAfterSeconds: 60 });
  services.server.respond('POST /auth/tokens', buildSignIn());
  createFakeBackup().connect(services);
});

function BackupScreenWithTasks() {
  useAutomaticBackup();
  return <BackupScreen />;
}

function renderScreen() {
  renderWithProviders(<BackupScreenWithTasks />, services);
}

async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function answerAge(birthYear) {
  await typeText('Birth year', birthYear);
  await pressButton('Continue');
}

async function requestCode() {
  await typeText('Email', EMAIL);
  await pressButton('Send code');
}

function addFriend(id) {
  return services.database.write((transaction) =>
    saveRecord(transaction, friendTable, buildFriendRecord({ id })),
  );
}

describe('signed out', () => {
  beforeEach(async () => {
    renderScreen();
    await screen.findByLabelText('Birth year');
  });

  test('a pasted code signs in and starts a backup', async () => {
    await answerAge('2000');
    await requestCode();

    await typeText('Code', '123 456');

    expect(await screen.findByText('Last backup: 12:00 PM')).toBeOnTheScreen();
    expect(listRequests(services, 'POST /auth/tokens')).toMatchObject([
      { body: { email: EMAIL, code: '123456' } },
    ]);
  });

  test('a child is offered the export instead of sign-in', async () => {
    await answerAge('2016');

    expect(await screen.findByRole('button', { name: 'Export in Settings' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Email')).toBeNull();
  });

  test('the birth year is not stored', async () => {
    await answerAge('2000');
    await screen.findByLabelText('Email');

    expect([...services.keyValueStore.values.values()]).not.toContain('2000');
  });

  test('a failed email shows the cause and keeps the address', async () => {
    services.server.refuse('POST /auth/codes', 503, 'mail_delivery_failed');
    await answerAge('2000');

    await requestCode();

    expect(await screen.findByText(/couldn’t send the email/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });

  test('a code that was sent a moment ago can still be entered', async () => {
    services.server.refuse('POST /auth/codes', 429, 'code_sent_recently');
    await answerAge('2000');

    await requestCode();

    expect(await screen.findByLabelText('Code')).toBeOnTheScreen();
  });

  test('a wrong code shows the cause', async () => {
    services.server.refuse('POST /auth/tokens', 401, 'wrong_code');
    await answerAge('2000');
    await requestCode();

    await typeText('Code', '000000');

    expect(await screen.findByText(/code isn’t right/)).toBeOnTheScreen();
  });

  test('resending is disabled until the countdown ends', async () => {
    await answerAge('2000');
    await requestCode();
    expect(await screen.findByRole('button', { name: 'Resend in 60 s' })).toBeDisabled();

    await act(async () => {
      services.clock.setNow(addSeconds(services.clock.getNow(), 60));
      jest.advanceTimersByTime(1000);
    });

    expect(screen.getByRole('button', { name: 'Resend code' })).toBeEnabled();
  });
});

describe('signed in', () => {
  beforeEach(async () => {
    await signInOnPhone(services);
    renderScreen();
    await screen.findByText(/Last backup/);
  });

  test('several changes in a row cause one upload', async () => {
    await act(() => addFriend('A'));
    await act(() => jest.advanceTimersByTimeAsync(BACKUP_DEBOUNCE_MS - 1));
    await act(() => addFriend('B'));

    await act(() => jest.advanceTimersByTimeAsync(2 * BACKUP_DEBOUNCE_MS));

    // The first upload followed the launch.
    expect(listRequests(services, 'PUT /backup')).toHaveLength(2);
  });

  test('returning to the foreground starts a backup', async () => {
    await act(async () => {
      focusManager.setFocused(false);
      focusManager.setFocused(true);
    });

    await waitFor(() => expect(listRequests(services, 'GET /backup')).toHaveLength(2));
  });

  test('leaving the app uploads a change at once', async () => {
    await act(() => addFriend('A'));

    await act(async () => focusManager.setFocused(false));

    await waitFor(() => expect(listRequests(services, 'PUT /backup')).toHaveLength(2));
  });

  test('a server error is shown beside the last backup time', async () => {
    services.server.refuse('GET /backup', 503, 'service_unavailable');

    await pressButton('Back up now');

    expect(await screen.findByText('Couldn’t back up')).toBeOnTheScreen();
    expect(screen.getByText('Last backup: 12:00 PM')).toBeOnTheScreen();
  });

  test('an expired sign-in shows "Backup paused"', async () => {
    services.server.refuse('GET /backup', 401, 'sign_in_expired');

    await pressButton('Back up now');

    expect(await screen.findByText('Backup paused')).toBeOnTheScreen();
  });

  test('a paused backup can be turned off by signing out', async () => {
    services.server.refuse('GET /backup', 401, 'sign_in_expired');
    await pressButton('Back up now');
    await screen.findByText('Backup paused');

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    await waitFor(() => expect(screen.queryByText('Backup paused')).toBeNull());
  });

  test('signing out revokes the token and keeps local records', async () => {
    await act(() => addFriend('A'));

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
    expect(listRequests(services, 'POST /auth/revoke')).toHaveLength(1);
    expect((await services.database.read(readUserData)).records.friend).toHaveLength(1);
  });
});

describe('signing in to a different account', () => {
  beforeEach(async () => {
    const { store } = await signInOnPhone(services, buildSignIn({ userId: OTHER_USER_ID }));
    await signOut(services.api, store);
    renderScreen();
    await requestCode();
    await typeText('Code', '123456');
  });

  test('backs up once the merge is confirmed', async () => {
    await pressButton('Merge');

    expect(await screen.findByText(/Last backup/)).toBeOnTheScreen();
  });

  test('transfers nothing when the merge is cancelled', async () => {
    await pressButton('Cancel');

    expect(screen.getByLabelText('Email')).toBeOnTheScreen();
    expect(listRequests(services, 'GET /backup')).toEqual([]);
  });
});

test('a pending deletion replaces the sign-in form', async () => {
  await startAccountDeletion((await signInOnPhone(services)).store);

  renderScreen();

  expect(await screen.findByText('Still deleting your account')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Email')).toBeNull();
});
