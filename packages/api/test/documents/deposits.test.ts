import { beforeEach, describe, expect, it } from 'vitest';
import { aLine, aPdf, useServer } from '../support/index.ts';
import {
  acceptedQuote,
  at,
  attempt,
  edit,
  PLUMBING,
  readyToSend,
  reload,
  verdict,
} from './helpers.ts';

const server = useServer();
let ana, quote;
beforeEach(async () => {
  ana = await server.newAccount();
  quote = await acceptedQuote(ana, { lines: PLUMBING });
});

const deposit = (portion: object = { percent_bp: 3000 }) =>
  ana.post(at(quote, '/deposit'), portion);
const sentDeposit = async (portion?) => ana.send(await deposit(portion));
const convert = () => ana.post(at(quote, '/convert'));
const credit = (invoice, portion?) => ana.post(at(invoice, '/credit-note'), portion);

describe('a deposit', () => {
  it('is split by rate, and the final invoice bills the rest', async () => {
    const sent = await sentDeposit();
    const description = 'Deposit of 30\u00a0% on quote Q-2026-0001';
    expect(sent).toMatchObject({
      is_deposit: true,
      number: 'F-2026-0001',
      vat_cents: 24_000,
      total_cents: 174_000,
      lines: [
        { description, unit_price_cents: 60_000, vat_bp: 1000 },
        { description, unit_price_cents: 90_000, vat_bp: 2000 },
      ],
    });
    expect(await ana.send(await convert())).toMatchObject({
      number: 'F-2026-0002',
      lines: PLUMBING,
      deductions: [{ document_id: sent.id, number: 'F-2026-0001', rates: sent.vat_breakdown }],
      related: [{ relation: 'quote' }, { relation: 'deposit', id: sent.id }],
      subtotal_cents: 350_000,
      vat_cents: 56_000,
      total_cents: 406_000,
    });
  });

  it('is worded in the language of the client', async () => {
    await ana.put(`/clients/${quote.client_id}`, { name: 'Mme Dupont', language: 'fr' });
    expect((await deposit({ amount_cents: 1000 })).lines[0].description).toBe(
      'Acompte sur le devis Q-2026-0001',
    );
  });

  it('keeps an amount that no net would round to, through a save', async () => {
    quote = await acceptedQuote(ana);
    const draft = await deposit({ amount_cents: 12_003 });
    expect(draft.total_cents).toBe(12_003);
    expect((await edit(ana, draft, { notes: 'Thanks' })).body.total_cents).toBe(12_003);
    await ana.send(draft);
    expect((await convert()).total_cents).toBe(90_000 - 12_003);
  });

  it('never exceeds what is left, under simultaneous requests either', async () => {
    const tooMuch = { amount_cents: 580_001 };
    expect(await attempt(ana, quote, '/deposit', tooMuch)).toBe('409 deposit_too_large');
    const verdicts = await Promise.all(
      [1, 2].map(() => attempt(ana, quote, '/deposit', { percent_bp: 6000 })),
    );
    expect(verdicts.sort()).toEqual(['201', '409 deposit_too_large']);
  });

  it('cannot be edited past a rate of the quote, or onto another rate', async () => {
    const draft = await deposit();
    const withLine = async (unit_price_cents, vat_bp) =>
      verdict(
        await edit(ana, draft, { lines: [aLine({ quantity: 1, unit_price_cents, vat_bp })] }),
      );
    expect(await withLine(200_001, 1000)).toBe('409 deposit_too_large');
    expect(await withLine(100, 550)).toBe('409 deposit_too_large');
    expect(await withLine(200_000, 1000)).toBe('200');
  });

  it('of the whole quote leaves a final invoice of nothing, which can be marked paid', async () => {
    await sentDeposit({ percent_bp: 10_000 });
    const final = await ana.send(await convert());
    expect(await ana.setStatus(final, 'paid')).toMatchObject({
      status: 'paid',
      total_cents: 0,
      payments: [],
    });
  });
});

describe('once the quote is converted', () => {
  it('no deposit is made, sent or corrected, and a draft one is not deducted', async () => {
    const sent = await sentDeposit();
    const leftOver = await deposit();
    const final = await convert();
    expect(final.total_cents).toBe(406_000);
    expect(await attempt(ana, quote, '/deposit', { percent_bp: 100 })).toBe(
      '409 already_converted',
    );
    expect(await attempt(ana, leftOver, '/number')).toBe('409 already_converted');
    expect(await attempt(ana, sent, '/correct')).toBe('409 illegal_status');

    await ana.delete(at(final));
    await ana.send(leftOver);
    expect((await convert()).total_cents).toBe(232_000);
  });

  it('the final invoice goes to the client who was billed the deposits', async () => {
    await sentDeposit();
    const client_id = (await ana.createClient()).id;
    expect((await edit(ana, await convert(), { client_id })).body.fields).toEqual({
      client_id: 'invalid',
    });
  });

  it("the final invoice is not dated before its deposits, even in last year's series", async () => {
    await sentDeposit();
    const { body: early } = await edit(ana, await convert(), { issue_date: '2025-12-30' });
    expect(await attempt(ana, early, '/number')).toBe('409 date_before_series');
  });

  it('the final invoice cannot be cut below its deposits', async () => {
    await sentDeposit();
    const final = await convert();
    expect((await edit(ana, final, { lines: final.lines.slice(1) })).body.fields).toEqual({
      lines: 'below_deposits',
    });
    const extra = aLine({ quantity: 1, unit_price_cents: 10_000 });
    expect((await edit(ana, final, { lines: [...final.lines, extra] })).body.total_cents).toBe(
      418_000,
    );
  });
});

