import type { ApiClient } from '@/api/client';
import { getErrorCode } from '@/api/errors';
import { refreshTokens } from '@/api/generated/sdk.gen';

import { requireSignIn, type Account, type AccountStore } from './account-store';

/** One sign-in, and the means to make its requests. */
export interface SignInScope {
  api: ApiClient;
  store: AccountStore;
  signInId: string;
}

type Request<Result> = (options: { client: ApiClient; auth: string }) => Promise<Result>;

/** Callers that were refused the same token share one refresh. */
function replaceAccessToken(
  { api, store, signInId }: SignInScope,
  refusedToken: string,
): Promise<string> {
  return store.refreshMutex.runExclusive(async () => {
    const { accessToken, refreshToken } = requireSignIn(await store.read(), signInId);
    if (accessToken !== refusedToken) return accessToken;

    const { data: tokens } = await refreshTokens({ client: api, body: { refreshToken } });
    await store.update((account) => ({ ...requireSignIn(account, signInId), ...tokens }));
    return tokens.accessToken;
  });
}

async function sendWithRefresh<Result>(scope: SignInScope, send: Request<Result>): Promise<Result> {
  const { accessToken } = requireSignIn(await scope.store.read(), scope.signInId);
  try {
    return await send({ client: scope.api, auth: accessToken });
  } catch (error) {
    if (getErrorCode(error) !== 'invalid_access_token') throw error;
  }
  return send({ client: scope.api, auth: await replaceAccessToken(scope, accessToken) });
}

/** Sends a request as the signed-in user. Only the server's explicit refusal ends the sign-in. */
export async function sendAuthorizedRequest<Result>(
  scope: SignInScope,
  send: Request<Result>,
): Promise<Result> {
  try {
    return await sendWithRefresh(scope, send);
  } catch (error) {
    const code = getErrorCode(error);
    if (code === 'sign_in_expired' || code === 'account_deleted') {
      await scope.store.update((account): Account => {
        const { userId, email } = requireSignIn(account, scope.signInId);
        return code === 'sign_in_expired'
          ? { status: 'expired', userId, email }
          : { status: 'signed_out', userId, notice: 'deleted_elsewhere' };
      });
    }
    throw error;
  }
}
