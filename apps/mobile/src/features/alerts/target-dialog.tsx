import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import type { ItemSummary } from '@/api/generated/types.gen';
import { ChoiceField } from '@/components/forms/choice-field';
import { FormDialog } from '@/components/forms/form-dialog';
import { WholeNumberField } from '@/components/forms/text-field';
import { TextButton } from '@/components/text-button';
import { showToast, showUndoToast } from '@/components/toast';
import { useLocalMutation } from '@/db/local-queries';
import { formatRobux } from '@/features/items/item-text';
import { formatInteger } from '@/lib/format';
import { colors } from '@/theme/tokens';

import type { Target } from './alert-rules';
import { createTargetSchema } from './target-form';
import { NO_TARGET, saveTarget } from './watches';

const DIRECTION_OPTIONS = [
  { value: 'below', label: 'Drops to' },
  { value: 'above', label: 'Rises to' },
];

interface TargetDialogProps {
  item: ItemSummary;
  target: Target;
  onDismiss: () => void;
}

export function TargetDialog({ item, target, onDismiss }: TargetDialogProps) {
  const { itemId, price } = item;
  const { targetPrice, targetDirection } = target;
  const { mutate, mutateAsync } = useLocalMutation(saveTarget);
  const form = useForm({
    resolver: zodResolver(createTargetSchema(price)),
    defaultValues: {
      targetDirection: targetDirection ?? 'below',
      targetPrice: targetPrice === null ? '' : formatInteger(targetPrice),
    },
  });

  async function submitTarget(values: Target): Promise<void> {
    await mutateAsync({ itemId, ...values });
    onDismiss();
    showToast({ kind: 'success', title: 'Target saved' });
  }

  function offerUndo(): void {
    onDismiss();
    showUndoToast('Target removed', () => mutate({ itemId, targetPrice, targetDirection }));
  }

  return (
    <FormDialog
      form={form}
      title="Target price"
      message={`Price now: ${formatRobux(price)}. At most one alert a day.`}
      onSubmit={submitTarget}
      onDismiss={onDismiss}
    >
      <ChoiceField
        control={form.control}
        name="targetDirection"
        label="Alert me when it"
        options={DIRECTION_OPTIONS}
      />
      <WholeNumberField control={form.control} name="targetPrice" label="Price" suffix="Robux" />
      {targetPrice !== null && (
        <TextButton
          label="Remove target"
          color={colors.error}
          onPress={() => mutate({ itemId, ...NO_TARGET }, { onSuccess: offerUndo })}
        />
      )}
    </FormDialog>
  );
}
