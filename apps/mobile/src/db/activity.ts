import { useEffect } from 'react';

import { formatLocalDate } from '@/lib/dates';

import type { Transaction } from './database';
import { useLocalMutation } from './local-queries';
import { findRecord, saveRecord } from './records';
import { activityTable, type ActivityKind } from './schema/activity';

export interface Activity {
  kind: ActivityKind;
  subjectId?: string;
}

/** Records what the user did today. Missions, achievements and the coach derive from these rows. */
export async function recordActivity(
  transaction: Transaction,
  { kind, subjectId = '' }: Activity,
): Promise<void> {
  const date = formatLocalDate(transaction.now);
  const id = `${date}:${kind}:${subjectId}`;
  if (await findRecord(transaction.orm, activityTable, id)) return;
  await saveRecord(transaction, activityTable, { id, date, kind, subjectId });
}

export function useRecordActivity(): (activity: Activity) => void {
  return useLocalMutation(recordActivity).mutate;
}

/** Records that a screen shows `subjectId`. Pass undefined until the subject is known to exist. */
export function useRecordOpening(kind: ActivityKind, subjectId: string | undefined): void {
  const saveActivity = useRecordActivity();
  useEffect(() => {
    if (subjectId !== undefined) saveActivity({ kind, subjectId });
  }, [saveActivity, kind, subjectId]);
}
