import { expect, it } from 'vitest';
import { coverMail, reminderMail } from '../src/index.ts';
import { DEPOSIT, MIXED_LINES, printable, QUOTE } from './support/printables.ts';

const plain = (text: string) => text.replace(/[\u00a0\u202f]/g, ' ');

it('writes a cover mail that reads well with or without a number', () => {
  expect(coverMail(printable({ document: QUOTE }))).toEqual({
    subject: 'Quote Q-2026-0001 from Atelier Roux',
    message: [
      'Hello Lina Morvan,',
      'Please find attached your quote Q-2026-0001 for €900.00. It is valid until 31 March 2026.',
      'If you have any questions, just reply to this message.',
      'Kind regards,\nAtelier Roux',
    ].join('\n\n'),
  });
  expect(coverMail(printable({ document: { number: null } })).subject).toBe(
    'Invoice from Atelier Roux',
  );
});

it('writes in the client’s language, and asks only for the balance after deposits', () => {
  const document = { lines: MIXED_LINES, deductions: [DEPOSIT], due_date: '2026-04-01' };
  const { subject, message } = coverMail(printable({ document, buyer: { language: 'fr' } }));
  expect(subject).toBe('Facture F-2026-0007 – Atelier Roux');
  expect(plain(message)).toContain('4 060,00 €. Elle est à régler au plus tard le 1er avril 2026.');
});

it('reminds of what is still due, and calls it late only after the due date', () => {
  const on = (today: string) => reminderMail(printable(), 40_000, today);
  expect(on('2026-03-31').subject).toBe('Reminder: invoice F-2026-0007 from Atelier Roux');
  expect(on('2026-03-31').message).toContain(
    '€400.00 is still to be paid on invoice F-2026-0007, which is due on 31 March 2026',
  );
  expect(on('2026-04-01').message).toContain('which was due on 31 March 2026');
});

it('asks for nothing with the correction of an invoice that was paid', () => {
  expect(coverMail(printable({ document: { prepaid_cents: 100_000 } })).message).toContain(
    'for €900.00. You have already paid it, so nothing is due.\n',
  );
});
