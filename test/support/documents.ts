import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { button } from './editor.ts';

export { button };

/** Screens further down the stack stay in the page, hidden. */
export const shown = (page: Page, testId: string) =>
  page.getByTestId(testId).filter({ visible: true });

export const tap = (page: Page, name: string | RegExp) => button(page, name).click();

export async function expectStatus(page: Page, status: string) {
  await expect(shown(page, 'summary').getByText(status, { exact: true })).toBeVisible();
}

/** Mails the draft whose detail is open, and comes back to it. */
export async function sendFromDetail(page: Page, number: string, status = 'Sent') {
  await expectStatus(page, 'Draft');
  await tap(page, 'Send');
  await expect(page.getByLabel('Subject')).toBeVisible();
  await tap(page, 'Send');
  await expectStatus(page, status);
  await expect(page.getByRole('heading', { name: number })).toBeVisible();
}

export async function downloadBy(page: Page, name: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, name)]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
