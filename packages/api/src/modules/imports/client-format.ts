import {
  clientInputSchema,
  fieldErrors,
  searchKey,
  type ClientInput,
  type ClientKind,
  type ImportField,
  type Language,
} from '@saybill/shared';
import { countryCode } from './countries.ts';
import type { Cells, Reading, RecordFormat } from './record-format.ts';
import { Vocabulary } from './vocabulary.ts';

const HEADINGS = new Vocabulary<ImportField>({
  name: `name, full name, client name, customer name, display name, nom complet, nom du client,
    nom client, nom et prénom, nom prénom, nom, last name, surname, family name, nom de famille,
    client, customer, contact name, contact`,
  first_name: 'first name, given name, forename, prénom',
  company: `company, company name, business name, organisation, organization, organization name,
    raison sociale, société, nom de la société, entreprise, nom de l'entreprise, dénomination`,
  email: `email, email address, mail, courriel, adresse email, adresse mail, adresse électronique,
    mél, email 1, email 1 value, contact email, client email, customer email`,
  phone: `phone, phone number, telephone, telephone number, tel, numéro de téléphone, n° de téléphone,
    téléphone fixe, mobile, mobile number, mobile phone, portable, téléphone portable,
    phone 1 value, contact phone, client phone`,
  address: `address, postal address, billing address, street, street address, billing street,
    address 1, address 2, address 3, address line 1, address line 2, address line 3, adresse,
    adresse postale, adresse de facturation, adresse 1, adresse 2, complément d'adresse, rue,
    po address line 1, po address line 2, po address line 3, po address line 4`,
  postcode: 'postcode, postal code, zip, zip code, billing zip, code postal, cp, po postal code',
  city: 'city, town, billing city, ville, commune, localité, po city',
  region: 'state, county, province, state/province, billing state, region, po region',
  country: 'country, country code, billing country, pays, code pays, po country',
  tax_id: `vat number, vat no, vat id, vat registration number, tax id, tax number, numéro de tva,
    numéro tva, n° de tva, n° tva, no tva, tva intracommunautaire, n° tva intracommunautaire,
    n° de tva intracommunautaire, numéro de tva intracommunautaire, tva intracom, vat, tva`,
  registration_number: `registration number, company number, company no, siret, n° siret,
    numéro siret, numéro de siret, siren, n° siren, numéro siren, siren/siret`,
  kind: 'kind, client type, customer type, type de client, type client',
  language: 'language, langue',
});

const KINDS = new Vocabulary<ClientKind>({
  private: 'private, individual, person, consumer, residential, b2c, particulier',
  business:
    'business, company, commercial, professional, pro, b2b, professionnel, entreprise, société',
});

const LANGUAGES = new Vocabulary<Language>({
  en: 'en, en-GB, en-US, English, anglais',
  fr: 'fr, fr-FR, fr-BE, fr-CA, fr-CH, French, français',
});

const POSTCODE_COMES_LAST = ['GB', 'IE', 'US', 'CA', 'AU', 'NZ', 'IN'];

function personIn(cells: Cells): string {
  const [name, firstName] = [cells('name').join(' '), cells('first_name').join(' ')];
  // Beside "First name", a "Name" column may hold the surname or the whole name.
  const isWhole =
    name.length > firstName.length && ` ${searchKey(name)} `.includes(` ${searchKey(firstName)} `);
  return isWhole ? name : `${firstName} ${name}`;
}

function addressIn(cells: Cells, country = ''): string {
  const [postcode = ''] = cells('postcode');
  const town = [...cells('city'), ...cells('region')];
  const comesLast = POSTCODE_COMES_LAST.includes(country) || /^[A-Z]{1,2}\d/i.test(postcode);
  const lastLine = comesLast ? [...town, postcode] : [postcode, ...town];
  return [...cells('address'), lastLine.join(' ').trim()].join('\n');
}

function readClient(cells: Cells): Reading<ClientInput> {
  const first = (field: ImportField): string | undefined => cells(field)[0];
  // A word that isn't known goes on as it is, and the schema refuses it.
  const translated = (
    field: ImportField,
    lookUp: (text: string) => string | undefined,
  ): string | undefined => {
    const text = first(field);
    return text && (lookUp(text) ?? text);
  };
  const country = translated('country', countryCode);
  const isBusiness = first('company') ?? first('tax_id') ?? first('registration_number');

  const { data, error } = clientInputSchema.safeParse({
    name: (first('company') ?? personIn(cells)).replace(/\s+/g, ' '),
    email: first('email'),
    phone: first('phone'),
    address: addressIn(cells, country),
    country,
    tax_id: first('tax_id'),
    registration_number: first('registration_number'),
    kind:
      translated('kind', (text) => KINDS.meaningOf(text)) ?? (isBusiness ? 'business' : 'private'),
    language: translated('language', (text) => LANGUAGES.meaningOf(text)),
  });
  if (!data) return { problems: fieldErrors(error.issues) };

  // A spreadsheet saves a SIRET or a long phone number as 7,32829E+13, and its digits are lost.
  const rounded = (['phone', 'tax_id', 'registration_number'] as const).find((field) =>
    /^\d[.,]?\d*E\+\d+$/i.test(data[field] ?? ''),
  );
  return rounded ? { problems: { [rounded]: 'invalid' } } : { input: data };
}

export const clientFormat: RecordFormat<ClientInput> = {
  headings: HEADINGS,
  spreadOverColumns: ['address', 'email', 'phone'],
  required: [['name', 'company', 'first_name']],
  reader: () => readClient,
  describe: ({ email, phone, address, country, tax_id, registration_number }) => [
    email,
    phone,
    address?.replaceAll('\n', ', '),
    country,
    tax_id,
    registration_number,
  ],
  // Namesakes are told apart by e-mail, or else by address. A bare name matches any of them.
  keys({ name, email, address }) {
    const key = (detail: string): string => `${searchKey(name)}\n${searchKey(detail)}`;
    const details = [email, address].filter((detail) => detail !== null).map(key);
    const [anyone, bare] = [searchKey(name), key('')];
    return details[0]
      ? { has: [anyone, ...details], seeks: [bare, details[0]] }
      : { has: [anyone, bare], seeks: [anyone] };
  },
};
