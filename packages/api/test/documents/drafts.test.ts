import { randomUUID } from 'node:crypto';
import { documentSchema } from '@saybill/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import { aLine, useServer } from '../support/index.ts';
import { at, edit, reload, sentInvoice, verdict } from './helpers.ts';

const server = useServer();
let ana;
beforeEach(async () => {
  ana = await server.newAccount();
});

const create = (fields) => ana.request('POST', '/documents', { type: 'invoice', ...fields });

describe('a new draft', () => {
  it('takes the defaults of the profile, and has the published shape', async () => {
    const draft = await ana.createDraft();
    expect(documentSchema.parse(draft)).toEqual(draft);
    expect(draft).toMatchObject({
      revision: 1,
      number: null,
      status: 'draft',
      client_name: 'Mme Dupont',
      issue_date: '2026-03-01',
      valid_until: '2026-03-31',
      due_date: null,
      currency: 'EUR',
      total_cents: 90_000,
    });
    expect(await reload(ana, draft)).toEqual(draft);
  });

  it('is dated by the time zone of the profile', async () => {
    server.clock.set('2026-03-01T23:30:00Z');
    expect((await create({})).body).toMatchObject({
      issue_date: '2026-03-02',
      due_date: '2026-04-01',
      lines: [],
    });
  });

  it.each([
    { quantities: [3, 1], prices: [25_000, 8550], vat_bp: 2000, totals: [83_550, 16_710, 100_260] },
    { quantities: [1], prices: [13_866], vat_bp: 1900, totals: [13_866, 2635, 16_501] },
    { quantities: [1.15, 2.05], prices: [3250, 3250], vat_bp: 0, totals: [10_401, 0, 10_401] },
    { quantities: [4.5], prices: [1999], vat_bp: 550, totals: [8996, 495, 9491] },
  ])('totals $quantities at $prices whatever the request says', async (row) => {
    const lines = row.quantities.map((quantity, index) =>
      aLine({ quantity, unit_price_cents: row.prices[index] }),
    );
    const { body } = await create({ lines, vat_bp: row.vat_bp, total_cents: 1, status: 'paid' });
    expect([body.subtotal_cents, body.vat_cents, body.total_cents]).toEqual(row.totals);
    expect(body).toMatchObject({ lines, status: 'draft' });
    expect((await ana.get('/documents')).items[0].total_cents).toBe(row.totals[2]);
  });

  it('spreads a discount over the rates', async () => {
    const lines = [aLine({ quantity: 1, vat_bp: 1000 }), aLine({ quantity: 2 })];
    const { body } = await create({ lines, discount: { amount_cents: 1000 } });
    expect(body.vat_breakdown).toEqual([
      { vat_bp: 1000, net_cents: 24_667, vat_cents: 2467 },
      { vat_bp: 2000, net_cents: 49_333, vat_cents: 9867 },
    ]);
  });

  it('charges no VAT for an exempt business, whatever a line says', async () => {
    await ana.updateProfile({ vat_regime: 'small_business' });
    const { body } = await create({ lines: [aLine({ vat_bp: 1000 })] });
    expect(body).toMatchObject({ vat_regime: 'small_business', vat_cents: 0, total_cents: 75_000 });
  });

  it('keeps 100 lines in order, with their flags and their text as typed', async () => {
    const flags = [{ field: 'unit_price', reason: 'no_price' }];
    const lines = Array.from({ length: 100 }, (_, index) =>
      aLine({
        description: `${index} Pipe <20 mm> 'Łucja' \\ :now $1 青木`,
        ai_flagged: true,
        flags,
      }),
    );
    const notes = 'One\nTwo :ids $2';
    const { body } = await create({ lines, flags, notes });
    expect(body).toMatchObject({ lines, flags, notes });
    expect((await edit(ana, body)).body).toMatchObject({ lines: body.lines, flags, notes });
  });

  it.each([
    [{ issue_date: '2026-03-02', due_date: '2026-03-01' }, { due_date: 'due_before_issue' }],
    [{ issue_date: '2026-02-30' }, { issue_date: 'invalid_date' }],
    [{ lines: [aLine({ quantity: 0 })] }, { 'lines.0.quantity': 'must_be_positive' }],
    [{ lines: [aLine({ quantity: 1.005 })] }, { 'lines.0.quantity': 'too_many_decimals' }],
    [{ lines: [aLine({ quantity: 99_999_999, unit_price_cents: 9e10 })] }, { lines: 'too_large' }],
    [{ lines: Array(101).fill(aLine()) }, { lines: 'too_many_lines' }],
    [{ lines: [aLine()], discount: { amount_cents: 75_001 } }, { discount: 'discount_too_large' }],
    [{ type: 'credit_note' }, { type: 'invalid' }],
  ])('is refused by field, and nothing is saved (%#)', async (fields, problems) => {
    expect(await create(fields)).toMatchObject({ status: 400, body: { fields: problems } });
    expect((await ana.get('/documents')).items).toEqual([]);
  });

  it('exists once however often its creation is replayed', async () => {
    const id = randomUUID();
    const replies = await Promise.all([1, 2, 3].map(() => create({ id, lines: [aLine()] })));
    expect(replies.map(verdict)).toEqual(['201', '201', '201']);
    await edit(ana, replies[0].body, { notes: 'Later' });
    expect((await create({ id })).body).toMatchObject({ notes: 'Later', total_cents: 90_000 });
    expect((await ana.get('/documents')).items).toHaveLength(1);
  });

  it('cannot take the id, client or service of another owner', async () => {
    const ben = await server.newAccount();
    const theirs = await ben.createDraft();
    expect(verdict(await create({ id: theirs.id }))).toBe('409 id_taken');
    expect(verdict(await create({ client_id: theirs.client_id }))).toBe('404 unknown_client');
    const line = aLine({ id: theirs.lines[0].id, service_id: (await ben.createService()).id });
    const { lines } = (await create({ lines: [line, line] })).body;
    expect(lines.map(({ service_id }) => service_id)).toEqual([null, null]);
    expect(lines[0].id).not.toBe(lines[1].id);
    expect(await reload(ben, theirs)).toEqual(theirs);
  });
});

