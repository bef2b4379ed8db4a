import { readFile } from 'node:fs/promises';

import type { UserData } from '@/features/data/user-data';
import type { Page } from '@playwright/test';

/** Exports from the open Settings screen, and returns the file's text. */
export async function exportFile(page: Page): Promise<string> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export my data' }).click();
  return readFile(await (await download).path(), 'utf8');
}

/** Picks a file with `content` on the open Settings screen, and waits for the dialog. */
export async function importFile(page: Page, content: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import a file' }).click();
  const file = { name: 'export.json', mimeType: 'application/json', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
  await page.getByRole('dialog').waitFor();
}

export async function buildExportWithFriend(page: Page, name: string): Promise<string> {
  const userData = JSON.parse(await exportFile(page)) as UserData;
  const friend = { id: name, modifiedAt: 1, name, note: null, addedAt: '2027-01-01T00:00:00.000Z' };
  return JSON.stringify({ ...userData, records: { ...userData.records, friend: [friend] } });
}
