import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { ConfirmDialog } from '@/components/confirm-dialog';
import { FieldError } from '@/components/forms/field-frame';
import { LinkRow } from '@/components/list-row';
import { resetToasts, showToast } from '@/components/toast';
import { useAccount } from '@/features/account/account-context';
import { SIGN_OUT_NOTICES } from '@/features/account/notices';
import { colors } from '@/theme/tokens';

import { useDeleteAllData } from './use-delete-all-data';

const LOCAL_WARNING =
  'Your sessions, friends, earnings, coins and achievements will be erased from this phone. You can’t undo this.';

const BACKUP_WARNINGS_BY_STATUS = {
  signed_in: 'Your account and its backup will be deleted too.',
  deleting: 'Your account is already being deleted.',
  expired: 'Your backup is paused, so it will stay. Sign in again first to delete it too.',
  signed_out: 'If you have a backup, sign in first to delete it too.',
};

function DeleteAllDialog({ onClose }: { onClose: () => void }) {
  const deletion = useDeleteAllData();
  // The status when the dialog opened, since the deletion changes it.
  const [status] = useState(useAccount()?.status ?? 'signed_out');

  function announceDeletion(): void {
    onClose();
    // A queued toast may name a deleted achievement or alert.
    resetToasts();
    const { title, message } = SIGN_OUT_NOTICES.deletion_refused;
    showToast({
      kind: 'success',
      title: 'Your data is deleted',
      message: status === 'expired' ? `${title}. ${message}` : undefined,
    });
  }

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      icon={Trash}
      title="Delete everything?"
      message={`${LOCAL_WARNING} ${BACKUP_WARNINGS_BY_STATUS[status]}`}
      confirmLabel="Delete everything"
      isBusy={deletion.isPending}
      onConfirm={() => deletion.mutate(undefined, { onSuccess: announceDeletion })}
      onCancel={onClose}
    >
      {deletion.isError && <FieldError message="Not everything was deleted. Please try again." />}
    </ConfirmDialog>
  );
}

export function DeleteAllRow() {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <LinkRow
        title="Delete all my data"
        description="Start again from nothing"
        icon={Trash}
        color={colors.error}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DeleteAllDialog onClose={() => setIsConfirming(false)} />}
    </>
  );
}
