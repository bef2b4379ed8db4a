import { EMAIL } from '@test/factories/account';
import { renderApp } from '@test/render';
import { createTestServices } from '@test/services';
import { buildFriendRecord, buildUserData, encodeText } from '@test/user-data';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { showToast } from '@/components/toast';
import { tombstoneTable } from '@/db/schema/device';
import { readSettings } from '@/db/settings';
import { createAccountStore } from '@/features/account/account-store';
import exportV1 from '@/features/data/fixtures/export-v1.json';
import { MAX_IMPORT_BYTES } from '@/features/data/import-file';
import { mergeUserData } from '@/features/data/merge';
import { readUserData } from '@/features/data/user-data';

const TOAST_DURATION_MS = 4000;
const friend = buildFriendRecord();
const exportWithFriend = buildUserData({ friend: [friend] });

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function press(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function readFriends() {
  return (await services.database.read(readUserData)).records.friend;
}

function storeFriend() {
  return services.database.write((transaction) => mergeUserData(transaction, exportWithFriend));
}

async function pickFile(bytes) {
  services.fileStore.bytesToPick = bytes;
  renderApp('/settings', services);
  await press('button', /Import a file/);
}

function waitUntilDatabaseCleared() {
  return new Promise((resolve) =>
    services.database.subscribe((tables) => tables.has(tombstoneTable) && resolve()),
  );
}

async function deleteEverything() {
  renderApp('/settings', services);
  await press('button', /Delete all my data/);
  await press('button', 'Delete everything');
  await screen.findByText('Your data is deleted');
}

test('turning a notification on asks for permission', async () => {
  renderApp('/settings', services);
  await press('switch', 'Weekly report');
  await screen.findByRole('switch', { name: 'Weekly report', checked: false });

  await press('switch', 'Weekly report');

  await waitFor(() => expect(services.push.permission).toBe('granted'));
});

test('with permission denied, each switch says where to enable it', async () => {
  services.push.permission = 'denied';

  renderApp('/settings', services);

  expect(await screen.findAllByText('Enable in system settings')).toHaveLength(4);
});

test('with permission denied, a switch opens the system settings', async () => {
  services.push.permission = 'denied';
  renderApp('/settings', services);
  await screen.findByText('Open system settings');

  await press('switch', 'Price alerts');

  expect(services.push.systemSettingsOpenCount).toBe(1);
});

test('saves a threshold typed with a space', async () => {
  renderApp('/settings', services);
  await press('button', /Cash-out threshold/);
  fireEvent.changeText(screen.getByLabelText('Threshold'), '50 000');

  await press('button', 'Save');

  await screen.findByText('Threshold saved');
  expect((await services.database.read(readSettings)).threshold).toBe(50_000);
});

test('shares every record as a JSON file', async () => {
  await storeFriend();
  renderApp('/settings', services);

  await press('button', /Export my data/);

  await waitFor(() => expect(services.fileStore.sharedFiles).toHaveLength(1));
  expect(JSON.parse(services.fileStore.sharedFiles[0].content).records.friend).toEqual([friend]);
});

test('an import stores nothing while it shows what it will add', async () => {
  await pickFile(encodeText(JSON.stringify(exportWithFriend)));

  expect(await screen.findByText('1 new')).toBeOnTheScreen();
  expect(await readFriends()).toEqual([]);
});

test('a confirmed import stores the records', async () => {
  await pickFile(encodeText(JSON.stringify(exportWithFriend)));

  await press('button', 'Import');

  await screen.findByText('Import finished');
  expect(await readFriends()).toEqual([friend]);
});

test('an oversized import names the limit', async () => {
  await pickFile(new Uint8Array(MAX_IMPORT_BYTES + 1));

  expect(await screen.findByText(/over 20 MB/)).toBeOnTheScreen();
});

test('an import with an invalid value names the entry and field', async () => {
  const invalidExport = buildUserData({ friend: [friend, { ...friend, addedAt: 'yesterday' }] });

  await pickFile(encodeText(JSON.stringify(invalidExport)));

  expect(
    await screen.findByText('In Friends, entry 2 has an invalid “addedAt”.'),
  ).toBeOnTheScreen();
});

test('deleting everything leaves no record and no tombstone', async () => {
  await services.database.write((transaction) => mergeUserData(transaction, exportV1));

  await deleteEverything();

  expect(await services.database.read(readUserData)).toEqual(buildUserData());
});

test('deleting everything removes exported files', async () => {
  await services.fileStore.shareFile({
    name: 'export.json',
    mimeType: 'application/json',
    content: '{}',
  });

  await deleteEverything();

  expect(services.fileStore.sharedFiles).toEqual([]);
});

test('the records are deleted even when the files cannot be', async () => {
  await storeFriend();
  jest.spyOn(services.fileStore, 'deleteFiles').mockRejectedValue(new Error('I/O error'));
  renderApp('/settings', services);
  await press('button', /Delete all my data/);

  await press('button', 'Delete everything');

  await screen.findByText(/Not everything was deleted/);
  expect(await readFriends()).toEqual([]);
});

test('a response that arrives during the deletion stores no record', async () => {
  const referralCode = 'ABCD2345';
  const redeemableUntil = '2027-01-17T00:00:00Z';
  const summary = { referralCode, completedCount: 1, hasRedeemed: false, redeemableUntil };
  services.server.respond('POST /installs', { installToken: 'token', referralCode });
  services.server.handle('GET /referrals', async () => {
    services.server.hang('GET /referrals');
    await waitUntilDatabaseCleared();
    return { data: summary };
  });

  await deleteEverything();

  expect(await services.database.read(readUserData)).toEqual(buildUserData());
});

test('with an expired sign-in, the deletion says that the backup remains', async () => {
  const account = { status: 'expired', userId: 'user-1', email: EMAIL };
  await createAccountStore(services.secureStore).update(() => account);

  await deleteEverything();

  expect(screen.getByText(/Your backup wasn’t deleted/)).toBeOnTheScreen();
});

test('no achievement is announced after the deletion', async () => {
  renderApp('/settings', services);
  await press('button', /Delete all my data/);
  act(() => showToast({ kind: 'achievement', title: 'First Look' }));
  await press('button', 'Delete everything');
  await screen.findByText('Your data is deleted');

  await act(() => jest.advanceTimersByTimeAsync(TOAST_DURATION_MS));

  expect(screen.queryByText('First Look')).toBeNull();
});
