import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v4';

import { Card } from '@/components/card';
import { ChoiceField } from '@/components/forms/choice-field';
import { DateField } from '@/components/forms/date-field';
import { FormScreen } from '@/components/forms/form-screen';
import { WholeNumberField } from '@/components/forms/text-field';
import { showToast } from '@/components/toast';
import { useGoBack } from '@/components/use-go-back';
import { saveRecord } from '@/db/records';
import { balanceChangeTable, MAX_ROBUX_AMOUNT } from '@/db/schema/creator';
import { useSettings } from '@/db/settings';
import { formatInteger } from '@/lib/format';
import { createRandomId } from '@/lib/ids';
import { createTypedIntegerSchema } from '@/lib/typed-numbers';
import { useServices } from '@/services/services-context';
import { useToday } from '@/services/use-time';

import { calculateBalance } from './balance';
import { CHANGE_LABELS } from './labels';
import { LedgerFormLoader, type LedgerFormProps } from './ledger-form-loader';

const WITHDRAWAL_KINDS = ['cashed_out', 'spent'] as const;
const KIND_OPTIONS = WITHDRAWAL_KINDS.map((value) => ({ value, label: CHANGE_LABELS[value] }));

const withdrawalFormSchema = z.object({
  kind: z.enum(WITHDRAWAL_KINDS),
  amount: createTypedIntegerSchema({ min: 1, max: MAX_ROBUX_AMOUNT, unit: 'Robux' }),
  date: z.string(),
});

function WithdrawalForm({ header, ledger, id }: LedgerFormProps) {
  const { database } = useServices();
  const balance = calculateBalance(ledger, useSettings().commissionPct);
  const today = useToday();
  const goBack = useGoBack();
  const edited = ledger.changes.find((change) => change.id === id);
  const form = useForm({
    resolver: zodResolver(withdrawalFormSchema),
    defaultValues: {
      kind: WITHDRAWAL_KINDS.find((kind) => kind === edited?.kind) ?? WITHDRAWAL_KINDS[0],
      amount: edited ? formatInteger(Math.abs(edited.amount)) : '',
      date: edited?.date ?? today,
    },
  });

  async function submitWithdrawal(values: z.output<typeof withdrawalFormSchema>): Promise<void> {
    const change = { ...values, id: id ?? createRandomId(), amount: -values.amount };
    await database.write((transaction) => saveRecord(transaction, balanceChangeTable, change));
    showToast({ kind: 'success', title: 'Balance updated' });
    goBack();
  }

  return (
    <FormScreen
      form={form}
      header={header}
      submitLabel="Save record"
      submitTone="success"
      onSubmit={submitWithdrawal}
    >
      <Card>
        <ChoiceField
          control={form.control}
          name="kind"
          label="What happened"
          options={KIND_OPTIONS}
        />
        <WholeNumberField
          control={form.control}
          name="amount"
          label="Amount"
          suffix="Robux"
          hint={`Your balance is ${formatInteger(balance)}`}
        />
        <DateField control={form.control} name="date" label="Date" maxDate={today} />
      </Card>
    </FormScreen>
  );
}

export function WithdrawalScreen() {
  return (
    <LedgerFormLoader
      newTitle="Add a record"
      editTitle="Edit record"
      subtitle="Robux you spent or cashed out"
      renderForm={(props) => <WithdrawalForm {...props} />}
    />
  );
}
