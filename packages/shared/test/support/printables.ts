import type { Buyer, Printable, PrintedDocument, Seller } from '../../src/index.ts';

export const SELLER: Seller = {
  business_name: 'Atelier Roux',
  address: '12 rue des Tanneurs\n69005 Lyon',
  email: 'ana@atelier.example',
  phone: '06 39 98 12 34',
  tax_id: 'FR44 732 829 320',
  payment_terms: null,
  country: 'FR',
  language: 'en',
  vat_regime: 'standard',
  vat_reason: null,
  legal_name: 'Ana Roux',
  legal_form: 'EI',
  registration_number: '732 829 320 00074',
  insurance: null,
  legal_text: null,
  accent_color: null,
  iban: null,
  bic: null,
  account_holder: null,
  logo_id: null,
};

const BUYER: Buyer = {
  name: 'Lina Morvan',
  email: 'lina@morvan.example',
  phone: null,
  address: '4 rue des Saules\n69003 Lyon',
  tax_id: null,
  kind: 'private',
  registration_number: null,
  country: null,
  language: null,
};

export const BANK = { iban: 'FR7630006000011234567890189', bic: 'AGRIFRPP' };

export function line(changes: Partial<PrintedDocument['lines'][number]> = {}) {
  return {
    description: 'Paint 2 rooms',
    quantity: 3,
    unit: 'day' as const,
    unit_price_cents: 25_000,
    vat_bp: null,
    ...changes,
  };
}

const INVOICE: PrintedDocument = {
  type: 'invoice',
  is_deposit: false,
  number: 'F-2026-0007',
  issue_date: '2026-03-01',
  valid_until: null,
  due_date: '2026-03-31',
  currency: 'EUR',
  vat_bp: 2000,
  vat_regime: 'standard',
  vat_reason: null,
  discount: null,
  pinned_vat: [],
  supply_date: '2026-02-27',
  supply_kind: null,
  work_site: null,
  order_number: null,
  notes: null,
  lines: [line()],
  deductions: [],
  related: [],
};

export const QUOTE: Partial<PrintedDocument> = {
  type: 'quote',
  number: 'Q-2026-0001',
  valid_until: '2026-03-31',
  due_date: null,
  supply_date: null,
};

/** 2,000.00 at 10 % and 3,000.00 at 20 %. */
export const MIXED_LINES = [
  line({
    description: 'Pipework',
    quantity: 1,
    unit: 'flat',
    unit_price_cents: 200_000,
    vat_bp: 1000,
  }),
  line({ description: 'Boiler', quantity: 1, unit: 'unit', unit_price_cents: 300_000 }),
];

/** 30 % of those lines. */
export const DEPOSIT = {
  document_id: '0b0e7c9e-5f0a-4c57-9d56-3f6f2f1f7a11',
  number: 'F-2026-0003',
  issue_date: '2026-02-02',
  rates: [
    { vat_bp: 1000, net_cents: 60_000, vat_cents: 6000 },
    { vat_bp: 2000, net_cents: 90_000, vat_cents: 18_000 },
  ],
};

interface Changes {
  document?: Partial<PrintedDocument>;
  seller?: Partial<Seller>;
  buyer?: Partial<Buyer> | null;
  logo?: string;
}

/** A complete French sole trader's invoice of 900.00, in English. */
export function printable({ document, seller, buyer, logo }: Changes = {}): Printable {
  return {
    document: { ...INVOICE, ...document },
    seller: { ...SELLER, ...seller },
    buyer: buyer === null ? null : { ...BUYER, ...buyer },
    logo,
  };
}
