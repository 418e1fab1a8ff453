import {
  countryField,
  percentToInput,
  profileInputSchema,
  requiredText,
  validityDaysField,
  type Language,
  type Profile,
} from '@saybill/shared';
import { z } from 'zod';
import { typedInteger, typedPercent } from '@/components/form';

/** Standard rates in basis points. They only prefill a field that the user checks. */
const STANDARD_VAT: Record<string, number> = {
  AT: 2000,
  BE: 2100,
  CH: 810,
  DE: 1900,
  ES: 2100,
  FR: 2000,
  GB: 2000,
  IE: 2300,
  IT: 2200,
  LU: 1700,
  MC: 2000,
  NL: 2100,
  PL: 2300,
  PT: 2300,
};

export function suggestedVatRate(country: string | null, language: Language): string {
  const rate = STANDARD_VAT[country ?? ''];
  return rate === undefined ? '' : percentToInput(rate, language);
}

export const EXEMPTIONS = ['small_business', 'other'] as const;

export interface TypedBusiness extends Pick<
  Profile,
  'business_name' | 'address' | 'country' | 'email' | 'phone' | 'tax_id' | 'vat_reason'
> {
  charges_vat: boolean;
  exemption: (typeof EXEMPTIONS)[number];
  default_vat_bp: string;
}

export function typedBusiness(profile: Profile, language: Language): TypedBusiness {
  const { business_name, address, country, email, phone, tax_id, vat_regime, vat_reason } = profile;
  const charges_vat = vat_regime === 'standard';
  return {
    business_name,
    address,
    country,
    email,
    phone,
    tax_id,
    vat_reason,
    charges_vat,
    exemption: charges_vat ? 'small_business' : vat_regime,
    default_vat_bp: charges_vat
      ? percentToInput(profile.default_vat_bp, language)
      : suggestedVatRate(country, language),
  };
}

const businessRules = profileInputSchema
  .pick({
    business_name: true,
    address: true,
    country: true,
    email: true,
    phone: true,
    tax_id: true,
    vat_regime: true,
  })
  .extend({
    default_vat_bp: typedPercent,
    vat_reason: requiredText(300).nullable(),
  });

/** Drops what the VAT switch hides, so that a field nobody can see never stops a save. */
function shownFields({
  charges_vat,
  exemption,
  ...typed
}: TypedBusiness): z.input<typeof businessRules> {
  if (charges_vat) return { ...typed, vat_regime: 'standard', vat_reason: null };
  const vat_reason = exemption === 'other' ? (typed.vat_reason ?? '') : null;
  return { ...typed, vat_regime: exemption, vat_reason, default_vat_bp: '0' };
}

export const businessSchema = z.transform(shownFields).pipe(businessRules);

export const defaultsSchema = profileInputSchema
  .pick({ currency: true, payment_terms: true, language: true })
  .extend({ default_validity_days: typedInteger(validityDaysField) });
export type TypedDefaults = z.input<typeof defaultsSchema>;

export function typedDefaults({
  currency,
  payment_terms,
  language,
  default_validity_days,
}: Profile): TypedDefaults {
  return {
    currency,
    payment_terms,
    language,
    default_validity_days: String(default_validity_days),
  };
}

export const setupSchema = businessSchema.and(
  defaultsSchema.extend({ country: z.string().nullable().pipe(countryField) }),
);

export const legalSchema = profileInputSchema.pick({
  legal_name: true,
  legal_form: true,
  registration_number: true,
  insurance: true,
  legal_text: true,
});

export const bankSchema = profileInputSchema
  .pick({ iban: true, bic: true, account_holder: true })
  .refine(({ iban, bic, account_holder }) => iban || !(bic || account_holder), {
    path: ['iban'],
    message: 'required',
  });
