import { StyleSheet, View } from 'react-native';

import { Header } from '@/components/header';
import { Icon, type IconSource } from '@/components/icon';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';

interface CenteredHeaderProps {
  icon: IconSource;
  title: string;
  subtitle: string;
}

/** A tilted tile above a centred title, for the sign-in and subscription screens. */
export function CenteredHeader({ icon, title, subtitle }: CenteredHeaderProps) {
  return (
    <Header hasBackButton hasOverlap>
      <Column style={styles.content}>
        <View style={styles.tile}>
          <Icon icon={icon} size={52} color={colors.textOnAccent} />
        </View>
        <Text
          role="heading"
          variant="title"
          align="center"
          color={colors.white}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {title}
        </Text>
        <Text align="center" color={colors.white}>
          {subtitle}
        </Text>
      </Column>
    </Header>
  );
}

const styles = StyleSheet.create({
  // The tile rises into the back button's row, and must not take its touches.
  content: { marginTop: -MIN_TOUCH_SIZE, pointerEvents: 'none' },
  tile: {
    alignSelf: 'center',
    marginBottom: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.warning,
    boxShadow: `0 8px 18px ${colors.glassDark}`,
    transform: [{ rotate: '-6deg' }],
  },
});
