import { Readable } from 'node:stream';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { TextDecoder } from '@exodus/bytes/encoding.js';
import { MAX_IMPORT_COLUMNS } from '@saybill/shared';
import { ensureString } from 'ensure-string';
import Papa from 'papaparse';
import { refusal } from './refusal.ts';

// Node 20's own decoder reads Windows-1252 as Latin-1, which loses €, œ and curly quotes.
Object.assign(globalThis, { TextDecoder });

export class CsvRow {
  /** As strings of their own, short cells take ten times the file's size. No file holds a NUL. */
  private readonly joinedCells: string;

  constructor(
    /** As a spreadsheet numbers it: empty rows count, and a line break in a cell doesn't. */
    readonly number: number,
    cells: string[],
    readonly hasBrokenQuotes: boolean,
  ) {
    this.joinedCells = cells.join('\0');
  }

  get cells(): string[] {
    return this.joinedCells.split('\0');
  }
}

/** How accents from a DOS or classic Mac code page come out: "H‚lŠne", "HŽl?ne". */
const GARBLED = /\ufffd|\p{Ll}[ŽŠ]|\p{L}[ŽŠ‚ˆ‰¯³¹¿]\p{Ll}|[À-ÿ]{4}/u;
/** A PDF, a web page, a contact card, JSON, or a binary file such as a workbook. */
const NOT_CSV = /^\s*(%PDF|<[?!a-z]|BEGIN:VCARD|[[{]\s*["{])|\0/i;

/** Excel may save a whole sheet of empty rows, but no more than this. */
const ROWS_IN_A_SHEET = 2 ** 20;
/** Papa holds every cell and error of a row until it ends, which after a stray quote may be never. */
const MAX_ROW_CHARS = 200_000;
/** As much text as is worked on at once. It never ends halfway through a line break. */
const PIECE = /[^]{1,50000}\r*\n?/g;

export function decode(file: Buffer): string {
  const text = ensureString(file);
  if (NOT_CSV.test(text) || GARBLED.test(text)) throw refusal('not_csv');
  return text.normalize();
}

/** Undoes the two ways in which exports keep a spreadsheet from reading text as a number or formula. */
function plainText(cell: string): string {
  return cell
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[=+\-@\d])/, '');
}

/** The first rows that hold anything. */
export async function readRows(text: string, delimiter: string, limit: number): Promise<CsvRow[]> {
  const rows: CsvRow[] = [];
  let number = 0;
  let charsInRow = 0;
  let isCutShort = false;

  async function* pieces(): AsyncGenerator<string> {
    for (const [piece] of text.matchAll(PIECE)) {
      isCutShort = charsInRow >= MAX_ROW_CHARS;
      if (isCutShort) return;
      charsInRow += piece.length;
      yield piece.replace(/\r+\n?/g, '\n');
      await letOthersRun();
    }
  }

  function step({ data, errors }: Papa.ParseStepResult<string[]>, parser: Papa.Parser): void {
    number += 1;
    charsInRow = 0;
    if (number > ROWS_IN_A_SHEET + 1) throw refusal('too_many_rows');
    const filled = data.findLastIndex((cell) => cell.trim() !== '') + 1;
    if (filled > MAX_IMPORT_COLUMNS) throw refusal('too_many_columns', number);
    const hasBrokenQuotes = errors.length > 0;
    if (isCutShort) throw refusal(hasBrokenQuotes ? 'broken_quotes' : 'not_csv', number);
    // Empty, or only a ruled line.
    if (!data.some((cell) => /[\p{L}\p{N}\p{So}]/u.test(cell))) return;
    const cells = data.slice(0, MAX_IMPORT_COLUMNS).map(plainText);
    if (rows.push(new CsvRow(number, cells, hasBrokenQuotes)) >= limit) parser.abort();
  }

  const source = Readable.from(pieces());
  await new Promise((complete, error) => {
    Papa.parse<string[]>(source, { delimiter, newline: '\n', step, complete, error });
  }).finally(() => source.destroy());
  return rows;
}
