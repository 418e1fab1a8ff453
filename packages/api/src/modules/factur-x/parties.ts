import { buyerCountry, fullVatNumber, sirenOf, type Buyer } from '@saybill/shared';
import type { Issued, Ubl } from './terms.ts';

type SellerParty = Ubl['cac:AccountingSupplierParty']['cac:Party'];
type BuyerParty = Ubl['cac:AccountingCustomerParty']['cac:Party'];
type Address = SellerParty['cac:PostalAddress'];
type TaxRegistration = NonNullable<BuyerParty['cac:PartyTaxScheme']>;
type Identity = Pick<Buyer, 'country' | 'tax_id' | 'registration_number' | 'email'>;

const SIREN_SCHEME = '0002';
const FRENCH_DIRECTORY_SCHEME = '0225';
const POSTCODE_AND_TOWN = /^(?:(.*)[\s,])?(\d{5})\s+(\p{L}[^\n,]*)(.*)$/su;

/** A French VAT number ends in its holder's SIREN. */
export function sirenFor({ country, registration_number, tax_id }: Identity): string | null {
  if (country !== 'FR') return null;
  const inVatNumber = /^FR\w{2}(\d{9})$/.exec(fullVatNumber(tax_id ?? '', country))?.[1];
  return sirenOf(registration_number) ?? inVatNumber ?? null;
}

/** Addresses are free text. A five-digit postcode and its town get their own fields. */
export function postalAddress(text: string, country: string | null): Address {
  const [, before = '', postcode, town, after = ''] = POSTCODE_AND_TOWN.exec(text) ?? ['', text];
  const [first, second, ...rest] = `${before}\n${after}`
    .split('\n')
    .map((line) => line.replace(/^[\s,]+|[\s,]+$/g, ''))
    .filter(Boolean);
  return {
    'cbc:StreetName': first,
    'cbc:AdditionalStreetName': second,
    'cbc:CityName': town?.trim(),
    'cbc:PostalZone': postcode,
    'cac:AddressLine': rest.length > 0 ? { 'cbc:Line': rest.join(', ') } : undefined,
    'cac:Country': { 'cbc:IdentificationCode': country } as Address['cac:Country'],
  };
}

function electronicAddress(
  party: Identity,
): Pick<SellerParty, 'cbc:EndpointID' | 'cbc:EndpointID@schemeID'> {
  const siren = sirenFor(party);
  if (siren) return { 'cbc:EndpointID': siren, 'cbc:EndpointID@schemeID': FRENCH_DIRECTORY_SCHEME };
  return party.email ? { 'cbc:EndpointID': party.email, 'cbc:EndpointID@schemeID': 'EM' } : {};
}

function legalEntity(name: string, party: Identity): BuyerParty['cac:PartyLegalEntity'] {
  const siren = sirenFor(party);
  return {
    'cbc:RegistrationName': name,
    'cbc:CompanyID': siren ?? party.registration_number ?? undefined,
    'cbc:CompanyID@schemeID': siren ? SIREN_SCHEME : undefined,
  };
}

function vatRegistration({ tax_id, country }: Identity): TaxRegistration | undefined {
  if (tax_id === null) return undefined;
  return { 'cbc:CompanyID': fullVatNumber(tax_id, country), 'cac:TaxScheme': { 'cbc:ID': 'VAT' } };
}

export function sellerParty({ seller }: Issued): SellerParty {
  const entity = legalEntity(seller.legal_name ?? seller.business_name, seller);
  // An exempt seller may have no VAT number. The registration number then identifies them for tax.
  const fiscal = {
    'cbc:CompanyID': entity['cbc:CompanyID'] ?? '',
    'cac:TaxScheme': { 'cbc:ID': 'FC' },
  };
  return {
    ...electronicAddress(seller),
    'cac:PartyName': { 'cbc:Name': seller.business_name },
    'cac:PostalAddress': postalAddress(seller.address, seller.country),
    'cac:PartyTaxScheme': [vatRegistration(seller) ?? fiscal],
    'cac:PartyLegalEntity': { ...entity, 'cbc:CompanyLegalForm': seller.legal_form ?? undefined },
    'cac:Contact': {
      'cbc:Telephone': seller.phone ?? undefined,
      'cbc:ElectronicMail': seller.email,
    },
  };
}

export function buyerParty(issued: Issued): BuyerParty {
  const buyer = { ...issued.buyer, country: buyerCountry(issued) };
  return {
    ...electronicAddress(buyer),
    'cac:PostalAddress': postalAddress(buyer.address ?? '', buyer.country),
    'cac:PartyTaxScheme': vatRegistration(buyer),
    'cac:PartyLegalEntity': legalEntity(buyer.name, buyer),
  };
}
