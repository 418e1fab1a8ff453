import {
  coverMail,
  reminderMail,
  type BillingDocument,
  type Client,
  type Day,
  type DocumentType,
  type Printable,
  type Service,
} from '@saybill/shared';
import type { ApiCaller } from '../api-caller.ts';
import type { Step } from './jobs.ts';

const HOME_IMPROVEMENT_VAT_BP = 1000;

function printable(document: BillingDocument): Printable {
  const { seller, buyer } = document;
  if (!seller) throw new Error('Only a numbered document has its parties.');
  return { document, seller, buyer };
}

/** Takes one job through its steps with the calls that the app makes. */
export function jobPlayer(
  api: ApiCaller,
  client: Client,
  work: [Service, number][],
): (step: Step, today: Day) => Promise<void> {
  let quote: BillingDocument;
  let latest: BillingDocument;

  const act = ({ id }: BillingDocument, action: string, body = {}): Promise<BillingDocument> =>
    api.post(`/documents/${id}/${action}`, body);

  const draft = (type: DocumentType): Promise<BillingDocument> =>
    api.post('/documents', {
      type,
      client_id: client.id,
      ...(client.kind === 'private' && { vat_bp: HOME_IMPROVEMENT_VAT_BP }),
      lines: work.map(([{ id, name, unit, unit_price_cents }, quantity]) => ({
        service_id: id,
        description: name,
        quantity,
        unit,
        unit_price_cents,
      })),
    });

  async function send(unsent: Promise<BillingDocument>): Promise<BillingDocument> {
    const channel = client.email ? 'email' : 'share';
    const document = await act(await unsent, 'number', { channel });
    const pdf = await api.post<Buffer>('/pdf', printable(document));
    await api.put(`/documents/${document.id}/pdf?revision=${document.revision}`, pdf);
    return act(document, 'send', {
      channel,
      recipient: client.email,
      ...coverMail(printable(document)),
    });
  }

  const pay = (paid_on: Day, amount_cents: number): Promise<BillingDocument> =>
    act(latest, 'payments', {
      paid_on,
      amount_cents,
      method: client.email ? 'transfer' : 'cheque',
    });

  const steps: Record<Step, (today: Day) => Promise<BillingDocument>> = {
    draftQuote: () => draft('quote'),
    draftInvoice: () => draft('invoice'),
    quote: () => send(draft('quote')),
    invoice: () => send(draft('invoice')),
    accept: () => act(quote, 'status', { status: 'accepted' }),
    decline: () => act(quote, 'status', { status: 'declined' }),
    deposit: () => send(act(quote, 'deposit', { percent_bp: 3000 })),
    convert: () => send(act(quote, 'convert')),
    payHalf: (today) => pay(today, Math.floor(latest.balance_cents / 2)),
    pay: (today) => pay(today, latest.balance_cents),
    remind: (today) =>
      act(latest, 'remind', {
        recipient: client.email,
        ...reminderMail(printable(latest), latest.balance_cents, today),
      }),
    async credit() {
      await send(act(latest, 'credit-note', { percent_bp: 1000 }));
      return api.get(`/documents/${latest.id}`);
    },
  };

  return async (step, today) => {
    latest = await steps[step](today);
    if (latest.type === 'quote') quote = latest;
  };
}
