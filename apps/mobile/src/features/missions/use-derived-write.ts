import { useMutation } from '@tanstack/react-query';
import type { Table } from 'drizzle-orm';
import { useEffect } from 'react';

import type { OperatorConfig } from '@/api/generated/types.gen';
import type { Transaction } from '@/db/database';
import { useRestoredOperatorConfig } from '@/features/config/use-operator-config';
import { useServices } from '@/services/services-context';

interface DerivedWrite<Result> {
  /** The tables that `write` derives its records from. The array must be a constant. */
  tables: readonly Table[];
  /** Must be idempotent. `changedTables` is all of `tables` at launch and after a config change. */
  write: (
    transaction: Transaction,
    config: OperatorConfig,
    changedTables: readonly Table[],
  ) => Promise<Result>;
  onSuccess: (result: Result) => unknown;
}

/** Runs `write` at launch, after a config change, and after each change to one of `tables`. */
export function useDerivedWrite<Result>({ tables, write, onSuccess }: DerivedWrite<Result>): void {
  const { database } = useServices();
  const config = useRestoredOperatorConfig();
  const { mutate } = useMutation({
    mutationFn: (input: { config: OperatorConfig; changedTables: readonly Table[] }) =>
      database.write((transaction) => write(transaction, input.config, input.changedTables)),
    onSuccess,
  });

  useEffect(() => {
    if (!config) return;
    mutate({ config, changedTables: tables });
    return database.subscribe((writtenTables) => {
      const changedTables = tables.filter((table) => writtenTables.has(table));
      if (changedTables.length > 0) mutate({ config, changedTables });
    });
  }, [database, mutate, config, tables]);
}
