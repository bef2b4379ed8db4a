import { useMutation } from '@tanstack/react-query';
import { addSeconds } from 'date-fns/addSeconds';
import { useState } from 'react';

import { getErrorCode } from '@/api/errors';
import { createSignIn, sendSignInCode } from '@/api/generated/sdk.gen';
import type { SignInPublic } from '@/api/generated/types.gen';
import { playSuccessHaptic } from '@/components/haptics';
import { useServices } from '@/services/services-context';

import { useAccountStore } from './account-context';
import { discardRefreshToken, isAccountSwitch, saveSignIn } from './sign-in';

type SignInStep =
  | { name: 'email' }
  | { name: 'code'; resendTime: Date }
  | { name: 'confirm_merge'; signIn: SignInPublic };

/** Moves a sign-in from the email to the code and, for a different account, to a confirmation. */
export function useSignIn(initialEmail: string) {
  const { api, clock } = useServices();
  const store = useAccountStore();
  const [email, setEmail] = useState(initialEmail);
  const [step, setStep] = useState<SignInStep>({ name: 'email' });

  const sendMutation = useMutation({
    mutationFn: (address: string) => sendSignInCode({ client: api, body: { email: address } }),
    meta: { handlesError: true },
  });

  function showCodeStep(address: string, resendAfterSeconds: number): void {
    setEmail(address);
    setStep({ name: 'code', resendTime: addSeconds(clock.getNow(), resendAfterSeconds) });
  }

  async function sendCode(address: string): Promise<void> {
    const { data } = await sendMutation.mutateAsync(address);
    showCodeStep(address, data.resendAfterSeconds);
  }

  /** A user who left the screen and came back within the resend interval already has a code. */
  function submitEmail(address: string): Promise<void> {
    return sendCode(address).catch((error: unknown) => {
      if (getErrorCode(error) !== 'code_sent_recently') throw error;
      showCodeStep(address, 0);
    });
  }

  const saveMutation = useMutation({
    mutationFn: (signIn: SignInPublic) => saveSignIn(store, signIn, email),
    onSuccess: playSuccessHaptic,
  });

  async function verifyCode(code: string): Promise<void> {
    const { data: signIn } = await createSignIn({ client: api, body: { email, code } });
    if (isAccountSwitch(await store.read(), signIn.userId)) {
      setStep({ name: 'confirm_merge', signIn });
    } else {
      await saveMutation.mutateAsync(signIn);
    }
  }

  function restart(): void {
    if (step.name === 'confirm_merge') void discardRefreshToken(api, step.signIn.refreshToken);
    setStep({ name: 'email' });
  }

  return {
    step,
    email,
    isSending: sendMutation.isPending,
    submitEmail,
    resendCode: () => sendCode(email),
    verifyCode,
    confirmMerge: saveMutation.mutate,
    restart,
  };
}
