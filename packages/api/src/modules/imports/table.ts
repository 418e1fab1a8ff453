import { LIMITS, type ImportField, type ImportReport } from '@saybill/shared';
import { decode, readRows, type CsvRow } from './csv-rows.ts';
import { refusal } from './refusal.ts';

export interface Table {
  headings: string[];
  headingsAre: ImportReport['headings'];
  rows: CsvRow[];
}

type FieldOf = (heading: string) => ImportField | undefined;

const DELIMITERS = [';', '\t', ',', '|'];
/** How far down the headings may be, under a title and notes. */
const TOP_ROWS = 30;
const TOP_CHARS = 100_000;

function countFields({ cells }: CsvRow, fieldOf: FieldOf): number {
  return new Set(cells.map(fieldOf).filter(Boolean)).size;
}

function rowsOfWidth(rows: CsvRow[], width: number): number {
  return rows.filter(({ cells, hasBrokenQuotes }) => cells.length === width && !hasBrokenQuotes)
    .length;
}

function best<Item>(items: Item[], score: (item: Item) => number): Item | undefined {
  const scores = items.map(score);
  return items[scores.indexOf(Math.max(...scores))];
}

function countFilled({ cells }: CsvRow): number {
  return cells.filter(Boolean).length;
}

/** A title fills one cell, so the table starts with the first row that fills more. */
function firstTableRow(top: CsvRow[]): CsvRow | undefined {
  return top.find((row) => countFilled(row) > 1);
}

function findKnownHeadings(top: CsvRow[], fieldOf: FieldOf): CsvRow | undefined {
  const likeliest = best(top, (row) => countFields(row, fieldOf));
  if (!likeliest || countFields(likeliest, fieldOf) > 1) return likeliest;
  // One word alone may be a value, such as the unit "unit", unless it names the records from the top.
  const namesRecords = likeliest.cells
    .map(fieldOf)
    .some((field) => field === 'name' || field === 'company');
  return namesRecords && likeliest.number <= (firstTableRow(top)?.number ?? Infinity)
    ? likeliest
    : undefined;
}

/** Papa's own guess is misled by a title row and by decimal commas, so known headings decide first. */
async function chooseDelimiter(text: string, fieldOf: FieldOf): Promise<string> {
  const score = (top: CsvRow[]): number => {
    const known = findKnownHeadings(top, fieldOf);
    if (known)
      return countFields(known, fieldOf) * 2 * TOP_ROWS + rowsOfWidth(top, known.cells.length);
    const widths = top.map(({ cells }) => cells.length);
    // Any delimiter that is absent gives one even column, so that counts for half.
    return Math.max(0, ...widths.map((width) => rowsOfWidth(top, width) / (width > 1 ? 1 : 2)));
  };
  const tries: { delimiter: string; top: CsvRow[] }[] = [];
  for (const delimiter of DELIMITERS) {
    tries.push({ delimiter, top: await readRows(text.slice(0, TOP_CHARS), delimiter, TOP_ROWS) });
  }
  return best(tries, ({ top }) => score(top))?.delimiter ?? ',';
}

function isTotalRow({ cells }: CsvRow): boolean {
  return /^(grand )?tota(ls?|ux)[^\p{L}]*$/iu.test(cells.join(''));
}

/** Finds the table in a file as people save it: any separator, a title above, a total below. */
export async function readTable(
  file: Buffer,
  fieldOf: FieldOf,
  hasHeadings = true,
): Promise<Table> {
  if (file.length === 0) throw refusal('empty');
  // Excel reads a first line of "sep=;" as an instruction, not as a row.
  const text = decode(file).replace(/^"?sep=."?(\r+\n?|\n)/i, '');
  const rowsRead = LIMITS.maxImportRows + 2 * TOP_ROWS;
  const all = await readRows(text, await chooseDelimiter(text, fieldOf), rowsRead);
  const broken = all.find((row) => row.hasBrokenQuotes);
  if (broken) throw refusal('broken_quotes', broken.number);

  const top = all.slice(0, TOP_ROWS);
  const known = findKnownHeadings(top, fieldOf);
  const header = known ?? (hasHeadings ? (firstTableRow(top) ?? top[0]) : undefined);
  const repeatedHeadings = header?.cells.join();
  const rows = all.filter(
    ({ number, cells }) => number > (header?.number ?? 0) && cells.join() !== repeatedHeadings,
  );
  if (rows.slice(-1).some(isTotalRow)) rows.pop();
  if (rows.length === 0) throw refusal('empty');
  if (rows.length > LIMITS.maxImportRows || all.length === rowsRead) throw refusal('too_many_rows');

  if (header) return { headings: header.cells, headingsAre: known ? 'known' : 'first_row', rows };
  const widest = Math.max(...top.map(({ cells }) => cells.length));
  return { headings: Array<string>(widest).fill(''), headingsAre: 'none', rows };
}
