import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { FieldFrame } from '@/components/forms/field-frame';
import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { applyAlpha, BORDER_WIDTH, colors, radii } from '@/theme/tokens';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';

import { CODE_LENGTH } from './form-schemas';

const LABEL = 'Code';

interface CodeInputProps {
  code: string;
  error?: string;
  onChangeText: (text: string) => void;
}

/** Draws a box for each digit under one invisible input, so that paste and autofill work. */
export function CodeInput({ code, error, onChangeText }: CodeInputProps) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame label={LABEL} error={error}>
      <View>
        <Row aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                error !== undefined && styles.invalidBox,
                isFocused && index === code.length && styles.activeBox,
              ]}
            >
              <Text variant="title" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
                {code[index]}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={LABEL}
          value={code}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance="dark"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: radii.sm,
    backgroundColor: colors.background,
  },
  invalidBox: { borderColor: colors.error },
  activeBox: { borderColor: colors.secondary },
  // iOS ignores touches on a view whose opacity is 0, so the text is made invisible instead.
  input: { color: applyAlpha(colors.background, 0), outlineWidth: 0, outlineStyle: 'solid' },
});
