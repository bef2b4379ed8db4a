import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { getErrorMessage } from '@/api/errors';
import type { ReferralSummary } from '@/api/generated/types.gen';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { TextField } from '@/components/forms/text-field';
import { useSubmit } from '@/components/forms/use-submit';
import { playErrorHaptic } from '@/components/haptics';
import { showToast } from '@/components/toast';
import { formatRecentTime } from '@/lib/dates';
import { useNow } from '@/services/use-time';

import { redeemFormSchema, REFUSAL_MESSAGES } from './referral-code';
import { useRedeemCode } from './referral-queries';

function describeEligibility({ hasRedeemed, redeemableUntil }: ReferralSummary, now: Date): string {
  if (hasRedeemed) return 'You’ve entered your one code. Thanks!';
  return now < new Date(redeemableUntil)
    ? `You can enter one code, until ${formatRecentTime(redeemableUntil, now)}.`
    : 'Codes are for your first 7 days with Lobbylark.';
}

/** The form stays after the deadline, because the server's clock decides, not the phone's. */
export function RedeemCard({ summary }: { summary: ReferralSummary }) {
  const now = useNow();
  const { mutateAsync: redeemCode } = useRedeemCode();
  const form = useForm({ resolver: zodResolver(redeemFormSchema), defaultValues: { code: '' } });
  const { submit, isSubmitting } = useSubmit({
    form,
    async onSubmit({ code }) {
      try {
        await redeemCode(code);
        form.reset();
        showToast({
          kind: 'success',
          title: 'Code accepted',
          message: 'It counts for your friend.',
        });
      } catch (error) {
        playErrorHaptic();
        form.setError('code', { message: getErrorMessage(error, REFUSAL_MESSAGES) });
      }
    },
  });

  return (
    <Card>
      <TextField
        control={form.control}
        name="code"
        label="Your friend’s code"
        hint={describeEligibility(summary, now)}
        placeholder="XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <Button label="Use code" tone="secondary" isBusy={isSubmitting} onPress={submit} />
    </Card>
  );
}
