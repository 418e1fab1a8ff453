import type { Language } from '../schemas/fields.ts';

export type Phrase = Record<Language, string>;

/** Keyed by the subject code that each note has in an electronic invoice. */
export type PaymentNoteCode = 'AAB' | 'PMD' | 'PMT';

interface CountryWording {
  netTotal: Phrase;
  grossTotal: Phrase;
  smallBusiness: Phrase;
  reverseCharge: Phrase;
  /** Printed on invoices to businesses. */
  paymentNotes: readonly { code: PaymentNoteCode; text: Phrase }[];
  /** Rates for work on a home, and what the client states by signing a quote that uses one. */
  homeWork?: { rates: readonly number[]; statement: Phrase };
}

const NEUTRAL: CountryWording = {
  netTotal: { en: 'Total HT (excl. VAT)', fr: 'Total HT' },
  grossTotal: { en: 'Total TTC (incl. VAT)', fr: 'Total TTC' },
  smallBusiness: {
    en: 'No VAT is charged: small-business exemption.',
    fr: 'TVA non applicable\u00a0: franchise des petites entreprises.',
  },
  reverseCharge: {
    en: 'Reverse charge: the customer accounts for the VAT.',
    fr: 'Autoliquidation\u00a0: la TVA est due par le client.',
  },
  paymentNotes: [],
};

/** By the seller's country. A change of law is a change to this table. */
const WORDING: Record<string, CountryWording> = {
  FR: {
    ...NEUTRAL,
    // The law asks for these French words whatever the document's language.
    smallBusiness: {
      en: 'TVA non applicable, art. 293 B du CGI (no VAT: French small-business exemption).',
      fr: 'TVA non applicable, art. 293 B du CGI.',
    },
    reverseCharge: {
      ...NEUTRAL.reverseCharge,
      en: 'Reverse charge (Autoliquidation): the customer accounts for the VAT.',
    },
    paymentNotes: [
      {
        code: 'AAB',
        text: {
          en: 'No discount for early payment, unless stated otherwise.',
          fr: 'Pas d’escompte pour paiement anticipé, sauf mention contraire.',
        },
      },
      {
        code: 'PMD',
        text: {
          en: 'Late payment penalty: the ECB refinancing rate plus 10 points.',
          fr: 'Pénalités de retard\u00a0: taux de refinancement de la BCE majoré de 10 points.',
        },
      },
      {
        code: 'PMT',
        text: {
          en: 'Fixed indemnity for recovery costs on late payment: €40.',
          fr: 'Indemnité forfaitaire pour frais de recouvrement en cas de retard\u00a0: 40\u00a0€.',
        },
      },
    ],
    homeWork: {
      rates: [550, 1000],
      statement: {
        en: 'For work on a home at a reduced VAT rate, the client certifies that the premises are a dwelling completed more than two years ago and that the conditions for that rate are met.',
        fr: 'Pour des travaux dans un logement au taux réduit de TVA, le client certifie que les locaux sont à usage d’habitation, achevés depuis plus de deux ans, et que les conditions de ce taux sont remplies.',
      },
    },
  },
  GB: {
    ...NEUTRAL,
    netTotal: { ...NEUTRAL.netTotal, en: 'Total (excl. VAT)' },
    grossTotal: { ...NEUTRAL.grossTotal, en: 'Total (incl. VAT)' },
    smallBusiness: { en: 'Not registered for VAT.', fr: 'Non immatriculé à la TVA.' },
  },
};

export function wordingFor(country: string | null): CountryWording {
  return WORDING[country ?? ''] ?? NEUTRAL;
}
