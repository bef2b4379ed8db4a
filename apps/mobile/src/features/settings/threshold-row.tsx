import { zodResolver } from '@hookform/resolvers/zod';
import checkeredFlag from '@iconify-icons/game-icons/checkered-flag';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormDialog } from '@/components/forms/form-dialog';
import { WholeNumberField } from '@/components/forms/text-field';
import { LinkRow } from '@/components/list-row';
import { showToast } from '@/components/toast';
import { THRESHOLD_RANGE } from '@/db/schema/settings';
import { useSaveSettings } from '@/db/settings';
import { formatInteger } from '@/lib/format';
import { createTypedIntegerSchema } from '@/lib/typed-numbers';
import { colors } from '@/theme/tokens';

const thresholdFormSchema = z.object({ threshold: createTypedIntegerSchema(THRESHOLD_RANGE) });

function ThresholdDialog({ threshold, onClose }: { threshold: number; onClose: () => void }) {
  const saveSettings = useSaveSettings();
  const form = useForm({
    resolver: zodResolver(thresholdFormSchema),
    defaultValues: { threshold: formatInteger(threshold) },
  });

  async function saveThreshold(values: z.output<typeof thresholdFormSchema>): Promise<void> {
    await saveSettings.mutateAsync(values);
    onClose();
    showToast({ kind: 'success', title: 'Threshold saved' });
  }

  return (
    <FormDialog
      form={form}
      title="Cash-out threshold"
      message="The balance that fills your cash-out bar."
      onSubmit={saveThreshold}
      onDismiss={onClose}
    >
      <WholeNumberField
        control={form.control}
        name="threshold"
        label="Threshold"
        suffix="Robux"
        autoFocus
      />
    </FormDialog>
  );
}

export function ThresholdRow({ threshold }: { threshold: number }) {
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <LinkRow
        title="Cash-out threshold"
        value={formatInteger(threshold)}
        icon={checkeredFlag}
        color={colors.success}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <ThresholdDialog threshold={threshold} onClose={() => setIsEditing(false)} />}
    </>
  );
}
