import type { Orm, Transaction } from './database';
import { useLocalMutation, useLocalQuery, type LocalQuery } from './local-queries';
import { saveRecord } from './records';
import { settingsSchema, settingTable, type Settings } from './schema/settings';

export async function readSettings(orm: Orm): Promise<Settings> {
  const rows = await orm.select().from(settingTable);
  return settingsSchema.parse(Object.fromEntries(rows.map(({ id, value }) => [id, value])));
}

export async function saveSettings(
  transaction: Transaction,
  changes: Partial<Settings>,
): Promise<void> {
  for (const [id, value] of Object.entries(changes)) {
    await saveRecord(transaction, settingTable, { id, value });
  }
}

export const settingsQuery: LocalQuery<Settings> = {
  key: ['settings'],
  tables: [settingTable],
  read: readSettings,
};

const DEFAULT_SETTINGS = settingsSchema.parse({});

/** The root layout reads the stored settings before it shows any screen. */
export function useSettings(): Settings {
  return useLocalQuery(settingsQuery).data ?? DEFAULT_SETTINGS;
}

export function useSaveSettings() {
  return useLocalMutation(saveSettings);
}
