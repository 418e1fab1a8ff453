import { expect, type Locator, type Page } from '@playwright/test';

export const PAINTING_JOB = 'Paint 2 rooms, 3 days at 250 a day, client Dupont';

export const button = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

export const textbox = (scope: Page | Locator, name: string) =>
  scope.getByRole('textbox', { name, exact: true });

/** From New Document to the editor. */
export async function generateDraft(page: Page, text = PAINTING_JOB) {
  await textbox(page, 'Describe the work').fill(text);
  await button(page, 'Generate draft').click();
  await expect(page.getByTestId('totals-bar')).toBeVisible();
}

/** Fills the editor's last line, which must be open. */
export async function fillLine(page: Page, description: string, quantity: string, price: string) {
  const line = page.getByTestId('line').last();
  await textbox(line, 'Description').fill(description);
  await textbox(line, 'Quantity').fill(quantity);
  await textbox(line, 'Unit price').fill(price);
}

export async function expectPaintingLine(page: Page) {
  await expect(page.getByTestId('line')).toHaveCount(1);
  await expect(textbox(page, 'Quantity')).toHaveValue('3');
  await expect(page.getByRole('combobox', { name: 'Unit' })).toHaveValue('day');
  await expect(textbox(page, 'Unit price')).toHaveValue('250.00');
}
