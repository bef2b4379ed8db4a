import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Header } from '@/components/header';
import { LocalQueryFallback } from '@/components/local-query-fallback';
import { Screen } from '@/components/screen';
import { SkeletonCard } from '@/components/skeleton';
import { gradients } from '@/theme/tokens';

import type { Ledger } from './balance';
import { useLedger } from './ledger-records';

interface LedgerFormLoaderProps {
  newTitle: string;
  editTitle: string;
  subtitle: string;
  /** `id` names the record to edit, and is undefined for a new one. */
  renderForm: (props: { header: ReactNode; ledger: Ledger; id: string | undefined }) => ReactNode;
}

/** Waits for the ledger, from which a form takes its default values. */
export function LedgerFormLoader({
  newTitle,
  editTitle,
  subtitle,
  renderForm,
}: LedgerFormLoaderProps) {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const query = useLedger();
  const header = (
    <Header
      title={id === undefined ? newTitle : editTitle}
      subtitle={subtitle}
      gradient={gradients.green}
      hasBackButton
      hasOverlap
    />
  );

  if (query.data) return renderForm({ header, ledger: query.data, id });
  return (
    <Screen header={header}>
      <LocalQueryFallback query={query}>
        <SkeletonCard contentHeight={260} />
      </LocalQueryFallback>
    </Screen>
  );
}

export type LedgerFormProps = Parameters<LedgerFormLoaderProps['renderForm']>[0];
