import { DOCUMENT_STATUSES } from '@saybill/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import { useServer } from '../support/index.ts';
import {
  acceptedQuote,
  at,
  attempt,
  edit,
  PLUMBING,
  reload,
  sentInvoice,
  verdict,
} from './helpers.ts';

const server = useServer();
let ana;
beforeEach(async () => {
  ana = await server.newAccount();
});

const moves = ({ history }) => history.map((event) => `${event.from_status} > ${event.to_status}`);
const content = ({ id, document_id, ...line }) => line;

describe('a status change', () => {
  it('that the table forbids gets the server’s copy, and changes nothing', async () => {
    const legalMoves = [
      [await ana.createDraft(), []],
      [await ana.createSent(), ['accepted', 'declined']],
      [await acceptedQuote(ana), ['sent']],
      [await ana.setStatus(await ana.createSent(), 'declined'), ['sent']],
      [await sentInvoice(ana), ['paid']],
      [await ana.setStatus(await sentInvoice(ana), 'paid'), []],
      [await ana.send(await ana.post(at(await sentInvoice(ana), '/credit-note'))), []],
    ];
    for (const [document, legal] of legalMoves) {
      for (const status of DOCUMENT_STATUSES.filter((one) => !legal.includes(one))) {
        expect(await ana.request('POST', at(document, '/status'), { status })).toMatchObject({
          status: 409,
          body: { code: 'illegal_status', current: document },
        });
      }
      expect(await reload(ana, document)).toEqual(document);
    }
  });

  it('can be taken back until the quote is invoiced', async () => {
    const quote = await ana.createSent();
    for (const status of ['declined', 'sent', 'accepted']) await ana.setStatus(quote, status);
    expect(moves(await reload(ana, quote))).toEqual([
      'draft > sent',
      'sent > declined',
      'declined > sent',
      'sent > accepted',
    ]);

    for (const [route, body] of [['/deposit', { percent_bp: 3000 }], ['/convert']]) {
      const invoice = await ana.post(at(quote, route), body);
      expect(await attempt(ana, quote, '/status', { status: 'sent' })).toBe('409 illegal_status');
      await ana.delete(at(invoice));
    }
    expect((await ana.setStatus(quote, 'sent')).status).toBe('sent');
  });
});

it('expires a quote after its last day, and accepts it then only on confirmation', async () => {
  const quote = await ana.createSent();
  server.clock.set('2026-03-31T23:00:00+02:00');
  expect((await reload(ana, quote)).status).toBe('sent');
  server.clock.set('2026-04-01T00:00:00+02:00');
  expect((await reload(ana, quote)).status).toBe('expired');

  expect(await attempt(ana, quote, '/status', { status: 'accepted' })).toBe(
    '409 expired_needs_confirmation',
  );
  await ana.post(at(quote, '/status'), { status: 'accepted', confirm_expired: true });
  await ana.post(at(quote, '/convert'));
  const accepted = await reload(ana, quote);
  expect(accepted.status).toBe('accepted');
  expect(moves(accepted)).toEqual(['draft > sent', 'expired > accepted']);
});

describe('converting a quote', () => {
  it('makes an invoice of today with the same content, linked both ways', async () => {
    const carried = {
      vat_bp: 550,
      currency: 'GBP',
      notes: 'Side door',
      discount: { percent_bp: 500 },
      work_site: 'Lyon',
    };
    const quote = await acceptedQuote(ana, { ...carried, lines: PLUMBING });
    server.clock.set('2026-04-10');
    const invoice = await ana.post(at(quote, '/convert'));

    expect(invoice).toMatchObject({
      ...carried,
      type: 'invoice',
      status: 'draft',
      number: null,
      client_id: quote.client_id,
      issue_date: '2026-04-10',
      due_date: '2026-05-10',
      valid_until: null,
      total_cents: quote.total_cents,
      source_quote_id: quote.id,
      related: [{ relation: 'quote', id: quote.id, number: quote.number }],
    });
    expect(invoice.lines.map(content)).toEqual(quote.lines.map(content));
    expect(await reload(ana, quote)).toMatchObject({
      status: 'accepted',
      final_invoice_id: invoice.id,
      related: [{ relation: 'final_invoice', id: invoice.id }],
    });
  });

  it('needs it accepted', async () => {
    expect(await attempt(ana, await ana.createSent(), '/convert')).toBe('409 illegal_status');
  });

  it('happens once under simultaneous requests, and again after the draft is deleted', async () => {
    const quote = await acceptedQuote(ana);
    const verdicts = await Promise.all([1, 2].map(() => attempt(ana, quote, '/convert')));
    expect(verdicts.sort()).toEqual(['201', '409 already_converted']);

    const { items } = await ana.get('/documents?type=invoice');
    expect(items).toHaveLength(1);
    await ana.delete(at(items[0]));
    expect(await attempt(ana, quote, '/convert')).toBe('201');
  });

  it('keeps the type and currency, but may be made out to someone else', async () => {
    const invoice = await ana.post(at(await acceptedQuote(ana), '/convert'));
    const others = { type: 'quote', currency: 'USD' };
    for (const [field, value] of Object.entries(others)) {
      expect((await edit(ana, invoice, { [field]: value })).body.fields).toEqual({
        [field]: 'invalid',
      });
    }
    const company = await ana.createClient({ name: 'SCI Dupont' });
    expect(verdict(await edit(ana, invoice, { client_id: company.id }))).toBe('200');
    expect(await ana.send(invoice)).toMatchObject({
      client_name: 'SCI Dupont',
      source_quote_id: invoice.source_quote_id,
    });
  });

  it('dates the quote anew whenever its invoice changes', async () => {
    const quote = await acceptedQuote(ana);
    const stamps = [quote.updated_at];
    const stamp = async () => stamps.push((await reload(ana, quote)).updated_at);
    const invoice = await ana.post(at(quote, '/convert'));
    await stamp();
    await edit(ana, invoice, { vat_bp: 1000 });
    await stamp();
    await ana.send(invoice);
    await stamp();
    server.clock.advance({ minutes: -5 });
    await ana.setStatus(invoice, 'paid');
    await stamp();
    expect([...new Set(stamps)].sort()).toEqual(stamps);
  });
});
