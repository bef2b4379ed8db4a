import {
  buildSignIn,
  createFakeBackup,
  listRequests,
  signInOnPhone,
} from '@test/factories/account';
import { createTestServices } from '@test/services';
import { buildFriendRecord, buildUserData } from '@test/user-data';

import { deleteRecord, saveRecord } from '@/db/records';
import { friendTable, playSessionTable } from '@/db/schema/profile';
import { createAccountStore } from '@/features/account/account-store';
import { startAccountDeletion } from '@/features/account/deletion';
import { createEntryId, saveEntry } from '@/features/creator/ledger-records';
import { clearDatabase } from '@/features/data/clear-database';
import { readUserData } from '@/features/data/user-data';

import { decodeBackup, encodeBackup } from './backup-codec';
import { synchronizeBackup } from './synchronize-backup';

const { backupKey } = buildSignIn();

let backup;
beforeEach(() => {
  backup = createFakeBackup();
});

async function createPhone(...friendIds) {
  const phone = await signInOnPhone(await createTestServices());
  backup.connect(phone);
  for (const id of friendIds) await addFriend(phone, id);
  return phone;
}

function addFriend({ database }, id) {
  return database.write((transaction) =>
    saveRecord(transaction, friendTable, buildFriendRecord({ id })),
  );
}

function listFriendIds({ records }) {
  return records.friend.map(({ id }) => id);
}

async function listLocalFriendIds({ database }) {
  return listFriendIds(await database.read(readUserData));
}

function listBackedUpFriendIds() {
  return listFriendIds(decodeBackup(backup.ciphertext, backupKey));
}

test('a fresh install restores the backup and uploads nothing', async () => {
  await synchronizeBackup(await createPhone('A', 'B'));
  const freshPhone = await createPhone();

  await synchronizeBackup(freshPhone);

  expect(await listLocalFriendIds(freshPhone)).toEqual(['A', 'B']);
  expect(listRequests(freshPhone, 'PUT /backup')).toEqual([]);
});

test('a failed download is not mistaken for a missing backup', async () => {
  const phone = await createPhone();
  phone.server.refuse('GET /backup', 404, 'not_found');

  await expect(synchronizeBackup(phone)).rejects.toThrow();

  expect(listRequests(phone, 'PUT /backup')).toEqual([]);
});

test('a deletion and an addition on the phone reach the server', async () => {
  const phone = await createPhone('A', 'B');
  await synchronizeBackup(phone);
  await phone.database.write((transaction) => deleteRecord(transaction, friendTable, 'A'));
  await addFriend(phone, 'C');

  await synchronizeBackup(phone);

  expect(await listLocalFriendIds(phone)).toEqual(['B', 'C']);
  expect(listBackedUpFriendIds()).toEqual(['B', 'C']);
});

test('a session that is restored twice counts once', async () => {
  const [oldPhone, newPhone] = [await createPhone(), await createPhone()];
  const session = {
    id: 'a',
    universeId: null,
    gameName: 'Obby',
    genre: 'Other',
    minutes: 45,
    date: '2027-01-09',
  };
  await oldPhone.database.write((transaction) =>
    saveRecord(transaction, playSessionTable, session),
  );
  await synchronizeBackup(oldPhone);

  await synchronizeBackup(newPhone);
  await synchronizeBackup(newPhone);

  expect((await newPhone.database.read(readUserData)).records.play_session).toMatchObject([
    session,
  ]);
});

test('two phones that each add January’s sales end with one entry', async () => {
  const phones = [await createPhone(), await createPhone()];
  const entry = { month: '2027-01', source: 'sales', amount: 500, isAfterFees: false };

  for (const phone of phones) {
    await phone.database.write((transaction) =>
      saveEntry(transaction, { ...entry, id: createEntryId(entry) }),
    );
    await synchronizeBackup(phone);
  }

  expect(decodeBackup(backup.ciphertext, backupKey).records.earning_entry).toMatchObject([entry]);
});

test('a conflict merges again', async () => {
  const [phone, otherPhone] = [await createPhone('A'), await createPhone('B')];
  phone.server.handle('PUT /backup', async (request) => {
    await synchronizeBackup(otherPhone);
    return backup.upload(request);
  });

  await synchronizeBackup(phone);

  expect(listBackedUpFriendIds()).toEqual(['A', 'B']);
});

test('repeated conflicts end the run after four attempts', async () => {
  const phone = await createPhone('A');
  phone.server.refuse('PUT /backup', 412, 'backup_conflict');

  await expect(synchronizeBackup(phone)).rejects.toThrow();

  expect(listRequests(phone, 'PUT /backup')).toHaveLength(4);
});

test.each([
  ['was encrypted with another key', buildUserData(), Buffer.alloc(32, 2).toString('base64')],
  ['has a newer format', { ...buildUserData(), formatVersion: 2 }, backupKey],
])('a backup that %s is never overwritten', async (_description, data, key) => {
  Object.assign(backup, { revision: 1, ciphertext: encodeBackup(data, key) });
  const phone = await createPhone('A');

  await expect(synchronizeBackup(phone)).rejects.toThrow();

  expect(listRequests(phone, 'PUT /backup')).toEqual([]);
});

test.each([
  ['during the download', 'GET /backup', () => undefined],
  ['before the upload arrives', 'PUT /backup', () => undefined],
  ['after the upload arrives', 'PUT /backup', (request) => backup.upload(request)],
])('closing the app %s loses nothing', async (_description, route, receiveRequest) => {
  await synchronizeBackup(await createPhone('A'));
  const phone = await createPhone('B');
  await new Promise((closeApp) => {
    phone.server.handle(route, (request) => new Promise(() => closeApp(receiveRequest(request))));
    void synchronizeBackup(phone);
  });
  backup.connect(phone);

  await synchronizeBackup({ ...phone, store: createAccountStore(phone.secureStore) });

  expect(await listLocalFriendIds(phone)).toEqual(['A', 'B']);
  expect(listBackedUpFriendIds()).toEqual(['A', 'B']);
});

test('a download that finishes after "Delete all my data" restores nothing', async () => {
  const phone = await createPhone('A');
  await synchronizeBackup(phone);
  phone.server.handle('GET /backup', async () => {
    await startAccountDeletion(phone.store);
    await phone.database.write(clearDatabase);
    return backup.download();
  });

  await expect(synchronizeBackup(phone)).rejects.toThrow();

  expect(await listLocalFriendIds(phone)).toEqual([]);
});
