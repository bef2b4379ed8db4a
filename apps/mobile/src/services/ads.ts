import type { ApiClient } from '@/api/client';

export interface Ads {
  api: ApiClient;
}

export function createAds(api: ApiClient): Ads {
  return { api };
}
