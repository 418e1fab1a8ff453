import { z } from 'zod';
import { FIELD_ERROR_CODES, type FieldErrorCode, type FieldErrors } from './errors.ts';
import { dayField, languageField } from './fields.ts';

export const EXPORT_KINDS = ['invoices', 'payments'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

/** `language` is the spreadsheet's: it sets headings, separator and decimal mark. */
export const accountExportQuerySchema = z.object({ language: languageField.optional() });
export type AccountExportQuery = z.infer<typeof accountExportQuerySchema>;

/** `GET /exports/{kind}`. Both days are included. */
export const periodExportQuerySchema = accountExportQuerySchema
  .extend({ from: dayField.optional(), to: dayField.optional() })
  .refine(({ from, to }) => !from || !to || from <= to, { path: ['to'], error: 'invalid_date' });
export type PeriodExportQuery = z.infer<typeof periodExportQuerySchema>;

/** `GET /account/export/size`. The ZIP is streamed, so a progress bar has only this to go by. */
export const exportSizeSchema = z.object({ documents: z.int(), estimated_bytes: z.int() });
export type ExportSize = z.infer<typeof exportSizeSchema>;

export const IMPORT_KINDS = ['clients', 'services'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

/** What a column can be. A client is named after its company, or else after the person. */
export const IMPORT_FIELDS = {
  clients: [
    'name',
    'first_name',
    'company',
    'email',
    'phone',
    'address',
    'postcode',
    'city',
    'region',
    'country',
    'tax_id',
    'registration_number',
    'kind',
    'language',
  ],
  services: ['name', 'unit', 'price', 'vat'],
} as const satisfies Record<ImportKind, readonly string[]>;

export const importFieldSchema = z.enum([...IMPORT_FIELDS.clients, ...IMPORT_FIELDS.services]);
export type ImportField = z.infer<typeof importFieldSchema>;

export const MAX_IMPORT_COLUMNS = 200;

/** Sent as JSON in the multipart field `options`, beside `file`. */
export const importOptionsSchema = z.object({
  /** One entry for each of the preview's columns, in place of the matching by heading. */
  columns: z.array(importFieldSchema.nullable()).max(MAX_IMPORT_COLUMNS).optional(),
  /** Whether the first row holds headings, when none of them is a known one. */
  has_headings: z.boolean().optional(),
  /** Without this, a bad row stops the whole import. */
  skip_bad_rows: z.boolean().optional(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

const importRowSchema = z.object({
  /** As a spreadsheet numbers it. */
  row: z.int(),
  name: z.string(),
  /** The rest of the record on one line, as it would be saved. */
  details: z.string(),
  problems: z.array(
    z.object({
      /** Null when the row has more cells than there are columns. */
      field: importFieldSchema.nullable(),
      value: z.string(),
      error: z.enum(FIELD_ERROR_CODES),
    }),
  ),
});
export type ImportRow = z.infer<typeof importRowSchema>;

/** `rows` holds the first 50 of `count`. */
const rowGroupSchema = z.object({ count: z.int(), rows: z.array(importRowSchema) });

/** What `POST /imports/{kind}/preview` would save, and what `POST /imports/{kind}` has saved. */
export const importReportSchema = z.object({
  columns: z.array(
    z.object({ heading: z.string(), sample: z.string(), field: importFieldSchema.nullable() }),
  ),
  /** `known` if headings were recognised. Otherwise the user says, through `has_headings`. */
  headings: z.enum(['known', 'first_row', 'none']),
  /** Required fields that no column gives. No row is read until there is none. */
  missing: z.array(importFieldSchema),
  added: rowGroupSchema,
  duplicates: rowGroupSchema,
  bad: rowGroupSchema,
});
export type ImportReport = z.infer<typeof importReportSchema>;

/** Why a whole file is refused with `import_unreadable`, and how its `fields` say so. */
const CAUSE_CODES = {
  empty: 'required',
  not_csv: 'invalid_characters',
  too_many_rows: 'too_many_lines',
  too_many_columns: 'too_large',
  broken_quotes: 'too_long',
  bad_row: 'invalid',
} as const satisfies Record<string, FieldErrorCode>;

export interface ImportRefusal {
  cause: keyof typeof CAUSE_CODES;
  row?: number;
}

export function importRefusalFields({ cause, row }: ImportRefusal): FieldErrors {
  return { [row ? `file.${row}` : 'file']: CAUSE_CODES[cause] };
}

export function readImportRefusal(fields: FieldErrors = {}): ImportRefusal | null {
  const [path, code] = Object.entries(fields).find(([name]) => name.startsWith('file')) ?? [];
  const causes = Object.keys(CAUSE_CODES) as ImportRefusal['cause'][];
  const cause = causes.find((one) => CAUSE_CODES[one] === code);
  return cause ? { cause, row: Number(path?.split('.')[1]) || undefined } : null;
}
