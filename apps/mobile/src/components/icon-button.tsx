import { StyleSheet, View } from 'react-native';
import { Badge } from 'react-native-paper';

import { fontFamilies } from '@/theme/fonts';
import { colors, radii } from '@/theme/tokens';

import { Icon, type IconSource } from './icon';
import { Touchable } from './touchable';

const MAX_BADGE_COUNT = 9;
const BACKGROUND_COLORS = {
  glass: colors.glassLight,
  raised: colors.surfaceRaised,
  plain: colors.transparent,
};

interface IconButtonProps {
  icon: IconSource;
  /** The accessible name. It must state `badgeCount` too, because the badge is decorative. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof BACKGROUND_COLORS;
  color?: string;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'glass',
  color = colors.white,
  badgeCount = 0,
  isDisabled,
}: IconButtonProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} isDisabled={isDisabled} style={styles.target}>
      <View style={[styles.circle, { backgroundColor: BACKGROUND_COLORS[variant] }]}>
        <Icon icon={icon} size={21} color={color} />
      </View>
      {badgeCount > 0 && (
        <Badge aria-hidden size={20} allowFontScaling={false} style={styles.badge}>
          {badgeCount > MAX_BADGE_COUNT ? `${String(MAX_BADGE_COUNT)}+` : badgeCount}
        </Badge>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    fontFamily: fontFamilies.bold,
    fontSize: 11,
    color: colors.textOnAccent,
    backgroundColor: colors.warning,
  },
});
