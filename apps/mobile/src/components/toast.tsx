import medal from '@iconify-icons/game-icons/medal';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { colors, spacing } from '@/theme/tokens';

import { ArtToken } from './art-token';
import { Button } from './button';
import { Card } from './card';
import { Chip } from './chip';
import { playErrorHaptic, playSuccessHaptic } from './haptics';
import type { IconSource } from './icon';
import { Column, Row } from './stack';
import { Text } from './text';
import { useIsLargeText } from './use-is-large-text';

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 7000;
/** Clears the tab bar's raised button and a screen's bottom bar. */
const BOTTOM_OFFSET = 100;

const TOAST_KINDS = {
  success: { icon: Check, color: colors.success, playHaptic: playSuccessHaptic },
  error: { icon: CircleAlert, color: colors.error, playHaptic: playErrorHaptic },
  info: { icon: Info, color: colors.secondary, playHaptic: undefined },
  achievement: { icon: medal, color: colors.warning, playHaptic: playSuccessHaptic },
};

export interface ToastContent {
  kind: keyof typeof TOAST_KINDS;
  title: string;
  message?: string;
  icon?: IconSource;
  /** A short chip at the end, such as "+50 XP". */
  badge?: string;
  action?: { label: string; onPress: () => void };
}

let visibleToast: ToastContent | undefined;
let queuedToasts: ToastContent[] = [];

/** News that the user did not ask for must not hide an Undo button or an error. */
function shouldQueueToast(content: ToastContent, currentToast: ToastContent): boolean {
  const isCurrentUrgent = currentToast.action !== undefined || currentToast.kind === 'error';
  return (
    content.kind === 'achievement' ||
    (content.kind === 'info' && !content.action && isCurrentUrgent)
  );
}

/** Replaces the visible toast, or queues behind it. An interrupted achievement is shown again. */
export function showToast(content: ToastContent): void {
  if (visibleToast && shouldQueueToast(content, visibleToast)) {
    queuedToasts.push(content);
    return;
  }
  if (visibleToast?.kind === 'achievement') {
    queuedToasts.unshift(visibleToast);
  }
  visibleToast = content;
  TOAST_KINDS[content.kind].playHaptic?.();
  AccessibilityInfo.announceForAccessibility(
    [content.title, content.message].filter(Boolean).join('. '),
  );
  Toast.show({
    type: 'card',
    props: content,
    visibilityTime: content.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
  });
}

/** Confirms a deletion and offers to reverse it. */
export function showUndoToast(title: string, onUndo: () => void): void {
  showToast({ kind: 'info', title, action: { label: 'Undo', onPress: onUndo } });
}

function showNextToast(): void {
  visibleToast = undefined;
  const nextToast = queuedToasts.shift();
  if (nextToast) {
    showToast(nextToast);
  }
}

/** Forgets the visible toast and the queue, so that the next toast replaces them. */
export function resetToasts(): void {
  visibleToast = undefined;
  queuedToasts = [];
}

function ToastCard({ kind, title, message, icon, badge, action }: ToastContent) {
  const { icon: defaultIcon, color } = TOAST_KINDS[kind];
  const isLargeText = useIsLargeText();

  return (
    <Card
      testID={`${kind}-toast`}
      layout={isLargeText ? 'column' : 'row'}
      borderColor={color}
      style={[styles.card, !action && styles.passiveCard]}
    >
      {!isLargeText && <ArtToken icon={icon ?? defaultIcon} color={color} size={38} />}
      <Column isFlexible={!isLargeText} accessible role="alert">
        <Text variant="bodyStrong">{title}</Text>
        {message !== undefined && <Text variant="caption">{message}</Text>}
      </Column>
      {badge !== undefined && (
        <Row>
          <Chip label={badge} color={color} />
        </Row>
      )}
      {action && (
        <Button
          label={action.label}
          tone="secondary"
          size="small"
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </Card>
  );
}

const toastConfig: ToastConfig = {
  // The library only moves a hidden toast off screen, where its button would stay focusable.
  card: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard {...props} />,
};

/** Mounted once, after the navigator. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  useEffect(() => resetToasts, []);

  return (
    <Toast
      config={toastConfig}
      type="card"
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      onHide={showNextToast}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    backgroundColor: colors.surfaceRaised,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.5)',
  },
  passiveCard: { pointerEvents: 'none' },
});
