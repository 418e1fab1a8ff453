import { pdfText } from '../packages/api/test/support/pdf.ts';
import { button, downloadBy, expectStatus, tap } from './support/documents.ts';
import { textbox } from './support/editor.ts';
import { expect, test } from './support/index.ts';
import { lastMailTo } from './support/mail.ts';

const DUPONT = 'dupont@client.example';

test('a refused mail changes nothing, and the retry skips no number', async ({
  page,
  account,
  server,
}) => {
  const { id } = await account.createDraft();
  server.smtp.behaviour = 'refuse';
  await page.goto(`/documents/send?id=${id}`);
  await textbox(page, 'Message').fill('As agreed on the phone.');
  await tap(page, 'Send');
  await expect(page.getByRole('alert')).toContainText('The e-mail couldn’t be sent');
  await expect(button(page, 'Share instead')).toBeVisible();
  expect(await account.get(`/documents/${id}`)).toMatchObject({
    status: 'draft',
    number: null,
    history: [],
  });

  server.smtp.behaviour = 'accept';
  await tap(page, 'Try again');
  await expectStatus(page, 'Sent');
  expect(server.smtp.mailsTo(DUPONT).map(({ text }) => text.trim())).toEqual([
    'As agreed on the phone.',
  ]);
  expect(await account.get(`/documents/${id}`)).toMatchObject({
    number: 'Q-2026-0001',
    history: [{ channel: 'email' }],
  });
});

test('a mail that may have gone out keeps its number and its PDF for the retry', async ({
  page,
  account,
  server,
}) => {
  const { id } = await account.createDraft();
  server.smtp.behaviour = 'hang-up';
  await page.goto(`/documents/send?id=${id}`);
  await tap(page, 'Send');
  await expect(page.getByText('Q-2026-0001 keeps its number')).toBeVisible();
  const firstPdf = await account.get(`/documents/${id}/pdf`);

  server.smtp.behaviour = 'accept';
  await page.reload();
  await tap(page, 'Send');
  await expectStatus(page, 'Sent');
  expect((await lastMailTo(server, DUPONT)).pdf.equals(firstPdf)).toBe(true);
});

test('sharing numbers the draft, hands over its PDF, and asks whether it went out', async ({
  page,
  account,
}) => {
  // As in a browser that has no share sheet.
  await page.addInitScript(() => delete Navigator.prototype.canShare);
  const { id } = await account.createDraft({
    client_id: (await account.createClient({ email: null })).id,
  });
  await page.goto(`/documents/preview?id=${id}`);
  await tap(page, 'Share');
  await tap(page, 'Share PDF');
  const file = await downloadBy(page, 'Number and share');
  expect(file.name).toBe('Q-2026-0001.pdf');
  expect(await pdfText(file.bytes)).toContain('Quote Q-2026-0001');
  await tap(page, 'Not yet');
  expect((await account.request('DELETE', `/documents/${id}/number`)).body.code).toBe(
    'number_kept',
  );

  expect((await downloadBy(page, 'Share PDF')).bytes.equals(file.bytes)).toBe(true);
  await tap(page, 'Yes, mark as sent');
  await expectStatus(page, 'Sent');
  expect((await account.get(`/documents/${id}`)).history).toMatchObject([{ channel: 'share' }]);
});

test('a browser with a share sheet gets the file in it', async ({ page, account }) => {
  await page.addInitScript(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ files: [file] }) => void (window.shared = [file.name, file.type]);
  });
  await page.goto(`/documents/send?id=${(await account.createSent()).id}&mode=share`);
  await tap(page, 'Share PDF');
  await expect
    .poll(() => page.evaluate('window.shared'))
    .toEqual(['Q-2026-0001.pdf', 'application/pdf']);
});

test('an old draft goes out with today’s date, and its reminder carries the same PDF', async ({
  page,
  account,
  server,
  travelTo,
}) => {
  const client_id = (await account.createClient({ language: 'fr' })).id;
  const { id } = await account.createDraft({
    type: 'invoice',
    client_id,
    issue_date: '2026-02-10',
    due_date: '2026-02-25',
  });
  await page.goto(`/documents/send?id=${id}`);
  await tap(page, 'Send');
  await tap(page, 'Use today’s date');
  await expectStatus(page, 'Sent');
  const original = await lastMailTo(server, DUPONT);
  expect(original.printed).toContain('Date d’émission 1er mars 2026 Échéance 16 mars 2026');
  expect(original.text).toContain('au plus tard le 16 mars 2026');

  await account.post(`/documents/${id}/payments`, { paid_on: '2026-03-01', amount_cents: 50_000 });
  await travelTo('2026-03-20');
  await page.reload();
  await tap(page, 'Send reminder');
  await expect(textbox(page, 'Message')).toHaveValue(
    /il reste 400,00\s€.*arrivée à échéance le 16 mars/,
  );
  await tap(page, 'Send reminder');
  await expectStatus(page, 'Overdue');

  const reminder = await lastMailTo(server, DUPONT);
  expect(reminder.subject).toMatch(/^Rappel\s: facture F-2026-0001/);
  expect(reminder.pdf.equals(original.pdf)).toBe(true);
});

test('a tab that goes offline previews the same template and prints it', async ({
  page,
  account,
  context,
}) => {
  const printed: string[] = [];
  await page.exposeFunction('recordPrint', (text: string) => printed.push(text));
  const { id } = await account.createDraft();
  await page.goto(`/documents/${id}`);
  await expect(page.getByText('4 rue des Saules')).toBeVisible();
  await context.setOffline(true);

  await tap(page, 'View PDF');
  await expect(page.frameLocator('iframe').locator('body')).toContainText(
    /Draft.*Mme Dupont.*€900\.00/s,
  );
  await expect(button(page, 'Send')).toBeDisabled();

  // A headless browser has no print dialog, so each new frame reports what it would print.
  await page.evaluate(() =>
    document.addEventListener(
      'load',
      ({ target: { contentWindow: frame } }) => {
        if (frame) frame.print = () => window.recordPrint(frame.document.body.textContent);
      },
      true,
    ),
  );
  await tap(page, 'Print');
  await expect.poll(() => printed).toEqual([expect.stringContaining('€900.00')]);

  await context.setOffline(false);
  await expect(page.getByTestId('pdf-page')).toContainText('€900.00');
});
