import { isSEPACountry } from 'ibantools';
import { fromCents } from '../money/arithmetic.ts';

const MAX_NAME_CHARS = 70;

interface Transfer {
  name: string;
  iban: string;
  bic: string | null;
  cents: number;
  currency: string;
  reference: string | null;
}

/** The text of a SEPA credit transfer QR code (EPC069-12), or null when there can be none. */
export function sepaPayload(transfer: Transfer): string | null {
  const { name, iban, bic, cents, currency, reference } = transfer;
  if (currency !== 'EUR' || cents <= 0 || !isSEPACountry(iban.slice(0, 2))) return null;
  // A line break would shift every later field, and half an emoji can't be encoded.
  const payee = name
    .replace(/\s+/g, ' ')
    .slice(0, MAX_NAME_CHARS)
    .replace(/[\ud800-\udbff]$/, '');
  const amount = `EUR${fromCents(cents, currency).toFixed(2)}`;
  return ['BCD', '002', '1', 'SCT', bic, payee, iban, amount, '', '', reference]
    .join('\n')
    .trimEnd();
}
