import type { PicksRequest, PicksResponse } from '@/api/generated/types.gen';
import { saveAnswers } from '@/features/coach/profile-queries';
import { GENRES } from '@/lib/genres';

import type { TestServices } from '../services';
import { buildGameList } from './games';

const MAX_REGENERATION_COUNT = 5;

/** "Game 1" to "Game 30", in rank order, cycling through the genres. */
export const RANKED_GAMES = buildGameList(
  Array.from({ length: 30 }, (_, index) => ({
    name: `Game ${index + 1}`,
    genre: GENRES[index % GENRES.length] ?? 'Other',
    robloxGenre: null,
  })),
);

export function completeQuiz({ database }: TestServices, answers = [5, 3, 1, 3, 5, 2, 1, 4]) {
  return database.write((transaction) => saveAnswers(transaction, answers));
}

export function listPicksRequests({ server }: TestServices): PicksRequest[] {
  return server.requests
    .filter(({ route }) => route === 'POST /coach/picks')
    .map(({ body }) => body as PicksRequest);
}

/** Answers the routes that picks need. Each idempotency key of a date is counted once. */
export function servePicks(services: TestServices, { isModelGenerated = false } = {}): void {
  const { server } = services;
  server.respond('GET /games', RANKED_GAMES);
  server.respond('POST /installs', { installToken: 'token', referralCode: 'CCCCCCCC' });
  server.handle('POST /coach/picks', ({ body }) => {
    const { universeIds, localDate } = body as PicksRequest;
    const requests = listPicksRequests(services).filter((each) => each.localDate === localDate);
    const regenCountToday = new Set(requests.map((each) => each.idempotencyKey)).size - 1;
    const data: PicksResponse = {
      reasons: universeIds.map((id) => ({
        universeId: id,
        text: `Reason ${id}.`,
        isModelGenerated,
      })),
      regenCountToday,
      remainingRegenerationCount: MAX_REGENERATION_COUNT - regenCountToday,
    };
    return { data };
  });
}
