import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, useState, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BORDER_WIDTH, colors, radii, spacing } from '@/theme/tokens';

const BOTTOM_BAR_RADIUS = radii.xl;

/** The props shared by every screen scaffold. */
export interface ScaffoldProps {
  header: ReactNode;
  /** Enables pull to refresh. The spinner shows until the returned promise settles. */
  onRefresh?: () => Promise<unknown>;
  /** Buttons for a bar that stays at the bottom of the screen, above the keyboard. */
  bottomBar?: ReactNode;
}

type SharedScrollProps = Pick<
  ScrollViewProps,
  | 'onScroll'
  | 'scrollEventThrottle'
  | 'refreshControl'
  | 'keyboardShouldPersistTaps'
  | 'indicatorStyle'
>;

interface ScreenFrameProps extends Omit<ScaffoldProps, 'header'> {
  renderScrollView: (scrollProps: SharedScrollProps, paddingBottom: number) => ReactNode;
}

/** Surrounds a scroll view with what every screen needs: safe areas, pull to refresh and the bottom bar. */
export function ScreenFrame({ onRefresh, bottomBar, renderScrollView }: ScreenFrameProps) {
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const [isScrolled, setIsScrolled] = useState(false);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const scrollProps: SharedScrollProps = {
    keyboardShouldPersistTaps: 'handled',
    indicatorStyle: 'white',
    scrollEventThrottle: 16,
    onScroll: (event) => {
      setIsScrolled(event.nativeEvent.contentOffset.y > spacing.md);
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={() => {
          setIsRefreshing(true);
          void onRefresh().finally(() => {
            setIsRefreshing(false);
          });
        }}
        progressViewOffset={insets.top}
        progressBackgroundColor={colors.surfaceRaised}
        colors={[colors.primary]}
        tintColor={colors.text}
      />
    ),
  };
  const coveredHeight = bottomBar ? BOTTOM_BAR_RADIUS : (tabBarHeight ?? insets.bottom);

  return (
    <View style={styles.frame}>
      {renderScrollView(scrollProps, coveredHeight + spacing.lg)}
      {isScrolled && <View style={[styles.statusBarBackdrop, { height: insets.top }]} />}
      {Boolean(bottomBar) && (
        <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.bottomBarFrame}>
          <View style={[styles.bottomBar, { paddingBottom: insets.bottom + spacing.md }]}>
            {bottomBar}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  statusBarBackdrop: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    backgroundColor: colors.background,
  },
  // The content scrolls on behind the bar's rounded corners.
  bottomBarFrame: { marginTop: -BOTTOM_BAR_RADIUS },
  bottomBar: {
    gap: spacing.sm,
    marginHorizontal: -BORDER_WIDTH,
    paddingTop: 14,
    paddingHorizontal: spacing.lg,
    borderWidth: BORDER_WIDTH,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: BOTTOM_BAR_RADIUS,
    borderTopRightRadius: BOTTOM_BAR_RADIUS,
    backgroundColor: colors.surface,
  },
});
