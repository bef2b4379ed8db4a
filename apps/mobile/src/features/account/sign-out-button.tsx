import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';

import { Button, type ButtonProps } from '@/components/button';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { showToast } from '@/components/toast';
import { useServices } from '@/services/services-context';

import { useAccountStore } from './account-context';
import { signOut } from './sign-in';

export function SignOutButton(buttonProps: Pick<ButtonProps, 'tone' | 'size' | 'icon'>) {
  const { api } = useServices();
  const store = useAccountStore();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOutMutation = useMutation({
    mutationFn: () => signOut(api, store),
    onSuccess: () => showToast({ kind: 'success', title: 'Signed out' }),
  });

  return (
    <>
      <Button {...buttonProps} label="Sign out" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        icon={LogOut}
        title="Sign out?"
        message="Your progress stays on this phone, but it won’t be backed up until you sign in again."
        confirmLabel="Yes, sign out"
        onConfirm={() => {
          setIsConfirming(false);
          signOutMutation.mutate();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
