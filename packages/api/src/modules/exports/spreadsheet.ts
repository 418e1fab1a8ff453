import { amountToInput, type Language } from '@saybill/shared';
import Papa from 'papaparse';

const DELIMITERS: Record<Language, string> = { en: ',', fr: ';' };

/** Without it, Excel doesn't read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

// Also after a separator, where a spreadsheet set to the other language would start a new cell.
const FORMULA_START = /(^|[,;\t\r\n])(?="*[=+\-@])/g;

export interface Amount {
  cents: number;
  currency: string;
}
export type Cell = string | Amount | null | undefined;

function cellText(cell: Cell, language: Language): string {
  if (typeof cell === 'string') return cell.replace(FORMULA_START, "$1'");
  return cell ? amountToInput(cell.cents, cell.currency, language) : '';
}

export function csvRows(rows: Cell[][], language: Language): string {
  const texts = rows.map((row) => row.map((cell) => cellText(cell, language)));
  return `${Papa.unparse(texts, { delimiter: DELIMITERS[language] })}\r\n`;
}

export function csvHeader(headings: string[], language: Language): string {
  return BYTE_ORDER_MARK + csvRows([headings], language);
}
