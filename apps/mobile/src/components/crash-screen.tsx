import crackedShield from '@iconify-icons/game-icons/cracked-shield';
import { ScrollView, StyleSheet } from 'react-native';

import { colors, spacing } from '@/theme/tokens';

import { EmptyState } from './empty-state';

interface CrashScreenProps {
  onRetry: () => void;
  message?: string;
}

/** Needs no provider, so that it can replace the root layout. */
export function CrashScreen({
  onRetry,
  message = 'Your progress is still saved on this phone.',
}: CrashScreenProps) {
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        icon={crackedShield}
        color={colors.error}
        title="Something went wrong"
        message={message}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 64,
  },
});
