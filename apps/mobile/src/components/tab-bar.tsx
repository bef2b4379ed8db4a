import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyAlpha, BORDER_WIDTH, colors, gradients, radii, spacing } from '@/theme/tokens';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';

import { GradientFill } from './gradient-fill';
import { Text } from './text';
import { Touchable } from './touchable';

const ICON_SIZE = 25;
const RAISED_BUTTON_SIZE = 62;
const RAISED_HEIGHT = 26;

/** The bottom tab bar. It floats over the screen, and raises the middle tab. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const raisedIndex = Math.floor(state.routes.length / 2);

  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - spacing.sm, spacing.sm) }]}
    >
      <View style={styles.background} />
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const title = options?.title ?? route.name;
        const isFocused = index === state.index;
        const isRaised = index === raisedIndex;
        const color = isFocused ? colors.primary : colors.textMuted;
        const icon = options?.tabBarIcon?.({
          focused: isFocused,
          color: isRaised ? colors.textOnAccent : color,
          size: isRaised ? ICON_SIZE + 5 : ICON_SIZE,
        });
        const selectTab = () => {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isFocused && !event.defaultPrevented) {
            navigation.navigate(route.name, route.params);
          }
        };

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isFocused}
            onPress={selectTab}
            style={[styles.tab, !isRaised && styles.regularTab]}
          >
            {isRaised ? <RaisedButton>{icon}</RaisedButton> : icon}
            <Text
              variant="smallStrong"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {title}
            </Text>
            <View style={[styles.indicator, isFocused && styles.activeIndicator]} />
          </Touchable>
        );
      })}
    </View>
  );
}

function RaisedButton({ children }: { children: ReactNode }) {
  return (
    <View style={styles.raisedRing}>
      <View style={styles.raisedFace}>
        <GradientFill gradient={gradients.coach} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The bar's bounds include the raised button, so that all of the button receives touches.
  bar: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  background: {
    position: 'absolute',
    top: RAISED_HEIGHT,
    right: 0,
    bottom: 0,
    left: 0,
    borderTopWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3 },
  regularTab: { paddingTop: spacing.md },
  indicator: { width: 16, height: 3, borderRadius: radii.pill },
  activeIndicator: { backgroundColor: colors.primary },
  raisedRing: {
    width: RAISED_BUTTON_SIZE,
    height: RAISED_BUTTON_SIZE,
    marginBottom: 1,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 16px ${applyAlpha(colors.primary, 0.35)}`,
  },
  raisedFace: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
});
