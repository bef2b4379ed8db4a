import { create as createAxios, type AxiosAdapter } from 'axios';

import { createClient, type Client } from './generated/client';

export const REQUEST_TIMEOUT_MS = 10_000;

export type ApiClient = Client;

/** The generated functions take this client, throw on failure and validate responses with zod. */
export function createApiClient(baseURL: string, adapter?: AxiosAdapter): ApiClient {
  const axios = createAxios({ baseURL, adapter, timeout: REQUEST_TIMEOUT_MS });
  return createClient({ axios, throwOnError: true });
}
