import { useMutation } from '@tanstack/react-query';
import Sheet from 'lucide-react-native/icons/sheet';

import { LinkRow } from '@/components/list-row';
import { useSettings } from '@/db/settings';
import { useServices } from '@/services/services-context';
import { useToday } from '@/services/use-time';
import { colors } from '@/theme/tokens';

import type { Ledger } from './balance';
import { formatLedgerCsv } from './ledger-csv';

export function CsvExportRow({ ledger }: { ledger: Ledger }) {
  const { fileStore } = useServices();
  const { commissionPct } = useSettings();
  const today = useToday();
  const exporting = useMutation({
    mutationFn: () =>
      fileStore.shareFile({
        name: `lobbylark-earnings-${today}.csv`,
        mimeType: 'text/csv',
        content: formatLedgerCsv(ledger, commissionPct),
      }),
  });

  return (
    <LinkRow
      title="Export for a spreadsheet"
      value="CSV"
      icon={Sheet}
      color={colors.info}
      isDisabled={exporting.isPending}
      onPress={() => exporting.mutate()}
    />
  );
}
