import { createAccountStore } from '@/features/account/account-store';
import { saveAgeBand } from '@/features/account/age-band';
import { saveSignIn } from '@/features/account/sign-in';

import type { FakeRequest, FakeResponse } from '../fake-server';
import type { TestServices } from '../services';

export const EMAIL = 'sam@example.com';

export function buildSignIn(overrides = {}) {
  return {
    accessToken: 'access-0',
    refreshToken: 'refresh-0',
    userId: '0b0e7a52-5c1e-4d0a-9a53-1f6c2f8f4a01',
    backupKey: Buffer.alloc(32, 1).toString('base64'),
    ...overrides,
  };
}

/** Stores a sign-in as the screens do, and returns the scope of its requests. */
export async function signInOnPhone(services: TestServices, signIn = buildSignIn()) {
  const store = createAccountStore(services.secureStore);
  await saveAgeBand(services.keyValueStore, '13_or_over', services.clock.getNow());
  await saveSignIn(store, signIn, EMAIL);
  const account = await store.read();
  return { ...services, store, signInId: account.status === 'signed_in' ? account.signInId : '' };
}

export function buildRefusal(status: number, code: string): FakeResponse {
  return { status, data: { code, message: code } };
}

export function listRequests({ server }: TestServices, route: string): FakeRequest[] {
  return server.requests.filter((request) => request.route === route);
}

/** One account's backup, with the server's revision rule. Several phones can connect to it. */
export function createFakeBackup() {
  const updatedAt = '2027-01-10T12:00:00Z';
  const backup = {
    revision: 0,
    ciphertext: '',
    download: (): FakeResponse =>
      backup.revision === 0
        ? buildRefusal(404, 'backup_not_found')
        : { data: { revision: backup.revision, ciphertext: backup.ciphertext, updatedAt } },
    upload({ headers, body }: FakeRequest): FakeResponse {
      if (headers['If-Match'] !== `"${backup.revision}"`) {
        return buildRefusal(412, 'backup_conflict');
      }
      backup.revision += 1;
      backup.ciphertext = (body as FormData).get('ciphertext') as string;
      return { data: { revision: backup.revision, updatedAt } };
    },
    connect({ server }: TestServices): void {
      server.handle('GET /backup', backup.download);
      server.handle('PUT /backup', backup.upload);
    },
  };
  return backup;
}
