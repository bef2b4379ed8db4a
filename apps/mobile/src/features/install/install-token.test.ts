import { createTestServices, type TestServices } from '@test/services';

import { confirmOffer } from '@/api/generated/sdk.gen';

import { deleteInstallToken, requestAsInstall } from './install-token';

const CONFIRM_ROUTE = 'POST /offers/tour/confirm';
const CONFIRMATION = {
  offerId: 'tour',
  localDate: '2027-01-10',
  confirmedAt: '2027-01-10T12:00:00Z',
};

let services: TestServices;
let registrationCount: number;

beforeEach(async () => {
  services = await createTestServices();
  registrationCount = 0;
  services.server.handle('POST /installs', () => {
    registrationCount += 1;
    return { data: { installToken: `token-${registrationCount}`, referralCode: 'CCCCCCCC' } };
  });
  services.server.respond(CONFIRM_ROUTE, CONFIRMATION);
});

function sendRequest() {
  return requestAsInstall(services, (options) =>
    confirmOffer({ ...options, path: { offer_id: 'tour' }, body: { localDate: '2027-01-10' } }),
  );
}

function listSentTokens() {
  return services.server.requests
    .filter(({ route }) => route === CONFIRM_ROUTE)
    .map(({ headers }) => headers.Authorization);
}

test('concurrent requests share one registration', async () => {
  await Promise.all([sendRequest(), sendRequest()]);

  expect(listSentTokens()).toEqual(['Bearer token-1', 'Bearer token-1']);
});

test('registers again when the install has expired', async () => {
  services.server.handle(CONFIRM_ROUTE, ({ headers }) =>
    headers.Authorization === 'Bearer token-1'
      ? { status: 401, data: { code: 'invalid_install_token', message: '' } }
      : { data: CONFIRMATION },
  );

  await sendRequest();

  expect(listSentTokens()).toEqual(['Bearer token-1', 'Bearer token-2']);
});

test('keeps the token after a server error', async () => {
  services.server.refuse(CONFIRM_ROUTE, 500, 'internal_error');

  await expect(sendRequest()).rejects.toThrow();

  expect(registrationCount).toBe(1);
});

test('becomes a new install after the token is deleted', async () => {
  await sendRequest();

  await deleteInstallToken(services);
  await sendRequest();

  expect(listSentTokens()).toEqual(['Bearer token-1', 'Bearer token-2']);
});
