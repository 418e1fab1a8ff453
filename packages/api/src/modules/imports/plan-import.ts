import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { ImportField, ImportOptions, ImportReport, ImportRow } from '@saybill/shared';
import { ApiError, type Owner } from '../../common/index.ts';
import type { Cells, Problems, RecordFormat } from './record-format.ts';
import { readTable, type Table } from './table.ts';

export interface Upload {
  owner: Owner;
  file: Buffer;
  options: ImportOptions;
}

interface ImportPlan<Input> {
  report: ImportReport;
  toAdd: Input[];
}

type Matching = (ImportField | null)[];
type Term = { meaning: ImportField; rank: number } | undefined;

const ROWS_SHOWN = 50;
const CHARS_SHOWN = 300;
const ROWS_PER_TURN = 250;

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

function emptyReport(
  table: Table,
  fields: Matching,
  required: RecordFormat<unknown>['required'],
): ImportReport {
  return {
    columns: table.headings.map((heading, column) => ({
      heading: excerpt(heading),
      sample: excerpt(table.rows.find(({ cells }) => cells[column])?.cells[column]),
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
export async function planImport<Input extends { name: string }>(
  format: RecordFormat<Input>,
  { owner, file, options }: Upload,
  saved: Input[],
): Promise<ImportPlan<Input>> {
  const termOf = (heading: string): Term =>
    format.headings.find(
      heading.replace(new RegExp(`\\b((en|in) )?${owner.currency}\\b`, 'i'), ''),
    );
  const table = readTable(file, (heading) => termOf(heading)?.meaning, options.has_headings);
  const fields =
    options.columns ?? matchColumns(table.headings.map(termOf), format.spreadOverColumns);
  if (fields.length !== table.headings.length)
    throw ApiError.invalid({ 'options.columns': 'invalid' });

  const report = emptyReport(table, fields, format.required);
  const toAdd: Input[] = [];
  if (report.missing.length > 0) return { report, toAdd };

  const rows = table.rows.map(({ number, cells }) => ({
    number,
    surplus: cells.slice(fields.length).find(Boolean),
    cells: (field: ImportField) => cells.filter((cell, column) => cell && fields[column] === field),
  }));
  const read = format.reader(
    rows.map(({ cells }) => cells),
    owner,
  );
  const knownKeys = new Set(saved.flatMap((record) => format.keys(record).has));

  for (const [index, { number, surplus, cells }] of rows.entries()) {
    if (index % ROWS_PER_TURN === 0) await letOthersRun();
    const count = (
      group: 'added' | 'duplicates' | 'bad',
      input?: Input,
      problems: ImportRow['problems'] = [],
    ): void => {
      if (++report[group].count > ROWS_SHOWN) return;
      const name = input?.name ?? excerpt(cells('company')[0] ?? cells('name')[0]);
      const details = input ? format.describe(input, owner).filter(Boolean).join(' · ') : '';
      report[group].rows.push({ row: number, name, details, problems });
    };
    const reading = read(cells);
    if (surplus) {
      // An unquoted separator has shifted the cells, so none of them can be trusted.
      count('bad', undefined, [{ field: null, value: excerpt(surplus), error: 'invalid' }]);
    } else if ('problems' in reading) {
      count('bad', undefined, listProblems(reading.problems, cells));
    } else {
      const { has, seeks } = format.keys(reading.input);
      const isDuplicate = seeks.some((key) => knownKeys.has(key));
      count(isDuplicate ? 'duplicates' : 'added', reading.input);
      if (isDuplicate) continue;
      has.forEach((key) => knownKeys.add(key));
      toAdd.push(reading.input);
    }
  }
  return { report, toAdd };
}
