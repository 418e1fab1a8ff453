import { Column, Entity, PrimaryColumn } from 'typeorm';

/** The latest code of an address, with the day's counts. The address may have no account yet. */
@Entity('sign_in_codes')
export class SignInCodeEntity {
  @PrimaryColumn('text') email!: string;
  /** Null once the code is used up. */
  @Column('bytea', { nullable: true }) code_hash!: Buffer | null;
  @Column('timestamptz', { nullable: true }) sent_at!: Date | null;
  @Column('integer') wrong_tries!: number;
  @Column('date') day!: string;
  @Column('integer') codes_today!: number;
  @Column('integer') wrong_tries_today!: number;
}
