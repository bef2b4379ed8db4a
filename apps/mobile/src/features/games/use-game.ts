import { useQuery } from '@tanstack/react-query';
import { isAfter } from 'date-fns/isAfter';

import { getErrorCode } from '@/api/errors';
import type { GameState, GameSummary } from '@/api/generated/types.gen';
import { useServices } from '@/services/services-context';

import { calculateOutrankedPct } from './game-figures';
import { getGameDetailOptions, useGameList } from './game-queries';

const UNKNOWN_GAME_CODES = ['game_not_found', 'invalid_request'];

export type Game = GameSummary | GameState;

function selectNewerGame(summary?: GameSummary, state?: GameState): Game | undefined {
  if (!summary || !state) return summary ?? state;
  return isAfter(summary.fetchedAt, state.fetchedAt) ? summary : state;
}

/** Combines a game's detail with its row of the list, which is there at once and offline. */
export function useGame(universeId: string) {
  const { api } = useServices();
  const detailQuery = useQuery(getGameDetailOptions(api, universeId));
  const listQuery = useGameList();
  const games = listQuery.data?.games ?? [];
  const index = games.findIndex((game) => game.universeId === universeId);

  return {
    detailQuery,
    listQuery,
    game: selectNewerGame(games[index], detailQuery.data?.game),
    outrankedPct: index < 0 ? null : calculateOutrankedPct(index + 1, games.length),
    isUnknownToServer: UNKNOWN_GAME_CODES.includes(getErrorCode(detailQuery.error)),
  };
}

export type GameData = ReturnType<typeof useGame>;
