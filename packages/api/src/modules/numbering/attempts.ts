import { randomUUID } from 'node:crypto';
import type { BillingDocument } from '@saybill/shared';
import { IsNull, MoreThan, Not } from 'typeorm';
import type { Books } from '../documents/books.ts';
import { conflict } from '../documents/refusals.ts';
import { SendAttemptEntity } from './send-attempt.entity.ts';

export function hasAttempt(books: Books, document: BillingDocument): Promise<boolean> {
  return books.manager.existsBy(SendAttemptEntity, books.keyOf(document));
}

/** No platform says whether a share went out, so this record stays for good. */
export async function recordShare(books: Books, document: BillingDocument): Promise<void> {
  const share = { ...books.keyOf(document), channel: 'share' as const };
  if (await books.manager.existsBy(SendAttemptEntity, share)) return;
  await books.manager.insert(SendAttemptEntity, {
    ...share,
    id: randomUUID(),
    started_at: books.now,
  });
}

export async function requireUnclaimed(books: Books, document: BillingDocument): Promise<void> {
  const isClaimed = await books.manager.existsBy(SendAttemptEntity, {
    ...books.keyOf(document),
    claimed_until: MoreThan(books.now),
  });
  if (isClaimed) throw conflict('send_in_progress', document);
}

/** Records an attempt to mail the document, keeps others out meanwhile, and gives its id. */
export async function claim(
  books: Books,
  document: BillingDocument,
  claimMs: number,
): Promise<string> {
  const id = randomUUID();
  await books.manager.insert(SendAttemptEntity, {
    ...books.keyOf(document),
    id,
    channel: 'email',
    started_at: books.now,
    claimed_until: new Date(books.now.getTime() + claimMs),
  });
  return id;
}

/** Gives false if the claim was already ended. */
export async function endClaim(books: Books, id: string): Promise<boolean> {
  const claimed = { owner_id: books.ownerId, id, claimed_until: Not(IsNull()) };
  const ended = await books.manager.update(SendAttemptEntity, claimed, { claimed_until: null });
  return ended.affected === 1;
}

/** Only for an attempt that certainly reached nobody. */
export async function forgetAttempt(books: Books, id: string): Promise<void> {
  await books.manager.delete(SendAttemptEntity, { owner_id: books.ownerId, id });
}
