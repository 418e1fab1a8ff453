import type { Page } from '@playwright/test';
import { button, expectStatus, tap } from './support/documents.ts';
import { fillLine, generateDraft, PAINTING_JOB, textbox } from './support/editor.ts';
import { expect, test } from './support/index.ts';
import { lastMailTo } from './support/mail.ts';

const DUPONT = 'dupont@client.example';

/** The share of the first page that the preview has drawn in dark ink. */
function inkOnFirstPage(page: Page) {
  return page
    .getByTestId('pdf-page')
    .first()
    .locator('canvas')
    .evaluate((canvas: HTMLCanvasElement) => {
      const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
      let dark = 0;
      for (let pixel = 0; pixel < data.length; pixel += 4)
        if (data[pixel + 3] > 0 && data[pixel] < 100) dark += 1;
      return dark / (canvas.width * canvas.height);
    });
}

test('a new user signs in, describes a job, previews the quote and mails it', async ({
  page,
  server,
}) => {
  const ana = 'ana.roux@atelier.example';
  await page.goto('/');
  await textbox(page, 'E-mail').fill(ana);
  await tap(page, 'Send code');
  await expect(page.getByLabel('6-digit code')).toBeFocused();
  await page.keyboard.type(await server.smtp.codeFor(ana));

  await textbox(page, 'Business name').fill('Atelier Roux');
  await textbox(page, 'Postal address').fill('12 rue des Tanneurs\n69005 Lyon');
  await page.getByLabel('Country').selectOption('FR');
  await textbox(page, 'Default VAT rate').fill('20');
  await tap(page, 'Save and start');

  await button(page, 'New').first().click();
  await generateDraft(page);
  await tap(page, 'Create from draft');
  await tap(page, 'Save client');
  await tap(page, 'Preview PDF');
  await expect(page.getByTestId('pdf-page')).toContainText(/Draft.*Dupont.*€900\.00/s);
  await expect.poll(() => inkOnFirstPage(page)).toBeGreaterThan(0.002);
  const owned = 'SELECT 1 FROM documents JOIN profiles ON profiles.id = owner_id WHERE email = $1';
  expect(await server.sql(owned, [ana])).toEqual([]);

  await tap(page, 'Send');
  await expect(textbox(page, 'To')).toBeFocused();
  await page.keyboard.type(DUPONT);
  await tap(page, 'Send');
  await expectStatus(page, 'Sent');

  const mail = await lastMailTo(server, DUPONT);
  expect(mail).toMatchObject({
    subject: 'Quote Q-2026-0001 from Atelier Roux',
    from: { value: [{ name: 'Atelier Roux' }] },
    replyTo: { value: [{ address: ana }] },
    filename: 'Q-2026-0001.pdf',
  });
  expect(mail.printed).toMatch(/Q-2026-0001.*Dupont.*Total TTC \(incl\. VAT\) €900\.00/);
  expect(mail.printed).not.toContain('Draft');

  await tap(page, 'Back');
  await expect(page.getByTestId('document-row')).toContainText('Q-2026-0001');
  await expect(page).toHaveURL('/');
});

test('for a saved client, the description and four taps send a quote, which is then locked', async ({
  page,
  account,
  server,
}) => {
  await account.createClient();
  await page.goto('/');
  await button(page, 'New').first().click();
  await expect(textbox(page, 'Describe the work')).toBeFocused();
  await page.keyboard.insertText(PAINTING_JOB);
  await tap(page, 'Generate draft');
  await tap(page, 'Send');
  await expect(textbox(page, 'To')).toHaveValue(DUPONT);
  await tap(page, 'Send');

  await expectStatus(page, 'Sent');
  await expect(page.getByRole('heading', { name: 'Q-2026-0001' })).toBeVisible();
  await expect(button(page, 'Edit')).toBeHidden();
  expect(server.smtp.mailsTo(DUPONT)).toHaveLength(1);
  expect((await lastMailTo(server, DUPONT)).printed).toMatch(/Q-2026-0001.*Mme Dupont.*€900\.00/);

  const [{ id }] = (await account.get('/documents')).items;
  await page.goto(`/documents/edit?id=${id}`);
  await expect(page).toHaveURL(`/documents/${id}`);
});

test('the attachment holds the last edit, and nothing of a draft previewed before', async ({
  page,
  account,
  server,
}) => {
  for (const name of ['Atelier Brune', 'Garage Oriol']) {
    const client_id = (await account.createClient({ name })).id;
    await account.createDraft({ client_id, lines: [{ quantity: 1, unit_price_cents: 20_000 }] });
  }
  await page.goto('/');
  for (const name of ['Atelier Brune', 'Garage Oriol']) {
    await page.getByTestId('document-row').filter({ hasText: name }).click();
    await tap(page, 'View PDF');
    await expect(page.getByTestId('pdf-page')).toContainText(name);
    await tap(page, 'Back');
    if (name === 'Atelier Brune') await tap(page, 'Back');
  }

  await tap(page, 'Edit');
  await textbox(page, 'Unit price').fill('180');
  await tap(page, 'Send');
  await expect(page.getByTestId('attachment')).toContainText('€216.00');
  await tap(page, 'Send');
  await expectStatus(page, 'Sent');

  const { printed } = await lastMailTo(server, DUPONT);
  expect(printed).toMatch(/Garage Oriol.*€180\.00/);
  expect(printed).not.toMatch(/Brune|200\.00/);
});

test.describe('an exempt designer', () => {
  test.use({ business: { country: 'FR', language: 'fr', vat_regime: 'small_business' } });

  test('bills a German company once both VAT numbers are there', async ({
    page,
    account,
    server,
  }) => {
    const email = 'rechnung@kranich.example';
    const client = await account.createClient({
      name: 'Kranich GmbH',
      email,
      kind: 'business',
      country: 'DE',
      language: 'en',
    });
    await page.goto(`/documents/new?type=invoice&client_id=${client.id}`);
    await tap(page, 'Start blank');
    await fillLine(page, 'Brand identity', '4', '450');
    await tap(page, 'More options');
    await page.getByLabel('VAT treatment').selectOption('reverse_charge');
    await tap(page, 'Send');

    for (const [link, number] of [
      ['Add your VAT number', 'FR44732829320'],
      ['Add the client’s VAT number', 'DE136695976'],
    ]) {
      await expect(button(page, 'Send')).toBeDisabled();
      await tap(page, link);
      await page.getByRole('textbox', { name: /VAT number/ }).fill(number);
      await tap(page, /^Save/);
    }
    await tap(page, /legal details are missing/);
    await tap(page, /^The date of supply/);
    await page.getByLabel('Supply date', { exact: true }).fill('2026-02-27');
    await tap(page, 'Send');
    await expect(button(page, '3 legal details are missing')).toBeVisible();
    await tap(page, 'Send');
    await expectStatus(page, 'Sent');

    const { subject, printed } = await lastMailTo(server, email);
    expect(subject).toBe('Invoice F-2026-0001 from Atelier Ana');
    expect(printed).toMatch(
      /VAT no\. FR44732829320.*VAT no\. DE136695976.*Supply date 27 February/,
    );
    expect(printed).toMatch(
      /Total €1,800\.00 Reverse charge.*TVA non applicable, art\. 293 B du CGI/,
    );
  });
});
