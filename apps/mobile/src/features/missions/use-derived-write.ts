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
  /** Must be idempotent. */
  write: (transaction: Transaction, config: OperatorConfig) => Promise<Result>;
  onSuccess: (result: Result) => unknown;
}

/** Runs `write` at launch, after a config change, and after each change to one of `tables`. */
export function useDerivedWrite<Result>({ tables, write, onSuccess }: DerivedWrite<Result>): void {
  const { database } = useServices();
  const restoredConfig = useRestoredOperatorConfig();
  const { mutate } = useMutation({
    mutationFn: (config: OperatorConfig) =>
      database.write((transaction) => write(transaction, config)),
    onSuccess,
  });

  useEffect(() => {
    if (!restoredConfig) return;
    mutate(restoredConfig);
    return database.subscribe((changedTables) => {
      if (tables.some((table) => changedTables.has(table))) mutate(restoredConfig);
    });
  }, [database, mutate, restoredConfig, tables]);
}
