import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { DevServer } from './dev-server';
import type { Phone } from './phone';

/** The server limits each address, so every test takes its own. */
export function createEmail(): string {
  return `sam.${randomUUID().slice(0, 6)}@example.com`;
}

export async function submitBirthYear(page: Page, birthYear: number): Promise<void> {
  await page.getByRole('textbox', { name: 'Birth year' }).fill(String(birthYear));
  await page.getByRole('button', { name: 'Continue' }).click();
}

export async function submitEmail(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

/** Requests a code on the open email step, and returns it from the SMTP sink. */
export async function requestCode(page: Page, server: DevServer, email: string): Promise<string> {
  await submitEmail(page, email);
  await page.getByRole('heading', { name: 'Check your email' }).waitFor();
  const query = new URLSearchParams({ email: email.trim().toLowerCase() });
  return (await server.request<{ code: string }>('GET', `/dev/sign-in-code?${query}`)).code;
}

/** Signs a fresh install in, and waits for its first backup. */
export async function signIn(phone: Phone, server: DevServer, email: string): Promise<void> {
  const { page } = phone;
  await phone.launch('/account');
  await submitBirthYear(page, 2000);
  const code = await requestCode(page, server, email);
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await expect(page.getByText(/^Last backup/)).toBeVisible();
}

export async function advanceServerClock(server: DevServer, seconds: number): Promise<void> {
  const state = await server.request<{ clockOffsetSeconds: number }>('GET', '/dev/state');
  await server.request('PUT', '/dev/clock', { offsetSeconds: state.clockOffsetSeconds + seconds });
}

export async function deleteAllData(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Delete all my data/ }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await page.getByText('Your data is deleted').waitFor();
}
