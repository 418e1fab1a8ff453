import {
  buyerCountry,
  documentLanguage,
  paymentNotes,
  printedKind,
  printedTitle,
} from '@saybill/shared';
import { amounts } from './amounts.ts';
import { buyerParty, postalAddress, sellerParty } from './parties.ts';
import type { Issued, Ubl } from './terms.ts';

export interface Note {
  /** A subject code of UNTDID 4451. */
  code: string;
  text: string;
}

const SUPPLY_LETTERS = { services: 'S', goods: 'B', both: 'M' };
const CREDIT_TRANSFER = '30';

export function notesOf(issued: Issued): Note[] {
  const { document, seller, buyer } = issued;
  const legalText = [seller.insurance, seller.legal_text].filter(Boolean).join('\n');
  return [
    // The French rules want these in every file, whoever the client is.
    ...paymentNotes({ ...issued, buyer: { ...buyer, kind: 'business' } }),
    { code: 'AAI', text: document.notes ?? '' },
    { code: 'REG', text: legalText },
  ].filter(({ text }) => text !== '');
}

function typeCode({ document }: Issued): Ubl['cbc:InvoiceTypeCode'] {
  if (document.type === 'credit_note') return '381';
  return printedKind(document) === 'deposit' ? '386' : '380';
}

/** France's billing mode: what is sold, then 1, or 4 for the final invoice after deposits. */
function billingMode({ document }: Issued): string {
  return (
    SUPPLY_LETTERS[document.supply_kind ?? 'services'] +
    (document.deductions.length > 0 ? '4' : '1')
  );
}

function precedingInvoices({ document }: Issued): Ubl['cac:BillingReference'] {
  const cited = document.related.filter(({ relation }) =>
    ['credited_invoice', 'replaces'].includes(relation),
  );
  return [...cited, ...document.deductions].flatMap(({ number, issue_date }) =>
    number === null
      ? []
      : { 'cac:InvoiceDocumentReference': { 'cbc:ID': number, 'cbc:IssueDate': issue_date } },
  );
}

function delivery(issued: Issued): Ubl['cac:Delivery'] {
  const { supply_date, issue_date, work_site } = issued.document;
  return {
    // An invoice states its supply date only when that differs from its own.
    'cbc:ActualDeliveryDate': supply_date ?? issue_date,
    'cac:DeliveryLocation': work_site
      ? { 'cac:Address': postalAddress(work_site, buyerCountry(issued)) }
      : undefined,
  };
}

function paymentMeans({ document, seller }: Issued): Ubl['cac:PaymentMeans'] {
  const { iban, bic, account_holder } = seller;
  if (iban === null || document.type === 'credit_note') return undefined;
  const account = {
    'cbc:ID': iban,
    'cbc:Name': account_holder ?? undefined,
    'cac:FinancialInstitutionBranch': bic ? { 'cbc:ID': bic } : undefined,
  };
  return [
    {
      'cbc:PaymentMeansCode': CREDIT_TRANSFER,
      'cbc:PaymentID': document.number,
      'cac:PayeeFinancialAccount': account,
    },
  ];
}

function paymentTerms(issued: Issued): Ubl['cac:PaymentTerms'] {
  const { document, seller } = issued;
  // The standard wants a due date or terms, and a credit note has no due date.
  const terms =
    document.type === 'credit_note'
      ? printedTitle(document, documentLanguage(issued))
      : seller.payment_terms;
  return terms ? { 'cbc:Note': terms } : undefined;
}

export function toUbl(issued: Issued): Ubl {
  const { document, seller } = issued;
  return {
    'cbc:ProfileID': seller.country === 'FR' ? billingMode(issued) : undefined,
    'cbc:ID': document.number,
    'cbc:IssueDate': document.issue_date,
    'cbc:DueDate': document.due_date ?? undefined,
    'cbc:InvoiceTypeCode': typeCode(issued),
    'cbc:DocumentCurrencyCode': document.currency as Ubl['cbc:DocumentCurrencyCode'],
    'cac:OrderReference': document.order_number ? { 'cbc:ID': document.order_number } : undefined,
    'cac:BillingReference': precedingInvoices(issued),
    'cac:AccountingSupplierParty': { 'cac:Party': sellerParty(issued) },
    'cac:AccountingCustomerParty': { 'cac:Party': buyerParty(issued) },
    'cac:Delivery': delivery(issued),
    'cac:PaymentMeans': paymentMeans(issued),
    'cac:PaymentTerms': paymentTerms(issued),
    ...amounts(issued),
  };
}
