import {
  computeTotals,
  resolveSettings,
  type BillingDocument,
  type Client,
  type ClientInput,
  type DocumentInput,
  type Profile,
  type Service,
  type ServiceInput,
} from '@saybill/shared';
import { todayFor } from '../lib/today';

export interface BuildContext<Stored> {
  profile: Profile;
  now: Date;
  newId: () => string;
  /** The record being edited, if any. */
  stored?: Stored;
  /** A document's client. */
  client?: Pick<Client, 'name'> | null;
}

type Identity = Pick<Client, 'id' | 'owner_id' | 'revision' | 'created_at' | 'updated_at'>;

function identity(
  input: { id?: string },
  { profile, now, newId, stored }: BuildContext<Identity>,
): Identity {
  return {
    id: stored?.id ?? input.id ?? newId(),
    owner_id: profile.id,
    revision: stored?.revision ?? 0,
    created_at: stored?.created_at ?? now.toISOString(),
    updated_at: now.toISOString(),
  };
}

export function buildClient(input: ClientInput, context: BuildContext<Client>): Client {
  const { stored } = context;
  const {
    kind = stored?.kind ?? 'private',
    registration_number = stored?.registration_number ?? null,
    country = stored?.country ?? null,
    language = stored?.language ?? null,
    archived = stored?.archived ?? false,
  } = input;
  const details = { kind, registration_number, country, language, archived };
  return { ...input, ...details, ...identity(input, context) };
}

export function buildService(input: ServiceInput, context: BuildContext<Service>): Service {
  return { ...input, ...identity(input, context) };
}

const BLANK_DRAFT = {
  is_deposit: false,
  paid_cents: 0,
  prepaid_cents: 0,
  credited_cents: 0,
  balance_cents: 0,
  source_quote_id: null,
  final_invoice_id: null,
  credited_invoice_id: null,
  deductions: [],
  pinned_vat: [],
  related: [],
  history: [],
  payments: [],
  number: null,
  status: 'draft',
  pdf_path: null,
  seller: null,
  buyer: null,
} satisfies Partial<BillingDocument>;

/** The draft as the server will store it, worked out with the same shared rules. */
export function buildDocument(
  input: DocumentInput,
  context: BuildContext<BillingDocument>,
): BillingDocument {
  const { profile, now, newId, stored, client } = context;
  const own = identity(input, context);
  const settings = resolveSettings(input, {
    profile,
    today: todayFor(profile, now),
    stored,
  });
  const lines = input.lines.map((line, position) => ({
    ...line,
    id: line.id ?? newId(),
    document_id: own.id,
    position,
  }));
  const links = stored && {
    is_deposit: stored.is_deposit,
    source_quote_id: stored.source_quote_id,
    credited_invoice_id: stored.credited_invoice_id,
    deductions: stored.deductions,
    pinned_vat: stored.pinned_vat,
    related: stored.related,
    prepaid_cents: stored.prepaid_cents,
  };
  const draft = { ...BLANK_DRAFT, ...links, ...settings, ...own, type: input.type, lines };
  const { vat_breakdown, subtotal_cents, vat_cents, total_cents } = computeTotals(draft);
  const storedName = stored?.client_id === settings.client_id ? stored.client_name : null;

  return {
    ...draft,
    client_name: client?.name ?? storedName,
    vat_breakdown,
    subtotal_cents,
    vat_cents,
    total_cents,
  };
}
