import { formatPercent, type BillingDocument } from '@saybill/shared';
import type { DataSource } from 'typeorm';
import { EXPORT_WORDING, type ExportWording } from './export-wording.ts';
import { BATCH_ROWS, inBatches } from './in-batches.ts';
import type { Period } from './period.ts';
import { csvHeader, csvRows, type Amount, type Cell } from './spreadsheet.ts';

const STORED = [
  'number',
  'issue_date',
  'due_date',
  'currency',
  'subtotal_cents',
  'vat_cents',
  'total_cents',
  'paid_cents',
  'balance_cents',
  'vat_breakdown',
  'vat_regime',
  'vat_reason',
] as const;

interface Entry extends Pick<BillingDocument, (typeof STORED)[number]> {
  kind: keyof ExportWording['types'];
  status: keyof ExportWording['statuses'];
  client: string;
  client_tax_id: string | null;
  credited_number: string | null;
}

type Column = [heading: string, cell: (entry: Entry) => Cell];

// One that is numbered but not delivered is listed too, or the series would show a gap.
const ISSUED = `owner_id = $1 AND type <> 'quote' AND number IS NOT NULL
  AND issue_date BETWEEN $2 AND $3`;

const RATES = `
  SELECT DISTINCT (rate ->> 'vat_bp')::int AS vat_bp
  FROM documents, jsonb_array_elements(vat_breakdown) rate WHERE ${ISSUED} ORDER BY 1`;

// As JSON, days stay text and amounts arrive as numbers.
const ENTRIES = `
  SELECT to_json(entry) AS entry FROM (
    SELECT ${STORED.join()}, CASE WHEN is_deposit THEN 'deposit' ELSE type END AS kind,
      CASE WHEN credited_cents = nullif(total_cents, 0) THEN 'credited' ELSE status END AS status,
      buyer ->> 'name' AS client, buyer ->> 'tax_id' AS client_tax_id,
      (SELECT number FROM documents WHERE id = d.credited_invoice_id) AS credited_number
    FROM documents d WHERE ${ISSUED} AND (issue_date, number) > ($2, $4)
    ORDER BY issue_date, number LIMIT ${BATCH_ROWS}
  ) entry`;

/** Credit notes count against the rest, so that each column adds up to the period's figure. */
function signed({ kind, currency }: Entry, cents: number | undefined): Amount | null {
  return cents === undefined ? null : { cents: kind === 'credit_note' ? -cents : cents, currency };
}

function noVatReason({ vat_regime, vat_reason }: Entry, words: ExportWording): Cell {
  if (vat_regime === 'standard') return null;
  return vat_regime === 'other' ? vat_reason : words.regimes[vat_regime];
}

function columnsFor(rates: number[], { language }: Period): Column[] {
  const words = EXPORT_WORDING[language];
  const atRate = (heading: string, rate: number, part: 'net_cents' | 'vat_cents'): Column => [
    `${heading} ${formatPercent(rate, language)}`,
    (entry) => signed(entry, entry.vat_breakdown.find(({ vat_bp }) => vat_bp === rate)?.[part]),
  ];
  return [
    [words.number, (entry) => entry.number],
    [words.type, (entry) => words.types[entry.kind]],
    [words.date, (entry) => entry.issue_date],
    [words.dueDate, (entry) => entry.due_date],
    [words.client, (entry) => entry.client],
    [words.clientVatNumber, (entry) => entry.client_tax_id],
    [words.status, (entry) => words.statuses[entry.status]],
    [words.currency, (entry) => entry.currency],
    [words.net, (entry) => signed(entry, entry.subtotal_cents)],
    [words.vat, (entry) => signed(entry, entry.vat_cents)],
    [words.total, (entry) => signed(entry, entry.total_cents)],
    ...rates.flatMap((rate) => [
      atRate(words.netAt, rate, 'net_cents'),
      atRate(words.vat, rate, 'vat_cents'),
    ]),
    [words.paid, (entry) => signed(entry, entry.paid_cents)],
    [words.due, (entry) => signed(entry, entry.balance_cents)],
    [words.credits, (entry) => entry.credited_number],
    [words.noVat, (entry) => noVatReason(entry, words)],
  ];
}

/** A row for each invoice and credit note, with a net and a VAT column for each rate in the period. */
export async function* invoicesCsv(database: DataSource, period: Period): AsyncGenerator<string> {
  const { ownerId, from, to, language } = period;
  const found: { vat_bp: number }[] = await database.query(RATES, [ownerId, from, to]);
  const rates = found.map(({ vat_bp }) => vat_bp);
  const columns = columnsFor(rates, period);
  yield csvHeader(
    columns.map(([heading]) => heading),
    language,
  );

  const batches = inBatches<{ entry: Entry }>((last) =>
    database.query(ENTRIES, [
      ownerId,
      last?.entry.issue_date ?? from,
      to,
      last?.entry.number ?? '',
    ]),
  );
  for await (const batch of batches) {
    const used = batch.flatMap(({ entry }) => entry.vat_breakdown);
    if (used.some(({ vat_bp }) => !rates.includes(vat_bp))) {
      throw new Error('An invoice issued during the export has a VAT rate without a column.');
    }
    yield csvRows(
      batch.map(({ entry }) => columns.map(([, cell]) => cell(entry))),
      language,
    );
  }
}
