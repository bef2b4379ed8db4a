import { StyleSheet, View, type ViewProps } from 'react-native';

import { applyAlpha, colors, radii, spacing, type Gradient } from '@/theme/tokens';

import { Card } from './card';
import { GradientFill } from './gradient-fill';

interface GradientCardProps extends ViewProps {
  gradient: Gradient;
  onPress?: () => void;
  layout?: 'column' | 'row';
}

/** A card with a gradient and two bubbles. Its text must be white. */
export function GradientCard({ gradient, style, children, ...cardProps }: GradientCardProps) {
  return (
    <Card {...cardProps} style={[styles.card, style]}>
      <GradientFill gradient={gradient} />
      <View style={[styles.bubble, styles.lightBubble]} />
      <View style={[styles.bubble, styles.darkBubble]} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, overflow: 'hidden', borderWidth: 0 },
  bubble: { position: 'absolute', width: 140, height: 140, borderRadius: radii.pill },
  lightBubble: { top: -78, right: -44, backgroundColor: applyAlpha(colors.white, 0.12) },
  darkBubble: { bottom: -92, left: -40, backgroundColor: applyAlpha(colors.background, 0.12) },
});
