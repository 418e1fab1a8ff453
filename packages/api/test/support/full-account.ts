import { aPdf } from './account.ts';
import { aLogo } from './logo.ts';
import type { TestServer } from './server.ts';

export type FullAccount = Awaited<ReturnType<typeof fullAccount>>;

/** An account with a row in every table. Its `mark` is in each name and line. */
export async function fullAccount(server: TestServer, mark: string) {
  const api = await server.newAccount({
    business_name: mark,
    country: 'FR',
    tax_id: 'FR11123456782',
    registration_number: '123456782',
  });
  await server.anonymous.post('/auth/code', { email: api.email });
  const { logo_id } = await api.put('/profile/logo', aLogo());
  const client = await api.createClient({ name: mark });
  const spareClient = await api.createClient({ name: `${mark} junior` });
  const service = await api.createService({ name: mark });
  await api.delete(`/services/${(await api.createService()).id}`);
  const work = { client_id: client.id, lines: [{ description: mark, service_id: service.id }] };

  const draft = await api.createDraft(work);
  const quote = await api.setStatus(await api.createSent(work), 'accepted');
  await api.send(await api.post(`/documents/${quote.id}/deposit`, { percent_bp: 1000 }));
  const invoice = await api.createSent({ ...work, type: 'invoice' });
  const { payments } = await api.post(`/documents/${invoice.id}/payments`, {
    paid_on: '2026-03-01',
    amount_cents: 100,
  });
  await api
    .post(`/documents/${invoice.id}/credit-note`, { percent_bp: 1000 })
    .then((note) => api.send(note));
  const shared = await api.post(`/documents/${(await api.createDraft(work)).id}/number`, {
    channel: 'share',
  });
  await api.put(`/documents/${shared.id}/pdf`, aPdf(mark));

  const ids = {
    owner: api.id,
    logo: logo_id,
    client: client.id,
    spareClient: spareClient.id,
    service: service.id,
    draft: draft.id,
    line: draft.lines[0].id,
    numbered: shared.id,
    quote: quote.id,
    invoice: invoice.id,
    payment: payments[0].id,
  };
  return { api, ids, invoice, mark, code: server.smtp.codeFor(api.email) };
}
