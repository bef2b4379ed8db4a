import PenLine from 'lucide-react-native/icons/pen-line';
import { StyleSheet, View } from 'react-native';

import { ArtToken } from '@/components/art-token';
import { Chip } from '@/components/chip';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { GameThumbnail } from '@/features/games/game-thumbnail';
import { searchByName } from '@/lib/text';
import { normalizeName } from '@/lib/typed-names';
import { colors, spacing } from '@/theme/tokens';

import { findChoiceByName, type GameChoice } from './game-choices';
import type { PlayedGame } from './played-game';

const SUGGESTION_COUNT = 5;
const THUMBNAIL_SIZE = 36;
const SOURCE_CHIPS = {
  recent: { label: 'Recent', color: colors.secondary },
  saved: { label: 'Saved', color: colors.warning },
  ranked: undefined,
};

interface GameSuggestionsProps {
  choices: readonly GameChoice[];
  searchText: string;
  onSelect: (game: PlayedGame) => void;
}

export function GameSuggestions({ choices, searchText, onSelect }: GameSuggestionsProps) {
  const matches = searchByName(choices, searchText);
  const typedName = searchText.trim();
  const exactMatch = findChoiceByName(matches, typedName);
  const suggestions = exactMatch
    ? [exactMatch, ...matches.filter((match) => match !== exactMatch)]
    : matches;

  return (
    <View role="group" aria-label="Suggested games">
      {suggestions.slice(0, SUGGESTION_COUNT).map((choice) => (
        <SuggestionRow key={choice.key} choice={choice} onSelect={onSelect} />
      ))}
      {!exactMatch && normalizeName(typedName) !== '' && (
        <Touchable
          onPress={() => onSelect({ universeId: null, gameName: typedName, genre: 'Other' })}
          style={styles.row}
        >
          <ArtToken icon={PenLine} size={THUMBNAIL_SIZE} />
          <Text variant="bodyStrong" color={colors.secondary} numberOfLines={2} style={styles.name}>
            {`Use “${typedName}”`}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

function SuggestionRow({
  choice,
  onSelect,
}: { choice: GameChoice } & Pick<GameSuggestionsProps, 'onSelect'>) {
  const { universeId, name, genre, source } = choice;
  const chip = SOURCE_CHIPS[source];

  return (
    <Touchable
      aria-label={name}
      onPress={() => onSelect({ universeId, gameName: name, genre })}
      style={styles.row}
    >
      <GameThumbnail game={choice} size={THUMBNAIL_SIZE} />
      <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      {chip && <Chip {...chip} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
});
