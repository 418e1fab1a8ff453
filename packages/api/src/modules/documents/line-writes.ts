import { randomUUID } from 'node:crypto';
import type { LineInput } from '@saybill/shared';
import { queryPrepared } from '../../database/prepared.ts';
import type { Books } from './books.ts';

const COLUMNS = `id, description, quantity, unit, unit_price_cents, vat_bp, ai_flagged, flags,
  source_text`;

const WRITE_LINES = `
  WITH surplus AS (
    DELETE FROM document_lines WHERE owner_id = $1 AND document_id = $2 AND position >= $4
  )
  INSERT INTO document_lines AS stored (owner_id, document_id, position, ${COLUMNS}, service_id)
  SELECT $1, $2, position, ${COLUMNS},
    (SELECT id FROM services WHERE owner_id = $1 AND id = line.service_id FOR KEY SHARE)
  FROM json_populate_recordset(NULL::document_lines, $3) line
  ON CONFLICT (document_id, position) DO UPDATE
    SET (${COLUMNS}, service_id) = (SELECT ${COLUMNS}, service_id FROM (SELECT excluded.*) line)
    WHERE stored.owner_id = $1`;

/**
 * Replaces a document's lines, in one statement whatever their count. A service that is gone, or not
 * the owner's, becomes null.
 */
export async function writeLines(
  books: Books,
  documentId: string,
  lines: LineInput[],
): Promise<void> {
  const usedIds = new Set<string>();
  const rows = lines.map((line, position) => {
    const id = line.id && !usedIds.has(line.id) ? line.id : randomUUID();
    usedIds.add(id);
    return { ...line, id, position };
  });
  const values = [books.ownerId, documentId, JSON.stringify(rows), rows.length];
  await queryPrepared(books.manager, WRITE_LINES, values);
}
