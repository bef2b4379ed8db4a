import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/theme/tokens';

import { Card } from './card';
import { Text } from './text';
import { useIsLargeText } from './use-is-large-text';

/** How many characters of the `figure` variant fit across the tiles of a 320 dp screen. */
const FIGURE_CHARACTERS_PER_ROW = 18;

export interface Stat {
  label: string;
  value: string;
  color?: string;
}

/** A row of figures. Each tile is a group whose accessible name is "<label>: <value>". */
export function StatTiles({ stats }: { stats: readonly Stat[] }) {
  const isLargeText = useIsLargeText();
  const hasLongValue = stats.some(
    ({ value }) => value.length * stats.length > FIGURE_CHARACTERS_PER_ROW,
  );

  return (
    <View style={[styles.tiles, !isLargeText && styles.row]}>
      {stats.map(({ label, value, color = colors.text }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.tile, !isLargeText && styles.rowTile]}
        >
          <Text
            variant={hasLongValue ? 'subheading' : 'figure'}
            color={color}
            align="center"
            style={styles.value}
          >
            {value}
          </Text>
          <Text variant="caption" align="center" style={styles.label}>
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  tile: { gap: 0, paddingHorizontal: 2, paddingTop: spacing.sm, paddingBottom: 10 },
  rowTile: { flex: 1 },
  value: { lineHeight: 30 },
  label: { letterSpacing: -0.2 },
});
