import type { AiDraft, Profile } from '@saybill/shared';

export const SAMPLE_PROFILE: Profile = {
  id: '0b5f7a52-6d0e-4c57-9d2a-3f1c8e4b7a10',
  business_name: 'Atelier Ana',
  address: '12 rue des Lilas\n44000 Nantes',
  tax_id: null,
  email: 'ana@atelier.example',
  payment_terms: null,
  country: 'FR',
  language: 'en',
  vat_regime: 'standard',
  vat_reason: null,
  phone: null,
  legal_name: null,
  legal_form: null,
  registration_number: null,
  insurance: null,
  legal_text: null,
  accent_color: null,
  iban: null,
  bic: null,
  account_holder: null,
  logo_id: null,
  currency: 'EUR',
  default_vat_bp: 2000,
  default_validity_days: 30,
  time_zone: 'Europe/Paris',
  quote_seq: 0,
  invoice_seq: 0,
  credit_note_seq: 0,
  created_at: '2026-01-05T08:00:00.000Z',
};

export const SAMPLE_LINE = {
  description: 'Paint 2 rooms',
  quantity: 3,
  unit: 'day',
  unit_price_cents: 25_000,
} as const;

export const SAMPLE_TRANSCRIPT = 'Paint 2 rooms, 3 days at 250 a day, client Dupont';

export const SAMPLE_DRAFT: AiDraft = {
  client: { name: 'Dupont', email: null },
  lines: [
    {
      description: 'Paint 2 rooms',
      quantity: 3,
      unit: 'day',
      unit_price: 250,
      vat_rate: null,
      service_id: null,
      source_text: 'Paint 2 rooms, 3 days at 250 a day',
      uncertain: [],
      flags: [],
    },
  ],
  vat_rate: 20,
  notes: null,
  validity_days: null,
  due_in_days: null,
  uncertain: [],
  flags: [],
};
