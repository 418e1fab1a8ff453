import { formatDay, type Day } from '../dates/days.ts';
import { payableCents } from '../documents/payments.ts';
import { printedKind, printedTitle, type PrintedKind } from '../legal/titles.ts';
import { formatMoney } from '../money/format.ts';
import { computeTotals } from '../money/totals.ts';
import type { Language } from '../schemas/fields.ts';
import { documentLanguage, type Printable } from '../schemas/printing.ts';
import type { MailRequest } from '../schemas/sending.ts';

type MailText = Pick<MailRequest, 'subject' | 'message'>;

interface MailWording {
  nouns: Record<PrintedKind, string>;
  subject(title: string, business: string): string;
  greeting(client: string): string;
  attached(document: string, amount: string): string;
  validUntil(day: string): string;
  afterPayment(paid: string, left: string): string;
  settled: string;
  dueOn(day: string): string;
  reminderSubject(document: string): string;
  notDueYet(document: string, amount: string, day: string): string;
  overdue(document: string, amount: string, day: string): string;
  ifPaid: string;
  questions: string;
  closing: string;
}

const WORDING: Record<Language, MailWording> = {
  en: {
    nouns: {
      quote: 'quote',
      invoice: 'invoice',
      deposit: 'deposit invoice',
      credit_note: 'credit note',
    },
    subject: (title, business) => `${title} from ${business}`,
    greeting: (client) => `${`Hello ${client}`.trim()},`,
    attached: (document, amount) => `Please find attached your ${document} for ${amount}.`,
    validUntil: (day) => `It is valid until ${day}.`,
    afterPayment: (paid, left) => `After your payment of ${paid}, ${left} is left to pay.`,
    settled: 'You have already paid it, so nothing is due.',
    dueOn: (day) => `Payment is due by ${day}.`,
    reminderSubject: (document) => `Reminder: ${document}`,
    notDueYet: (document, amount, day) =>
      `This is a friendly reminder that ${amount} is still to be paid on ${document}, which is due on ${day}.`,
    overdue: (document, amount, day) =>
      `This is a friendly reminder that ${amount} is still to be paid on ${document}, which was due on ${day}.`,
    ifPaid: 'A copy is attached. If you have paid in the meantime, please ignore this message.',
    questions: 'If you have any questions, just reply to this message.',
    closing: 'Kind regards,',
  },
  fr: {
    nouns: {
      quote: 'devis',
      invoice: 'facture',
      deposit: 'facture d’acompte',
      credit_note: 'avoir',
    },
    subject: (title, business) => `${title} – ${business}`,
    greeting: () => 'Bonjour,',
    attached: (document, amount) =>
      `Vous trouverez ci-joint votre ${document} d’un montant de ${amount}.`,
    validUntil: (day) => `Il est valable jusqu’au ${day}.`,
    afterPayment: (paid, left) => `Après votre versement de ${paid}, il reste ${left} à payer.`,
    settled: 'Elle est déjà réglée\u00a0: vous n’avez rien à payer.',
    dueOn: (day) => `Elle est à régler au plus tard le ${day}.`,
    reminderSubject: (document) => `Rappel\u00a0: ${document}`,
    notDueYet: (document, amount, day) =>
      `Pour rappel, il reste ${amount} à régler sur la ${document}, qui arrive à échéance le ${day}.`,
    overdue: (document, amount, day) =>
      `Sauf erreur de ma part, il reste ${amount} à régler sur la ${document}, arrivée à échéance le ${day}.`,
    ifPaid:
      'Vous en trouverez une copie ci-jointe. Si votre règlement est déjà parti, merci de ne pas tenir compte de ce message.',
    questions: 'Pour toute question, il vous suffit de répondre à cet e-mail.',
    closing: 'Cordialement,',
  },
};

/** "1 March 2026", "1er mars 2026". */
export function formatLongDay(day: Day, language: Language): string {
  const isFrenchFirst = language === 'fr' && day.endsWith('-01');
  return formatDay(day, language, isFrenchFirst ? 'do MMMM yyyy' : 'd MMMM yyyy');
}

function words(...parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(' ');
}

function letter({ seller, buyer }: Printable, wording: MailWording, paragraphs: string[]): string {
  const signature = `${wording.closing}\n${seller.business_name}`;
  return [wording.greeting(buyer?.name ?? ''), ...paragraphs, signature].join('\n\n');
}

/** The mail that goes with a PDF, in the client's language. It reads well without a number too. */
export function coverMail(printable: Printable): MailText {
  const { document, seller } = printable;
  const { number, valid_until, due_date } = document;
  const language = documentLanguage(printable);
  const wording = WORDING[language];
  const total = computeTotals(document).total_cents;
  const payable = payableCents(total, document);
  const money = (cents: number): string => formatMoney(cents, document.currency, language);
  const opening = words(
    wording.attached(words(wording.nouns[printedKind(document)], number), money(total)),
    valid_until && wording.validUntil(formatLongDay(valid_until, language)),
    payable > 0 && due_date && wording.dueOn(formatLongDay(due_date, language)),
    payable < total &&
      (payable === 0
        ? wording.settled
        : wording.afterPayment(money(total - payable), money(payable))),
  );
  return {
    subject: wording.subject(words(printedTitle(document, language), number), seller.business_name),
    message: letter(printable, wording, [opening, wording.questions]),
  };
}

export function reminderMail(printable: Printable, balanceCents: number, today: Day): MailText {
  const { document, seller } = printable;
  const language = documentLanguage(printable);
  const wording = WORDING[language];
  const name = words(wording.nouns[printedKind(document)], document.number);
  const dueDay = document.due_date ?? document.issue_date;
  const opening = wording[dueDay < today ? 'overdue' : 'notDueYet'](
    name,
    formatMoney(balanceCents, document.currency, language),
    formatLongDay(dueDay, language),
  );
  return {
    subject: wording.subject(wording.reminderSubject(name), seller.business_name),
    message: letter(printable, wording, [opening, wording.ifPaid]),
  };
}
