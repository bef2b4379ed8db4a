import { useMutation } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';

import { ConfirmDialog } from '@/components/confirm-dialog';
import { Dialog } from '@/components/dialog';
import { FieldError } from '@/components/forms/field-frame';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import { formatInteger } from '@/lib/format';
import { useServices } from '@/services/services-context';
import { colors } from '@/theme/tokens';

import type { ImportPreview } from './import-file';
import { mergeUserData } from './merge';
import type { TableChanges } from './merge-plan';

function describeChanges({ addedCount, updatedCount, deletedCount }: TableChanges): string {
  return Object.entries({ new: addedCount, updated: updatedCount, removed: deletedCount })
    .filter(([, count]) => count > 0)
    .map(([label, count]) => `${formatInteger(count)} ${label}`)
    .join(', ');
}

interface ImportPreviewDialogProps {
  preview: ImportPreview;
  onClose: () => void;
}

export function ImportPreviewDialog({ preview, onClose }: ImportPreviewDialogProps) {
  const { database } = useServices();
  const merging = useMutation({
    mutationFn: () => database.write((transaction) => mergeUserData(transaction, preview.userData)),
    meta: { handlesError: true },
    onSuccess() {
      onClose();
      showToast({ kind: 'success', title: 'Import finished' });
    },
  });
  const lines = preview.changes
    .map((changes) => ({
      label: changes.type.label,
      description: describeChanges(changes),
      color: changes.deletedCount > 0 ? colors.warning : colors.success,
    }))
    .filter(({ description }) => description !== '');

  if (lines.length === 0) {
    return (
      <Dialog
        isVisible
        icon={CircleCheck}
        iconColor={colors.success}
        title="Nothing new"
        message="This phone is already up to date with that file. Anything you deleted or changed since stays that way."
        onDismiss={onClose}
        actions={[{ label: 'OK', onPress: onClose }]}
      />
    );
  }
  return (
    <ConfirmDialog
      isVisible
      icon={Download}
      title="Import this file?"
      message="Anything newer on this phone stays as it is."
      confirmLabel="Import"
      isBusy={merging.isPending}
      onConfirm={() => merging.mutate()}
      onCancel={onClose}
    >
      <Column gap="sm">
        {lines.map(({ label, description, color }) => (
          <Row key={label} isSpaceBetween isWrapping>
            <Text variant="bodyStrong">{label}</Text>
            <Text color={color}>{description}</Text>
          </Row>
        ))}
      </Column>
      {merging.isError && (
        <FieldError message="The import failed, and nothing was changed. Try again." />
      )}
    </ConfirmDialog>
  );
}
