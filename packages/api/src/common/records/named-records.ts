import { randomUUID } from 'node:crypto';
import { idField, searchKey, type Page, type PageQuery } from '@saybill/shared';
import type { DataSource, EntityManager, ObjectLiteral, SelectQueryBuilder } from 'typeorm';
import { z } from 'zod';
import { insertRows } from '../../database/json-rows.ts';
import { ApiError } from '../api-error.ts';
import type { Clock } from '../clock.ts';
import { containing, readCursor, toPage } from '../paging.ts';
import { refuseRetiredId, retireId } from './deleted-ids.ts';
import { show, type NamedRecordEntity, type Shown } from './named-record.entity.ts';

interface NamedInput {
  id?: string;
  revision?: number;
  name: string;
}

const cursorKey = z.tuple([z.string().refine((key) => !key.includes('\0')), idField]);

function staleRevision(row: NamedRecordEntity): ApiError {
  return ApiError.conflict('stale_revision', 'It was changed on another device.', show(row));
}

/** One owner's records, listed by name, with writes that the app can safely replay. */
export abstract class NamedRecords<Row extends NamedRecordEntity, Input extends NamedInput> {
  protected constructor(
    private readonly entity: new () => Row,
    private readonly noun: string,
    private readonly database: DataSource,
    private readonly clock: Clock,
  ) {}

  async list(
    ownerId: string,
    { cursor, limit, q }: PageQuery,
    filter: Partial<Row> = {},
  ): Promise<Page<Shown<Row>>> {
    const query = this.select({ ...filter, owner_id: ownerId })
      .orderBy('record.sort_key')
      .addOrderBy('record.id')
      .limit(limit + 1);
    const after = readCursor(cursor, cursorKey);
    if (after) query.andWhere('(record.sort_key, record.id) > (:...after)', { after });
    if (q) query.andWhere('record.search_key LIKE :text', { text: containing(searchKey(q)) });
    return toPage(await query.getMany(), limit, (row) => [row.sort_key, row.id], show);
  }

  /** The records that have one of these names, whatever its case and accents. */
  async named(ownerId: string, names: string[], manager?: EntityManager): Promise<Row[]> {
    if (names.length === 0) return [];
    return this.select({ owner_id: ownerId }, manager)
      .andWhere('record.search_key = ANY (:keys)', { keys: names.map(searchKey) })
      .getMany();
  }

  async get(ownerId: string, id: string): Promise<Shown<Row>> {
    const row = await this.select({ owner_id: ownerId, id }).getOne();
    if (!row) throw ApiError.notFound(this.noun);
    return show(row);
  }

  /** A repeat of the same `id` creates nothing, and gives the record as it now is. */
  create(ownerId: string, input: Input): Promise<Shown<Row>> {
    const id = input.id ?? randomUUID();
    return this.database.transaction(async (manager) => {
      await this.insert(ownerId, [{ ...input, id }], manager);
      // After the insert, which waits for a deletion that is under way.
      await refuseRetiredId(manager, ownerId, id);
      const row = await this.select({ owner_id: ownerId, id }, manager).getOne();
      if (!row) throw ApiError.conflict('id_taken', 'This id is already in use.');
      return show(row);
    });
  }

  async insert(ownerId: string, inputs: Input[], manager: EntityManager): Promise<void> {
    const now = this.clock.now();
    const rows: ObjectLiteral[] = inputs.map((input) => ({
      ...input,
      id: input.id ?? randomUUID(),
      owner_id: ownerId,
      revision: 1,
      search_key: searchKey(input.name),
      created_at: now,
      updated_at: now,
    }));
    await insertRows<ObjectLiteral>(manager, this.entity, rows, { skipTaken: true });
  }

  update(ownerId: string, id: string, input: Input): Promise<Shown<Row>> {
    const { id: _id, revision, ...fields } = input;
    return this.database.transaction(async (manager) => {
      const row = await this.lock(manager, ownerId, id);
      // Checked before the revision: this may be a repeat of a write whose reply was lost.
      const isStored = Object.entries(fields).every(
        ([field, value]) => row[field as keyof Row] === value,
      );
      if (isStored) return show(row);
      if (revision !== undefined && revision !== row.revision) throw staleRevision(row);

      const changes: ObjectLiteral = {
        ...fields,
        search_key: searchKey(input.name),
        revision: row.revision + 1,
        updated_at: this.clock.now(),
      };
      await manager.update<ObjectLiteral>(this.entity, { owner_id: ownerId, id }, changes);
      return show<Row>({ ...row, ...changes });
    });
  }

  remove(ownerId: string, id: string, revision?: number): Promise<void> {
    return this.database.transaction(async (manager) => {
      // First, so as to lock the profile before the record, as deleting the account does.
      await retireId(manager, ownerId, id);
      const row = await this.lock(manager, ownerId, id);
      if (revision !== undefined && revision !== row.revision) throw staleRevision(row);
      await manager.delete(this.entity, { owner_id: ownerId, id });
    });
  }

  private select(
    where: { owner_id: string; id?: string },
    manager = this.database.manager,
  ): SelectQueryBuilder<Row> {
    return manager.createQueryBuilder(this.entity, 'record').where(where);
  }

  private async lock(manager: EntityManager, ownerId: string, id: string): Promise<Row> {
    const query = this.select({ owner_id: ownerId, id }, manager).setLock('for_no_key_update');
    const row = await query.getOne();
    if (!row) throw ApiError.notFound(this.noun);
    return row;
  }
}
