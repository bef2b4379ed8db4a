import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { MIN_ANSWER } from '@/db/schema/coach';
import { colors, edgeColors, radii, spacing } from '@/theme/tokens';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';

const ANSWER_LABELS = ['Not me', 'Not really', 'Sometimes', 'Mostly me', 'That’s so me'];

interface AnswerScaleProps {
  label: string;
  value: number | undefined;
  onChange: (value: number) => void;
}

export function AnswerScale({ label, value, onChange }: AnswerScaleProps) {
  return (
    <Column gap="md">
      <Row role="radiogroup" aria-label={label} isSpaceBetween>
        {ANSWER_LABELS.map((answerLabel, index) => {
          const answer = MIN_ANSWER + index;
          const isSelected = answer === value;
          return (
            <Touchable
              key={answer}
              role="radio"
              aria-label={`${answer}, ${answerLabel}`}
              aria-checked={isSelected}
              onPress={() => onChange(answer)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <View style={[styles.face, isSelected && styles.selectedFace]}>
                <Text
                  variant="heading"
                  color={isSelected ? colors.textOnAccent : colors.text}
                  maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                >
                  {answer}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </Row>
      <Row isSpaceBetween isWrapping>
        <Text variant="caption">{ANSWER_LABELS[0]}</Text>
        <Text variant="caption">{ANSWER_LABELS.at(-1)}</Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    maxWidth: 72,
    paddingBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: edgeColors.neutral,
  },
  selectedOption: { backgroundColor: edgeColors.warning },
  face: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  selectedFace: { backgroundColor: colors.warning },
});
