import { useMutation, useQueryClient } from '@tanstack/react-query';

import { getErrorMessage } from '@/api/errors';
import { trackGame } from '@/api/generated/sdk.gen';
import { DELETION_SCOPE } from '@/api/query-client';
import { requestAsInstall } from '@/features/install/install-token';
import { useServices } from '@/services/services-context';

import { getGameDetailOptions } from './game-queries';
import { saveGame } from './saved-games';

const MESSAGES_BY_CODE = {
  place_not_found: 'Roblox has no public game with that link or ID. Check it and try again.',
  tracking_full: 'Lobbylark is tracking as many games as it can. Try again in a few days.',
  roblox_unavailable: 'Roblox isn’t answering. Try again in a minute.',
  rate_limited: 'That’s a lot of new games for one day. Try again tomorrow.',
};

export function getTrackingErrorMessage(error: unknown): string {
  return getErrorMessage(error, MESSAGES_BY_CODE);
}

/** Finds the game of a place ID. A game outside the ranked set is tracked and saved. */
export function useTrackGame() {
  const services = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    async mutationFn(placeId: string) {
      const { data: detail } = await requestAsInstall(services, (options) =>
        trackGame({ ...options, body: { placeId } }),
      );
      if (detail.isTracked) {
        await services.database.write((transaction) => saveGame(transaction, detail.game));
      }
      return detail;
    },
    onSuccess(detail) {
      const { queryKey } = getGameDetailOptions(services.api, detail.game.universeId);
      // Stale on purpose: only a fetched response is stored for offline use.
      queryClient.setQueryData(queryKey, detail, { updatedAt: 0 });
    },
    scope: DELETION_SCOPE,
    meta: { handlesError: true },
  });
}
