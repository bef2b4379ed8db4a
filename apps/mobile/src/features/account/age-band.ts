// Sign-in and ad consent need an age of 13 or more. Only the band is kept, and only on this phone.
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { differenceInYears } from 'date-fns/differenceInYears';

import { LOCAL_QUERY_KEY } from '@/db/local-queries';
import { useServices } from '@/services/services-context';
import type { KeyValueStore } from '@/services/storage';

const MINIMUM_AGE = 13;
const BAND_KEY = 'age-band';
const ANSWER_TIME_KEY = 'age-band-answered-at';
const QUERY_KEY = [LOCAL_QUERY_KEY, 'age-band'];

export type AgeBand = 'under_13' | '13_or_over';

/** Assumes that this year's birthday is still ahead, so that no 12-year-old passes. */
export function calculateAgeBand(birthYear: number, now: Date): AgeBand {
  return now.getFullYear() - birthYear - 1 >= MINIMUM_AGE ? '13_or_over' : 'under_13';
}

export async function saveAgeBand(store: KeyValueStore, band: AgeBand, now: Date): Promise<void> {
  await store.setItem(ANSWER_TIME_KEY, now.toISOString());
  await store.setItem(BAND_KEY, band);
}

/** Returns null when the question must be asked. "under_13" lapses after a year. */
export async function readAgeBand(store: KeyValueStore, now: Date): Promise<AgeBand | null> {
  const band = await store.getItem(BAND_KEY);
  if (band === '13_or_over') return band;
  const answeredAt = await store.getItem(ANSWER_TIME_KEY);
  const isCurrent = answeredAt !== null && differenceInYears(now, answeredAt) < 1;
  return band === 'under_13' && isCurrent ? band : null;
}

/** Returns undefined until the band has been read. */
export function useAgeBand(): AgeBand | null | undefined {
  const { keyValueStore, clock } = useServices();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => readAgeBand(keyValueStore, clock.getNow()),
  }).data;
}

export function useSaveAgeBand() {
  const { keyValueStore, clock } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (band: AgeBand) => saveAgeBand(keyValueStore, band, clock.getNow()),
    onSuccess: (_result, band) => queryClient.setQueryData(QUERY_KEY, band),
    meta: { handlesError: true },
  });
}
