import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { ArtToken } from './art-token';
import { Button } from './button';
import { Card } from './card';
import { CenteredMessage } from './centered-message';
import type { IconSource } from './icon';

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  message?: string;
  color?: string;
  action?: { label: string; onPress: () => void; icon?: IconSource; isBusy?: boolean };
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, color, action, children }: EmptyStateProps) {
  return (
    <Card style={styles.card}>
      <ArtToken icon={icon} color={color} size={84} />
      <CenteredMessage title={title} message={message} />
      {action && <Button {...action} style={styles.action} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
  action: { minWidth: 168, marginTop: spacing.xs },
});
