import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('sessions')
export class SessionEntity {
  @PrimaryColumn('bytea') token_hash!: Buffer;
  @Column('uuid') owner_id!: string;
  @Column('timestamptz') last_used_at!: Date;
}
