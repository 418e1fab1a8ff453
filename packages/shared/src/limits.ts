const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  minDescriptionChars: 10,
  maxDescriptionChars: 2000,
  maxLines: 100,
  maxLineChars: 300,
  maxNameChars: 200,
  maxAddressChars: 500,
  maxNotesChars: 2000,
  maxQuantity: 99_999_999.99,
  maxCents: 99_999_999_999,
  maxValidityDays: 365,
  maxRecordingSeconds: 120,
  maxJsonBytes: MEGABYTE,
  maxPdfBytes: 10 * MEGABYTE,
  maxAudioBytes: 10 * MEGABYTE,
  maxLogoBytes: 300 * 1024,
  maxImportBytes: 5 * MEGABYTE,
  maxImportRows: 20_000,
  maxPageSize: 200,
  codeResendSeconds: 60,
  aiTimeoutMs: 30_000,
} as const;

export const DEFAULTS = {
  currency: 'EUR',
  validityDays: 30,
  dueInDays: 30,
  pageSize: 30,
} as const;