describe('awkward orders', () => {
  it('a deposit that may have reached the client holds up the conversion', async () => {
    const undelivered = await readyToSend(ana, await deposit());
    expect(await attempt(ana, quote, '/convert')).toBe('409 deposit_pending');
    await ana.send(undelivered);
    expect((await convert()).total_cents).toBe(406_000);
  });

  it('a deposit that is being corrected holds it up too, so its payment is not asked for again', async () => {
    const paid = await ana.setStatus(await sentDeposit(), 'paid');
    const { credit_note, draft } = await ana.post(at(paid, '/correct'));
    await ana.send(credit_note);
    expect(await attempt(ana, quote, '/convert')).toBe('409 deposit_pending');
    await ana.send(draft);
    await ana.send(await convert());
    expect((await ana.get('/overview')).currencies[0].owed).toEqual({ count: 1, cents: 406_000 });
  });

  it('a job that is called off can be declined once its deposit is credited in full', async () => {
    const paid = await ana.setStatus(await sentDeposit(), 'paid');
    await ana.send(await credit(paid, { percent_bp: 5000 }));
    const rest = await credit(paid);
    expect(await attempt(ana, quote, '/status', { status: 'sent' })).toBe('409 illegal_status');

    await ana.send(rest);
    await ana.setStatus(quote, 'sent');
    await ana.setStatus(quote, 'declined');
    expect((await ana.get('/overview')).currencies[0].to_invoice).toEqual({ count: 0, cents: 0 });
    expect(await attempt(ana, paid, '/correct')).toBe('409 illegal_status');
  });

  it('a deposit credited after the final draft was made raises that draft', async () => {
    const sent = await sentDeposit();
    const final = await convert();
    await ana.put(at(final, '/pdf'), aPdf('4,060.00'));
    const creditNote = await credit(sent, { amount_cents: 74_000 });
    expect(await attempt(ana, final, '/number')).toBe('409 credit_note_pending');

    await ana.send(creditNote);
    expect(await reload(ana, final)).toMatchObject({ total_cents: 480_000, pdf_path: null });
    expect(await attempt(ana, final, '/number', { revision: final.revision })).toBe(
      '409 stale_revision',
    );
    await ana.send(await credit(sent));
    expect(await ana.send(final)).toMatchObject({ total_cents: 580_000, deductions: [] });
  });

  it('a numbered final invoice stays as it is, and catches up if its number goes back', async () => {
    const sent = await sentDeposit();
    const final = await readyToSend(ana, await convert());
    await ana.send(await credit(sent));
    expect((await reload(ana, final)).total_cents).toBe(406_000);
    expect((await ana.delete(at(final, '/number'))).total_cents).toBe(580_000);
  });

  it('a corrected deposit gives its share of the quote to its replacement', async () => {
    const { credit_note, draft } = await ana.post(
      at(await sentDeposit({ percent_bp: 8000 }), '/correct'),
    );
    expect(draft).toMatchObject({
      is_deposit: true,
      source_quote_id: quote.id,
      total_cents: 464_000,
    });
    expect(verdict(await edit(ana, draft, { lines: draft.lines.slice(1) }))).toBe('200');
    await ana.send(credit_note);
    await ana.send(draft);
    expect(await convert()).toMatchObject({
      deductions: [{ document_id: draft.id }],
      total_cents: 292_000,
    });
  });

  it('a corrected final invoice hands its place and deductions to its replacement', async () => {
    await sentDeposit();
    const final = await ana.send(await convert());
    const { credit_note, draft } = await ana.post(at(final, '/correct'));
    expect(credit_note).toMatchObject({ vat_breakdown: final.vat_breakdown, deductions: [] });
    expect(draft).toMatchObject({
      source_quote_id: quote.id,
      deductions: final.deductions,
      total_cents: 406_000,
    });
    expect((await reload(ana, quote)).final_invoice_id).toBe(draft.id);

    await ana.send(credit_note);
    await ana.delete(at(draft));
    expect((await reload(ana, quote)).final_invoice_id).toBe(final.id);
    expect(await attempt(ana, quote, '/convert')).toBe('409 already_converted');

    const again = await ana.post(at(final, '/correct'));
    expect(again.credit_note).toMatchObject({ id: credit_note.id, status: 'sent' });
    expect((await ana.send(again.draft)).total_cents).toBe(406_000);
  });
});

it('makes one draft of a repeated deposit or credit note, and refuses an id in other use', async () => {
  const request = { id: crypto.randomUUID(), percent_bp: 6000 };
  const first = await deposit(request);
  expect(await deposit(request)).toEqual(first);
  expect(first.id).toBe(request.id);

  const everything = { id: crypto.randomUUID() };
  const note = await credit(await ana.send(first), everything);
  expect(await credit(first, everything)).toEqual(note);

  const foreign = await (await server.newAccount()).createDraft();
  for (const { id } of [note, foreign]) {
    const { status, body } = await ana.request('POST', at(quote, '/deposit'), { ...request, id });
    expect([status, body.code, body.current]).toEqual([409, 'id_taken', undefined]);
  }
});
