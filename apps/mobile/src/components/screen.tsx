import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '@/theme/tokens';

import { ScreenFrame, type ScaffoldProps } from './screen-frame';

/** The space kept between a focused field and the keyboard, for its error and the bottom bar. */
const KEYBOARD_CLEARANCE = 128;

interface ScreenProps extends ScaffoldProps {
  children: ReactNode;
}

/** A scrolling screen. The header scrolls with the content, which leaves room for large text on a small phone. */
export function Screen({ header, children, ...frameProps }: ScreenProps) {
  return (
    <ScreenFrame
      {...frameProps}
      renderScrollView={(scrollProps, paddingBottom) => (
        <KeyboardAwareScrollView {...scrollProps} bottomOffset={KEYBOARD_CLEARANCE}>
          {header}
          <View style={[styles.content, { paddingBottom }]}>{children}</View>
        </KeyboardAwareScrollView>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
