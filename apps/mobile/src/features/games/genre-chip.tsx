import { Chip } from '@/components/chip';
import { genreColors } from '@/theme/tokens';

import { getGenreLabel, shortenGenreLabel, type GameGenres } from './genre-labels';

export function GenreChip({ game }: { game: GameGenres }) {
  return <Chip label={shortenGenreLabel(getGenreLabel(game))} color={genreColors[game.genre]} />;
}
