import Merge from 'lucide-react-native/icons/merge';

import { ConfirmDialog } from '@/components/confirm-dialog';
import { TextButton } from '@/components/text-button';

import { CodeStep } from './code-step';
import { EmailStep } from './email-step';
import { useSignIn } from './use-sign-in';

export function SignInSteps({ initialEmail }: { initialEmail: string }) {
  const { step, email, ...flow } = useSignIn(initialEmail);

  if (step.name === 'code') {
    return (
      <>
        <CodeStep
          email={email}
          resendTime={step.resendTime}
          isSending={flow.isSending}
          onVerifyCode={flow.verifyCode}
          onResendCode={flow.resendCode}
        />
        <TextButton label="Use a different email" onPress={flow.restart} />
      </>
    );
  }
  return (
    <>
      <EmailStep initialEmail={email} onSendCode={flow.submitEmail} />
      {step.name === 'confirm_merge' && (
        <ConfirmDialog
          isVisible
          icon={Merge}
          title="Merge your progress?"
          message={`This phone was used with a different account. Its progress will be combined with the backup of ${email}. This can’t be undone.`}
          confirmLabel="Merge"
          onConfirm={() => flow.confirmMerge(step.signIn)}
          onCancel={flow.restart}
        />
      )}
    </>
  );
}
