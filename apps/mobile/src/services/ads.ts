import type { ApiClient } from '@/api/client';
import { getSponsorCard } from '@/api/generated/sdk.gen';
import type { SponsorCard } from '@/api/generated/types.gen';
import type { Genre } from '@/lib/genres';

export interface Ads {
  /** `topGenre` is all that a request can say about the user. Pass null without consent. */
  fetchCard: (topGenre: Genre | null) => Promise<SponsorCard>;
}

export function createAds(api: ApiClient): Ads {
  return {
    async fetchCard(topGenre) {
      return (await getSponsorCard({ client: api, query: { genre: topGenre ?? undefined } })).data;
    },
  };
}
