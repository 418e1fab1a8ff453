import { TextDecoder } from '@exodus/bytes/encoding.js';
import { MAX_IMPORT_COLUMNS } from '@saybill/shared';
import { ensureString } from 'ensure-string';
import Papa from 'papaparse';
import { refusal } from './refusal.ts';

// Node 20's own decoder reads Windows-1252 as Latin-1, which loses €, œ and curly quotes.
Object.assign(globalThis, { TextDecoder });

export interface CsvRow {
  /** As a spreadsheet numbers it: empty rows count, and a line break in a cell doesn't. */
  number: number;
  cells: string[];
  hasBrokenQuotes: boolean;
}

/** How accents from a DOS or classic Mac code page come out: "H‚lŠne", "HŽl?ne". */
const GARBLED = /\ufffd|\p{Ll}[ŽŠ]|\p{L}[ŽŠ‚ˆ‰¯³¹¿]\p{Ll}|[À-ÿ]{4}/u;
/** A PDF, a web page, a contact card, JSON, or a binary file such as a workbook. */
const NOT_CSV = /^\s*(%PDF|<[?!a-z]|BEGIN:VCARD|[[{]\s*["{])|\0/i;

/** Excel may save a whole sheet of empty rows, but no more than this. */
const ROWS_IN_A_SHEET = 2 ** 20;

export function decode(file: Buffer): string {
  const text = ensureString(file);
  if (NOT_CSV.test(text) || GARBLED.test(text)) throw refusal('not_csv');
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
