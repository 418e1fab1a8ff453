import type { Invoice } from '@e-invoice-eu/core';
import { fromCents, type Buyer, type Printable, type PrintedDocument } from '@saybill/shared';

/** The library takes EN 16931's terms under their UBL names, and writes Factur-X's own syntax. */
export type Ubl = Invoice['ubl:Invoice'];

/** A numbered invoice or credit note, with its frozen parties. */
export interface Issued extends Printable {
  document: PrintedDocument & { number: string };
  buyer: Buyer;
}

export interface VatCategory {
  'cbc:ID': 'S' | 'Z' | 'E' | 'AE';
  'cbc:Percent': string;
  'cac:TaxScheme': { 'cbc:ID': 'VAT' };
}

const CATEGORY_AT_ZERO = {
  standard: 'Z',
  small_business: 'E',
  reverse_charge: 'AE',
  other: 'E',
} as const;

export function amount(cents: number, { currency }: PrintedDocument): string {
  return fromCents(cents, currency).toFixed(2);
}

export function vatCategory(vatBp: number, { vat_regime }: PrintedDocument): VatCategory {
  return {
    'cbc:ID': vatBp > 0 ? 'S' : CATEGORY_AT_ZERO[vat_regime],
    'cbc:Percent': String(vatBp / 100),
    'cac:TaxScheme': { 'cbc:ID': 'VAT' },
  };
}
