import { Header } from '@/components/header';
import { ListScreen } from '@/components/list-screen';
import { LocalQueryFallback } from '@/components/local-query-fallback';
import { SkeletonRows } from '@/components/skeleton';
import { useSettings } from '@/db/settings';
import { gradients } from '@/theme/tokens';

import { AddEarningsButton } from './add-earnings-button';
import { calculateBalance } from './balance';
import { useLedger } from './ledger-records';
import { LedgerRowCard } from './ledger-row-card';
import { listLedgerRows } from './ledger-rows';
import { NoEarningsState } from './no-earnings-state';

export function RecordsScreen() {
  const query = useLedger();
  const { commissionPct } = useSettings();
  const ledger = query.data ?? { entries: [], changes: [] };
  const balance = calculateBalance(ledger, commissionPct);

  return (
    <ListScreen
      header={
        <Header
          title="Records"
          subtitle="Everything behind your balance"
          gradient={gradients.green}
          hasBackButton
        />
      }
      data={listLedgerRows(ledger)}
      keyExtractor={(row) => row.id}
      renderItem={({ item }) => <LedgerRowCard row={item} balance={balance} />}
      empty={
        query.data ? (
          <NoEarningsState />
        ) : (
          <LocalQueryFallback query={query}>
            <SkeletonRows rowCount={5} />
          </LocalQueryFallback>
        )
      }
      bottomBar={<AddEarningsButton />}
    />
  );
}
