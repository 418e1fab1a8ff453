import { mergeRates } from '@saybill/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import { aLine, useServer } from '../support/index.ts';
import { at, attempt, edit, listIds, PLUMBING, reload, sentInvoice, verdict } from './helpers.ts';

const server = useServer();
let ana, invoice;
beforeEach(async () => {
  ana = await server.newAccount();
  invoice = await sentInvoice(ana, { lines: PLUMBING, discount: { amount_cents: 333 } });
});

const credit = (portion?) => ana.post(at(invoice, '/credit-note'), portion);
const correct = () => ana.post(at(invoice, '/correct'));

describe('a credit note', () => {
  it('cancels every line by default, and counts once it is sent', async () => {
    const draft = await credit({});
    expect(draft).toMatchObject({
      type: 'credit_note',
      due_date: null,
      lines: PLUMBING,
      vat_breakdown: invoice.vat_breakdown,
      related: [{ relation: 'credited_invoice', number: 'F-2026-0001', issue_date: '2026-03-01' }],
    });
    expect((await reload(ana, invoice)).balance_cents).toBe(invoice.total_cents);

    await ana.send(draft);
    expect(await reload(ana, invoice)).toMatchObject({
      status: 'sent',
      credited_cents: invoice.total_cents,
      balance_cents: 0,
      related: [{ relation: 'credit_note', number: 'A-2026-0001' }],
    });
    expect(await listIds(ana, 'status=owed')).toEqual([]);
    expect(await attempt(ana, invoice, '/credit-note')).toBe('409 credit_too_large');
  });

  it('takes the remainder when it is the last', async () => {
    const notes = [
      await credit({ amount_cents: 10_003 }),
      await credit({ percent_bp: 3333 }),
      await credit(),
    ];
    expect(notes[0].total_cents).toBe(10_003);
    expect(mergeRates(notes.flatMap((note) => note.vat_breakdown))).toEqual(invoice.vat_breakdown);
  });

  it('never exceeds what is left, however it is asked for', async () => {
    expect(
      await attempt(ana, invoice, '/credit-note', { amount_cents: invoice.total_cents + 1 }),
    ).toBe('409 credit_too_large');
    const replies = await Promise.all(
      [1, 2].map(() => ana.request('POST', at(invoice, '/credit-note'))),
    );
    expect(replies.map(verdict).sort()).toEqual(['201', '409 credit_too_large']);

    const draft = replies.find(({ status }) => status === 201).body;
    expect(verdict(await edit(ana, draft, { discount: null }))).toBe('409 credit_too_large');
    await ana.delete(at(draft));
    expect((await credit()).total_cents).toBe(invoice.total_cents);
  });

  it.each([{ amount: 100 }, { amount_cents: 0 }, { amount_cents: 5, percent_bp: 5 }])(
    'takes %j for a mistake, not for a full credit',
    async (body) => {
      expect(await attempt(ana, invoice, '/credit-note', body)).toBe('400 invalid_input');
    },
  );

  it('needs an invoice that was sent, and is not dated before it', async () => {
    for (const other of [await ana.createDraft({ type: 'invoice' }), await ana.createSent()]) {
      expect(await attempt(ana, other, '/credit-note')).toBe('409 illegal_status');
    }
    const { body: early } = await edit(ana, await credit(), { issue_date: '2026-02-28' });
    expect(await attempt(ana, early, '/number')).toBe('409 date_before_series');
  });

  it('settles a part-paid invoice, and shows a refund as a negative balance', async () => {
    await ana.post(at(invoice, '/payments'), {
      paid_on: '2026-03-01',
      amount_cents: invoice.total_cents - 500,
    });
    await ana.send(await credit({ amount_cents: 800 }));
    const settled = await reload(ana, invoice);
    expect(settled).toMatchObject({ status: 'paid', balance_cents: -300 });
    expect(settled.history.at(-1)).toMatchObject({ to_status: 'paid', channel: null });
  });
});

describe('correcting an invoice', () => {
  it('makes the credit note and a new draft, which go out in that order', async () => {
    const { credit_note, draft } = await correct();
    expect(credit_note.total_cents).toBe(invoice.total_cents);
    expect(draft).toMatchObject({
      lines: PLUMBING,
      total_cents: invoice.total_cents,
      related: [{ relation: 'replaces', id: invoice.id }],
    });

    const client_id = (await ana.createClient({ name: 'The right client' })).id;
    await edit(ana, draft, { client_id, lines: [aLine()], discount: null });
    expect(await attempt(ana, draft, '/number')).toBe('409 original_not_credited');
    await ana.send(credit_note);
    expect(await ana.send(draft)).toMatchObject({
      number: 'F-2026-0002',
      client_id,
      total_cents: 90_000,
    });
    expect(await listIds(ana, 'status=owed')).toEqual([draft.id]);
  });

  it('happens once under simultaneous requests', async () => {
    const verdicts = await Promise.all([1, 2].map(() => attempt(ana, invoice, '/correct')));
    expect(verdicts.sort()).toEqual(['201', '409 illegal_status']);
    expect(await listIds(ana, 'status=draft')).toHaveLength(2);
  });

  it('credits only what earlier credit notes left', async () => {
    await ana.send(await credit({ amount_cents: 1000 }));
    expect((await correct()).credit_note.total_cents).toBe(invoice.total_cents - 1000);
  });

  it('never bills twice when its credit note is deleted or cut down', async () => {
    const { credit_note, draft } = await correct();
    await ana.delete(at(credit_note));
    await ana.send(await credit({ percent_bp: 5000 }));
    expect(await attempt(ana, draft, '/number')).toBe('409 original_not_credited');
    await ana.send(await credit());
    expect(await attempt(ana, draft, '/number')).toBe('200');
  });

  it('starts again with the same credit note when its draft is deleted', async () => {
    const first = await correct();
    await ana.delete(at(first.draft));
    expect((await correct()).credit_note.id).toBe(first.credit_note.id);
  });
});

it('a correction knows what the same client has paid, up to the moment it is numbered', async () => {
  const pay = (amount_cents) =>
    ana.post(at(invoice, '/payments'), { paid_on: '2026-03-01', amount_cents });
  await pay(1000);
  const { credit_note, draft } = await correct();
  expect(draft.prepaid_cents).toBe(1000);

  const billTo = (client_id) => ana.put(at(draft), { client_id, lines: draft.lines });
  expect((await billTo((await ana.createClient({ name: 'Oriol' })).id)).prepaid_cents).toBe(0);
  const corrected = await billTo(invoice.client_id);
  await pay(500);
  await ana.send(credit_note);
  expect(await ana.send(corrected)).toMatchObject({ prepaid_cents: 1500, paid_cents: 1500 });

  const csv = await ana.get('/exports/invoices?from=2026-01-01&to=2026-12-31&language=en');
  expect(String(csv)).toMatch(/^F-2026-0001,.*,Credited,/m);
});
