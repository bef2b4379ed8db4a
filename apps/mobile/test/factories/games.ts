import type {
  GameDetail,
  GameHistory,
  GameList,
  GameState,
  GameSummary,
} from '@/api/generated/types.gen';

import { TEST_NOW } from '../database';

const FETCHED_AT = TEST_NOW.toISOString();

export function buildGame(overrides: Partial<GameSummary> = {}): GameSummary {
  return {
    universeId: '1',
    placeId: '101',
    name: 'Pet Town',
    genre: 'Simulator',
    robloxGenre: 'Simulation',
    minimumAge: 0,
    playing: 96_200,
    visits: 1_250_000_000,
    favorites: 400_000,
    earningsIndex: 50,
    trend24h: 4.1,
    topEarningRank: null,
    fetchedAt: FETCHED_AT,
    ...overrides,
  };
}

/** Builds a list in the given order. Each game's default ID is its rank. */
export function buildGameList(games: Partial<GameSummary>[] = [{}]): GameList {
  return {
    games: games.map((overrides, index) =>
      buildGame({ universeId: String(index + 1), placeId: String(index + 101), ...overrides }),
    ),
    fetchedAt: games.length > 0 ? FETCHED_AT : null,
  };
}

interface GameDetailOverrides {
  game?: Partial<GameState>;
  history?: Partial<GameHistory>;
  isTracked?: boolean;
}

export function buildGameDetail(overrides: GameDetailOverrides = {}): GameDetail {
  const point = { at: FETCHED_AT, playing: 96_200 };
  return {
    game: {
      ...buildGame(),
      contentMaturity: 'minimal',
      upVotes: 900,
      downVotes: 100,
      ...overrides.game,
    },
    history: {
      recentPoints: [point],
      hourlyPoints: [point],
      updateTimes: [],
      peakPlaying: point.playing,
      recordPlaying: point.playing,
      averageSessionMinutes: null,
      ...overrides.history,
    },
    isTracked: overrides.isTracked ?? false,
  };
}
