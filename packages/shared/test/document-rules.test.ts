import { describe, expect, it } from 'vitest';
import {
  allowedActions,
  computeTotals,
  draftProblems,
  formatNumber,
  sendBlockers,
  standingOn,
} from '../src/index.ts';
import { DEPOSIT, line, printable } from './support/printables.ts';

const TODAY = '2026-04-01';
const related = (...relations) => ({ related: relations.map((relation) => ({ relation })) });
const invoice = (changes = {}) => ({
  type: 'invoice',
  status: 'sent',
  number: 'F-2026-0001',
  is_deposit: false,
  valid_until: null,
  due_date: TODAY,
  total_cents: 1000,
  paid_cents: 0,
  credited_cents: 0,
  balance_cents: 1000,
  final_invoice_id: null,
  related: [],
  ...changes,
});
const quote = (changes = {}) =>
  invoice({ type: 'quote', valid_until: TODAY, due_date: null, balance_cents: 0, ...changes });
const CREDITED = { credited_cents: 1000, balance_cents: 0 };
const OWED_ACTIONS = 'mark_paid record_payment remind resend credit correct duplicate';

describe('the status table', () => {
  it.each([
    ['draft', 'edit send duplicate delete', quote({ status: 'draft', number: null })],
    ['undelivered', 'send duplicate', quote({ status: 'draft' })],
    ['sent', 'accept decline resend duplicate', quote()],
    ['expired', 'accept decline resend duplicate', quote({ valid_until: '2026-03-31' })],
    ['accepted', 'convert deposit reopen resend duplicate', quote({ status: 'accepted' })],
    [
      'accepted',
      'convert deposit resend duplicate',
      quote({ status: 'accepted', ...related('deposit') }),
    ],
    ['converted', 'resend duplicate', quote({ status: 'accepted', final_invoice_id: 'id' })],
    ['declined', 'reopen resend duplicate', quote({ status: 'declined' })],
    ['sent', OWED_ACTIONS, invoice()],
    ['overdue', OWED_ACTIONS, invoice({ due_date: '2026-03-31' })],
    ['part_paid', OWED_ACTIONS, invoice({ paid_cents: 1, balance_cents: 999 })],
    ['paid', 'resend credit correct duplicate', invoice({ status: 'paid', balance_cents: 0 })],
    ['credited', 'resend duplicate', invoice(CREDITED)],
    ['credited', 'resend correct duplicate', invoice({ ...CREDITED, ...related('quote') })],
    ['credited', 'resend duplicate', invoice({ ...CREDITED, ...related('quote', 'replaced_by') })],
    ['sent', 'resend', invoice({ type: 'credit_note', balance_cents: 0 })],
    [
      'draft',
      'edit delete',
      invoice({ status: 'draft', number: null, is_deposit: true, ...related('final_invoice') }),
    ],
  ])('reads as %s and allows: %s', (standing, actions, document) => {
    expect(standingOn(document, TODAY)).toBe(standing);
    expect(allowedActions(document, TODAY).join(' ')).toBe(actions);
  });
});

describe('what stops a draft', () => {
  it('is nothing for a complete one', () => {
    expect(sendBlockers(printable())).toEqual({});
  });

  it('is a missing client, line or business', () => {
    const bare = printable({ buyer: null, document: { lines: [] }, seller: { business_name: '' } });
    expect(Object.keys(sendBlockers(bare))).toEqual(['seller.business_name', 'client_id', 'lines']);
  });

  it('is a missing VAT number only under reverse charge', () => {
    const seller = { tax_id: null };
    expect(sendBlockers(printable({ seller }))).toEqual({});
    expect(sendBlockers(printable({ seller, document: { vat_regime: 'reverse_charge' } }))).toEqual(
      {
        'seller.tax_id': 'required',
        'buyer.tax_id': 'required',
      },
    );
  });

  it('is a rate billed for less than its deposits, even when the total is higher', () => {
    const totals = computeTotals({
      vat_bp: 2000,
      lines: [line({ unit_price_cents: 900_000 })],
      deductions: [DEPOSIT],
    });
    expect(draftProblems({ issue_date: TODAY, due_date: TODAY }, totals)).toEqual({
      lines: 'below_deposits',
    });
  });
});

it('pads a number to four digits and grows past them', () => {
  expect(formatNumber('credit_note', 2026, 7)).toBe('A-2026-0007');
  expect(formatNumber('invoice', 2026, 12_345)).toBe('F-2026-12345');
});
