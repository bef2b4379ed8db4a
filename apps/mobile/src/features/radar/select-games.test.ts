import { buildGameList } from '@test/factories/games';

import type { GameSummary } from '@/api/generated/types.gen';

import { ALL_GENRES, countMoreGenres } from './game-filters';
import { selectGames, type RadarSelection } from './select-games';

function listRanks(games: Partial<GameSummary>[], overrides: Partial<RadarSelection>) {
  const selection = { genreFilter: ALL_GENRES, sortKey: 'earningsIndex', searchText: '' } as const;
  return selectGames(buildGameList(games).games, { ...selection, ...overrides }).map(
    ({ game, rank }) => [rank, game.name],
  );
}

test('games with the same rounded index keep the order of the server', () => {
  const games = [
    { name: 'B', earningsIndex: 0, playing: 1 },
    { name: 'A', earningsIndex: 0, playing: 9 },
  ];

  expect(listRanks(games, {})).toEqual([
    [1, 'B'],
    [2, 'A'],
  ]);
});

test('a genre is ranked on its own', () => {
  const games = [{ name: 'Farm' }, { name: 'Knights', genre: 'RPG' as const }];

  expect(listRanks(games, { genreFilter: 'RPG' })).toEqual([[1, 'Knights']]);
});

test('a search keeps the rank of each match', () => {
  const games = [{ name: 'Knights' }, { name: '[❄️] Pét Town' }];

  expect(listRanks(games, { searchText: 'pet town' })).toEqual([[2, '[❄️] Pét Town']]);
});

test('Top Earning puts games outside that chart last, without a rank', () => {
  const games = [
    { name: 'Outside', topEarningRank: null },
    { name: 'Ninth', topEarningRank: 9 },
    { name: 'Second', topEarningRank: 2 },
  ];

  expect(listRanks(games, { sortKey: 'topEarning' })).toEqual([
    [1, 'Second'],
    [2, 'Ninth'],
    [null, 'Outside'],
  ]);
});

test('Rising favours real growth over a tiny game and over mere size', () => {
  const games = [
    { name: 'Tiny', playing: 60, trend24h: 1900 },
    { name: 'Huge', playing: 1_020_000, trend24h: 2 },
    { name: 'Breakout', playing: 30_000, trend24h: 50 },
    { name: 'Emptied', playing: 0, trend24h: -100 },
  ];

  expect(listRanks(games, { sortKey: 'rising' })).toEqual([
    [1, 'Breakout'],
    [2, 'Huge'],
    [3, 'Tiny'],
    [null, 'Emptied'],
  ]);
});

test('counts the genres without a chip, largest first', () => {
  const { games } = buildGameList([
    { genre: 'Other', robloxGenre: null },
    { genre: 'Other', robloxGenre: 'Shooter' },
    { genre: 'Other', robloxGenre: 'Shooter' },
    { genre: 'RPG', robloxGenre: 'RPG' },
  ]);

  expect(countMoreGenres(games)).toEqual([
    { label: 'Shooter', gameCount: 2 },
    { label: 'Other', gameCount: 1 },
  ]);
});
