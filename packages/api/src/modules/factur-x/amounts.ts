import {
  computeTotals,
  documentLanguage,
  lineTotalCents,
  lineVatBp,
  payableCents,
  printedTitle,
  vatMentions,
  type Totals,
  type Unit,
} from '@saybill/shared';
import { amount, vatCategory, type Issued, type Ubl } from './terms.ts';

/** UN/ECE Recommendation 20. */
const UNIT_CODES = {
  hour: 'HUR',
  day: 'DAY',
  unit: 'C62',
  'm²': 'MTK',
  flat: 'LS',
  metre: 'MTR',
  km: 'KMT',
  month: 'MON',
} as const satisfies Record<Unit, string>;
const DISCOUNT_REASON_CODE = '95';

/** The document's lines, then each deducted deposit as a line of quantity -1 per rate. */
function invoiceLines(issued: Issued): Ubl['cac:InvoiceLine'] {
  const { document } = issued;
  const deposit = printedTitle({ type: 'invoice', is_deposit: true }, documentLanguage(issued));
  const lines = [
    ...document.lines.map((line) => ({ ...line, vat_bp: lineVatBp(line, document) })),
    ...document.deductions.flatMap(({ number, rates }) =>
      rates.map(({ vat_bp, net_cents }) => ({
        description: `${deposit} ${number}`,
        quantity: -1,
        unit: 'unit' as const,
        unit_price_cents: net_cents,
        vat_bp,
      })),
    ),
  ];
  return lines.map((line, index) => ({
    'cbc:ID': String(index + 1),
    'cbc:InvoicedQuantity': String(line.quantity),
    'cbc:InvoicedQuantity@unitCode': UNIT_CODES[line.unit],
    'cbc:LineExtensionAmount': amount(lineTotalCents(line), document),
    'cac:Item': {
      'cbc:Name': line.description,
      'cac:ClassifiedTaxCategory': vatCategory(line.vat_bp, document),
    },
    'cac:Price': { 'cbc:PriceAmount': amount(line.unit_price_cents, document) },
  })) as unknown as Ubl['cac:InvoiceLine'];
}

function exemptionCode({
  document,
  seller,
}: Issued): 'VATEX-EU-AE' | 'VATEX-FR-FRANCHISE' | undefined {
  if (document.vat_regime === 'reverse_charge') return 'VATEX-EU-AE';
  const isFranchise = document.vat_regime === 'small_business' && seller.country === 'FR';
  return isFranchise ? 'VATEX-FR-FRANCHISE' : undefined;
}

function taxTotal(issued: Issued, totals: Totals): Ubl['cac:TaxTotal'][0] {
  const { document } = issued;
  const exemption = {
    'cbc:TaxExemptionReasonCode': exemptionCode(issued),
    'cbc:TaxExemptionReason': vatMentions(issued).join(' ') || undefined,
  };
  return {
    'cbc:TaxAmount': amount(totals.vat_cents, document),
    'cbc:TaxAmount@currencyID': document.currency as Ubl['cbc:DocumentCurrencyCode'],
    'cac:TaxSubtotal': totals.vat_breakdown.map(({ vat_bp, net_cents, vat_cents }) => ({
      'cbc:TaxableAmount': amount(net_cents, document),
      'cbc:TaxAmount': amount(vat_cents, document),
      'cac:TaxCategory': { ...vatCategory(vat_bp, document), ...(vat_bp === 0 && exemption) },
    })),
  };
}

export function amounts(
  issued: Issued,
): Pick<
  Ubl,
  'cac:AllowanceCharge' | 'cac:TaxTotal' | 'cac:LegalMonetaryTotal' | 'cac:InvoiceLine'
> {
  const { document } = issued;
  const totals = computeTotals(document);
  const payable = payableCents(totals.total_cents, document);
  const prepaid = totals.total_cents - payable;
  return {
    'cac:AllowanceCharge': totals.job_rates
      .filter(({ discount_cents }) => discount_cents > 0)
      .map(({ vat_bp, discount_cents }) => ({
        'cbc:ChargeIndicator': 'false',
        'cbc:AllowanceChargeReasonCode': DISCOUNT_REASON_CODE,
        'cbc:Amount': amount(discount_cents, document),
        'cac:TaxCategory': vatCategory(vat_bp, document),
      })),
    'cac:TaxTotal': [taxTotal(issued, totals)],
    'cac:LegalMonetaryTotal': {
      'cbc:LineExtensionAmount': amount(totals.subtotal_cents + totals.discount_cents, document),
      'cbc:TaxExclusiveAmount': amount(totals.subtotal_cents, document),
      'cbc:TaxInclusiveAmount': amount(totals.total_cents, document),
      'cbc:AllowanceTotalAmount': amount(totals.discount_cents, document),
      'cbc:PrepaidAmount': prepaid > 0 ? amount(prepaid, document) : undefined,
      'cbc:PayableAmount': amount(payable, document),
    },
    'cac:InvoiceLine': invoiceLines(issued),
  };
}
