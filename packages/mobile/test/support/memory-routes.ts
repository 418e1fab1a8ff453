import {
  DOCUMENT_TYPES,
  formatNumber,
  portionOf,
  yearOf,
  type BillingDocument,
  type Portion,
} from '@saybill/shared';
import { ApiError } from '../../src/api/api-error';
import type { MemoryApi } from './memory-api';

const bytes = (text: string) => new TextEncoder().encode(text).buffer;

/** Just enough of each route for screens to react to. The server's own tests cover its rules. */
export function memoryRoutes(api: MemoryApi) {
  const { documents } = api;
  const setProfile = (changes) => (api.profile = { ...api.profile, ...changes });
  const series = (type) => {
    const taken = api.profile[`${type}_seq`];
    const in_use = documents.all().some((document) => document.type === type && document.number);
    return { type, year: yearOf(api.today), next_number: taken + 1, in_use };
  };

  function record(id: string, to_status, details = {}) {
    const { status, history } = documents.get(id);
    const event = {
      ...{ id: api.newId(), document_id: id, at: api.tick(), kind: 'status' },
      ...{ from_status: status, to_status: to_status ?? status },
      ...{ channel: 'manual', recipient: null, ...details },
    };
    return documents.patch(id, { status: event.to_status, history: [...history, event] });
  }

  function takeNumber(id: string) {
    const document = documents.get(id);
    if (document.number) return document;
    const { year, next_number } = series(document.type);
    setProfile({ [`${document.type}_seq`]: next_number });
    return documents.patch(id, {
      number: formatNumber(document.type, year, next_number),
      seller: api.profile,
      buyer: api.clients.get(document.client_id),
    });
  }

  function pay(id: string, payment) {
    const invoice = documents.get(id);
    const balance_cents = invoice.balance_cents - payment.amount_cents;
    if (balance_cents < 0) throw new ApiError('overpayment', { status: 409, current: invoice });
    const entry = { id: api.newId(), document_id: id, paid_on: api.today, method: null };
    const paid = documents.patch(id, {
      balance_cents,
      paid_cents: invoice.paid_cents + payment.amount_cents,
      payments: [
        ...invoice.payments,
        { ...entry, reverses_id: null, created_at: api.tick(), ...payment },
      ],
    });
    const status = balance_cents === 0 ? 'paid' : 'sent';
    return status === invoice.status ? paid : record(id, status);
  }

  function derive(id: string, links: Partial<BillingDocument>, portion?: Portion) {
    const source = documents.get(id);
    const { type, client_id, vat_bp, currency, notes } = source;
    const gross = portion && portionOf(source.total_cents, portion);
    const share = gross && Math.round((gross * source.subtotal_cents) / source.total_cents);
    const lines = share
      ? [{ description: source.number, quantity: 1, unit: 'flat', unit_price_cents: share }]
      : source.lines.map((line) => ({ ...line, id: undefined }));
    return api.addDocument({ type, client_id, vat_bp, currency, notes, lines, ...links });
  }

  const creditNote = (id: string, portion?: Portion) =>
    derive(id, { type: 'credit_note', credited_invoice_id: id }, portion);

  return {
    auth: {
      requestCode: () => undefined,
      verify: ({ code }) => {
        if (code !== api.code) throw new ApiError('wrong_code', { status: 401 });
        return { token: api.newId(), profile_id: api.profile.id };
      },
      signOut: () => undefined,
    },
    profile: {
      get: () => api.profile,
      update: setProfile,
      setLogo: ({ data_uri }) => {
        api.logo = data_uri;
        return setProfile({ logo_id: api.newId() });
      },
      removeLogo: () => setProfile({ logo_id: null }),
      logo: () => ({ data_uri: api.logo }),
    },
    series: {
      list: () => DOCUMENT_TYPES.map(series),
      update: (type, { next_number }) => {
        setProfile({ [`${type}_seq`]: next_number - 1 });
        return series(type);
      },
    },
    clients: api.clients,
    services: api.services,
    documents: {
      ...documents,
      listWhole: documents.list,
      setStatus: (id, { status }) =>
        status === 'paid'
          ? pay(id, { amount_cents: documents.get(id).balance_cents })
          : record(id, status),
      duplicate: (id) => derive(id, {}),
      convert: (id) => {
        const invoice = derive(id, { type: 'invoice', source_quote_id: id });
        const related = [{ ...invoice, relation: 'final_invoice' }];
        documents.patch(id, { final_invoice_id: invoice.id, related });
        return invoice;
      },
      deposit: (id, portion) =>
        derive(id, { type: 'invoice', is_deposit: true, source_quote_id: id }, portion),
      creditNote,
      correct: (id) => ({ credit_note: creditNote(id), draft: derive(id, {}) }),
    },
    sending: {
      takeNumber,
      releaseNumber: (id) => {
        const counter = `${documents.get(id).type}_seq`;
        setProfile({ [counter]: api.profile[counter] - 1 });
        return documents.patch(id, { number: null, seller: null, buyer: null, pdf_path: null });
      },
      send: (id, { channel = 'email', recipient = null }) => {
        const { type, total_cents } = takeNumber(id);
        documents.patch(id, { balance_cents: type === 'invoice' ? total_cents : 0 });
        return record(id, 'sent', { channel, recipient });
      },
      resend: (id, { recipient }) =>
        record(id, null, { kind: 'resend', channel: 'email', recipient }),
      remind: (id, { recipient }) =>
        record(id, null, { kind: 'reminder', channel: 'email', recipient }),
    },
    payments: {
      record: pay,
      reverse: (id, reverses_id) => {
        const payment = documents.get(id).payments.find((entry) => entry.id === reverses_id);
        return pay(id, { amount_cents: -payment.amount_cents, reverses_id });
      },
    },
    pdfs: {
      print: () => bytes('%PDF-printed'),
      upload: (id) => {
        documents.rows.set(id, { ...documents.get(id), pdf_path: `/api/v1/documents/${id}/pdf` });
      },
      download: () => bytes('%PDF-stored'),
      facturX: () => bytes('%PDF-factur-x'),
    },
    ai: { draft: () => api.draft, transcribe: () => ({ text: api.transcript }) },
    account: { remove: () => undefined },
  };
}
