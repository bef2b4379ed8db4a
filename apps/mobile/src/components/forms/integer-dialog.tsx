import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v4';

import { formatInteger } from '@/lib/format';
import { createTypedIntegerSchema } from '@/lib/typed-numbers';

import { showToast } from '../toast';
import { FormDialog } from './form-dialog';
import { WholeNumberField } from './text-field';

interface IntegerDialogProps {
  title: string;
  message: string;
  label: string;
  unit: string;
  range: { min: number; max: number };
  initialValue: number;
  onSave: (value: number) => Promise<unknown>;
  onClose: () => void;
}

/** Edits one whole number. It is visible while mounted. */
export function IntegerDialog({
  label,
  unit,
  range,
  initialValue,
  onSave,
  onClose,
  ...dialogProps
}: IntegerDialogProps) {
  const form = useForm({
    resolver: zodResolver(z.object({ value: createTypedIntegerSchema({ ...range, unit }) })),
    defaultValues: { value: formatInteger(initialValue) },
  });

  async function saveValue({ value }: { value: number }): Promise<void> {
    await onSave(value);
    onClose();
    showToast({ kind: 'success', title: `${label} saved` });
  }

  return (
    <FormDialog {...dialogProps} form={form} onSubmit={saveValue} onDismiss={onClose}>
      <WholeNumberField control={form.control} name="value" label={label} suffix={unit} autoFocus />
    </FormDialog>
  );
}
