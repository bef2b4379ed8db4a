import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { GameSummary } from '@/api/generated/types.gen';
import { containsRobloxLink, parsePlaceId } from '@/features/games/game-links';
import { openGame } from '@/features/games/open-game';
import { useTrackGame } from '@/features/games/use-track-game';
import { searchByName } from '@/lib/text';

/** Returns the place ID in `text`, unless `text` is a number in a game's name, such as "2048". */
function findPlaceId(text: string, games: readonly GameSummary[]): string | null {
  const placeId = parsePlaceId(text);
  return placeId !== null && searchByName(games, text).length === 0 ? placeId : null;
}

/** A keystroke anywhere in the text changes its length by one. */
function isPaste(previousText: string, text: string): boolean {
  return text.length > previousText.length + 1;
}

/** Holds the search text. A pasted or submitted link or place ID opens its game. */
export function useGameSearch(games: readonly GameSummary[]) {
  const [text, setText] = useState('');
  const tracking = useTrackGame();
  const placeId = findPlaceId(text, games);

  function showGame(universeId: string) {
    Keyboard.dismiss();
    setText('');
    openGame(universeId);
  }

  function openPlace(id: string | null) {
    if (id === null) return;
    const listedGame = games.find((game) => game.placeId === id);
    if (listedGame) showGame(listedGame.universeId);
    else tracking.mutate(id, { onSuccess: ({ game }) => showGame(game.universeId) });
  }

  function changeText(nextText: string) {
    tracking.reset();
    setText(nextText);
    if (isPaste(text, nextText)) openPlace(findPlaceId(nextText, games));
  }

  return {
    text,
    changeText,
    submit: () => openPlace(placeId),
    hasPlaceId: placeId !== null,
    isLookup: placeId !== null || containsRobloxLink(text),
    isOpening: tracking.isPending,
    error: tracking.error,
  };
}

export type GameSearch = ReturnType<typeof useGameSearch>;
