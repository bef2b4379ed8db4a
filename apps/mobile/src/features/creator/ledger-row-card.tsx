import { format } from 'date-fns/format';
import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import Coins from 'lucide-react-native/icons/coins';
import Pencil from 'lucide-react-native/icons/pencil';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState } from 'react';

import { ArtToken } from '@/components/art-token';
import type { IconSource } from '@/components/icon';
import { RecordCard } from '@/components/record-card';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { useUndoableDelete } from '@/components/use-undoable-delete';
import {
  balanceChangeTable,
  earningEntryTable,
  type BalanceChange,
  type EarningEntry,
} from '@/db/schema/creator';
import { parseLocalDate } from '@/lib/dates';
import { formatInteger } from '@/lib/format';
import { colors } from '@/theme/tokens';

import { BalanceDialog } from './balance-dialog';
import { CHANGE_LABELS, SOURCE_LABELS } from './labels';
import { isEarningEntry, type LedgerRow } from './ledger-rows';
import { formatMonth } from './months';

const CHANGE_TOKENS = {
  adjustment: { icon: Pencil, color: colors.secondary },
  spent: { icon: ShoppingBag, color: colors.highlight },
  cashed_out: { icon: Banknote, color: colors.warning },
};

interface AmountCardProps {
  title: string;
  caption: string;
  amount: number;
  icon: IconSource;
  color: string;
  onEdit: () => void;
  onDelete: () => void;
}

function AmountCard({ title, caption, amount, icon, color, ...handlers }: AmountCardProps) {
  const signedAmount = (amount > 0 ? '+' : '') + formatInteger(amount);

  return (
    <RecordCard
      editLabel={`Edit ${title}, ${caption}, ${signedAmount} Robux`}
      deleteLabel={`Delete ${title}, ${caption}`}
      {...handlers}
    >
      <ArtToken icon={icon} color={color} size={38} />
      <Column isFlexible>
        <Row isSpaceBetween isWrapping gap="xs">
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="subheading" color={color}>
            {signedAmount}
          </Text>
        </Row>
        <Text variant="caption">{caption}</Text>
      </Column>
    </RecordCard>
  );
}

function EntryCard({ entry }: { entry: EarningEntry }) {
  const deleteEntry = useUndoableDelete(earningEntryTable, 'Earnings deleted');

  return (
    <AmountCard
      title={SOURCE_LABELS[entry.source]}
      caption={`${formatMonth(entry.month, 'MMM yyyy')} · ${entry.isAfterFees ? 'after' : 'before'} fees`}
      amount={entry.amount}
      icon={Coins}
      color={colors.success}
      onEdit={() => router.navigate({ pathname: '/creator/earnings', params: { id: entry.id } })}
      onDelete={() => deleteEntry(entry)}
    />
  );
}

function ChangeCard({ change, balance }: { change: BalanceChange; balance: number }) {
  const deleteChange = useUndoableDelete(balanceChangeTable, 'Record deleted');
  const [isEditingBalance, setIsEditingBalance] = useState(false);

  function editChange(): void {
    if (change.kind === 'adjustment') setIsEditingBalance(true);
    else router.navigate({ pathname: '/creator/withdrawal', params: { id: change.id } });
  }

  return (
    <>
      <AmountCard
        title={CHANGE_LABELS[change.kind]}
        caption={format(parseLocalDate(change.date), 'MMM d, yyyy')}
        amount={change.amount}
        {...CHANGE_TOKENS[change.kind]}
        onEdit={editChange}
        onDelete={() => deleteChange(change)}
      />
      {isEditingBalance && (
        <BalanceDialog balance={balance} onClose={() => setIsEditingBalance(false)} />
      )}
    </>
  );
}

export function LedgerRowCard({ row, balance }: { row: LedgerRow; balance: number }) {
  return isEarningEntry(row) ? (
    <EntryCard entry={row} />
  ) : (
    <ChangeCard change={row} balance={balance} />
  );
}
