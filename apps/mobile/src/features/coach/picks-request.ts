// Selects games, asks the server for their reasons, and saves the result.
import { getErrorMessage } from '@/api/errors';
import { createPicks, listGames } from '@/api/generated/sdk.gen';
import type { GameSummary, PicksResponse } from '@/api/generated/types.gen';
import { requestAsInstall } from '@/features/install/install-token';
import { formatLocalDate } from '@/lib/dates';
import { createNameBasedId } from '@/lib/ids';
import type { Services } from '@/services/services';

import {
  readPicksAdvice,
  savePicksAdvice,
  type GamePick,
  type PicksAdvice,
} from './advice-queries';
import { selectPicks } from './pick-selection';
import { readAnswers, readProfile } from './profile-queries';

type PicksServices = Pick<Services, 'api' | 'clock' | 'database' | 'secureStore'>;

const MESSAGES_BY_CODE = {
  regeneration_limit_reached: 'You’ve had all of today’s picks. Fresh ones arrive tomorrow.',
  local_date_out_of_range: 'Your phone’s date looks wrong. Fix it, then try again.',
};

class NoEligibleGameError extends Error {
  constructor(gameCount: number) {
    super(`None of gameCount=${gameCount} ranked games is eligible as a pick`);
  }
}

export function getPicksErrorMessage(error: unknown): string {
  return error instanceof NoEligibleGameError
    ? 'There are no new games to pick from right now. Check back soon.'
    : getErrorMessage(error, MESSAGES_BY_CODE);
}

function collectGameIds(history: readonly PicksAdvice[]): Set<string> {
  return new Set(history.flatMap(({ body }) => body.picks.map((pick) => pick.universeId)));
}

function buildPick(game: GameSummary, { reasons }: PicksResponse): GamePick {
  const { universeId, name, genre, robloxGenre, playing } = game;
  const reason = reasons.find((entry) => entry.universeId === universeId);
  if (!reason) throw new Error(`The response has no reason for universeId=${universeId}`);
  const { text, isModelGenerated } = reason;
  return { universeId, name, genre, robloxGenre, playing, reason: text, isModelGenerated };
}

/** Saves the day's first picks, or with `isRegeneration` three more. Needs a completed quiz. */
export async function requestPicks(
  services: PicksServices,
  { isRegeneration }: { isRegeneration: boolean },
): Promise<void> {
  const { api, clock, database } = services;
  const date = formatLocalDate(clock.getNow());
  const profile = await database.read((orm) => readProfile(orm, date));
  const history = await database.read(readPicksAdvice);
  const todaysHistory = history.filter((advice) => advice.date === date);
  if (!profile || (todaysHistory.length > 0 && !isRegeneration)) return;

  // Not the cached list, which at launch is as old as the previous visit.
  const { games } = (await listGames({ client: api })).data;
  const { scores } = profile;
  const shownTodayIds = collectGameIds(todaysHistory);
  const picked = selectPicks({ games, scores, shownTodayIds, recentIds: collectGameIds(history) });
  if (picked.length === 0) throw new NoEligibleGameError(games.length);

  // The key changes only when picks are saved, so a retry repeats it, even after a restart.
  const id = createNameBasedId('picks', date, String(todaysHistory.length));
  const universeIds = picked.map((game) => game.universeId);
  const { data } = await requestAsInstall(services, (options) =>
    createPicks({ ...options, body: { scores, universeIds, localDate: date, idempotencyKey: id } }),
  );

  const { regenCountToday, remainingRegenerationCount } = data;
  const body = { picks: picked.map((game) => buildPick(game, data)), remainingRegenerationCount };
  await database.write(async (transaction) => {
    // The user may have deleted all data while the request was in flight.
    if (!(await readAnswers(transaction.orm))) return;
    const createdAt = transaction.now.toISOString();
    const advice: PicksAdvice = { id, kind: 'picks', date, body, createdAt, regenCountToday };
    await savePicksAdvice(transaction, { advice, isRegeneration });
  });
}
