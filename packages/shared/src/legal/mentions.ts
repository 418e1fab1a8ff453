import { lineVatBp } from '../money/totals.ts';
import type { Buyer } from '../schemas/client.ts';
import { documentLanguage, type Printable } from '../schemas/printing.ts';
import { wordingFor, type PaymentNoteCode } from './wording.ts';

/** Only a business has such numbers, even if its card was left on "private". */
export function isBusiness(buyer: Buyer | null): boolean {
  return buyer?.kind === 'business' || Boolean(buyer?.tax_id ?? buyer?.registration_number);
}

export function buyerCountry({ seller, buyer }: Printable): string | null {
  return buyer?.country ?? seller.country;
}

/** Why the document charges no VAT. Empty when it does. */
export function vatMentions(printable: Printable): string[] {
  const { document, seller } = printable;
  const language = documentLanguage(printable);
  const { smallBusiness, reverseCharge } = wordingFor(seller.country);
  switch (document.vat_regime) {
    case 'standard':
      return [];
    case 'small_business':
      return [smallBusiness[language]];
    case 'reverse_charge':
      return seller.vat_regime === 'small_business'
        ? [reverseCharge[language], smallBusiness[language]]
        : [reverseCharge[language]];
    case 'other':
      return document.vat_reason === null ? [] : [document.vat_reason];
  }
}

export function paymentNotes(printable: Printable): { code: PaymentNoteCode; text: string }[] {
  if (!isBusiness(printable.buyer)) return [];
  const language = documentLanguage(printable);
  return wordingFor(printable.seller.country).paymentNotes.map(({ code, text }) => ({
    code,
    text: text[language],
  }));
}

/** What the client must state for a reduced rate on a home, if the document uses such a rate. */
export function homeWorkStatement(printable: Printable): string | null {
  const { document, seller } = printable;
  const { homeWork } = wordingFor(seller.country);
  if (!homeWork) return null;
  const applies = document.lines.some((line) => homeWork.rates.includes(lineVatBp(line, document)));
  return applies ? homeWork.statement[documentLanguage(printable)] : null;
}
