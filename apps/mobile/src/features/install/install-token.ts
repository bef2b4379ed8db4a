// The anonymous token that identifies this installation to the referral, offer and coach routes.
import { Mutex } from 'async-mutex';

import { getErrorCode } from '@/api/errors';
import { registerInstall } from '@/api/generated/sdk.gen';
import type { Services } from '@/services/services';

type InstallServices = Pick<Services, 'api' | 'secureStore'>;

/** Options for a generated API function. */
export interface InstallRequestOptions {
  client: Services['api'];
  auth: string;
}

const TOKEN_KEY = 'install-token';

// Concurrent requests share one registration.
const tokenMutex = new Mutex();

/** Returns the stored token, and registers when there is none or it equals `rejectedToken`. */
function obtainToken({ api, secureStore }: InstallServices, rejectedToken?: string) {
  return tokenMutex.runExclusive(async () => {
    const storedToken = await secureStore.getItem(TOKEN_KEY);
    if (storedToken !== null && storedToken !== rejectedToken) return storedToken;
    const { installToken } = (await registerInstall({ client: api })).data;
    await secureStore.setItem(TOKEN_KEY, installToken);
    return installToken;
  });
}

/** Sends `request` with the install token. If the install has expired, registers and retries. */
export async function requestAsInstall<Result>(
  services: InstallServices,
  request: (options: InstallRequestOptions) => Promise<Result>,
): Promise<Result> {
  const token = await obtainToken(services);
  try {
    return await request({ client: services.api, auth: token });
  } catch (error) {
    if (getErrorCode(error) !== 'invalid_install_token') throw error;
    return request({ client: services.api, auth: await obtainToken(services, token) });
  }
}

export function deleteInstallToken({ secureStore }: InstallServices): Promise<void> {
  return secureStore.removeItem(TOKEN_KEY);
}
