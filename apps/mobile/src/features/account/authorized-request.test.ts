import {
  buildRefusal,
  buildSignIn,
  EMAIL,
  listRequests,
  signInOnPhone,
} from '@test/factories/account';
import { createTestServices } from '@test/services';

import { deleteAccount } from '@/api/generated/sdk.gen';

import { createAccountStore } from './account-store';
import { sendAuthorizedRequest } from './authorized-request';
import { saveSignIn, signOut } from './sign-in';

const NEW_TOKENS = { accessToken: 'access-1', refreshToken: 'refresh-1' };

async function createPhoneWithExpiredAccessToken() {
  const phone = await signInOnPhone(await createTestServices());
  phone.server.respond('POST /auth/refresh', NEW_TOKENS);
  phone.server.handle('DELETE /account', ({ headers }) =>
    headers.Authorization === 'Bearer access-1'
      ? { status: 204 }
      : buildRefusal(401, 'invalid_access_token'),
  );
  return phone;
}

test('concurrent requests share one token refresh', async () => {
  const phone = await createPhoneWithExpiredAccessToken();

  await Promise.all([1, 2, 3].map(() => sendAuthorizedRequest(phone, deleteAccount)));

  expect(listRequests(phone, 'POST /auth/refresh')).toHaveLength(1);
});

test('rotated tokens survive a restart', async () => {
  const phone = await createPhoneWithExpiredAccessToken();

  await sendAuthorizedRequest(phone, deleteAccount);

  expect(await createAccountStore(phone.secureStore).read()).toMatchObject(NEW_TOKENS);
});

test('a lost refresh response is retried with the same token', async () => {
  const phone = await createPhoneWithExpiredAccessToken();
  phone.server.timeOut('POST /auth/refresh');
  await expect(sendAuthorizedRequest(phone, deleteAccount)).rejects.toThrow();
  phone.server.respond('POST /auth/refresh', NEW_TOKENS);

  await sendAuthorizedRequest(phone, deleteAccount);

  expect(listRequests(phone, 'POST /auth/refresh').map(({ body }) => body)).toEqual([
    { refreshToken: 'refresh-0' },
    { refreshToken: 'refresh-0' },
  ]);
});

test.each([
  [401, 'sign_in_expired', { status: 'expired', email: EMAIL }],
  [401, 'account_deleted', { status: 'signed_out', notice: 'deleted_elsewhere' }],
  [401, 'proxy_login_required', { status: 'signed_in' }],
  [503, 'service_unavailable', { status: 'signed_in' }],
])('a refresh refused with %d %s leaves the account %j', async (status, code, expected) => {
  const phone = await createPhoneWithExpiredAccessToken();
  phone.server.refuse('POST /auth/refresh', status, code);

  await expect(sendAuthorizedRequest(phone, deleteAccount)).rejects.toThrow();

  expect(await phone.store.read()).toMatchObject(expected);
});

test('a refresh that finishes after sign-out does not sign the user back in', async () => {
  const phone = await createPhoneWithExpiredAccessToken();
  phone.server.handle('POST /auth/refresh', async () => {
    await signOut(phone.api, phone.store);
    return { data: NEW_TOKENS };
  });

  await expect(sendAuthorizedRequest(phone, deleteAccount)).rejects.toThrow();

  expect(await phone.store.read()).toMatchObject({ status: 'signed_out' });
});

test('a late refusal of an earlier sign-in does not end the current one', async () => {
  const phone = await createPhoneWithExpiredAccessToken();
  phone.server.handle('POST /auth/refresh', async () => {
    await saveSignIn(phone.store, buildSignIn(), EMAIL);
    return buildRefusal(401, 'sign_in_expired');
  });

  await expect(sendAuthorizedRequest(phone, deleteAccount)).rejects.toThrow();

  expect(await phone.store.read()).toMatchObject({ status: 'signed_in' });
});

test('a damaged stored sign-in reads as signed out', async () => {
  const { secureStore } = await createTestServices();
  await secureStore.setItem('account', '{"status":');

  expect(await createAccountStore(secureStore).read()).toMatchObject({ status: 'signed_out' });
});
