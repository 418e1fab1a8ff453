import type { Payment } from '@saybill/shared';
import type { DataSource } from 'typeorm';
import { EXPORT_WORDING } from './export-wording.ts';
import { BATCH_ROWS, inBatches } from './in-batches.ts';
import type { Period } from './period.ts';
import { csvHeader, csvRows } from './spreadsheet.ts';

interface Entry extends Pick<Payment, 'paid_on' | 'amount_cents' | 'method'> {
  position: number;
  number: string;
  client: string;
  currency: string;
}

const ENTRIES = `
  SELECT to_json(entry) AS entry FROM (
    SELECT paid_on, amount_cents, method, position, number, buyer ->> 'name' AS client, d.currency
    FROM payments p JOIN documents d ON d.id = p.document_id
    WHERE p.owner_id = $1 AND paid_on BETWEEN $2 AND $3
      AND (paid_on, number, position) > ($2, $4, $5)
    ORDER BY paid_on, number, position LIMIT ${BATCH_ROWS}
  ) entry`;

export async function* paymentsCsv(
  database: DataSource,
  { ownerId, from, to, language }: Period,
): AsyncGenerator<string> {
  const words = EXPORT_WORDING[language];
  yield csvHeader(
    [
      words.date,
      words.type,
      words.invoice,
      words.client,
      words.currency,
      words.amount,
      words.method,
    ],
    language,
  );

  const batches = inBatches<{ entry: Entry }>((last) => {
    const { paid_on = from, number = '', position = 0 } = last?.entry ?? {};
    return database.query(ENTRIES, [ownerId, paid_on, to, number, position]);
  });
  for await (const batch of batches) {
    const rows = batch.map(({ entry }) => [
      entry.paid_on,
      words.entries[entry.amount_cents < 0 ? 'reversal' : 'payment'],
      entry.number,
      entry.client,
      entry.currency,
      { cents: entry.amount_cents, currency: entry.currency },
      entry.method && words.methods[entry.method],
    ]);
    yield csvRows(rows, language);
  }
}
