import { renderApp } from '@test/render';
import { createTestServices } from '@test/services';
import { buildFriendRecord, buildUserData, encodeText } from '@test/user-data';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readSettings } from '@/db/settings';
import { MAX_IMPORT_BYTES } from '@/features/data/import-file';
import { mergeUserData } from '@/features/data/merge';
import { readUserData } from '@/features/data/user-data';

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
  await storeFriend();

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