describe('saving a draft', () => {
  it('accepts a repeat of the write that won, and refuses any other stale one', async () => {
    const draft = await ana.createDraft();
    const changes = { lines: [aLine({ quantity: 4.5 })] };
    const { body: saved } = await edit(ana, draft, changes);
    expect(saved).toMatchObject({ revision: 2, total_cents: 135_000 });
    expect((await edit(ana, draft, changes)).body).toEqual(saved);
    expect(await edit(ana, draft, { ...changes, notes: 'From another phone' })).toMatchObject({
      status: 409,
      body: { code: 'stale_revision', current: saved },
    });
  });

  it('keeps nothing of a line that was moved or removed', async () => {
    const { id: service_id } = await ana.createService();
    const flags = [{ field: 'unit_price', reason: 'no_price' }];
    const marked = { service_id, vat_bp: 550, ai_flagged: true, flags, source_text: 'tiles' };
    const draft = await ana.createDraft({
      lines: [marked, { description: 'Second' }, { description: 'Third', unit: 'km' }],
    });
    const [first, , third] = draft.lines;

    const { body: shorter } = await edit(ana, draft, { lines: [third, first] });
    expect(shorter.lines).toEqual([
      { ...third, position: 0 },
      { ...first, position: 1 },
    ]);
    expect((await edit(ana, shorter, { lines: [] })).body.lines).toEqual([]);
  });

  it("still works after a newer server's migration has added columns", async () => {
    const { body: draft } = await edit(ana, await ana.createDraft(), { notes: 'Before' });
    for (const table of ['profiles', 'sessions', 'documents', 'document_lines']) {
      await server.sql(`ALTER TABLE ${table} ADD added text NOT NULL DEFAULT ''`);
    }
    expect((await edit(ana, draft, { notes: 'After' })).body.notes).toBe('After');
    expect(verdict(await create({ lines: [aLine()] }))).toBe('201');
  });

  it('lets one of two simultaneous edits win', async () => {
    const draft = await ana.createDraft();
    const replies = await Promise.all(['A', 'B'].map((notes) => edit(ana, draft, { notes })));
    expect(replies.map(verdict).sort()).toEqual(['200', '409 stale_revision']);
  });

  it('changes nothing when it is refused', async () => {
    const draft = await ana.createDraft();
    expect(verdict(await edit(ana, draft, { lines: [], client_id: randomUUID() }))).toBe(
      '404 unknown_client',
    );
    expect(await reload(ana, draft)).toEqual(draft);
  });

  it('keeps its days in any time zone', async () => {
    let quote = await ana.createDraft({ issue_date: '2026-03-01', validity_days: 30 });
    for (const time_zone of ['America/Los_Angeles', 'Europe/Paris', 'Pacific/Auckland']) {
      await ana.updateProfile({ time_zone });
      quote = (await edit(ana, quote)).body;
      expect(quote).toMatchObject({ issue_date: '2026-03-01', valid_until: '2026-03-31' });
    }
  });

  it('turns a quote into an invoice, whose due date then follows its issue date', async () => {
    const { body: invoice } = await edit(ana, await ana.createDraft(), {
      type: 'invoice',
      due_date: '2026-03-08',
    });
    expect(invoice).toMatchObject({ validity_days: null, valid_until: null });
    const moved = await edit(ana, invoice, { issue_date: '2026-03-10', due_date: undefined });
    expect(moved.body.due_date).toBe('2026-03-17');
  });

  it('keeps a line and its service apart', async () => {
    const tiling = await ana.createService({ name: 'Tiling', unit_price_cents: 4500 });
    const line = { service_id: tiling.id, unit_price_cents: 4000 };
    const draft = await ana.createDraft({ lines: [line] });
    expect((await ana.get(`/services/${tiling.id}`)).unit_price_cents).toBe(4500);
    await ana.put(`/services/${tiling.id}`, { ...tiling, unit_price_cents: 5000 });
    expect((await reload(ana, draft)).lines).toMatchObject([line]);
    await ana.delete(`/services/${tiling.id}`);
    expect((await reload(ana, draft)).lines).toMatchObject([{ ...line, service_id: null }]);
  });
});

