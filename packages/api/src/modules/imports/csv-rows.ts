import { MAX_IMPORT_COLUMNS } from '@saybill/shared';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { refusal } from './refusal.ts';

export interface CsvRow {
  /** As a spreadsheet numbers it: empty rows count, and a line break in a cell doesn't. */
  number: number;
  cells: string[];
  hasBrokenQuotes: boolean;
}

/** What Excel saves in English and French. Unrestricted, chardet takes some French lists for Czech. */
const EXCEL_ENCODING = /^(ASCII|UTF-8|UTF-16.E|ISO-8859-1|windows-1252)$/;
/** How accents from any other code page come out: "H‚lŠne", "HŽl?ne". */
const GARBLED = /\ufffd|\p{Ll}[ŽŠ]|\p{L}[ŽŠ‚ˆ‰¯³¹¿]\p{Ll}|[À-ÿ]{4}/u;
/** A PDF, a web page, a contact card, JSON, or a binary file such as a workbook. */
const NOT_CSV = /^\s*(%PDF|<[?!a-z]|BEGIN:VCARD|[[{]\s*["{])|\0/i;

const SAMPLE_BYTES = 50_000;
/** Excel may save a whole sheet of empty rows, but no more than this. */
const ROWS_IN_A_SHEET = 2 ** 20;

export function decode(file: Buffer): string {
  // chardet takes a second over 5 MB, and only the bytes beyond ASCII tell it anything.
  const start = Math.max(
    0,
    file.findIndex((byte) => byte > 127),
  );
  const sample = file.subarray(start, start + SAMPLE_BYTES);
  const encoding = chardet.analyse(sample).find(({ name }) => EXCEL_ENCODING.test(name))?.name;
  if (!encoding) throw refusal('not_csv');
  const text = iconv.decode(file, encoding);
  if (NOT_CSV.test(text) || (!encoding.startsWith('UTF') && GARBLED.test(text)))
    throw refusal('not_csv');
  return text.normalize().replace(/\r+\n?/g, '\n');
}

/** Undoes the two ways in which exports keep a spreadsheet from reading text as a number or formula. */
function plainText(cell: string): string {
  return cell
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[=+\-@\d])/, '');
}

/** The first rows that hold anything. */
export function readRows(text: string, delimiter: string, limit: number): CsvRow[] {
  const rows: CsvRow[] = [];
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // Fast mode would split the whole text into lines before the first step.
    fastMode: false,
    step: ({ data, errors }, parser) => {
      number += 1;
      if (number > ROWS_IN_A_SHEET + 1) throw refusal('too_many_rows');
      const filled = data.findLastIndex((cell) => cell.trim() !== '') + 1;
      if (filled > MAX_IMPORT_COLUMNS) throw refusal('too_many_columns', number);
      // Empty, or only a ruled line.
      if (!data.some((cell) => /[\p{L}\p{N}\p{So}]/u.test(cell))) return;
      const cells = data.slice(0, MAX_IMPORT_COLUMNS).map(plainText);
      if (rows.push({ number, cells, hasBrokenQuotes: errors.length > 0 }) >= limit) parser.abort();
    },
  });
  return rows;
}
