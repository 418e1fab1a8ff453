import { errorCodeOf, isTransient } from './database/errors.ts';

/** One line that says why the server could not start, and what to do about it. */
export function explainStartFailure(error: unknown): string {
  const code = errorCodeOf(error);
  const reason = (error instanceof Error && error.message) || code || String(error);
  if (code === 'EADDRINUSE') {
    return `The port is taken (${reason}): stop what uses it, or set PORT.`;
  }
  if (code === '3D000') {
    return `PostgreSQL says that ${reason}: create it, or correct DATABASE_URL.`;
  }
  if (code.startsWith('28') || code === '42501' || reason.startsWith('SASL')) {
    return `PostgreSQL refused (${reason}): set DATABASE_URL to postgresql://user:password@host/database, with a role that owns that database or may create it.`;
  }
  if (isTransient(error)) {
    return `PostgreSQL can't be reached (${reason}): start it, or set DATABASE_URL to its address.`;
  }
  return reason;
}
