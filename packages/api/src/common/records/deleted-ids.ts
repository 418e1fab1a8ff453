import type { EntityManager } from 'typeorm';
import { ApiError } from '../api-error.ts';

/** Call it in the transaction that deletes a client, a service or a draft. */
export async function retireId(manager: EntityManager, ownerId: string, id: string): Promise<void> {
  await manager.query(
    'INSERT INTO deleted_ids (owner_id, id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [ownerId, id],
  );
}

/** A create whose reply was lost is repeated, maybe after another device deleted the record. */
export async function refuseRetiredId(
  manager: EntityManager,
  ownerId: string,
  id: string,
): Promise<void> {
  const rows = await manager.query<unknown[]>(
    'SELECT FROM deleted_ids WHERE owner_id = $1 AND id = $2',
    [ownerId, id],
  );
  if (rows.length > 0) throw new ApiError(404, 'not_found', 'The record with this id was deleted.');
}
