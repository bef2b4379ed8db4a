import { skipToken, useQuery } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';
import { desc, sum } from 'drizzle-orm';

import { zSponsorCard } from '@/api/generated/zod.gen';
import { SERVER_QUERY_KEY } from '@/api/query-client';
import type { Orm } from '@/db/database';
import { useLocalQuery } from '@/db/local-queries';
import { playSessionTable } from '@/db/schema/profile';
import { useSettings } from '@/db/settings';
import { useAgeBand } from '@/features/account/age-band';
import type { Genre } from '@/lib/genres';
import { useServices } from '@/services/services-context';

/** The server shows each card for an hour. */
const CARD_STALE_TIME_MS = millisecondsInHour;

/** A backup or an import can carry the setting, so it counts only with this phone's age answer. */
export function useHasAdConsent(): boolean | undefined {
  const settings = useSettings();
  const ageBand = useAgeBand();
  if (ageBand === undefined) return undefined;
  return settings.adConsent && ageBand === '13_or_over';
}

async function readTopGenre(orm: Orm): Promise<Genre | null> {
  const { genre, minutes } = playSessionTable;
  const [row] = await orm
    .select({ genre })
    .from(playSessionTable)
    .groupBy(genre)
    .orderBy(desc(sum(minutes)), genre)
    .limit(1);
  return row?.genre ?? null;
}

/** Returns the genre that an ad request may carry, or undefined while that is being read. */
function useSharedGenre(): Genre | null | undefined {
  const hasConsent = useHasAdConsent();
  const { data: topGenre } = useLocalQuery({
    key: ['top-genre'],
    tables: [playSessionTable],
    read: readTopGenre,
  });
  if (hasConsent === undefined) return undefined;
  return hasConsent ? topGenre : null;
}

export function useSponsorCardQuery({ isEnabled }: { isEnabled: boolean }) {
  const { ads } = useServices();
  const genre = useSharedGenre();
  return useQuery({
    queryKey: [SERVER_QUERY_KEY, 'ads', genre],
    queryFn: isEnabled && genre !== undefined ? () => ads.fetchCard(genre) : skipToken,
    meta: { schema: zSponsorCard },
    staleTime: CARD_STALE_TIME_MS,
    refetchInterval: CARD_STALE_TIME_MS,
    // The card is a row of a virtualized list, and mounts again on each scroll or search.
    gcTime: Infinity,
    refetchOnMount: false,
    retryOnMount: false,
  });
}
