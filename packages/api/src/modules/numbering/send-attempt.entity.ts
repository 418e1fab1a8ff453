import { Column, Entity, PrimaryColumn } from 'typeorm';

/** The record that a document's number may have reached a client. */
@Entity('send_attempts')
export class SendAttemptEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') owner_id!: string;
  @Column('uuid') document_id!: string;
  @Column('text') channel!: 'email' | 'share';
  @Column('timestamptz') started_at!: Date;
  /** Until then a server is taken to be mailing the document, and no other may. */
  @Column('timestamptz', { nullable: true }) claimed_until!: Date | null;
}
