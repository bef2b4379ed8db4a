import crossedSwords from '@iconify-icons/game-icons/crossed-swords';
import factory from '@iconify-icons/game-icons/factory';
import fruitTree from '@iconify-icons/game-icons/fruit-tree';
import gamepad from '@iconify-icons/game-icons/gamepad';
import treasureMap from '@iconify-icons/game-icons/treasure-map';

import type { IconSource } from '@/components/icon';
import { Thumbnail } from '@/components/thumbnail';
import type { Genre } from '@/lib/genres';
import { useServices } from '@/services/services-context';
import { genreGradients } from '@/theme/tokens';

export const GENRE_ICONS: Record<Genre, IconSource> = {
  Adventure: treasureMap,
  RPG: crossedSwords,
  Tycoon: factory,
  Simulator: fruitTree,
  Other: gamepad,
};

interface GameThumbnailProps {
  /** `universeId` is null for a game that the user named by hand. */
  game: { universeId: string | null; genre: Genre };
  size: number;
}

export function GameThumbnail({ game: { universeId, genre }, size }: GameThumbnailProps) {
  const { apiUrl } = useServices();

  return (
    <Thumbnail
      uri={universeId === null ? null : `${apiUrl}/images/games/${universeId}`}
      size={size}
      placeholderIcon={GENRE_ICONS[genre]}
      gradient={genreGradients[genre]}
    />
  );
}
