import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme/tokens';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';

import type { SingleChoiceProps } from './option';
import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentsProps<Value> extends SingleChoiceProps<Value> {
  /** `header` is for gradients; `card` is for dark surfaces. */
  variant?: 'header' | 'card';
}

export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  variant = 'header',
}: SegmentsProps<Value>) {
  return (
    <View role="tablist" aria-label={label} style={styles.group}>
      <View style={[styles.track, styles[variant]]} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => {
              onChange(option.value);
            }}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="label"
                align="center"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                color={isSelected ? colors.textOnAccent : colors.white}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  track: { position: 'absolute', top: 3, right: 0, bottom: 3, left: 0, borderRadius: radii.lg },
  header: { backgroundColor: colors.glassDark },
  card: { backgroundColor: colors.background },
  target: { flexGrow: 1, flexShrink: 1, paddingVertical: 7 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
  },
  selectedSegment: { backgroundColor: colors.white },
});
