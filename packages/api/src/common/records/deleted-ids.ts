import type { EntityManager } from 'typeorm';
import { ApiError } from '../api-error.ts';

/** Call it in the transaction that deletes a client, a service or a draft. */
export async function retireId(manager: EntityManager, ownerId: string, id: string): Promise<void> {
  await manager.query(
    'INSERT INTO deleted_ids (owner_id, id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [ownerId, id],
  );
}

/** SQL for whether owner $1 has deleted record $2. */
export const IS_RETIRED = 'EXISTS (SELECT FROM deleted_ids WHERE owner_id = $1 AND id = $2)';

/** A create whose reply was lost is repeated, maybe after another device deleted the record. */
export function retiredIdRefusal(): ApiError {
  return new ApiError(404, 'not_found', 'The record with this id was deleted.');
}

export async function refuseRetiredId(
  manager: EntityManager,
  ownerId: string,
  id: string,
): Promise<void> {
  const rows = await manager.query<unknown[]>(`SELECT WHERE ${IS_RETIRED}`, [ownerId, id]);
  if (rows.length > 0) throw retiredIdRefusal();
}
