import type { Reply } from '../../../../dev/api-caller.ts';
import { aPdf, type DraftFields, type TestAccount } from '../support/account.ts';

export const MAIL = { recipient: 'dupont@client.example', subject: 'For you', message: 'Hello' };

/** 2,000.00 at 10 % and 3,000.00 at 20 %, so 5,800.00 in all. */
export const PLUMBING = [
  { description: 'Pipework', quantity: 1, unit_price_cents: 200_000, vat_bp: 1000 },
  { description: 'Boiler', quantity: 1, unit_price_cents: 300_000 },
];

export const at = ({ id }: { id: string }, route = '') => `/documents/${id}${route}`;

/** Such as "409 stale_revision", or "200" for a success. */
export const verdict = ({ status, body }: Reply) => `${status} ${body?.code ?? ''}`.trim();

export const reload = (user: TestAccount, document) => user.get(at(document));

/** Saves the document as it was read, with these changes. */
export const edit = (user: TestAccount, document, changes = {}) =>
  user.request('PUT', at(document), { ...document, ...changes });

export const attempt = async (user: TestAccount, document, route: string, body?: unknown) =>
  verdict(await user.request('POST', at(document, route), body));

/** Numbers the draft and uploads its PDF, which leaves only `send` to call. */
export async function readyToSend(user: TestAccount, draft, request = {}) {
  const { number, revision } = await user.post(at(draft, '/number'), request);
  return user.put(at(draft, `/pdf?revision=${revision}`), aPdf(number));
}

/** The quickest way to Sent, for tests that need many documents. */
export async function share(user: TestAccount, draft) {
  await user.put(at(draft, '/pdf'), aPdf());
  return user.post(at(draft, '/send'), { channel: 'share' });
}

export const acceptedQuote = async (user: TestAccount, fields: DraftFields = {}) =>
  user.setStatus(await user.createSent(fields), 'accepted');

/** 900.00 unless the fields say otherwise. */
export const sentInvoice = (user: TestAccount, fields: DraftFields = {}) =>
  user.createSent({ type: 'invoice', ...fields });

export async function listIds(user: TestAccount, query: string) {
  const ids = [];
  let cursor = '';
  do {
    const page = await user.get(`/documents?${query}&cursor=${cursor}`);
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.next_cursor;
  } while (cursor);
  return ids;
}
