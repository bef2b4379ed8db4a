import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { FormDialog } from '@/components/forms/form-dialog';
import { TextField } from '@/components/forms/text-field';
import { showToast } from '@/components/toast';
import { useServices } from '@/services/services-context';

import {
  friendSchema,
  MAX_FRIEND_NAME_LENGTH,
  saveFriend,
  type Friend,
  type FriendValues,
} from './friend-records';

interface FriendDialogProps {
  /** Undefined to add a friend. */
  friend?: Friend;
  onClose: () => void;
}

export function FriendDialog({ friend, onClose }: FriendDialogProps) {
  const { database } = useServices();
  const form = useForm({
    resolver: zodResolver(friendSchema),
    defaultValues: { name: friend?.name ?? '', note: friend?.note ?? '' },
  });

  const submitFriend = async (values: FriendValues) => {
    const outcome = await database.write((transaction) => saveFriend(transaction, values, friend));
    if (outcome === 'duplicate_name') {
      form.setError('name', { message: `${values.name} is already on your list` });
      return;
    }
    onClose();
    showToast({ kind: 'success', title: friend ? 'Friend updated' : 'Friend added' });
  };

  return (
    <FormDialog
      form={form}
      title={friend ? 'Edit friend' : 'Add a friend'}
      onDismiss={onClose}
      onSubmit={submitFriend}
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        hint={`A username or nickname, up to ${MAX_FRIEND_NAME_LENGTH} characters`}
        autoFocus={!friend}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('note')}
      />
      <TextField
        control={form.control}
        name="note"
        label="Note (optional)"
        placeholder="What you both play"
        enterKeyHint="done"
      />
    </FormDialog>
  );
}
