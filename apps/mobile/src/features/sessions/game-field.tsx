import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { ChoiceField } from '@/components/forms/choice-field';
import { FieldFrame } from '@/components/forms/field-frame';
import { PickerButton } from '@/components/forms/picker-button';
import { TextField } from '@/components/forms/text-field';
import { GameThumbnail } from '@/features/games/game-thumbnail';
import { GENRES } from '@/lib/genres';

import type { GameChoice } from './game-choices';
import { GameSuggestions } from './game-suggestions';
import type { PlayedGame } from './played-game';
import type { SessionInput, SessionValues } from './session-schema';

const GENRE_OPTIONS = GENRES.map((genre) => ({ value: genre, label: genre }));

export const NO_GAME: PlayedGame = { universeId: null, gameName: '', genre: 'Other' };

interface GameFieldProps {
  form: UseFormReturn<SessionInput, unknown, SessionValues>;
  choices: readonly GameChoice[];
  isSearching: boolean;
  onSearchingChange: (isSearching: boolean) => void;
}

/** A search box with suggestions, which collapses to the chosen game. */
export function GameField({ form, choices, isSearching, onSearchingChange }: GameFieldProps) {
  const { control } = form;
  const [universeId, gameName, genre] = useWatch({
    control,
    name: ['universeId', 'gameName', 'genre'],
  });
  const { errors } = useFormState({ control, name: 'gameName' });

  const setGame = (game: PlayedGame) => {
    const hasGame = game !== NO_GAME;
    form.setValue('universeId', game.universeId, { shouldDirty: true });
    form.setValue('genre', game.genre, { shouldDirty: true });
    form.setValue('gameName', game.gameName, { shouldDirty: true, shouldValidate: hasGame });
    onSearchingChange(!hasGame);
    Keyboard.dismiss();
  };

  if (isSearching) {
    return (
      <>
        <TextField
          control={control}
          name="gameName"
          label="Game"
          placeholder="Search any game"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <GameSuggestions choices={choices} searchText={gameName} onSelect={setGame} />
      </>
    );
  }
  return (
    <>
      <FieldFrame label="Game" error={errors.gameName?.message}>
        <PickerButton
          label="Game"
          valueLabel={gameName}
          leading={<GameThumbnail game={{ universeId, genre }} size={36} />}
          onPress={() => setGame(NO_GAME)}
        />
      </FieldFrame>
      {universeId === null && (
        <ChoiceField control={control} name="genre" label="Genre" options={GENRE_OPTIONS} />
      )}
    </>
  );
}
