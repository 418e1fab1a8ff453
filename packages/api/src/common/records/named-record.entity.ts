import { Column, PrimaryColumn } from 'typeorm';

/** What clients and services have in common: an owner, a revision, and a name to list them by. */
export abstract class NamedRecordEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') owner_id!: string;
  @Column('integer') revision!: number;
  @Column('text') name!: string;
  /** `searchKey(name)`. */
  @Column('text') search_key!: string;
  @Column({ type: 'text', insert: false, update: false }) sort_key!: string;
  @Column('timestamptz') created_at!: Date;
  @Column('timestamptz') updated_at!: Date;
}

type Timestamps = 'created_at' | 'updated_at';

/** A row as the API shows it. */
export type Shown<Row> = Omit<Row, 'search_key' | 'sort_key' | Timestamps> &
  Record<Timestamps, string>;

export function show<Row extends NamedRecordEntity>(row: Row): Shown<Row> {
  const { search_key, sort_key, created_at, updated_at, ...fields } = row;
  return { ...fields, created_at: created_at.toISOString(), updated_at: updated_at.toISOString() };
}
