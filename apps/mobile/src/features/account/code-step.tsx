import { zodResolver } from '@hookform/resolvers/zod';
import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useController, useForm } from 'react-hook-form';

import { useSubmit } from '@/components/forms/use-submit';
import { playErrorHaptic } from '@/components/haptics';
import { Row } from '@/components/stack';
import { TextButton } from '@/components/text-button';
import { showToast } from '@/components/toast';
import { colors } from '@/theme/tokens';

import { CodeInput } from './code-input';
import { applyCodeEdit, CODE_LENGTH, codeFormSchema, extractCode } from './form-schemas';
import { getSignInErrorMessage } from './sign-in-errors';
import { StepCard } from './step-card';
import { useRemainingSeconds } from './use-remaining-seconds';

interface CodeStepProps {
  email: string;
  resendTime: Date;
  isSending: boolean;
  onVerifyCode: (code: string) => Promise<void>;
  onResendCode: () => Promise<void>;
}

export function CodeStep({ email, resendTime, isSending, ...handlers }: CodeStepProps) {
  const remainingSeconds = useRemainingSeconds(resendTime);
  const form = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });

  function showError(message: string): void {
    playErrorHaptic();
    form.setError('code', { message });
  }

  const showRequestError = (error: unknown) => showError(getSignInErrorMessage(error));
  const submission = useSubmit({
    form,
    onSubmit: ({ code }) => handlers.onVerifyCode(code).catch(showRequestError),
  });

  function changeCode(code: string): void {
    // An unchanged code must not spend another attempt.
    if (code === field.value) return;
    field.onChange(code);
    form.clearErrors();
    if (code.length === CODE_LENGTH) submission.submit();
  }

  async function pasteCode(): Promise<void> {
    const code = extractCode(await getStringAsync());
    if (code.length === CODE_LENGTH) changeCode(code);
    else showError('Copy the code from the email first.');
  }

  async function resendCode(): Promise<void> {
    await handlers.onResendCode();
    form.reset();
    showToast({ kind: 'success', title: 'New code sent' });
  }

  return (
    <StepCard
      title="Check your email"
      message={`We sent a code to ${email}. It works for 10 minutes.`}
      submission={submission}
      submitLabel="Sign in"
      footer={
        <Row isSpaceBetween isWrapping>
          <TextButton
            label="Paste code"
            icon={ClipboardPaste}
            onPress={() => void pasteCode().catch(showRequestError)}
          />
          <TextButton
            label={remainingSeconds > 0 ? `Resend in ${remainingSeconds} s` : 'Resend code'}
            icon={RotateCw}
            color={remainingSeconds > 0 ? colors.text : colors.secondary}
            isDisabled={remainingSeconds > 0 || isSending}
            onPress={() => void resendCode().catch(showRequestError)}
          />
        </Row>
      }
    >
      <CodeInput
        code={field.value}
        error={fieldState.error?.message}
        onChangeText={(text) => changeCode(applyCodeEdit(field.value, text))}
      />
    </StepCard>
  );
}
