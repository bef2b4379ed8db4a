import { format } from 'date-fns/format';
import { setHours } from 'date-fns/setHours';
import { subDays } from 'date-fns/subDays';
import type { Page } from '@playwright/test';

export function getTaskCard(page: Page, title: string) {
  return page.getByRole('group', { name: title, exact: true });
}

export function getDoneMark(page: Page, title: string) {
  return getTaskCard(page, title).getByRole('img', { name: 'Done' });
}

/** Returns the date `dayCount` days before the phone's current date. */
export async function getPastDate(page: Page, dayCount: number): Promise<string> {
  const today = await page.evaluate(() => preview.services.clock.getNow().toDateString());
  return format(subDays(new Date(today), dayCount), 'yyyy-MM-dd');
}

export function buildMissionStates(date: string, missionIds: readonly string[]) {
  return missionIds.map((missionId) => ({
    id: `${date}:${missionId}`,
    date,
    missionId,
    done: true,
    coins: 10,
  }));
}

export function buildActivity(date: string, kind: string, subjectCount: number) {
  return Array.from({ length: subjectCount }, (_, index) => ({
    id: `${date}:${kind}:${index}`,
    date,
    kind,
    subjectId: String(index),
  }));
}

/** Keeps a test from crossing midnight, on a date that the server accepts. */
export function startClockAtNoon(page: Page): Promise<void> {
  return page.clock.install({ time: setHours(new Date(), 12) });
}
