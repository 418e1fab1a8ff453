import { beforeEach, describe, expect, it } from 'vitest';
import { aPdf, useServer } from '../support/index.ts';
import { at, attempt, edit, readyToSend, reload, sentInvoice, verdict } from './helpers.ts';

const server = useServer();
let ana;
beforeEach(async () => {
  ana = await server.newAccount();
});

const number = (draft, request?) => ana.post(at(draft, '/number'), request);
const giveBack = (document) => ana.request('DELETE', at(document, '/number'));

describe('a series', () => {
  it('counts per owner and type, and shows on the profile', async () => {
    const ben = await server.newAccount();
    const sent = [
      await ana.createSent(),
      await sentInvoice(ana),
      await ana.createSent(),
      await ben.createSent(),
    ];
    expect(sent.map((document) => document.number)).toEqual([
      'Q-2026-0001',
      'F-2026-0001',
      'Q-2026-0002',
      'Q-2026-0001',
    ]);
    expect(await ana.get('/profile')).toMatchObject({ quote_seq: 2, invoice_seq: 1 });
  });

  it('skips nothing for a deleted draft', async () => {
    await ana.put('/series/quote', { next_number: 7 });
    await ana.createSent();
    await ana.delete(at(await ana.createDraft()));
    expect((await ana.createSent()).number).toBe('Q-2026-0008');
  });

  it('starts again with the year of the issue date', async () => {
    await ana.put('/series/invoice', { next_number: 41 });
    expect((await sentInvoice(ana)).number).toBe('F-2026-0041');
    server.clock.set('2027-01-02');
    ana = await server.signIn(ana.email);
    expect((await sentInvoice(ana)).number).toBe('F-2027-0001');
    expect((await sentInvoice(ana)).number).toBe('F-2027-0002');
    expect((await sentInvoice(ana, { issue_date: '2026-12-31' })).number).toBe('F-2026-0042');
  });

  it('can be given its start only until it is used', async () => {
    await ana.put('/series/invoice', { next_number: 500 });
    const draft = await number(await ana.createDraft({ type: 'invoice' }));
    expect((await ana.get('/series')).items).toEqual([
      { type: 'quote', year: 2026, next_number: 1, in_use: false },
      { type: 'invoice', year: 2026, next_number: 501, in_use: true },
      { type: 'credit_note', year: 2026, next_number: 1, in_use: false },
    ]);
    expect(verdict(await ana.request('PUT', '/series/invoice', { next_number: 50 }))).toBe(
      '409 series_in_use',
    );

    await giveBack(draft);
    await ana.put('/series/invoice', { next_number: 50 });
    expect((await number(draft)).number).toBe('F-2026-0050');
  });

  it('keeps invoices in date order, and lets a quote carry any date', async () => {
    await sentInvoice(ana, { issue_date: '2026-02-20' });
    const numberOn = async (issue_date, type = 'invoice') =>
      attempt(ana, await ana.createDraft({ type, issue_date }), '/number');
    expect(await numberOn('2026-03-02')).toBe('409 date_in_future');
    expect(await numberOn('2026-02-19')).toBe('409 date_before_series');
    expect(await numberOn('2026-02-20')).toBe('200');
    expect(await numberOn('2026-03-02', 'quote')).toBe('200');
    expect((await ana.get('/profile')).invoice_seq).toBe(2);
  });
});

