import { StyleSheet } from 'react-native';

import { fontFamilies } from './fonts';
import { colors } from './tokens';

// Baloo 2 has tall metrics: a lineHeight under about 1.3 times fontSize clips its glyphs on iOS.
export const typography = StyleSheet.create({
  display: { fontFamily: fontFamilies.display, fontSize: 40, lineHeight: 52, color: colors.text },
  title: { fontFamily: fontFamilies.display, fontSize: 26, lineHeight: 34, color: colors.text },
  figure: { fontFamily: fontFamilies.display, fontSize: 23, lineHeight: 30, color: colors.text },
  heading: { fontFamily: fontFamilies.heading, fontSize: 19, lineHeight: 26, color: colors.text },
  subheading: {
    fontFamily: fontFamilies.heading,
    fontSize: 17,
    lineHeight: 23,
    color: colors.text,
  },
  body: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 21, color: colors.text },
  bodyStrong: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 20, color: colors.text },
  label: { fontFamily: fontFamilies.bold, fontSize: 13, lineHeight: 18, color: colors.text },
  caption: {
    fontFamily: fontFamilies.medium,
    fontSize: 12,
    lineHeight: 17,
    color: colors.textMuted,
  },
  small: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 15, color: colors.textMuted },
  smallStrong: { fontFamily: fontFamilies.bold, fontSize: 11, lineHeight: 15, color: colors.text },
});

export type TextVariant = keyof typeof typography;

/** The font scale limit of text in a fixed frame, such as a tab label or a chart axis. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
