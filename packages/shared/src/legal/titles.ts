import type { DocumentSummary, DocumentType } from '../schemas/document.ts';
import type { Language } from '../schemas/fields.ts';
import type { Phrase } from './wording.ts';

export type PrintedKind = DocumentType | 'deposit';
type Titled = Pick<DocumentSummary, 'type' | 'is_deposit'>;

const TITLES: Record<PrintedKind, Phrase> = {
  quote: { en: 'Quote', fr: 'Devis' },
  invoice: { en: 'Invoice', fr: 'Facture' },
  // "Arrhes" would let either side walk away from the job; "acompte" binds both.
  deposit: { en: 'Deposit invoice', fr: 'Facture d’acompte' },
  credit_note: { en: 'Credit note', fr: 'Avoir' },
};

export function printedKind({ type, is_deposit }: Titled): PrintedKind {
  return type === 'invoice' && is_deposit ? 'deposit' : type;
}

export function printedTitle(document: Titled, language: Language): string {
  return TITLES[printedKind(document)][language];
}
