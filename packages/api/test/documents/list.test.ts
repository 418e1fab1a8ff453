import { documentSummarySchema } from '@saybill/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import { useServer } from '../support/index.ts';
import { acceptedQuote, at, listIds, reload, sentInvoice, verdict } from './helpers.ts';

const server = useServer();
let ana;
beforeEach(async () => {
  ana = await server.newAccount();
});

const ids = (...documents) => documents.map(({ id }) => id);

describe('the list of documents', () => {
  it('gives rows, or whole documents when asked', async () => {
    const sent = await ana.createSent();
    await (await server.newAccount()).createDraft();
    expect(await ana.get('/documents')).toEqual({
      items: [documentSummarySchema.parse(sent)],
      next_cursor: null,
    });
    expect((await ana.get('/documents?full=true')).items).toEqual([sent]);
  });

  it('pages newest first, and a new document shifts no later page', async () => {
    const drafts = [];
    for (let count = 0; count < 4; count++) drafts.unshift(await ana.createDraft());
    const first = await ana.get('/documents?limit=2');
    await ana.createDraft();
    const second = await ana.get(`/documents?limit=2&cursor=${first.next_cursor}`);
    expect(ids(...first.items, ...second.items)).toEqual(ids(...drafts));
    expect(second.next_cursor).toBeNull();
  });

  it('pages through documents made in the same instant', async () => {
    const drafts = await Promise.all([1, 2, 3, 4, 5].map(() => ana.createDraft()));
    await server.sql(
      `UPDATE documents SET created_at = '2026-03-01T10:00:00.123456Z' WHERE owner_id = $1`,
      [ana.id],
    );
    expect((await listIds(ana, 'limit=2')).sort()).toEqual(ids(...drafts).sort());
  });

  it.each(['cursor=nonsense', 'status=lost', 'limit=201', 'from=2026-13-01'])(
    'refuses %s',
    async (query) => {
      expect(verdict(await ana.request('GET', `/documents?${query}`))).toBe('400 invalid_input');
    },
  );

  it('filters by type, status, client, currency and issue date', async () => {
    const draft = await ana.createDraft({ currency: 'GBP', issue_date: '2026-02-10' });
    const expired = await ana.createSent({ validity_days: 8 });
    const expiring = await ana.createSent({ validity_days: 9 });
    const waiting = await ana.createSent({ validity_days: 17 });
    const accepted = await acceptedQuote(ana, { validity_days: 1 });
    const declined = await ana.setStatus(await ana.createSent(), 'declined');
    const overdue = await sentInvoice(ana, { due_date: '2026-03-09' });
    const due = await sentInvoice(ana, { due_date: '2026-03-10' });
    const paid = await sentInvoice(ana, { due_date: '2026-03-01' });
    server.clock.set('2026-03-10');
    await ana.setStatus(paid, 'paid');

    const expected = {
      'type=invoice': [paid, due, overdue],
      'type=credit_note': [],
      'status=draft': [draft],
      'status=sent': [due, overdue, waiting, expiring],
      'status=sent&type=quote': [waiting, expiring],
      'status=expired': [expired],
      'status=expiring': [expiring],
      'status=accepted': [accepted],
      'status=to_invoice': [accepted],
      'status=declined': [declined],
      'status=owed': [due, overdue],
      'status=overdue': [overdue],
      'status=paid': [paid],
      'status=received': [paid],
      'status=received&from=2026-03-10&to=2026-03-10': [paid],
      'status=received&to=2026-03-09': [],
      'currency=gbp': [draft],
      'to=2026-02-28': [draft],
      'from=2026-03-02': [],
      [`client_id=${due.client_id}`]: [due],
    };
    for (const [query, documents] of Object.entries(expected)) {
      expect(await listIds(ana, `${query}&limit=2`), query).toEqual(ids(...documents));
    }

    const invoice = await ana.post(at(accepted, '/convert'));
    expect(await listIds(ana, 'status=to_invoice')).toEqual(ids(accepted));
    await ana.send(invoice);
    expect(await listIds(ana, 'status=to_invoice')).toEqual([]);
  });

  it('searches numbers and clients, blind to case and accents', async () => {
    const helene = await ana.createClient({ name: 'Hélène Lœuvre' });
    const sent = await ana.createSent({ client_id: helene.id });
    const draft = await ana.createDraft({ client_id: helene.id });
    const other = await sentInvoice(ana, {
      client_id: (await ana.createClient({ name: '100% Bois' })).id,
    });
    const search = (text) => listIds(ana, `q=${encodeURIComponent(text)}`);

    expect(await search(' HELENE  loeu')).toEqual(ids(draft, sent));
    expect(await search('q-2026-0001')).toEqual(ids(sent));
    expect(await search('0001')).toEqual(ids(other, sent));
    expect(await search('%')).toEqual(ids(other));
    expect(await search('_')).toEqual([]);

    await ana.put(`/clients/${helene.id}`, { name: 'Atelier Brûne' });
    expect(await search('brune')).toEqual(ids(draft, sent));
    expect(await search('hélène')).toEqual(ids(sent));
  });

  it('shows a renamed client on drafts only, and dates that change', async () => {
    const sent = await ana.createSent();
    const draft = await ana.createDraft({ client_id: sent.client_id });
    await ana.put(`/clients/${sent.client_id}`, { name: 'Mme Durand' });
    const renamed = await reload(ana, draft);
    expect(renamed.client_name).toBe('Mme Durand');
    expect(renamed.updated_at > draft.updated_at).toBe(true);
    expect(await reload(ana, sent)).toEqual(sent);
  });
});
