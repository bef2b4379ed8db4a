import { RANKED_GAMES } from '@test/factories/coach';
import { buildGameList } from '@test/factories/games';

import type { GameSummary } from '@/api/generated/types.gen';

import { selectPicks, type PickInput } from './pick-selection';

const ZERO_SCORES = { grinding: 0, trading: 0, social: 0, creative: 0 };

function pickGames(input: Partial<PickInput>): GameSummary[] {
  return selectPicks({
    games: RANKED_GAMES.games,
    scores: { ...ZERO_SCORES, grinding: 100 },
    shownTodayIds: new Set(),
    recentIds: new Set(),
    ...input,
  });
}

function pickIds(games: Partial<GameSummary>[], input: Partial<PickInput> = {}): string[] {
  return pickGames({ games: buildGameList(games).games, ...input }).map((game) => game.universeId);
}

test('a Grinding profile gets one game of each grinding genre', () => {
  expect(pickGames({}).map((game) => game.genre)).toEqual(['RPG', 'Tycoon', 'Simulator']);
});

test('a Creative profile gets no grinding genre', () => {
  const picks = pickGames({ scores: { ...ZERO_SCORES, creative: 100 } });

  expect(new Set(picks.map((game) => game.genre))).toEqual(new Set(['Adventure', 'Other']));
});

test('a close second dimension gets one of the picks', () => {
  const picks = pickGames({ scores: { ...ZERO_SCORES, grinding: 82, creative: 74 } });

  expect(picks.map((game) => game.genre)).toContain('Adventure');
});

test('a Social profile prefers a party game to a higher-ranked shooter', () => {
  const ids = pickIds(
    [
      { genre: 'Other', robloxGenre: 'Shooter' },
      { genre: 'Other', robloxGenre: 'Party & Casual' },
    ],
    { scores: { ...ZERO_SCORES, social: 50 } },
  );

  expect(ids[0]).toBe('2');
});

test('all-zero scores pick by rank', () => {
  const picks = pickGames({ scores: ZERO_SCORES });

  expect(picks.map((game) => game.universeId)).toEqual(['1', '2', '3']);
});

test('a rising game beats a falling one that ranks just above it', () => {
  expect(pickIds([{ trend24h: -30 }, { trend24h: 30 }, { trend24h: null }])[0]).toBe('2');
});

test('a game rated 16 or above is never picked', () => {
  const games = [{ minimumAge: 18 }, { minimumAge: 16 }, { minimumAge: 13 }, { minimumAge: null }];

  expect(pickIds(games)).toEqual(['3', '4']);
});

test('a game shown today is never picked again', () => {
  expect(pickIds([{}, {}], { shownTodayIds: new Set(['1']) })).toEqual(['2']);
});

test('a pick of an earlier day gives way to a similar game', () => {
  expect(pickIds([{}, {}], { recentIds: new Set(['1']) })).toEqual(['2', '1']);
});

test('three games are picked when only one genre exists', () => {
  expect(pickIds([{}, {}, {}, {}])).toEqual(['1', '2', '3']);
});
