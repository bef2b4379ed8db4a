import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getGameListOptions } from '@/features/games/game-queries';
import { useServices } from '@/services/services-context';
import { useIsOnline } from '@/services/use-app-status';
import { useToday } from '@/services/use-time';

import { findAdviceOfDate, usePicksAdvice } from './advice-queries';
import { requestPicks } from './picks-request';
import { useAnswers } from './profile-queries';

function useRequestPicks() {
  const services = useServices();
  const queryClient = useQueryClient();
  return async (isRegeneration: boolean) => {
    const { games } = await queryClient.ensureQueryData(getGameListOptions(services.api));
    await requestPicks(services, { games, isRegeneration });
    // The picks are in the database, but a query function must not return undefined.
    return null;
  };
}

/** Requests the day's first picks while they are missing. Also mounted app-wide, as a prefetch. */
export function useFirstPicksRequest() {
  const today = useToday();
  const isOnline = useIsOnline();
  const hasAnswers = Boolean(useAnswers().data);
  const history = usePicksAdvice().data;
  const sendRequest = useRequestPicks();
  const isMissing = history !== undefined && !findAdviceOfDate(history, today);
  return useQuery({
    queryKey: ['first-picks', today],
    queryFn: () => sendRequest(false),
    enabled: isOnline && hasAnswers && isMissing,
  });
}

export function useRegeneratePicks() {
  const sendRequest = useRequestPicks();
  return useMutation({ mutationFn: () => sendRequest(true), meta: { handlesError: true } });
}
