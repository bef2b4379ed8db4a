import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Banner } from '@/components/banner';
import { LinkRow, RowGroup } from '@/components/list-row';
import { LocalQueryFallback } from '@/components/local-query-fallback';
import { Screen } from '@/components/screen';
import { SectionHeading } from '@/components/section-heading';
import { SkeletonCard, SkeletonRows } from '@/components/skeleton';
import { useRecordOpening } from '@/db/activity';
import { useSettings } from '@/db/settings';
import { colors } from '@/theme/tokens';

import { AddEarningsButton } from './add-earnings-button';
import { calculateBalance, type Ledger } from './balance';
import { CashOutChecklist } from './cash-out-checklist';
import { CreatorHeader } from './creator-header';
import { CreatorIntroduction } from './creator-introduction';
import { CreatorSettingRow } from './creator-setting-row';
import { CsvExportRow } from './csv-export-row';
import { DollarValues } from './dollar-values';
import { EarningsChart } from './earnings-chart';
import { ForecastCard } from './forecast-card';
import { useLedger } from './ledger-records';
import { LedgerRowCard } from './ledger-row-card';
import { listLedgerRows } from './ledger-rows';
import { NoEarningsState } from './no-earnings-state';

const RECENT_ROW_COUNT = 3;

function CreatorContent({ ledger, balance }: { ledger: Ledger; balance: number }) {
  const rows = listLedgerRows(ledger);
  const hasRows = rows.length > 0;

  return (
    <>
      {balance < 0 && (
        <Banner
          icon={TriangleAlert}
          title="Your records add up to less than zero"
          message="Add the earnings that are missing, or edit your balance."
        />
      )}
      {ledger.entries.length > 0 ? <EarningsChart entries={ledger.entries} /> : <NoEarningsState />}
      {hasRows && (
        <>
          <ForecastCard ledger={ledger} />
          <SectionHeading
            title="Records"
            icon={ReceiptText}
            action={{ label: 'See all', onPress: () => router.navigate('/creator/records') }}
          />
          {rows.slice(0, RECENT_ROW_COUNT).map((row) => (
            <LedgerRowCard key={row.id} row={row} balance={balance} />
          ))}
        </>
      )}
      <RowGroup>
        <LinkRow
          title="Record spending or a cash-out"
          icon={Banknote}
          color={colors.highlight}
          onPress={() => router.navigate('/creator/withdrawal')}
        />
        <CreatorSettingRow name="commissionPct" />
        <CreatorSettingRow name="threshold" />
        {hasRows && <CsvExportRow ledger={ledger} />}
      </RowGroup>
      <CashOutChecklist />
      <DollarValues balance={balance} />
    </>
  );
}

function CreatorDashboard() {
  const query = useLedger();
  const { commissionPct } = useSettings();
  const content = query.data && {
    ledger: query.data,
    balance: calculateBalance(query.data, commissionPct),
  };

  return (
    <Screen header={<CreatorHeader balance={content?.balance} />} bottomBar={<AddEarningsButton />}>
      {content ? (
        <CreatorContent {...content} />
      ) : (
        <LocalQueryFallback query={query}>
          <SkeletonCard contentHeight={200} />
          <SkeletonRows rowCount={RECENT_ROW_COUNT} />
        </LocalQueryFallback>
      )}
    </Screen>
  );
}

export function CreatorScreen() {
  const { creatorMode } = useSettings();
  useRecordOpening('creator_opened', '');

  return creatorMode ? <CreatorDashboard /> : <CreatorIntroduction />;
}
