import { computeTotals } from '@saybill/shared';
import { render, screen } from '@testing-library/react-native';
import { TotalsPanel } from '@/components/documents/TotalsPanel';

const line = (unit_price_cents, vat_bp = null, quantity = 1) => ({
  quantity,
  unit_price_cents,
  vat_bp,
});

function textsOf(priced) {
  const totals = computeTotals({ vat_bp: 2000, ...priced });
  render(<TotalsPanel {...priced} totals={totals} currency="EUR" vatRegime={priced.vat_regime} />);
  return screen.getAllByText(/./).map((text) => text.props.children.replace(/\s/g, ' '));
}

it('has three rows in the simple case', () => {
  expect(textsOf({ lines: [line(25_000, null, 3), line(8550)] })).toEqual([
    ...['Total HT (excl. VAT)', '€835.50'],
    ...['VAT 20 %', '€167.10'],
    ...['Total TTC (incl. VAT)', '€1,002.60'],
  ]);
});

it('takes off the discount and the deposits, then adds VAT by rate', () => {
  const rates = [
    { vat_bp: 1000, net_cents: 60_000, vat_cents: 6000 },
    { vat_bp: 2000, net_cents: 90_000, vat_cents: 18_000 },
  ];
  const texts = textsOf({
    lines: [line(200_000, 1000), line(300_000)],
    discount: { percent_bp: 1000 },
    deductions: [{ document_id: 'deposit', number: 'F-2026-0001', rates }],
  });
  expect(texts).toEqual([
    ...['Subtotal', '€5,000.00'],
    ...['Discount 10 %', '-€500.00'],
    ...['Deposit', 'F-2026-0001', '-€1,500.00'],
    ...['Total HT (excl. VAT)', '€3,000.00'],
    ...['VAT 10 %', 'on €1,200.00', '€120.00'],
    ...['VAT 20 %', 'on €1,800.00', '€360.00'],
    ...['Total TTC (incl. VAT)', '€3,480.00'],
  ]);
});

it('has a single total when there is no VAT, and says why', () => {
  const texts = textsOf({ lines: [line(10_000)], vat_regime: 'reverse_charge' });
  expect(texts).toEqual(['Total', 'Reverse charge', '€100.00']);
});
