import { createHash, randomBytes, randomInt } from 'node:crypto';
import type { Request } from 'express';

export function newCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashOf(...parts: string[]): Buffer {
  return createHash('sha256').update(parts.join('\n')).digest();
}

export function bearerTokenOf(request: Request): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}
