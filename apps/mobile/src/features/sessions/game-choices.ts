import type { Genre } from '@/lib/genres';
import { normalizeName } from '@/lib/typed-names';

import type { PlayedGame } from './played-game';

export interface GameChoice {
  key: string;
  universeId: string | null;
  name: string;
  genre: Genre;
  source: 'recent' | 'saved' | 'ranked';
}

type KnownGame = Pick<GameChoice, 'universeId' | 'name' | 'genre'>;

/** How many recent games go before the saved ones, so that both kinds show without a search. */
const LEADING_RECENT_COUNT = 3;

function createChoices(games: readonly KnownGame[], source: GameChoice['source']): GameChoice[] {
  return games.map(({ universeId, name, genre }) => ({
    key: universeId ?? `name:${normalizeName(name)}`,
    universeId,
    name,
    genre,
    source,
  }));
}

/** Lists each game once, with recent and saved games first. A ranked game has its current name. */
export function listGameChoices(games: {
  played: readonly PlayedGame[];
  saved: readonly KnownGame[];
  ranked: readonly KnownGame[];
}): GameChoice[] {
  const recent = createChoices(
    games.played.map((game) => ({ ...game, name: game.gameName })),
    'recent',
  );
  const saved = createChoices(games.saved, 'saved');
  const choicesByKey = new Map<string, GameChoice>();
  for (const choice of [...recent.slice(0, LEADING_RECENT_COUNT), ...saved, ...recent]) {
    if (!choicesByKey.has(choice.key)) choicesByKey.set(choice.key, choice);
  }
  for (const choice of createChoices(games.ranked, 'ranked')) {
    choicesByKey.set(choice.key, {
      ...choice,
      source: choicesByKey.get(choice.key)?.source ?? 'ranked',
    });
  }
  return [...choicesByKey.values()];
}

export function findChoiceByName(
  choices: readonly GameChoice[],
  name: string,
): GameChoice | undefined {
  const normalizedName = normalizeName(name);
  return choices.find((choice) => normalizeName(choice.name) === normalizedName);
}

/** Matches a typed name to a known game, so that typing and picking count as the same game. */
export function resolveTypedGame(choices: readonly GameChoice[], game: PlayedGame): PlayedGame {
  const choice = findChoiceByName(choices, game.gameName);
  return choice
    ? { universeId: choice.universeId, gameName: choice.name, genre: choice.genre }
    : game;
}
