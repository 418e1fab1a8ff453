import { button, tap } from './support/documents.ts';
import { expect, test } from './support/index.ts';

test('a service is added, edited and deleted', async ({ page, account }) => {
  const stored = async () => (await account.get('/services')).items;
  await page.goto('/services');
  await expect(page.getByText('No services yet')).toBeVisible();
  await tap(page, 'Add service');
  await page.getByLabel('Name').fill('Tiling');
  await page.getByLabel('Unit', { exact: true }).selectOption('m²');
  await page.getByLabel('Unit price').fill('45');
  await page.getByLabel('VAT rate').fill('5,5');
  await tap(page, 'Save');

  await tap(page, /Tiling, €45.00, Per m² · VAT 5.5/);
  await page.getByLabel('Unit price').fill('47,5');
  await tap(page, 'Save');
  await expect.poll(stored).toMatchObject([{ unit: 'm²', unit_price_cents: 4750, vat_bp: 550 }]);

  await tap(page, /Tiling, €47.50/);
  await tap(page, 'Delete service');
  await tap(page, 'Delete');
  await expect(page.getByText('No services yet')).toBeVisible();
  await expect.poll(stored).toEqual([]);
});

test.describe('on a French device', () => {
  test.use({ locale: 'fr-FR' });

  test('a price survives being reopened and saved, and a pasted one is read whole', async ({
    page,
    account,
  }) => {
    const { id } = await account.createService({ name: 'Pose', unit_price_cents: 3500 });
    await page.goto('/services');
    for (let round = 0; round < 3; round++) {
      await tap(page, /Pose, 35,00/);
      await expect(page.getByLabel('Prix unitaire')).toHaveValue('35,00');
      await tap(page, 'Enregistrer');
    }

    await tap(page, /Pose, 35,00/);
    await page.getByLabel('Prix unitaire').fill('1\u202f250,50\u00a0€');
    await tap(page, 'Enregistrer');
    await expect(button(page, /Pose, 1\s250,50/)).toBeVisible();
    await expect
      .poll(() => account.get(`/services/${id}`))
      .toMatchObject({ unit_price_cents: 125_050 });
  });
});
