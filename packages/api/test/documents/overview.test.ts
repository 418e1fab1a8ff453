import { countedCents, overviewSchema, sum } from '@saybill/shared';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { useServer } from '../support/index.ts';
import { at, sentInvoice, share } from './helpers.ts';

const server = useServer();

const DAYS = 410;
const dayAt = (index) => new Date(Date.UTC(2025, 3, 1 + index)).toISOString().slice(0, 10);
const TODAY = dayAt(DAYS);
const QUOTE_FATES = ['unanswered', 'unanswered', 'declined', 'accepted', 'deposit', 'converted'];
const INVOICE_FATES = ['draft', 'unpaid', 'paid', 'paid', 'part paid', 'reversed', 'credited'];
const FATES = [...QUOTE_FATES, ...INVOICE_FATES];

const JOBS = fc
  .sample(
    fc.noBias(
      fc.record({
        day: fc.oneof(fc.nat(DAYS), fc.integer({ min: DAYS - 25, max: DAYS })),
        term: fc.integer({ min: 1, max: 30 }),
        euros: fc.integer({ min: 10, max: 5000 }),
        currency: fc.constantFrom('EUR', 'EUR', 'CHF'),
      }),
    ),
    { seed: 20260516, numRuns: 130 },
  )
  .map((job, index) => ({ ...job, fate: FATES[index % FATES.length] }))
  .sort((a, b) => a.day - b.day);

/** Does the job through the API, and says what it should add to each figure without asking it. */
async function carryOut(user, client_id, { day, term, euros, currency, fate }) {
  const total = euros * 120;
  const third = total / 3;
  const end = day + term;
  const owed = (cents, dueDay) => ({ owed: cents, ...(dueDay < DAYS && { overdue: cents }) });
  const document = await user.createDraft({
    type: QUOTE_FATES.includes(fate) ? 'quote' : 'invoice',
    client_id,
    currency,
    validity_days: term,
    due_date: dayAt(end),
    lines: [{ quantity: 1, unit_price_cents: euros * 100 }],
  });
  if (fate === 'draft') return {};
  await share(user, document);

  const post = (route, body?) => user.post(at(document, route), body);
  const paid_on = dayAt(Math.min(end, DAYS));
  const pay = (amount_cents) => {
    server.clock.set(paid_on);
    return post('/payments', { paid_on, amount_cents });
  };
  if (['accepted', 'deposit', 'converted'].includes(fate))
    await user.setStatus(document, 'accepted');

  switch (fate) {
    case 'unanswered':
      return end < DAYS
        ? {}
        : { awaiting_answer: total, ...(end <= DAYS + 7 && { expiring: total }) };
    case 'declined':
      await user.setStatus(document, 'declined');
      return {};
    case 'accepted':
      return { to_invoice: total };
    case 'deposit':
      await share(user, await post('/deposit', { amount_cents: third }));
      await post('/deposit', { amount_cents: 100 });
      return { to_invoice: total - third, ...owed(third, day + 30) };
    case 'converted':
      await share(user, await post('/convert'));
      return owed(total, day + 30);
    case 'paid':
      await pay(total);
      return { paid_on, received: total };
    case 'part paid':
      await pay(third);
      return { paid_on, received: third, ...owed(total - third, end) };
    case 'reversed':
      await post(`/payments/${(await pay(total)).payments[0].id}/reversal`);
      return owed(total, end);
    case 'credited':
      await share(user, await post('/credit-note', { amount_cents: third }));
      return owed(total - third, end);
    default:
      return owed(total, end);
  }
}

it('is empty, in the currency of the profile, for a new account', async () => {
  await sentInvoice(await server.newAccount());
  const overview = await (await server.newAccount({ currency: 'GBP' })).get('/overview');
  expect(overviewSchema.parse(overview)).toEqual(overview);
  expect(overview.currencies).toMatchObject([{ currency: 'GBP', owed: { count: 0, cents: 0 } }]);
  expect(overview.currencies[0].months.at(-2)).toEqual({
    from: '2026-02-01',
    to: '2026-02-28',
    cents: 0,
  });
});

it('equals sums worked out separately over a generated year', { timeout: 300_000 }, async () => {
  let ana = await server.newAccount();
  const client = await ana.createClient();
  const results = [];
  for (const job of JOBS) {
    server.clock.set(dayAt(job.day));
    ana = await server.signIn(ana.email);
    results.push({ currency: job.currency, ...(await carryOut(ana, client.id, job)) });
  }
  server.clock.set(TODAY);
  const { today, currencies } = await ana.get('/overview');
  expect(today).toBe('2026-05-16');
  expect(currencies.map(({ currency }) => currency)).toEqual(['EUR', 'CHF']);

  const LISTS = {
    owed: 'owed',
    overdue: 'overdue',
    awaiting_answer: 'sent&type=quote',
    expiring: 'expiring',
    to_invoice: 'to_invoice',
  };
  for (const shown of currencies) {
    const own = results.filter(({ currency }) => currency === shown.currency);
    const tally = (rows, figure) => ({
      count: rows.length,
      cents: rows.reduce((cents, row) => cents + row[figure], 0),
    });
    const listed = async (filter) => {
      const query = `limit=100&currency=${shown.currency}&status=${filter}`;
      const counted = (row) => countedCents(row, Object.fromEntries(new URLSearchParams(query)));
      const shares = (await ana.get(`/documents?${query}`)).items.map(counted);
      // Offline, the app works the same shares out from whole documents.
      const { items: whole } = await ana.get(`/documents?${query}&full=true`);
      expect(whole.map((row) => counted({ ...row, counted_cents: undefined }))).toEqual(shares);
      return { count: shares.length, cents: sum(shares) };
    };

    for (const [figure, filter] of Object.entries(LISTS)) {
      const expected = tally(
        own.filter((row) => figure in row),
        figure,
      );
      expect(shown[figure], figure).toEqual(expected);
      expect(await listed(filter), figure).toEqual(expected);
      if (shown.currency === 'EUR') expect(expected.count, figure).toBeGreaterThan(0);
    }

    expect(shown.received).toMatchObject({
      month: { from: '2026-05-01', to: '2026-05-31' },
      quarter: { from: '2026-04-01', to: '2026-06-30' },
      year: { from: '2026-01-01', to: '2026-12-31' },
    });
    expect(shown.months).toHaveLength(12);
    expect(shown.months[0]).toMatchObject({ from: '2025-06-01', to: '2025-06-30' });
    for (const { from, to, cents } of [...Object.values(shown.received), ...shown.months]) {
      const expected = tally(
        own.filter(({ paid_on }) => paid_on >= from && paid_on <= to),
        'received',
      );
      expect(cents, from).toBe(expected.cents);
      expect(await listed(`received&from=${from}&to=${to}`), from).toEqual(expected);
    }
  }
});
