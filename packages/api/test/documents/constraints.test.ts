import { beforeAll, expect, it } from 'vitest';
import { useServer } from '../support/index.ts';
import { acceptedQuote, at, sentInvoice } from './helpers.ts';

const server = useServer();
const ids = {};
beforeAll(async () => {
  const [ana, ben] = [await server.newAccount(), await server.newAccount()];
  const quote = await acceptedQuote(ana);
  await ana.post(at(quote, '/convert'));
  await sentInvoice(ana);
  Object.assign(ids, {
    quote: quote.id,
    sent: (await sentInvoice(ana)).id,
    draft: (await ana.createDraft({ type: 'invoice' })).id,
    theirClient: (await ben.createClient()).id,
    theirService: (await ben.createService()).id,
    theirQuote: (await acceptedQuote(ben)).id,
  });
});

it.each([
  ['a number twice', `documents SET number = 'F-2026-0001' WHERE id = @sent`, /number_once/],
  ['a sent document without one', `documents SET status = 'sent' WHERE id = @draft`, /has_number/],
  [
    'a second final invoice',
    'documents SET source_quote_id = @quote WHERE id = @draft',
    /one_final/,
  ],
  [
    'a total that does not add up',
    'documents SET total_cents = 1 WHERE id = @draft',
    /check constraint/,
  ],
  [
    'more credit than was billed',
    'documents SET credited_cents = 90001 WHERE id = @sent',
    /check constraint/,
  ],
  [
    'a paid invoice with a balance',
    `documents SET status = 'paid' WHERE id = @sent`,
    /owes_nothing/,
  ],
  [
    'another owner’s client',
    'documents SET client_id = @theirClient WHERE id = @draft',
    /foreign key/,
  ],
  [
    'another owner’s quote',
    'documents SET source_quote_id = @theirQuote WHERE id = @draft',
    /foreign key/,
  ],
  [
    'another owner’s service',
    'document_lines SET service_id = @theirService WHERE document_id = @draft',
    /foreign key/,
  ],
])('the database itself refuses %s', async (_, update, reason) => {
  const sql = `UPDATE ${update.replace(/@(\w+)/g, (_match, name) => `'${ids[name]}'`)}`;
  await expect(server.sql(sql)).rejects.toThrow(reason);
});
