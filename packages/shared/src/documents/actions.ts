import type { Day } from '../dates/days.ts';
import {
  DOCUMENT_STATUSES,
  DOCUMENT_TYPES,
  type BillingDocument,
  type DocumentStatus,
  type DocumentType,
  type RelatedDocument,
  type Relation,
} from '../schemas/document.ts';
import { relatedAs } from './related.ts';
import { isEditable, isOwed, statusOn } from './status.ts';

type ActionSubject = Pick<
  BillingDocument,
  | 'type'
  | 'status'
  | 'number'
  | 'is_deposit'
  | 'valid_until'
  | 'total_cents'
  | 'credited_cents'
  | 'balance_cents'
  | 'final_invoice_id'
  | 'related'
>;

interface ActionRule {
  types: readonly DocumentType[];
  from: readonly DocumentStatus[];
  /** Set on the actions that `POST /documents/{id}/status` performs. */
  to?: DocumentStatus;
  when?: (document: ActionSubject) => boolean;
}

const DELIVERED = DOCUMENT_STATUSES.filter((status) => status !== 'draft');

const has = (document: ActionSubject, relation: Relation): boolean =>
  relatedAs(relation, document) !== undefined;

const isUnconverted = (quote: ActionSubject): boolean => quote.final_invoice_id === null;
const isCreditable = (invoice: ActionSubject): boolean =>
  invoice.credited_cents < invoice.total_cents;
const isCancelled = (invoice: RelatedDocument): boolean =>
  invoice.status !== 'draft' && invoice.credited_cents >= invoice.total_cents;

/** A job that is called off after its deposit was credited must not stay "to invoice" for ever. */
function isUninvoiced(quote: ActionSubject): boolean {
  const deposits = quote.related.filter(({ relation }) => relation === 'deposit');
  return isUnconverted(quote) && deposits.every(isCancelled);
}

/** Once the final invoice exists, no deposit is sent or replaced. */
export function isLateDeposit(document: ActionSubject): boolean {
  return document.is_deposit && has(document, 'final_invoice');
}

function isCorrectable(invoice: ActionSubject): boolean {
  if (has(invoice, 'replaced_by') || isLateDeposit(invoice)) return false;
  if (isCreditable(invoice)) return true;
  // After a full credit, only a correction can take over what was paid, or bill a converted quote.
  const holdsPayments = invoice.balance_cents < 0;
  const quote = relatedAs('quote', invoice);
  if (invoice.is_deposit) return holdsPayments && quote?.status === 'accepted';
  return holdsPayments || (quote !== undefined && invoice.credited_cents > 0);
}

/** The status table. The server enforces it, and the app shows a button for each row that applies. */
const ACTION_RULES = {
  edit: { types: DOCUMENT_TYPES, from: ['draft'], when: isEditable },
  send: { types: DOCUMENT_TYPES, from: ['draft'], when: (draft) => !isLateDeposit(draft) },
  accept: { types: ['quote'], from: ['sent', 'expired'], to: 'accepted' },
  decline: { types: ['quote'], from: ['sent', 'expired'], to: 'declined' },
  convert: { types: ['quote'], from: ['accepted'], when: isUnconverted },
  deposit: { types: ['quote'], from: ['accepted'], when: isUnconverted },
  reopen: { types: ['quote'], from: ['accepted', 'declined'], to: 'sent', when: isUninvoiced },
  mark_paid: {
    types: ['invoice'],
    from: ['sent'],
    to: 'paid',
    when: (invoice) => isOwed(invoice) || invoice.total_cents === 0,
  },
  record_payment: { types: ['invoice'], from: ['sent'], when: isOwed },
  remind: { types: ['invoice'], from: ['sent'], when: isOwed },
  resend: { types: DOCUMENT_TYPES, from: DELIVERED },
  credit: { types: ['invoice'], from: ['sent', 'paid'], when: isCreditable },
  correct: { types: ['invoice'], from: ['sent', 'paid'], when: isCorrectable },
  duplicate: {
    types: ['quote', 'invoice'],
    from: DOCUMENT_STATUSES,
    when: (document) => !document.is_deposit,
  },
  delete: { types: DOCUMENT_TYPES, from: ['draft'], when: isEditable },
} satisfies Record<string, ActionRule>;

export type DocumentAction = keyof typeof ACTION_RULES;

const RULES: Record<DocumentAction, ActionRule> = ACTION_RULES;
const ACTIONS = Object.keys(RULES) as DocumentAction[];

export function isAllowed(action: DocumentAction, document: ActionSubject, today: Day): boolean {
  const { types, from, when } = RULES[action];
  return (
    types.includes(document.type) &&
    from.includes(statusOn(document, today)) &&
    (when?.(document) ?? true)
  );
}

export function allowedActions(document: ActionSubject, today: Day): DocumentAction[] {
  return ACTIONS.filter((action) => isAllowed(action, document, today));
}

export function canMoveTo(status: DocumentStatus, document: ActionSubject, today: Day): boolean {
  return allowedActions(document, today).some((action) => RULES[action].to === status);
}
