import type { DataSource } from 'typeorm';
import { BATCH_ROWS, inBatches } from './in-batches.ts';

interface ListedPdf {
  id: string;
  number: string;
  bytes: number;
}

/** Several usual PDFs, where a query for each would take longer than sending them. */
const BYTES_PER_QUERY = 250_000;

const LISTING = `
  SELECT id, number, (SELECT octet_length(content) FROM document_pdfs WHERE document_id = id) AS bytes
  FROM documents
  WHERE owner_id = $1 AND number > $2 AND pdf_path IS NOT NULL ORDER BY number LIMIT ${BATCH_ROWS}`;

function* inGroups(listed: ListedPdf[]): Generator<ListedPdf[]> {
  let group: ListedPdf[] = [];
  let bytes = 0;
  for (const pdf of listed) {
    group.push(pdf);
    bytes += pdf.bytes;
    if (bytes < BYTES_PER_QUERY) continue;
    yield group;
    [group, bytes] = [[], 0];
  }
  if (group.length > 0) yield group;
}

/** The stored PDF of each of an owner's numbered documents, in the order of their numbers. */
export async function* numberedPdfs(
  database: DataSource,
  ownerId: string,
): AsyncGenerator<{ number: string; content: Buffer }> {
  const listings = inBatches<ListedPdf>((last) =>
    database.query(LISTING, [ownerId, last?.number ?? '']),
  );
  for await (const listing of listings) {
    for (const group of inGroups(listing)) {
      const stored: { id: string; content: Buffer }[] = await database.query(
        `SELECT document_id AS id, content FROM document_pdfs
         WHERE owner_id = $1 AND document_id = ANY ($2)`,
        [ownerId, group.map(({ id }) => id)],
      );
      const contents = new Map(stored.map(({ id, content }) => [id, content]));
      for (const { id, number } of group) {
        const content = contents.get(id);
        // A number that went back a moment ago took its PDF along.
        if (content) yield { number, content };
      }
    }
  }
}
