import {
  LIMITS,
  type BillingDocument,
  type DocumentQuery,
  type DocumentSummary,
  type Page,
  type PageQuery,
} from '@saybill/shared';
import type { ApiClient } from '../api/api-client';
import type { Download } from './offline-copy';
import type { RecordKind, Records } from './record-kinds';

/** Every draft is kept too, however old. */
const NEWEST_DOCUMENTS = 300;
/** Past this many changed documents, whole pages cost less than a request for each. */
const MOST_SINGLE_REQUESTS = 20;
const DOCUMENTS_PER_PAGE = 100;

async function collect<Item>(
  list: (page: Partial<PageQuery>) => Promise<Page<Item>>,
  limit: number,
  enough = Infinity,
): Promise<Download<Item>> {
  const records: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await list({ cursor, limit });
    records.push(...page.items);
    cursor = page.next_cursor ?? undefined;
  } while (cursor && records.length < enough);
  return { records, isComplete: !cursor };
}

async function newestAndDrafts<Item extends DocumentSummary>(
  list: (query: Partial<DocumentQuery>) => Promise<Page<Item>>,
): Promise<Download<Item>> {
  const newest = await collect(list, DOCUMENTS_PER_PAGE, NEWEST_DOCUMENTS);
  if (newest.isComplete) return newest;
  const drafts = await collect((page) => list({ ...page, status: 'draft' }), DOCUMENTS_PER_PAGE);
  const byId = new Map([...newest.records, ...drafts.records].map((item) => [item.id, item]));
  return { records: [...byId.values()], isComplete: false };
}

/** Lists the rows first, and fetches in full only the documents that have changed. */
async function downloadDocuments(
  { documents }: ApiClient,
  known: ReadonlyMap<string, BillingDocument>,
): Promise<Download<BillingDocument>> {
  function unchanged(row: DocumentSummary): BillingDocument | undefined {
    const document = known.get(row.id);
    // The row still has news of its own: a draft shows its client's current name.
    return document?.updated_at === row.updated_at && document.revision === row.revision
      ? { ...document, ...row }
      : undefined;
  }

  const rows = await newestAndDrafts((query) => documents.list(query));
  if (rows.records.filter((row) => !unchanged(row)).length > MOST_SINGLE_REQUESTS)
    return newestAndDrafts((query) => documents.listWhole(query));

  const records = rows.records.map(async (row) => unchanged(row) ?? documents.get(row.id));
  return { ...rows, records: await Promise.all(records) };
}

export const DOWNLOADS: {
  [Kind in RecordKind]: (
    api: ApiClient,
    known: ReadonlyMap<string, Records[Kind]>,
  ) => Promise<Download<Records[Kind]>>;
} = {
  document: downloadDocuments,
  service: (api) => collect((page) => api.services.list(page), LIMITS.maxPageSize),
  client: async (api) => {
    const lists = [false, true].map((archived) =>
      collect((page) => api.clients.list({ ...page, archived }), LIMITS.maxPageSize),
    );
    return {
      records: (await Promise.all(lists)).flatMap((list) => list.records),
      isComplete: true,
    };
  },
};
