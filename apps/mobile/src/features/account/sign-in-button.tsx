import { router } from 'expo-router';

import { Button } from '@/components/button';

import { useAccount } from './account-context';
import { SignOutButton } from './sign-out-button';

/** The pill in Profile's header. */
export function SignInButton() {
  const status = useAccount()?.status;

  if (status === 'signed_in') return <SignOutButton tone="light" size="small" />;
  return (
    <Button
      label={status === 'expired' ? 'Backup paused' : 'Sign in'}
      tone={status === 'expired' ? 'warning' : 'light'}
      size="small"
      onPress={() => router.push('/account')}
    />
  );
}
