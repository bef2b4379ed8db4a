import type { GameList } from '@/api/generated/types.gen';
import { expect, type Locator, type Page } from '@playwright/test';

import type { DevServer } from './dev-server';

export const SAMPLE_GAME = {
  name: 'Skyforge Factory',
  path: '/games/7100000001',
  placeId: '126000000000001',
};
export const UNLISTED_GAME = {
  name: 'My First Treehouse',
  link: 'https://www.roblox.com/de/games/126000000900001/My-First-Treehouse?ref=share',
};

export function getGameRows(page: Page): Locator {
  return page.getByRole('button', { name: /^Rank \d+: / });
}

export async function fetchRankedGames(server: DevServer): Promise<GameList['games']> {
  return (await server.request<GameList>('GET', '/games')).games;
}

/** Expects the ranks from 1 on to show `games`. A virtualised list has no order in the DOM. */
export async function expectRanking(page: Page, games: readonly { name: string }[]): Promise<void> {
  expect(games).not.toHaveLength(0);
  for (const [index, { name }] of games.entries()) {
    await expect(page.getByRole('button', { name: `Rank ${index + 1}: ${name},` })).toBeVisible();
  }
}

export async function selectSort(page: Page, label: string): Promise<void> {
  await page.getByRole('button', { name: /^Sort by/ }).click();
  await page.getByRole('radio', { name: label }).click();
}

export async function openSearch(page: Page): Promise<Locator> {
  await page.getByRole('button', { name: 'Search games' }).click();
  return page.getByRole('searchbox', { name: 'Search games' });
}
