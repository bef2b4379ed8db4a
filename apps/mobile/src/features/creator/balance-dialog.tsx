import { IntegerDialog } from '@/components/forms/integer-dialog';
import { MAX_ROBUX_AMOUNT } from '@/db/schema/creator';
import { useServices } from '@/services/services-context';

import { setBalance } from './ledger-records';

export function BalanceDialog({ balance, onClose }: { balance: number; onClose: () => void }) {
  const { database } = useServices();

  return (
    <IntegerDialog
      title="Edit balance"
      message="Type the Earned Robux that Roblox shows. The difference is kept as one record that you can delete."
      label="Balance"
      unit="Robux"
      range={{ min: 0, max: MAX_ROBUX_AMOUNT }}
      initialValue={Math.max(balance, 0)}
      onSave={(value) => database.write((transaction) => setBalance(transaction, value))}
      onClose={onClose}
    />
  );
}
