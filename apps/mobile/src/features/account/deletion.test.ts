import { buildSignIn, EMAIL, listRequests, signInOnPhone } from '@test/factories/account';
import { createTestServices } from '@test/services';

import { createAccountStore } from './account-store';
import { finishAccountDeletion, startAccountDeletion } from './deletion';
import { saveSignIn } from './sign-in';

async function createPhoneWithPendingDeletion() {
  const phone = await signInOnPhone(await createTestServices());
  await startAccountDeletion(phone.store);
  return phone;
}

test('a pending deletion keeps only the refresh token', async () => {
  const { secureStore } = await createPhoneWithPendingDeletion();

  expect([...secureStore.values.values()]).toEqual([
    '{"status":"deleting","refreshToken":"refresh-0"}',
  ]);
});

test('a deletion started offline finishes after a restart', async () => {
  const phone = await createPhoneWithPendingDeletion();
  await expect(finishAccountDeletion(phone.api, phone.store)).rejects.toThrow();
  phone.server.respond('POST /auth/refresh', { accessToken: 'access-1', refreshToken: 'unused' });
  phone.server.handle('DELETE /account', () => ({ status: 204 }));

  await finishAccountDeletion(phone.api, createAccountStore(phone.secureStore));

  expect(listRequests(phone, 'DELETE /account')).toHaveLength(1);
  expect(phone.secureStore.values.size).toBe(0);
});

test('a deletion whose response was lost is confirmed by the retry', async () => {
  const phone = await createPhoneWithPendingDeletion();
  phone.server.refuse('POST /auth/refresh', 401, 'account_deleted');

  await finishAccountDeletion(phone.api, phone.store);

  expect(phone.secureStore.values.size).toBe(0);
});

test('a deletion with an expired sign-in reports that the backup remains', async () => {
  const phone = await createPhoneWithPendingDeletion();
  phone.server.refuse('POST /auth/refresh', 401, 'sign_in_expired');

  await finishAccountDeletion(phone.api, phone.store);

  expect(await phone.store.read()).toMatchObject({ notice: 'deletion_refused' });
});

test('deleting again keeps the pending deletion', async () => {
  const { store } = await createPhoneWithPendingDeletion();

  await startAccountDeletion(store);

  expect(await store.read()).toEqual({ status: 'deleting', refreshToken: 'refresh-0' });
});

test('a new sign-in is refused while a deletion is pending', async () => {
  const { store } = await createPhoneWithPendingDeletion();

  await expect(saveSignIn(store, buildSignIn(), EMAIL)).rejects.toThrow('pending');
});
