import { useState } from 'react';

import type { GameSummary } from '@/api/generated/types.gen';
import { Dialog } from '@/components/dialog';
import { FilterChip, FilterChips } from '@/components/filter-chips';
import type { Option } from '@/components/option';
import { shortenGenreLabel } from '@/features/games/genre-labels';
import { formatInteger } from '@/lib/format';

import { countMoreGenres, MAIN_GENRE_FILTERS } from './game-filters';

const MAIN_OPTIONS = MAIN_GENRE_FILTERS.map((label): Option<string> => ({ value: label, label }));

interface GenreFiltersProps {
  games: readonly GameSummary[];
  value: string;
  onChange: (genreFilter: string) => void;
}

export function GenreFilters({ games, value, onChange }: GenreFiltersProps) {
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const closeDialog = () => setIsDialogVisible(false);
  const isMoreSelected = !MAIN_OPTIONS.some((option) => option.value === value);
  const moreOptions = countMoreGenres(games).map(({ label, gameCount }) => ({
    value: label,
    label: `${label} · ${formatInteger(gameCount)}`,
  }));

  return (
    <>
      <FilterChips label="Genre" options={MAIN_OPTIONS} value={value} onChange={onChange}>
        {moreOptions.length > 0 && (
          <FilterChip
            label={isMoreSelected ? `More: ${shortenGenreLabel(value)}` : 'More'}
            isSelected={isMoreSelected}
            onPress={() => setIsDialogVisible(true)}
          />
        )}
      </FilterChips>
      <Dialog
        isVisible={isDialogVisible}
        title="More genres"
        onDismiss={closeDialog}
        actions={[{ label: 'Close', tone: 'neutral', onPress: closeDialog }]}
      >
        <FilterChips
          label="More genres"
          isWrapping
          options={moreOptions}
          value={value}
          onChange={(genreFilter) => {
            closeDialog();
            onChange(genreFilter);
          }}
        />
      </Dialog>
    </>
  );
}
