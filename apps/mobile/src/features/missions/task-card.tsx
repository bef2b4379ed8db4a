import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ArtToken } from '@/components/art-token';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import type { Art } from '@/components/icon';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { useIsLargeText } from '@/components/use-is-large-text';
import { applyAlpha, colors, MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

export type TaskStatus = 'open' | 'pending' | 'done' | 'refused';

interface TaskCardProps {
  title: string;
  art: { icon: Art; color: string };
  status: TaskStatus;
  /** Shown while the task is open. */
  action: { label: string; onPress: () => void };
  /** Content under the title. */
  details?: ReactNode;
  /** Content across the bottom of the card. */
  children?: ReactNode;
}

function StatusControl({
  title,
  status,
  action,
}: Pick<TaskCardProps, 'title' | 'status' | 'action'>) {
  switch (status) {
    case 'open':
      return <Button {...action} size="small" aria-label={`${action.label}: ${title}`} />;
    case 'pending':
      return <Chip label="Pending" icon={Clock} color={colors.warning} />;
    case 'refused':
      return <Chip label="Not counted" color={colors.error} />;
    case 'done':
      return (
        <View accessible role="img" aria-label="Done">
          <ArtToken icon={Check} variant="solid" color={colors.success} size={30} />
        </View>
      );
  }
}

/** The card of a mission or an offer. It is a group named by `title`. */
export function TaskCard({ title, art, status, action, details, children }: TaskCardProps) {
  const isLargeText = useIsLargeText();
  const control = <StatusControl title={title} status={status} action={action} />;

  return (
    <Card
      role="group"
      aria-label={title}
      borderColor={status === 'done' ? applyAlpha(colors.success, 0.55) : undefined}
      style={styles.card}
    >
      <Row gap="md" style={styles.row}>
        <ArtToken {...art} />
        <Column isFlexible gap="xs">
          <Text variant="bodyStrong">{title}</Text>
          {details}
        </Column>
        {!isLargeText && control}
      </Row>
      {children}
      {isLargeText && <Row>{control}</Row>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: 10 },
  row: { minHeight: MIN_TOUCH_SIZE },
});
