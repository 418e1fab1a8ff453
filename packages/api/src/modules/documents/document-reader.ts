import { Injectable } from '@nestjs/common';
import {
  idField,
  searchKey,
  timestampField,
  type BillingDocument,
  type DocumentQuery,
  type DocumentSummary,
  type Page,
} from '@saybill/shared';
import { EntityManager } from 'typeorm';
import { z } from 'zod';
import {
  ApiError,
  containing,
  readCursor,
  toPage,
  type JsonText,
  type Owner,
} from '../../common/index.ts';
import { queryPrepared } from '../../database/prepared.ts';
import { MATCHES, NOT_YET_INVOICED, SUMMARY_COLUMNS, WHOLE_COLUMNS } from './document-sql.ts';

type Viewer = Pick<Owner, 'id' | 'today'>;
type Bind = (value: unknown) => string;

const ONE_DOCUMENT = `
  SELECT to_json(whole) AS document
  FROM (SELECT ${WHOLE_COLUMNS} FROM documents d WHERE d.owner_id = $1 AND d.id = $3) whole`;

// PostgreSQL has no year 0.
const cursorKey = z.tuple([timestampField.refine((at) => !at.startsWith('0000')), idField]);

function periodOf(query: DocumentQuery, bind: Bind): [from: string, to: string] {
  return [bind(query.from ?? '-infinity'), bind(query.to ?? 'infinity')];
}

/** A reversal is dated like the payment that it undoes, so the two add up to nothing. */
function receivedBetween(from: string, to: string): string {
  return `(SELECT sum(amount_cents) FROM payments
    WHERE document_id = d.id AND paid_on BETWEEN ${from} AND ${to})`;
}

function inPeriod(query: DocumentQuery, bind: Bind): string {
  const [from, to] = periodOf(query, bind);
  if (query.status !== 'received') return `d.issue_date BETWEEN ${from} AND ${to}`;
  return `d.paid_cents > 0 AND d.first_paid_on <= ${to} AND d.last_paid_on >= ${from}
    AND ${receivedBetween(from, to)} > 0`;
}

/** Only where a row's share of the overview's figure is none of its own amounts. */
function countedColumn(query: DocumentQuery, bind: Bind): string {
  if (query.status === 'to_invoice') return `, ${NOT_YET_INVOICED} AS counted_cents`;
  if (query.status !== 'received') return '';
  return `, ${receivedBetween(...periodOf(query, bind))} AS counted_cents`;
}

function conditionsOf(query: DocumentQuery, bind: Bind): string[] {
  const conditions = ['d.owner_id = $1'];
  for (const column of ['type', 'client_id', 'currency'] as const) {
    if (query[column]) conditions.push(`d.${column} = ${bind(query[column])}`);
  }
  if (query.status && query.status !== 'received') conditions.push(MATCHES[query.status]);
  if (query.status === 'received' || query.from || query.to) conditions.push(inPeriod(query, bind));

  if (query.q) {
    // A numbered document is found under the client's name of then and of now.
    const text = bind(containing(searchKey(query.q)));
    conditions.push(`(d.search_key LIKE ${text} OR d.client_id IN (
      SELECT id FROM clients WHERE owner_id = $1 AND search_key LIKE ${text}))`);
  }

  const after = readCursor(query.cursor, cursorKey);
  if (after) conditions.push(`(d.created_at, d.id) < (${after.map(bind).join()})`);
  return conditions;
}

function sortKeyOf(json: JsonText): z.infer<typeof cursorKey> {
  const { created_at, id } = JSON.parse(json) as DocumentSummary;
  return [created_at, id];
}

@Injectable()
export class DocumentReader {
  constructor(private readonly manager: EntityManager) {}

  async get(owner: Viewer, id: string): Promise<BillingDocument> {
    const [row] = await queryPrepared<{ document: BillingDocument }>(this.manager, ONE_DOCUMENT, [
      owner.id,
      owner.today,
      id,
    ]);
    if (!row) throw ApiError.notFound('document');
    return row.document;
  }

  /** Each item stays as PostgreSQL wrote it: parsing it only to write it again costs a tenth more. */
  async list(owner: Viewer, query: DocumentQuery): Promise<Page<JsonText>> {
    const columns = query.full ? WHOLE_COLUMNS : SUMMARY_COLUMNS;
    const parameters: unknown[] = [owner.id, owner.today];
    const bind: Bind = (value) => `$${parameters.push(value)}`;
    const rows: { json: JsonText }[] = await this.manager.query(
      `SELECT to_json(item)::text AS json FROM (
         SELECT ${columns} ${countedColumn(query, bind)} FROM (
           SELECT * FROM documents d WHERE ${conditionsOf(query, bind).join(' AND ')}
           ORDER BY d.created_at DESC, d.id DESC LIMIT ${bind(query.limit + 1)}
         ) d ORDER BY d.created_at DESC, d.id DESC
       ) item`,
      parameters,
    );
    return toPage(
      rows,
      query.limit,
      ({ json }) => sortKeyOf(json),
      ({ json }) => json,
    );
  }
}
