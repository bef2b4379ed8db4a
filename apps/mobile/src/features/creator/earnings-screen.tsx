import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod/v4';

import { Card } from '@/components/card';
import { ChoiceField } from '@/components/forms/choice-field';
import { FormScreen } from '@/components/forms/form-screen';
import { WholeNumberField } from '@/components/forms/text-field';
import { RowGroup, SwitchRow } from '@/components/list-row';
import { showToast } from '@/components/toast';
import { useGoBack } from '@/components/use-go-back';
import { EARNING_SOURCES, MAX_ROBUX_AMOUNT } from '@/db/schema/creator';
import { useSettings } from '@/db/settings';
import { formatInteger } from '@/lib/format';
import { createTypedIntegerSchema } from '@/lib/typed-numbers';
import { useServices } from '@/services/services-context';
import { useToday } from '@/services/use-time';

import { SOURCE_LABELS } from './labels';
import { LedgerFormLoader, type LedgerFormProps } from './ledger-form-loader';
import { createEntryId, saveEntry } from './ledger-records';
import { MonthField } from './month-field';
import { getMonth } from './months';
import { useDuplicatePrompt } from './use-duplicate-prompt';

const SOURCE_OPTIONS = EARNING_SOURCES.map((value) => ({ value, label: SOURCE_LABELS[value] }));

const earningsFormSchema = z.object({
  amount: createTypedIntegerSchema({ min: 0, max: MAX_ROBUX_AMOUNT, unit: 'Robux' }),
  month: z.string(),
  source: z.enum(EARNING_SOURCES),
  isAfterFees: z.boolean(),
});

function EarningsForm({ header, ledger, id }: LedgerFormProps) {
  const { database } = useServices();
  const { commissionPct } = useSettings();
  const currentMonth = getMonth(useToday());
  const goBack = useGoBack();
  const { resolveDuplicate, duplicateDialog } = useDuplicatePrompt();
  const edited = ledger.entries.find((entry) => entry.id === id);
  const form = useForm({
    resolver: zodResolver(earningsFormSchema),
    defaultValues: edited
      ? { ...edited, amount: formatInteger(edited.amount) }
      : { amount: '', month: currentMonth, source: 'sales' as const, isAfterFees: false },
  });

  async function submitEarnings(values: z.output<typeof earningsFormSchema>): Promise<void> {
    const typed = { ...values, id: createEntryId(values) };
    const duplicate = ledger.entries.find((entry) => entry.id === typed.id && entry.id !== id);
    const entry = duplicate ? await resolveDuplicate(duplicate, typed) : typed;
    if (entry === null) {
      form.setError('source', { message: 'This month already has an entry for this source' });
    } else if (entry.amount > MAX_ROBUX_AMOUNT) {
      form.setError('amount', {
        message: `One entry holds ${formatInteger(MAX_ROBUX_AMOUNT)} at most`,
      });
    } else {
      await database.write((transaction) => saveEntry(transaction, entry, id));
      showToast({ kind: 'success', title: 'Earnings saved' });
      goBack();
    }
  }

  return (
    <FormScreen
      form={form}
      header={header}
      submitLabel="Save earnings"
      submitTone="success"
      onSubmit={submitEarnings}
    >
      <Card>
        <WholeNumberField
          control={form.control}
          name="amount"
          label="Robux earned"
          suffix="Robux"
        />
        <MonthField control={form.control} name="month" label="Month" />
        <ChoiceField control={form.control} name="source" label="Source" options={SOURCE_OPTIONS} />
      </Card>
      <RowGroup>
        <Controller
          control={form.control}
          name="isAfterFees"
          render={({ field }) => (
            <SwitchRow
              title="Already after fees"
              description={
                field.value
                  ? 'The whole amount goes to your balance'
                  : `${commissionPct}% goes to your balance. Turn this on if Roblox already took its fee`
              }
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </RowGroup>
      {duplicateDialog}
    </FormScreen>
  );
}

export function EarningsScreen() {
  return (
    <LedgerFormLoader
      newTitle="Add earnings"
      editTitle="Edit earnings"
      subtitle="What your creations earned in a month"
      renderForm={(props) => <EarningsForm {...props} />}
    />
  );
}
