import type { Printable } from '../schemas/printing.ts';
import { buyerCountry, homeWorkStatement, isBusiness } from './mentions.ts';

const EU = 'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK';
const VAT_COUNTRIES = [...EU.split(' '), 'GB'];
const FRENCH_REFORM_DAY = '2027-09-01';

type Condition = (printable: Printable) => boolean;

const sellsFrom =
  (...countries: string[]): Condition =>
  ({ seller }) =>
    countries.includes(seller.country ?? '');
const isBill: Condition = ({ document }) => document.type !== 'quote';
const billsASupply: Condition = ({ document }) =>
  document.type === 'invoice' && !document.is_deposit;
const chargesVat: Condition = ({ document }) => document.vat_regime === 'standard';
const reversesCharge: Condition = ({ document }) => document.vat_regime === 'reverse_charge';
const hasOwnExemption: Condition = ({ document }) => document.vat_regime === 'other';
const isHomeWork: Condition = (printable) => homeWorkStatement(printable) !== null;
const followsReform: Condition = ({ document }) => document.issue_date >= FRENCH_REFORM_DAY;
const isToFrenchBusiness: Condition = (printable) =>
  isBusiness(printable.buyer) && buyerCountry(printable) === 'FR';

/** A detail is needed when every condition of one of its rows holds. */
const NEEDED_WHEN = {
  'seller.tax_id': [[reversesCharge], [sellsFrom(...VAT_COUNTRIES), isBill, chargesVat]],
  'seller.registration_number': [[sellsFrom('FR')]],
  'seller.legal_form': [[sellsFrom('FR')]],
  'seller.legal_name': [[sellsFrom('FR')], [sellsFrom('GB'), isBill]],
  'seller.insurance': [[isHomeWork]],
  'buyer.tax_id': [[reversesCharge]],
  'buyer.address': [[isBill], [sellsFrom('FR')]],
  'buyer.registration_number': [[sellsFrom('FR'), isBill, followsReform, isToFrenchBusiness]],
  'document.vat_reason': [[hasOwnExemption]],
  'document.supply_date': [[sellsFrom(...VAT_COUNTRIES), billsASupply]],
  'document.supply_kind': [[sellsFrom('FR'), isBill, followsReform]],
} satisfies Record<string, Condition[][]>;

export type LegalDetail = keyof typeof NEEDED_WHEN;
export type DetailHolder = 'seller' | 'buyer' | 'document';

export interface MissingDetail {
  detail: LegalDetail;
  holder: DetailHolder;
  field: string;
  /** Only reverse charge without both VAT numbers stops a document from being sent. */
  blocks: boolean;
}

/** What the law expects on this document and the user has not filled in. */
export function missingDetails(printable: Printable): MissingDetail[] {
  return (Object.keys(NEEDED_WHEN) as LegalDetail[]).flatMap((detail) => {
    const [holder, field] = detail.split('.') as [DetailHolder, string];
    const record: Record<string, unknown> | null = printable[holder];
    const isNeeded = NEEDED_WHEN[detail].some((row) => row.every((holds) => holds(printable)));
    if (!isNeeded || record?.[field]) return [];
    return [{ detail, holder, field, blocks: field === 'tax_id' && reversesCharge(printable) }];
  });
}
