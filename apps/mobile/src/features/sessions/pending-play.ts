// Remembers a tap on Play, so that the app can offer to log it when the user comes back.
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { z } from 'zod/v4';

import { formatLocalDate, type LocalDate } from '@/lib/dates';
import type { Services } from '@/services/services';

import { playedGameSchema, type PlayedGame } from './played-game';

const STORAGE_KEY = 'pending-play';
/** After a longer absence, the elapsed time says little about how long the user played. */
const MAX_SUGGESTED_MINUTES = 240;

const pendingPlaySchema = z.object({ game: playedGameSchema, startedAt: z.iso.datetime() });

type PlayServices = Pick<Services, 'clock' | 'keyValueStore'>;

export interface SessionSuggestion {
  game: PlayedGame;
  date: LocalDate;
  /** Null when the user must be asked for the duration. */
  minutes: number | null;
}

/** Runs `openGame` and, if the game opened, stores the play. Returns whether it opened. */
export async function trackPlay(
  services: PlayServices,
  game: PlayedGame,
  openGame: () => Promise<boolean>,
): Promise<boolean> {
  const isOpened = await openGame();
  if (isOpened) {
    const pendingPlay = { game, startedAt: services.clock.getNow().toISOString() };
    await services.keyValueStore.setItem(STORAGE_KEY, JSON.stringify(pendingPlay));
  }
  return isOpened;
}

export function clearPendingPlay({ keyValueStore }: PlayServices): Promise<void> {
  return keyValueStore.removeItem(STORAGE_KEY);
}

/** Returns the session to offer, or null. A play of under a minute is discarded. */
export async function resolvePendingPlay(
  services: PlayServices,
): Promise<SessionSuggestion | null> {
  const storedText = await services.keyValueStore.getItem(STORAGE_KEY);
  if (storedText === null) return null;

  const { game, startedAt } = pendingPlaySchema.parse(JSON.parse(storedText));
  const elapsedMinutes = differenceInMinutes(services.clock.getNow(), startedAt);
  if (elapsedMinutes < 1) {
    await clearPendingPlay(services);
    return null;
  }
  return {
    game,
    date: formatLocalDate(new Date(startedAt)),
    minutes: elapsedMinutes <= MAX_SUGGESTED_MINUTES ? elapsedMinutes : null,
  };
}
