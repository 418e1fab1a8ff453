import type { ImportField, ImportOptions, ImportReport, ImportRow } from '@saybill/shared';
import { ApiError, type Owner } from '../../common/index.ts';
import type { CsvRow } from './csv-rows.ts';
import type { Cells, Problems, Reading, RecordFormat } from './record-format.ts';
import { badRowRefusal } from './refusal.ts';
import { readTable, type Table } from './table.ts';

export interface Upload {
  owner: Owner;
  file: Buffer;
  options: ImportOptions;
}

/** The owner's records, which are met a batch at a time so that an import holds few of them. */
export interface Records<Input> {
  named(names: string[]): Promise<Input[]>;
  /** Absent in a preview. A later row may be refused, so it must be part of a transaction. */
  add?(inputs: Input[]): Promise<void>;
}

type Named = { name: string };
type ReadRow<Input> = Omit<ImportRow, 'details'> & { input?: Input };
type Matching = (ImportField | null)[];
type Term = { meaning: ImportField; rank: number } | undefined;

const ROWS_SHOWN = 50;
const CHARS_SHOWN = 300;
const ROWS_PER_BATCH = 500;

function excerpt(text = ''): string {
  return text.slice(0, CHARS_SHOWN);
}

/** Of several columns named for one field, such as "Name" and "Description", the best named wins. */
function matchColumns(terms: Term[], spreadOverColumns: ImportField[]): Matching {
  return terms.map((term, column) => {
    if (!term) return null;
    const isOutdone = terms.some(
      (other, index) =>
        other?.meaning === term.meaning && (other.rank - term.rank || index - column) < 0,
    );
    return isOutdone && !spreadOverColumns.includes(term.meaning) ? null : term.meaning;
  });
}

function listProblems(problems: Problems, cells: Cells): ImportRow['problems'] {
  return (Object.keys(problems) as ImportField[]).flatMap((field) => {
    const error = problems[field];
    return error ? [{ field, error, value: excerpt(cells(field)[0]) }] : [];
  });
}

function cellsOf({ cells }: CsvRow, fields: Matching): Cells {
  return (field) => cells.filter((cell, column) => cell && fields[column] === field);
}

function readRow<Input extends Named>(
  row: CsvRow,
  fields: Matching,
  read: (cells: Cells) => Reading<Input>,
): ReadRow<Input> {
  const cells = cellsOf(row, fields);
  const bad = (problems: ImportRow['problems']): ReadRow<Input> => ({
    row: row.number,
    name: excerpt(cells('company')[0] ?? cells('name')[0]),
    problems,
  });
  const surplus = row.cells.slice(fields.length).find(Boolean);
  // An unquoted separator has shifted the cells, so none of them can be trusted.
  if (surplus) return bad([{ field: null, value: excerpt(surplus), error: 'invalid' }]);
  const reading = read(cells);
  if ('problems' in reading) return bad(listProblems(reading.problems, cells));
  return { row: row.number, name: reading.input.name, problems: [], input: reading.input };
}

/** The first filled cell of each column. */
function samplesOf(rows: CsvRow[]): string[] {
  const samples: string[] = [];
  for (const { cells } of rows) cells.forEach((cell, column) => (samples[column] ||= cell));
  return samples;
}

function emptyReport(
  table: Table,
  fields: Matching,
  required: RecordFormat<unknown>['required'],
): ImportReport {
  const samples = samplesOf(table.rows);
  return {
    columns: table.headings.map((heading, column) => ({
      heading: excerpt(heading),
      sample: excerpt(samples[column]),
      field: fields[column] ?? null,
    })),
    headings: table.headingsAre,
    missing: required
      .filter((any) => !any.some((field) => fields.includes(field)))
      .map(([field]) => field),
    added: { count: 0, rows: [] },
    duplicates: { count: 0, rows: [] },
    bad: { count: 0, rows: [] },
  };
}

/** Sorts a file's rows into new, duplicate and bad. The preview and the import both run this. */
export async function sortRows<Input extends Named>(
  format: RecordFormat<Input>,
  { owner, file, options }: Upload,
  records: Records<Input>,
): Promise<ImportReport> {
  const termOf = (heading: string): Term =>
    format.headings.find(
      heading.replace(new RegExp(`\\b((en|in) )?${owner.currency}\\b`, 'i'), ''),
    );
  const table = await readTable(file, (heading) => termOf(heading)?.meaning, options.has_headings);
  const fields =
    options.columns ?? matchColumns(table.headings.map(termOf), format.spreadOverColumns);
  if (fields.length !== table.headings.length)
    throw ApiError.invalid({ 'options.columns': 'invalid' });

  const report = emptyReport(table, fields, format.required);
  if (report.missing.length > 0) return report;

  const read = format.reader(
    (field) => table.rows.flatMap((row) => cellsOf(row, fields)(field)),
    owner,
  );
  const knownKeys = new Set<string>();
  const remember = (keys: string[]): void => keys.forEach((key) => knownKeys.add(key));
  const count = (
    group: 'added' | 'duplicates' | 'bad',
    { input, ...shown }: ReadRow<Input>,
  ): void => {
    if (++report[group].count > ROWS_SHOWN) return;
    const details = input ? format.describe(input, owner).filter(Boolean).join(' · ') : '';
    report[group].rows.push({ ...shown, details });
  };

  while (table.rows.length > 0) {
    const batch = table.rows.splice(0, ROWS_PER_BATCH).map((row) => readRow(row, fields, read));
    const saved = await records.named(batch.flatMap(({ input }) => input?.name ?? []));
    for (const record of saved) remember(format.keys(record).has);

    const toAdd: Input[] = [];
    for (const row of batch) {
      if (!row.input) {
        count('bad', row);
        continue;
      }
      const { has, seeks } = format.keys(row.input);
      const isDuplicate = seeks.some((key) => knownKeys.has(key));
      count(isDuplicate ? 'duplicates' : 'added', row);
      if (isDuplicate) continue;
      remember(has);
      toAdd.push(row.input);
    }
    if (!records.add) continue;
    const [firstBad] = report.bad.rows;
    if (firstBad && !options.skip_bad_rows) throw badRowRefusal(firstBad);
    await records.add(toAdd);
  }
  return report;
}
