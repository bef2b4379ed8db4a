import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { typography, type TextVariant } from '@/theme/typography';

const MAX_FONT_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: string;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color, align, style, ...textProps }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        color !== undefined && { color },
        align !== undefined && { textAlign: align },
        style,
      ]}
    />
  );
}
