import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Defs, Pattern, Rect } from 'react-native-svg';

import {
  applyAlpha,
  colors,
  gradients,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  type Gradient,
} from '@/theme/tokens';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';

import { GradientFill } from './gradient-fill';
import { Icon } from './icon';
import { Column, Row } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';
import { useGoBack } from './use-go-back';
import { useIsLargeText } from './use-is-large-text';
import { useSvgId } from './use-svg-id';

const OVERLAP_HEIGHT = 32;

export interface HeaderProps {
  title?: string;
  subtitle?: string;
  hasBackButton?: boolean;
  /** Replaces the back button's navigation, for a screen with steps of its own. */
  onBack?: () => void;
  actions?: ReactNode;
  gradient?: Gradient;
  /** Extends the gradient behind the top of the screen's first card. */
  hasOverlap?: boolean;
  children?: ReactNode;
}

export function Header({
  title,
  subtitle,
  hasBackButton = false,
  onBack,
  actions,
  gradient = gradients.header,
  hasOverlap = false,
  children,
}: HeaderProps) {
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();

  return (
    <View
      style={[
        styles.header,
        hasOverlap && styles.overlappedHeader,
        { paddingTop: Math.max(insets.top, spacing.sm) + spacing.sm },
      ]}
    >
      <GradientFill gradient={gradient} />
      <DotPattern />
      <View style={styles.bubble} />
      <Row gap="xs" isWrapping={isLargeText} style={styles.titleRow}>
        {hasBackButton && <BackButton onPress={onBack} />}
        <Column isFlexible style={isLargeText && title !== undefined && styles.wideTitle}>
          {title !== undefined && <HeaderTitle title={title} />}
          {subtitle !== undefined && (
            <Text variant="caption" color={colors.white}>
              {subtitle}
            </Text>
          )}
        </Column>
        {actions !== undefined && (
          <Row gap="xs" style={styles.actions}>
            {actions}
          </Row>
        )}
      </Row>
      {children}
    </View>
  );
}

export function HeaderTitle({
  title,
  variant = 'title',
}: {
  title: string;
  variant?: 'title' | 'figure';
}) {
  return (
    <Text
      role="heading"
      variant={variant}
      color={colors.white}
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
    >
      {title}
    </Text>
  );
}

function BackButton({ onPress }: { onPress?: () => void }) {
  const goBack = useGoBack();

  return (
    <Touchable aria-label="Back" onPress={onPress ?? goBack} style={styles.backButton}>
      <Icon icon={ChevronLeft} size={28} color={colors.white} />
    </Touchable>
  );
}

function DotPattern() {
  const patternId = useSvgId();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={42} height={30} patternUnits="userSpaceOnUse">
            <Circle cx={29} cy={21} r={2.2} fill={colors.white} fillOpacity={0.13} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    marginBottom: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    overflow: 'hidden',
    borderBottomLeftRadius: radii.xl,
    borderBottomRightRadius: radii.xl,
  },
  overlappedHeader: { paddingBottom: spacing.lg + OVERLAP_HEIGHT, marginBottom: -OVERLAP_HEIGHT },
  bubble: {
    position: 'absolute',
    top: -56,
    right: -46,
    width: 150,
    height: 150,
    borderRadius: radii.pill,
    backgroundColor: applyAlpha(colors.white, 0.12),
  },
  // Pushes wide actions onto a line of their own.
  wideTitle: { minWidth: 190 },
  actions: { marginLeft: 'auto' },
  titleRow: { minHeight: MIN_TOUCH_SIZE },
  backButton: {
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -spacing.md,
    marginRight: -spacing.xs,
  },
});
