import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '@/theme/tokens';

import { ArtToken } from './art-token';
import { Button } from './button';
import { Card } from './card';
import type { IconSource } from './icon';
import { Column } from './stack';
import { Text } from './text';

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
      <Column gap="xs" style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color={colors.textMuted} align="center">
            {message}
          </Text>
        )}
      </Column>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
  text: { width: '100%', maxWidth: 300 },
  action: { minWidth: 168, marginTop: spacing.xs },
});
