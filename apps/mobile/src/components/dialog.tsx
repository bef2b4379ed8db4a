import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '@/theme/tokens';

import { ArtToken } from './art-token';
import { Button, type ButtonProps } from './button';
import { ButtonRow } from './button-row';
import { Card } from './card';
import { CenteredMessage } from './centered-message';
import type { IconSource } from './icon';

export interface DialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  icon?: IconSource;
  iconColor?: string;
  /** Called by Android's back button and a screen reader's escape gesture. A tap outside does not dismiss, so no typed text is lost. */
  onDismiss: () => void;
  /** The buttons, with the main one last. One of them must close the dialog. */
  actions: readonly ButtonProps[];
  children?: ReactNode;
}

export function Dialog({
  isVisible,
  title,
  message,
  icon,
  iconColor,
  onDismiss,
  actions,
  children,
}: DialogProps) {
  const insets = useSafeAreaInsets();

  if (!isVisible) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingTop: insets.top + spacing.lg, paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          <Card onAccessibilityEscape={onDismiss} style={styles.card}>
            {icon && (
              <View style={styles.icon}>
                <ArtToken icon={icon} color={iconColor} size={64} />
              </View>
            )}
            <CenteredMessage title={title} message={message} titleVariant="figure" />
            {children}
            <ButtonRow>
              {actions.map((action) => (
                <Button key={action.label} {...action} />
              ))}
            </ButtonRow>
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  card: { width: '100%', maxWidth: 348, gap: spacing.lg, padding: 20, borderRadius: radii.xl },
  icon: { alignItems: 'center', marginBottom: -spacing.xs },
});
