import { useGameList } from '@/features/games/game-queries';
import { useSavedGames } from '@/features/games/saved-games';

import { listGameChoices, type GameChoice } from './game-choices';
import { usePlayedGames } from './session-queries';

/** Waits for no list, because a game's name can always be typed. */
export function useGameChoices(): GameChoice[] {
  const played = usePlayedGames().data;
  const saved = useSavedGames().data;
  const ranked = useGameList().data?.games;

  return listGameChoices({ played: played ?? [], saved: saved ?? [], ranked: ranked ?? [] });
}
