import { QueryFailedError } from 'typeorm';

// SQLSTATE classes for a lost connection, a deadlock, exhausted resources and a shutdown, then
// Node's codes for a socket that failed.
const TRANSIENT_CODE = /^(08|40|53|57|ECONN|ENOENT$|ENOTFOUND$|EPIPE$|ETIMEDOUT$)/;
// pg and TypeORM give these no code.
const TRANSIENT_MESSAGE = /Connection terminated|not queryable|timeout exceeded|already released/i;

export function errorCodeOf(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

export function isForeignKeyViolation(error: unknown): boolean {
  return error instanceof QueryFailedError && errorCodeOf(error) === '23503';
}

/** The name of the constraint that refused a write. */
export function violatedConstraint(error: unknown): string {
  return error instanceof QueryFailedError && 'constraint' in error ? String(error.constraint) : '';
}

/** Whether the same request may well succeed in a moment. */
export function isTransient(error: unknown): boolean {
  return (
    error instanceof Error &&
    (TRANSIENT_CODE.test(errorCodeOf(error)) || TRANSIENT_MESSAGE.test(error.message))
  );
}
