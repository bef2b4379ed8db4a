import { useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '@/services/services-context';
import { useIsOnline } from '@/services/use-app-status';
import { useToday } from '@/services/use-time';

import { findAdviceOfDate, usePicksAdvice } from './advice-queries';
import { requestPicks } from './picks-request';
import { useAnswers } from './profile-queries';

/** Requests the day's first picks while they are missing. Also mounted app-wide, as a prefetch. */
export function useFirstPicksRequest() {
  const services = useServices();
  const today = useToday();
  const isOnline = useIsOnline();
  const hasAnswers = Boolean(useAnswers().data);
  const history = usePicksAdvice().data;
  const isMissing = history !== undefined && !findAdviceOfDate(history, today);
  return useQuery({
    queryKey: ['first-picks', today],
    // The picks go to the database, but a query function must not return undefined.
    queryFn: () => requestPicks(services, { isRegeneration: false }).then(() => null),
    enabled: isOnline && hasAnswers && isMissing,
  });
}

export function useRegeneratePicks() {
  const services = useServices();
  return useMutation({
    mutationFn: () => requestPicks(services, { isRegeneration: true }),
    meta: { handlesError: true },
  });
}
