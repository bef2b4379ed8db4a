import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '@/theme/tokens';

import { Card } from './card';
import { IconButton } from './icon-button';
import { Touchable } from './touchable';

interface RecordCardProps {
  editLabel: string;
  deleteLabel: string;
  onEdit: () => void;
  onDelete: () => void;
  children: ReactNode;
}

/** A list row for one of the user's records: a press edits it, and a button at the end deletes it. */
export function RecordCard({
  editLabel,
  deleteLabel,
  onEdit,
  onDelete,
  children,
}: RecordCardProps) {
  return (
    <Card layout="row" style={styles.card}>
      <Touchable aria-label={editLabel} onPress={onEdit} style={styles.content}>
        {children}
      </Touchable>
      <IconButton
        icon={Trash}
        label={deleteLabel}
        variant="plain"
        color={colors.textMuted}
        onPress={onDelete}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingRight: spacing.xs },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
