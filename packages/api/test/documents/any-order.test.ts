import { computeTotals, mergeRates, subtractRates, sum } from '@saybill/shared';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { aPdf, useServer } from '../support/index.ts';
import { at, edit, share } from './helpers.ts';

const server = useServer();

const lines = fc.array(
  fc.record({
    quantity: fc.constantFrom(1, 1.15, 2.05),
    unit_price_cents: fc.integer({ min: 100, max: 300_000 }),
    vat_bp: fc.constantFrom(550, 1000, 2000),
  }),
  { minLength: 1, maxLength: 3 },
);

const isDraft = (document) => document.status === 'draft';
const isSentInvoice = (document) => document.type === 'invoice' && !isDraft(document);
const isQuote = (document) => document.type === 'quote';
const isFinal = (document) => document.type === 'invoice' && !document.is_deposit;
const receivedOn = (documents) =>
  sum(documents.flatMap(({ payments }) => payments.map((entry) => entry.amount_cents)));
const post = (route) => (user, document) => user.request('POST', at(document, route));
const take = (route) => (user, document, percent_bp) =>
  user.request('POST', at(document, route), { percent_bp });

/** Which documents each step picks from, and what it asks. The server may well refuse. */
const STEPS = {
  deposit: [isQuote, take('/deposit')],
  convert: [isQuote, post('/convert')],
  credit: [isSentInvoice, take('/credit-note')],
  pay: [
    isSentInvoice,
    (user, invoice) => user.request('POST', at(invoice, '/status'), { status: 'paid' }),
  ],
  correct: [isSentInvoice, post('/correct')],
  number: [isDraft, post('/number')],
  giveBack: [isDraft, (user, draft) => user.request('DELETE', at(draft, '/number'))],
  remove: [isDraft, (user, draft) => user.request('DELETE', at(draft))],
  resize: [
    (document) => isDraft(document) && !isFinal(document),
    (user, part, size) =>
      edit(user, part, {
        lines: part.lines.map((line) => ({
          ...line,
          unit_price_cents: Math.round((line.unit_price_cents * size) / 3000),
        })),
      }),
  ],
  send: [
    isDraft,
    async (user, draft) => {
      await user.put(at(draft, '/pdf'), aPdf());
      return user.request('POST', at(draft, '/send'), { channel: 'share' });
    },
  ],
};

const steps = fc.array(
  fc.record({
    name: fc.constantFrom(
      ...Object.keys(STEPS),
      'deposit',
      'deposit',
      'credit',
      'send',
      'send',
      'send',
      'send',
    ),
    pick: fc.nat(50),
    size: fc.integer({ min: 500, max: 7000 }),
  }),
  { minLength: 24, maxLength: 24 },
);

function checkBooks(documents, quote) {
  const ratesOf = (some) => some.flatMap((document) => document.vat_breakdown);
  const creditsOf = (invoices) =>
    documents.filter((note) => invoices.some(({ id }) => id === note.credited_invoice_id));
  const sent = (some) => some.filter((document) => !isDraft(document));
  const expectWithin = (rates, whole) => {
    for (const left of subtractRates(whole.vat_breakdown, rates)) {
      expect(Math.min(left.net_cents, left.vat_cents)).toBeGreaterThanOrEqual(0);
    }
  };

  for (const document of documents) {
    const credits = creditsOf([document]);
    expect(computeTotals(document).vat_breakdown).toEqual(document.vat_breakdown);
    expect(document.credited_cents).toBe(sum(sent(credits).map((note) => note.total_cents)));
    expect(document.paid_cents).toBe(receivedOn([document]));
    expectWithin(ratesOf(credits), document);
  }

  const deposits = sent(documents.filter((document) => document.is_deposit));
  const deposited = subtractRates(ratesOf(deposits), ratesOf(sent(creditsOf(deposits))));
  expectWithin(deposited, quote);

  const finals = documents.filter(isFinal);
  expect(
    finals.filter((final) => final.number && final.credited_cents < final.total_cents).length,
  ).toBeLessThan(2);
  for (const final of finals) {
    const billed = mergeRates([...deposited, ...final.vat_breakdown]);
    // A deposit credited after the final invoice was numbered is a rebate.
    if (final.number) expectWithin(billed, quote);
    else expect(billed).toEqual(quote.vat_breakdown);
  }
}

it(
  'keeps a job adding up to its quote, whatever is done in whatever order',
  { timeout: 600_000 },
  async () => {
    const ana = await server.newAccount();
    const succeeded = new Set();
    await fc.assert(
      fc.asyncProperty(lines, fc.noBias(steps), async (quoted, plan) => {
        const quote = await ana.setStatus(
          await share(ana, await ana.createDraft({ lines: quoted })),
          'accepted',
        );
        let documents = [quote];
        for (const { name, pick, size } of plan) {
          const [suits, run] = STEPS[name];
          const candidates = documents.filter(suits);
          if (candidates.length === 0) continue;
          const { status } = await run(ana, candidates[pick % candidates.length], size);
          expect(status).toBeLessThan(500);

          const { items } = await ana.get(
            `/documents?full=true&limit=100&client_id=${quote.client_id}`,
          );
          if (status < 300) succeeded.add(name);
          else if (name !== 'send') expect(items).toEqual(documents);
          if (name !== 'pay') expect(receivedOn(items)).toBe(receivedOn(documents));
          documents = items;
          checkBooks(documents, quote);
        }
      }),
      { seed: 20260301, numRuns: Number(process.env.ANY_ORDER_RUNS ?? 15), endOnFailure: true },
    );
    expect(succeeded).toEqual(new Set(Object.keys(STEPS)));
  },
);
