import {
  countedCents,
  daysBetween,
  EXPIRING_WITHIN_DAYS,
  isOverdue,
  isOwed,
  isWithin,
  relatedAs,
  searchKey,
  statusOn,
  type BillingDocument,
  type Day,
} from '@saybill/shared';
import type { Filters, RecordKind, Records, Rows } from './record-kinds';

interface ListRules<Kind extends RecordKind> {
  matches(record: Records[Kind], filter: Filters[Kind], today: Day): boolean;
  searchedText(record: Records[Kind]): (string | null)[];
  isBefore(row: Rows[Kind], other: Rows[Kind]): boolean;
}

// Folding thousands of names again on each comparison would stall the list.
const nameKeys = new WeakMap<object, string>();

function nameKey(row: { name: string }): string {
  const key = nameKeys.get(row) ?? searchKey(row.name);
  nameKeys.set(row, key);
  return key;
}

function hasStatus(document: BillingDocument, filter: Filters['document'], today: Day): boolean {
  const status = statusOn(document, today);
  switch (filter.status) {
    case undefined:
      return true;
    case 'received':
      return countedCents(document, filter) > 0;
    case 'owed':
      return isOwed(document);
    case 'overdue':
      return isOverdue(document, today);
    case 'expiring':
      return (
        status === 'sent' &&
        document.valid_until !== null &&
        daysBetween(today, document.valid_until) <= EXPIRING_WITHIN_DAYS
      );
    case 'to_invoice':
      return (
        status === 'accepted' &&
        (relatedAs('final_invoice', document)?.status ?? 'draft') === 'draft'
      );
    default:
      return status === filter.status;
  }
}

function isInPeriod({ issue_date }: BillingDocument, filter: Filters['document']): boolean {
  // Money received goes by the dates of its payments instead.
  return filter.status === 'received' || isWithin(issue_date, filter);
}

/** The server's filters and order, for the records that are on the device. */
const RULES: { [Kind in RecordKind]: ListRules<Kind> } = {
  client: {
    matches: (client, { archived = false }) => client.archived === archived,
    searchedText: (client) => [client.name],
    isBefore: (client, other) => nameKey(client) < nameKey(other),
  },
  service: {
    matches: () => true,
    searchedText: (service) => [service.name],
    isBefore: (service, other) => nameKey(service) < nameKey(other),
  },
  document: {
    matches: (document, filter, today) =>
      (['type', 'client_id', 'currency'] as const).every(
        (field) => filter[field] === undefined || filter[field] === document[field],
      ) &&
      hasStatus(document, filter, today) &&
      isInPeriod(document, filter),
    searchedText: (document) => [document.number, document.client_name],
    isBefore: (document, other) => document.created_at > other.created_at,
  },
};

export function listLocally<Kind extends RecordKind>(
  kind: Kind,
  records: Iterable<Records[Kind]>,
  filter: Filters[Kind],
  today: Day,
): Rows[Kind][] {
  const { matches, searchedText, isBefore } = RULES[kind];
  const sought = searchKey(filter.q ?? '');
  const isFound = (record: Records[Kind]): boolean =>
    sought === '' || searchedText(record).some((text) => searchKey(text ?? '').includes(sought));

  const rows: Rows[Kind][] = [...records].filter(
    (record) => matches(record, filter, today) && isFound(record),
  );
  return rows.sort((a, b) => Number(isBefore(b, a)) - Number(isBefore(a, b)));
}

/** `rows` in their own order, less `removedIds`, with each of `added` where it belongs. */
export function mergeRows<Kind extends RecordKind>(
  kind: Kind,
  rows: readonly Rows[Kind][],
  removedIds: ReadonlySet<string>,
  added: readonly Rows[Kind][],
): Rows[Kind][] {
  const merged = rows.filter((row) => !removedIds.has(row.id));
  for (const row of added) {
    const index = merged.findIndex((other) => RULES[kind].isBefore(row, other));
    merged.splice(index === -1 ? merged.length : index, 0, row);
  }
  return merged;
}
