import {
  importRefusalFields,
  LIMITS,
  MAX_IMPORT_COLUMNS,
  type ImportRefusal,
  type ImportRow,
} from '@saybill/shared';
import { ApiError } from '../../common/index.ts';

const MESSAGES: Record<ImportRefusal['cause'], string> = {
  empty: 'The file has no rows to import.',
  not_csv: 'This is not a CSV file in a known encoding. Save it again as CSV UTF-8.',
  too_many_rows: `The file has more than ${LIMITS.maxImportRows} rows.`,
  too_many_columns: `The file has more than ${MAX_IMPORT_COLUMNS} columns.`,
  broken_quotes: 'A quoted cell is not closed properly, or is far too long.',
  bad_row: 'It cannot be read. Correct it, or pass skip_bad_rows.',
};

export function refusal(cause: ImportRefusal['cause'], row?: number, detail = ''): ApiError {
  const message = row ? `Row ${row}${detail}: ${MESSAGES[cause]}` : MESSAGES[cause];
  return new ApiError(400, 'import_unreadable', message, {
    fields: importRefusalFields({ cause, row }),
  });
}

export function badRowRefusal({ row, problems }: ImportRow): ApiError {
  const causes = problems.map(
    ({ field, value, error }) => `${field ?? 'extra cell'} "${value}": ${error}`,
  );
  return refusal('bad_row', row, ` (${causes.join(', ')})`);
}
