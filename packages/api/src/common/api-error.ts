import type { ErrorCode, FieldErrors } from '@saybill/shared';

interface ErrorDetails {
  fields?: FieldErrors;
  current?: unknown;
  retryAfterSeconds?: number;
}

/** A refusal. The app translates `code`; `message` is for whoever calls the API by hand. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }

  static invalid(fields: FieldErrors): ApiError {
    return new ApiError(400, 'invalid_input', 'Some fields are not valid.', { fields });
  }

  static unauthorized(): ApiError {
    return new ApiError(401, 'unauthorized', 'Sign in first.');
  }

  /** Also the answer for another owner's record, so that nobody can tell the two apart. */
  static notFound(what: string): ApiError {
    return new ApiError(404, 'not_found', `There is no such ${what}.`);
  }

  static conflict(code: ErrorCode, message: string, current?: unknown): ApiError {
    return new ApiError(409, code, message, { current });
  }

  static tooMany(code: ErrorCode, message: string, waitMs: number): ApiError {
    return new ApiError(429, code, message, { retryAfterSeconds: Math.ceil(waitMs / 1000) });
  }
}
