import type { DocumentType } from '../schemas/document.ts';

const SERIES_LETTERS: Record<DocumentType, string> = { quote: 'Q', invoice: 'F', credit_note: 'A' };

export function formatNumber(type: DocumentType, year: number, sequence: number): string {
  return `${SERIES_LETTERS[type]}-${year}-${String(sequence).padStart(4, '0')}`;
}
