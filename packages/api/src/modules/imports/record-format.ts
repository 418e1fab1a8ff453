import type { FieldErrorCode, ImportField } from '@saybill/shared';
import type { Owner } from '../../common/index.ts';
import type { Vocabulary } from './vocabulary.ts';

/** The filled cells of one row that are matched to a field, left to right. */
export type Cells = (field: ImportField) => string[];

export type Problems = Partial<Record<ImportField, FieldErrorCode>>;
export type Reading<Input> = { input: Input } | { problems: Problems };

/** How one kind of record looks in a spreadsheet. */
export interface RecordFormat<Input> {
  headings: Vocabulary<ImportField>;
  /** Fields that take every column named for them, not only the best named. */
  spreadOverColumns: ImportField[];
  /** Each entry needs a column for one of its fields. */
  required: [ImportField, ...ImportField[]][];
  /** Gets each field's cells in all rows, because the others can settle how to read a number. */
  reader(column: Cells, owner: Owner): (row: Cells) => Reading<Input>;
  describe(input: Input, owner: Owner): (string | null | undefined)[];
  /** A record is a duplicate if it `seeks` a key that an earlier namesake `has`. */
  keys(input: Input): { has: string[]; seeks: string[] };
}