describe('taking a number', () => {
  it('locks the draft, raises its revision and discards its earlier PDF', async () => {
    const draft = await ana.createDraft();
    await ana.put(at(draft, '/pdf'), aPdf('Draft'));
    const numbered = await number(draft, { revision: 1 });
    expect(numbered).toMatchObject({
      number: 'Q-2026-0001',
      status: 'draft',
      revision: 2,
      pdf_path: null,
    });
    expect(verdict(await ana.request('GET', at(draft, '/pdf')))).toBe('404 not_found');
    expect(verdict(await edit(ana, numbered, { notes: 'Late' }))).toBe('409 document_locked');
    expect(verdict(await ana.request('DELETE', at(draft)))).toBe('409 document_locked');
    expect(await number(draft, { revision: 1 })).toEqual(numbered);
  });

  it('is refused for a revision that the user has not seen', async () => {
    const draft = await ana.createDraft();
    await edit(ana, draft, { vat_bp: 1000 });
    expect(await attempt(ana, draft, '/number', { revision: 1 })).toBe('409 stale_revision');
  });

  it('names what is missing', async () => {
    const newcomer = await server.signIn();
    const blank = await newcomer.createDraft({ client_id: null, lines: [] });
    expect((await newcomer.request('POST', at(blank, '/number'))).body).toMatchObject({
      code: 'not_sendable',
      fields: { 'seller.business_name': 'required', client_id: 'required', lines: 'required' },
    });
  });

  it('needs both VAT numbers under reverse charge', async () => {
    const draft = await ana.createDraft({ type: 'invoice', vat_regime: 'reverse_charge' });
    const missing = async () => (await ana.request('POST', at(draft, '/number'))).body.fields;
    expect(await missing()).toEqual({ 'seller.tax_id': 'required', 'buyer.tax_id': 'required' });
    await ana.updateProfile({ tax_id: 'FR44732829320' });
    expect(await missing()).toEqual({ 'buyer.tax_id': 'required' });
    await ana.put(`/clients/${draft.client_id}`, { name: 'Weber GmbH', tax_id: 'DE136695976' });
    expect(await number(draft)).toMatchObject({ number: 'F-2026-0001', vat_cents: 0 });
  });

  it('freezes both parties, while new documents use the new details', async () => {
    const lina = await ana.createClient({ name: 'Lina Morvan', address: '4 rue des Saules' });
    const sent = await ana.createSent({ client_id: lina.id });
    await ana.put(`/clients/${lina.id}`, { ...lina, address: '9 quai Neuf' });
    await ana.updateProfile({ business_name: 'Studio Ana' });

    const kept = await reload(ana, sent);
    expect(kept).toMatchObject({
      seller: { business_name: 'Atelier Ana' },
      buyer: { address: '4 rue des Saules' },
    });
    expect(JSON.stringify(kept)).not.toContain(ana.email);
    expect(await ana.createSent({ client_id: lina.id })).toMatchObject({
      seller: { business_name: 'Studio Ana' },
      buyer: { address: '9 quai Neuf' },
    });
  });
});

describe('giving a number back', () => {
  it('leaves an ordinary draft, and the number goes to the next document', async () => {
    const numbered = await readyToSend(ana, await ana.createDraft());
    const { body: draft } = await giveBack(numbered);
    expect(draft).toMatchObject({
      number: null,
      seller: null,
      buyer: null,
      pdf_path: null,
      revision: 3,
    });
    expect((await giveBack(numbered)).body).toEqual(draft);
    expect((await ana.createSent()).number).toBe('Q-2026-0001');
    expect(verdict(await edit(ana, draft, { notes: 'Again' }))).toBe('200');
  });

  it('turns away a PDF printed with that number', async () => {
    const numbered = await number(await ana.createDraft());
    await giveBack(numbered);
    const late = await ana.request(
      'PUT',
      at(numbered, `/pdf?revision=${numbered.revision}`),
      aPdf(),
    );
    expect(verdict(late)).toBe('409 stale_revision');
  });

  it('is refused while a later number is taken', async () => {
    const first = await number(await ana.createDraft());
    const second = await number(await ana.createDraft());
    expect(await giveBack(first)).toMatchObject({
      status: 409,
      body: { code: 'number_kept', current: first },
    });
    expect([await giveBack(second), await giveBack(first)].map(verdict)).toEqual(['200', '200']);
    expect((await ana.get('/profile')).quote_seq).toBe(0);
  });

  it('is refused once the share sheet has opened, or the document is sent', async () => {
    const shared = await number(await ana.createDraft());
    await number(shared, { channel: 'share' });
    expect(verdict(await giveBack(shared))).toBe('409 number_kept');
    expect(verdict(await giveBack(await ana.createSent()))).toBe('409 number_kept');
  });
});
