import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { ConfirmDialog } from '@/components/confirm-dialog';
import { FieldError } from '@/components/forms/field-frame';
import { LinkRow } from '@/components/list-row';
import { showToast } from '@/components/toast';
import { useAccount } from '@/features/account/account-context';
import { colors } from '@/theme/tokens';

import { useDeleteAllData } from './use-delete-all-data';

const LOCAL_WARNING =
  'Your sessions, friends, earnings, coins and achievements will be erased from this phone. You can’t undo this.';

export function DeleteAllRow() {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteAllData();
  const accountWarning =
    useAccount()?.status === 'signed_in'
      ? 'Your account and its backup will be deleted too.'
      : 'If you have a backup, sign in first to delete it too.';

  function closeDialog(): void {
    setIsConfirming(false);
    deletion.reset();
  }

  function announceDeletion(): void {
    closeDialog();
    showToast({ kind: 'success', title: 'Your data is deleted' });
  }

  return (
    <>
      <LinkRow
        title="Delete all my data"
        description="Start again from nothing"
        icon={Trash}
        color={colors.error}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        icon={Trash}
        title="Delete everything?"
        message={`${LOCAL_WARNING} ${accountWarning}`}
        confirmLabel="Delete everything"
        isBusy={deletion.isPending}
        onConfirm={() => deletion.mutate(undefined, { onSuccess: announceDeletion })}
        onCancel={closeDialog}
      >
        {deletion.isError && <FieldError message="Not everything was deleted. Please try again." />}
      </ConfirmDialog>
    </>
  );
}
