import {
  documentSchema,
  type BillingDocument,
  type ErrorCode,
  type FieldErrors,
} from '@saybill/shared';

/** The server's codes, and the failures that happen on this side of the network. */
export type FailureCode =
  ErrorCode | 'unreachable' | 'timeout' | 'cancelled' | 'storage_full' | 'not_synced';

interface FailureDetails {
  status?: number;
  fields?: FieldErrors;
  current?: unknown;
  retryAfterSeconds?: number;
  cause?: unknown;
}

/** The one error that the data layer throws. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: FailureCode;
  /** The HTTP status, or 0 when nothing answered. */
  readonly status: number;
  readonly fields: FieldErrors | undefined;
  /** On a conflict, the server's copy of the record. */
  readonly current: unknown;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: FailureCode, details: FailureDetails = {}) {
    super(code, { cause: details.cause });
    this.code = code;
    this.status = details.status ?? 0;
    this.fields = details.fields;
    this.current = details.current;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

export function hasCode<Code extends FailureCode>(
  error: unknown,
  ...codes: Code[]
): error is ApiError & { code: Code } {
  return error instanceof ApiError && codes.some((code) => code === error.code);
}

/** No answer came from our server, so the same request may well succeed later. */
export function isOutOfReach(error: unknown): boolean {
  return hasCode(error, 'unreachable', 'timeout', 'unavailable');
}

/** The server's copy of the document that a refusal is about. */
export function documentIn(error: unknown): BillingDocument | undefined {
  return documentSchema.safeParse(error instanceof ApiError && error.current).data;
}
