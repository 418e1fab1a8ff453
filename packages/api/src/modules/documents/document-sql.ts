import { EXPIRING_WITHIN_DAYS, type DocumentFilter } from '@saybill/shared';

// PostgreSQL builds the JSON of the replies, so a page or a whole document takes one round trip and
// no row mapping. In every fragment `d` is the document, $1 the owner and $2 the owner's today.

const OWED = 'd.balance_cents > 0';

const UNSENT_INVOICES_OF_QUOTES = `SELECT id FROM documents
  WHERE owner_id = $1 AND type = 'invoice' AND status = 'draft' AND source_quote_id IS NOT NULL`;

export const MATCHES: Record<Exclude<DocumentFilter, 'received'>, string> = {
  draft: `d.status = 'draft'`,
  sent: `d.status = 'sent' AND (d.valid_until >= $2::date OR d.type <> 'quote')`,
  accepted: `d.status = 'accepted'`,
  declined: `d.status = 'declined'`,
  expired: `d.status = 'sent' AND d.type = 'quote' AND d.valid_until < $2::date`,
  paid: `d.status = 'paid'`,
  owed: OWED,
  overdue: `${OWED} AND d.due_date < $2::date`,
  expiring: `d.status = 'sent'
    AND d.valid_until BETWEEN $2::date AND $2::date + ${EXPIRING_WITHIN_DAYS}`,
  to_invoice: `(d.status = 'accepted' AND d.final_invoice_id IS NULL
    OR d.final_invoice_id = ANY (ARRAY(${UNSENT_INVOICES_OF_QUOTES})))`,
};

/** Of an accepted quote. Deposits that were sent are already counted as owed or received. */
export const NOT_YET_INVOICED = `d.total_cents - (
  SELECT coalesce(sum(total_cents - credited_cents), 0) FROM documents
  WHERE source_quote_id = d.id AND status <> 'draft')`;

function iso(timestamp: string): string {
  return `to_char(${timestamp} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

export function jsonArray(select: string): string {
  return `(SELECT coalesce(json_agg(item), '[]') FROM (${select}) item)`;
}

/** Until it has a number, a document shows its client as they are now. */
function ofLiveClient(column: string): string {
  return `(SELECT ${column} FROM clients WHERE d.number IS NULL AND id = d.client_id)`;
}

const UPDATED_AT = `greatest(d.updated_at, ${ofLiveClient('updated_at')})`;

export const SUMMARY_COLUMNS = `
  d.id, d.owner_id, d.revision, ${iso('d.created_at')} AS created_at,
  ${iso(UPDATED_AT)} AS updated_at, d.type, d.is_deposit, d.number,
  CASE WHEN ${MATCHES.expired} THEN 'expired' ELSE d.status END AS status,
  d.client_id,
  coalesce(d.buyer ->> 'name', ${ofLiveClient('name')}) AS client_name,
  d.issue_date, d.valid_until, d.due_date, d.currency,
  d.subtotal_cents, d.vat_cents, d.total_cents, d.paid_cents, d.credited_cents, d.balance_cents,
  d.source_quote_id, d.final_invoice_id, d.credited_invoice_id, d.pdf_path`;

const LINES = `
  SELECT id, document_id, position, description, quantity, unit, unit_price_cents, vat_bp,
    service_id, ai_flagged, flags, source_text
  FROM document_lines WHERE document_id = d.id ORDER BY position`;

const HISTORY = `
  SELECT id, document_id, kind, from_status, to_status, ${iso('at')} AS at, channel, recipient
  FROM status_events WHERE document_id = d.id ORDER BY position`;

const PAYMENTS = `
  SELECT id, document_id, paid_on, amount_cents, method, reverses_id,
    ${iso('created_at')} AS created_at
  FROM payments WHERE document_id = d.id ORDER BY position`;

// A quote's deposits and its final invoice are related to each other as well as to the quote.
const LINKS = `
  VALUES (d.source_quote_id, 'quote'),
    (d.credited_invoice_id, 'credited_invoice'),
    (d.replaces_id, 'replaces'),
    (CASE WHEN d.is_deposit
      THEN (SELECT final_invoice_id FROM documents WHERE id = d.source_quote_id)
      ELSE d.final_invoice_id END, 'final_invoice')
  UNION ALL SELECT id, 'deposit' FROM documents
    WHERE source_quote_id = coalesce(d.source_quote_id, d.id) AND is_deposit AND NOT d.is_deposit
  UNION ALL SELECT id, 'credit_note' FROM documents WHERE credited_invoice_id = d.id
  UNION ALL SELECT id, 'replaced_by' FROM documents WHERE replaces_id = d.id`;

const RELATED = `
  SELECT link.relation, other.id, other.number, other.status, other.issue_date, other.total_cents,
    other.credited_cents
  FROM (${LINKS}) link (id, relation) JOIN documents other ON other.id = link.id
  ORDER BY other.created_at, other.number, other.id`;

export const WHOLE_COLUMNS = `${SUMMARY_COLUMNS},
  d.validity_days, d.vat_bp, d.vat_regime, d.vat_reason, d.discount, d.supply_date, d.supply_kind,
  d.work_site, d.order_number, d.notes, d.ai_source_text, d.flags,
  d.vat_breakdown, d.deductions, d.pinned_vat, d.prepaid_cents, d.seller, d.buyer,
  ${jsonArray(LINES)} AS lines,
  ${jsonArray(RELATED)} AS related,
  ${jsonArray(HISTORY)} AS history,
  ${jsonArray(PAYMENTS)} AS payments`;
