import { randomUUID } from 'node:crypto';
import { documentSchema } from '@saybill/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import { aPdf, useServer } from '../support/index.ts';
import { at, attempt, edit, listIds, MAIL, reload, sentInvoice, verdict } from './helpers.ts';

const server = useServer();
let ana, invoice;
beforeEach(async () => {
  ana = await server.newAccount();
  invoice = await sentInvoice(ana);
  server.clock.set('2026-04-05');
});

const pay = (amount_cents, fields = {}) =>
  ana.request('POST', at(invoice, '/payments'), { paid_on: '2026-03-20', amount_cents, ...fields });
const reverse = ({ id }) => ana.request('POST', at(invoice, `/payments/${id}/reversal`));

describe('payments', () => {
  it('reduce the balance, and Mark paid records the rest, dated today', async () => {
    expect((await pay(30_000, { method: 'cheque' })).body).toMatchObject({
      status: 'sent',
      balance_cents: 60_000,
    });
    const paid = await ana.setStatus(invoice, 'paid');
    expect(documentSchema.parse(paid)).toEqual(paid);
    expect(paid).toMatchObject({
      status: 'paid',
      balance_cents: 0,
      payments: [
        { paid_on: '2026-03-20', amount_cents: 30_000, method: 'cheque' },
        { paid_on: '2026-04-05', amount_cents: 60_000, method: null },
      ],
      history: [
        { to_status: 'sent' },
        { from_status: 'sent', to_status: 'paid', channel: 'manual' },
      ],
    });
  });

  it('are recorded once however often they are repeated', async () => {
    const id = randomUUID();
    const replies = await Promise.all([1, 2].map(() => pay(90_000, { id })));
    expect(replies.map(verdict)).toEqual(['201', '201']);
    expect(await reload(ana, invoice)).toMatchObject({ status: 'paid', payments: [{ id }] });
  });

  it('never exceed the balance, under simultaneous requests either', async () => {
    expect(await pay(90_001)).toMatchObject({
      status: 409,
      body: { code: 'overpayment', current: invoice },
    });
    const replies = await Promise.all([pay(60_000), pay(60_000)]);
    expect(replies.map(verdict).sort()).toEqual(['201', '409 overpayment']);
    await Promise.all([1, 2].map(() => attempt(ana, invoice, '/status', { status: 'paid' })));
    expect(verdict(await pay(1))).toBe('409 overpayment');
    expect((await reload(ana, invoice)).paid_cents).toBe(90_000);
  });

  it('are refused for a day to come, a draft and a quote', async () => {
    expect((await pay(100, { paid_on: '2026-04-06' })).body.fields).toEqual({
      paid_on: 'invalid_date',
    });
    for (invoice of [await ana.createDraft({ type: 'invoice' }), await ana.createSent()]) {
      expect(verdict(await pay(100))).toBe('409 illegal_status');
    }
  });

  it('are undone once, by a reversing entry that reopens the invoice', async () => {
    const [payment] = (await pay(90_000)).body.payments;
    const { body: reopened } = await reverse(payment);
    expect(reopened).toMatchObject({
      status: 'sent',
      balance_cents: 90_000,
      payments: [
        payment,
        { amount_cents: -90_000, paid_on: payment.paid_on, reverses_id: payment.id },
      ],
    });
    expect(reopened.history.at(-1)).toMatchObject({ from_status: 'paid', to_status: 'sent' });

    for (const entry of reopened.payments)
      expect(verdict(await reverse(entry))).toBe('409 already_reversed');
    expect(verdict(await reverse({ id: randomUUID() }))).toBe('404 not_found');
  });

  it('leave the list of their month once reversed', async () => {
    await reverse((await pay(90_000)).body.payments[0]);
    await ana.setStatus(invoice, 'paid');
    expect(await listIds(ana, 'status=received&from=2026-03-01&to=2026-03-31')).toEqual([]);
    expect(await listIds(ana, 'status=received&from=2026-04-01&to=2026-04-30')).toEqual([
      invoice.id,
    ]);
  });
});

describe('what was paid on a corrected invoice', () => {
  async function correctWith(changes) {
    await reverse((await pay(5000)).body.payments[0]);
    await pay(30_000, { method: 'cash' });
    await ana.setStatus(invoice, 'paid');
    const received = async () => (await ana.get('/overview')).currencies[0].months;
    const before = await received();

    const { credit_note, draft } = await ana.post(at(invoice, '/correct'));
    await edit(ana, draft, changes);
    await ana.send(credit_note);
    const replacement = await ana.send(draft);
    expect(await received()).toEqual(before);
    return { replacement, original: await reload(ana, invoice) };
  }

  it('moves to its replacement with its dates', async () => {
    expect(await correctWith({ order_number: 'PO-7' })).toMatchObject({
      original: { status: 'sent', balance_cents: 0 },
      replacement: {
        status: 'paid',
        payments: [
          { paid_on: '2026-03-20', amount_cents: 30_000, method: 'cash' },
          { paid_on: '2026-04-05', amount_cents: 60_000 },
        ],
      },
    });
  });

  it.each([
    ['higher', { vat_bp: 3000 }, 7500, 0],
    ['lower', { vat_bp: 1000 }, 0, -7500],
    ['in another currency', { currency: 'CHF' }, 90_000, -90_000],
  ])('leaves the right balances when the new total is %s', async (_, changes, due, refund) => {
    const { replacement, original } = await correctWith(changes);
    expect([replacement.balance_cents, original.balance_cents]).toEqual([due, refund]);
  });

  it.each([
    ['too low', { vat_bp: 0 }],
    ['in the wrong currency', { currency: 'CHF' }],
  ])('is found again when a first correction was %s', async (_, mistake) => {
    const { replacement } = await correctWith(mistake);
    const { credit_note, draft } = await ana.post(at(replacement, '/correct'));
    await edit(ana, draft, { vat_bp: 2000, currency: 'EUR' });
    await ana.send(credit_note);
    expect(await ana.send(draft)).toMatchObject({ status: 'paid', paid_cents: 90_000 });
    for (const earlier of [invoice, replacement]) {
      expect(await reload(ana, earlier)).toMatchObject({ paid_cents: 0, balance_cents: 0 });
    }
  });

  it('can still move when the draft was deleted after the credit note went out', async () => {
    await ana.setStatus(invoice, 'paid');
    const first = await ana.post(at(invoice, '/correct'));
    await ana.send(first.credit_note);
    await ana.delete(at(first.draft));

    const again = await ana.post(at(invoice, '/correct'));
    expect(again.credit_note.id).toBe(first.credit_note.id);
    expect(await ana.send(again.draft)).toMatchObject({ status: 'paid', paid_cents: 90_000 });
  });
});

describe('a reminder', () => {
  it('carries the original PDF and shows in the history', async () => {
    const reminded = await ana.post(at(invoice, '/remind'), { ...MAIL, subject: 'Reminder' });
    expect(reminded.history.at(-1)).toMatchObject({
      kind: 'reminder',
      to_status: 'sent',
      recipient: MAIL.recipient,
    });
    expect(server.smtp.mails.at(-1)).toMatchObject({
      subject: 'Reminder',
      attachments: [{ filename: 'F-2026-0001.pdf', content: aPdf('F-2026-0001') }],
    });
  });

  it('is not sent for an invoice that was paid meanwhile', async () => {
    await ana.setStatus(invoice, 'paid');
    expect(await attempt(ana, invoice, '/remind', MAIL)).toBe('409 illegal_status');
    expect(server.smtp.mails).toHaveLength(1);
  });
});
