import type { Profile } from '@saybill/shared';
import { z } from 'zod';
import { ApiError } from '../api/api-error';
import { parseStored } from '../offline/account-storage';
import type { KeyValueStorage } from '../offline/device';

export const SESSION_KEY = 'saybill/session';
const SESSION_VERSION = 1;

/** The profile shares the token's key, so that whoever is signed in always has one, offline too. */
export interface StoredSession {
  token: string;
  /** The address that signed in, which may differ from the one that the business prints. */
  email: string;
  profile: Profile;
}

const storedSessionSchema = z.object({
  version: z.literal(SESSION_VERSION),
  token: z.string(),
  email: z.string(),
  profile: z.object({ id: z.string() }),
});

export async function readSession(storage: KeyValueStorage): Promise<StoredSession | null> {
  const stored = parseStored(await storage.getItem(SESSION_KEY));
  return storedSessionSchema.safeParse(stored).success ? (stored as StoredSession) : null;
}

export async function writeSession(
  storage: KeyValueStorage,
  session: StoredSession,
): Promise<void> {
  try {
    await storage.setItem(SESSION_KEY, JSON.stringify({ version: SESSION_VERSION, ...session }));
  } catch (cause) {
    throw new ApiError('storage_full', { cause });
  }
}
