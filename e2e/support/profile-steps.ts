import type { Page } from '@playwright/test';
import { subDays } from 'date-fns/subDays';

const SESSION_GAMES = [
  { universeId: '7100000001', gameName: 'Skyforge Factory', genre: 'Tycoon' },
  { universeId: '7100000002', gameName: 'Tiny Orchard', genre: 'Simulator' },
  { universeId: '7100000003', gameName: 'Ember Knights Online', genre: 'RPG' },
  { universeId: '7100000001', gameName: 'Skyforge Factory', genre: 'Tycoon' },
  {
    universeId: null,
    gameName: '🌋🔥 Sam’s Impossible Lava Obby [NEW STAGES] 🏆✨🎉',
    genre: 'Adventure',
  },
];

/** Builds `play_session` rows that go back from today, with up to two on a day. */
export function buildSessionRecords(sessionCount: number) {
  return Array.from({ length: sessionCount }, (_, index) => ({
    ...SESSION_GAMES[index % SESSION_GAMES.length],
    id: `session-${index}`,
    minutes: 20 + ((index * 35) % 85),
    date: subDays(new Date(), Math.floor(index * 0.8))
      .toISOString()
      .slice(0, 10),
  }));
}

/** Fills in and saves the Log Session form, which must be open. */
export async function submitSession(page: Page, gameName: string, minutes: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Game' }).fill(gameName);
  await page.getByRole('group', { name: 'Suggested games' }).getByRole('button').first().click();
  await page.getByRole('textbox', { name: 'Minutes' }).fill(minutes);
  await page.getByRole('button', { name: 'Save session' }).click();
}

/** Adds a friend on the Friends screen, which must be open. */
export async function submitFriend(page: Page, name: string, note = ''): Promise<void> {
  await page.getByRole('button', { name: 'Add friend' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
}

/** Taps Play on the open Game Detail, and comes back to the app after `minutes`. Needs `page.clock.install`. */
export async function playGame(page: Page, minutes: number): Promise<void> {
  await page.getByRole('button', { name: 'Play on Roblox' }).click();
  await page.waitForFunction(() => preview.services.linkOpener.openedUrls.length > 0);
  await setVisibility(page, 'hidden');
  await page.clock.fastForward(minutes * 60_000);
  await setVisibility(page, 'visible');
}

async function setVisibility(page: Page, state: DocumentVisibilityState): Promise<void> {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}
