import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';

import { TextField } from '@/components/forms/text-field';
import { useSubmit } from '@/components/forms/use-submit';

import { CODE_LENGTH, emailFormSchema } from './form-schemas';
import { getSignInErrorMessage } from './sign-in-errors';
import { StepCard } from './step-card';

interface EmailStepProps {
  initialEmail: string;
  onSendCode: (email: string) => Promise<void>;
}

export function EmailStep({ initialEmail, onSendCode }: EmailStepProps) {
  const form = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const submission = useSubmit({
    form,
    onSubmit: ({ email }) =>
      onSendCode(email).catch((error: unknown) =>
        form.setError('email', { message: getSignInErrorMessage(error) }),
      ),
  });

  return (
    <StepCard
      title="Sign in with your email"
      message={`We’ll send a ${CODE_LENGTH}-digit code. No password.`}
      submission={submission}
      submitLabel="Send code"
      submitIcon={Mail}
    >
      <TextField
        control={form.control}
        name="email"
        label="Email"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submission.submit}
      />
    </StepCard>
  );
}
