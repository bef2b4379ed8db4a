import { colors } from '@/theme/tokens';

import { Dialog, type DialogProps } from './dialog';

interface ConfirmDialogProps extends Pick<
  DialogProps,
  'isVisible' | 'title' | 'message' | 'icon' | 'children'
> {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isBusy = false,
  onConfirm,
  onCancel,
  ...dialogProps
}: ConfirmDialogProps) {
  return (
    <Dialog
      {...dialogProps}
      iconColor={isDestructive ? colors.error : colors.secondary}
      onDismiss={onCancel}
      actions={[
        { label: cancelLabel, tone: 'neutral', onPress: onCancel, isDisabled: isBusy },
        {
          label: confirmLabel,
          tone: isDestructive ? 'danger' : 'primary',
          onPress: onConfirm,
          isBusy,
        },
      ]}
    />
  );
}