describe('deleting', () => {
  it('removes a draft, unless it has changed since it was read', async () => {
    const draft = await ana.createDraft();
    await edit(ana, draft, { notes: 'Newer' });
    expect(verdict(await ana.request('DELETE', at(draft, '?revision=1')))).toBe(
      '409 stale_revision',
    );
    await ana.delete(at(draft, '?revision=2'));
    expect(verdict(await ana.request('GET', at(draft)))).toBe('404 not_found');
  });

  it('is not undone by a late repeat of the creation', async () => {
    const id = randomUUID();
    await ana.delete(at((await create({ id })).body));
    expect(verdict(await create({ id }))).toBe('404 not_found');
  });

  it('is refused, like editing, once the document is sent', async () => {
    const sent = await ana.createSent();
    expect(await edit(ana, sent, { notes: 'Too late' })).toMatchObject({
      status: 409,
      body: { code: 'document_locked', current: sent },
    });
    expect(verdict(await ana.request('DELETE', at(sent)))).toBe('409 document_locked');
  });
});

describe('a duplicate', () => {
  it('is a fresh draft of today, with the same terms', async () => {
    const sent = await sentInvoice(ana, {
      due_date: '2026-03-08',
      supply_date: '2026-02-27',
      notes: 'Thanks',
      lines: [{ ai_flagged: true }],
    });
    server.clock.set('2026-04-10');
    expect(await ana.post(at(sent, '/duplicate'))).toMatchObject({
      number: null,
      status: 'draft',
      seller: null,
      pdf_path: null,
      history: [],
      client_id: sent.client_id,
      issue_date: '2026-04-10',
      due_date: '2026-04-17',
      supply_date: null,
      notes: 'Thanks',
      lines: [aLine({ ai_flagged: false })],
    });
  });

  it('keeps the flags that nobody has checked yet', async () => {
    const draft = await ana.createDraft({ lines: [{ ai_flagged: true }] });
    expect((await ana.post(at(draft, '/duplicate'))).lines[0].ai_flagged).toBe(true);
  });
});
