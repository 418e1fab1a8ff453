import { Column, Entity, PrimaryColumn } from 'typeorm';

/** Never changed: a new logo is a new row, so a sent document keeps the one it was printed with. */
@Entity('logos')
export class LogoEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') owner_id!: string;
  @Column('text') media_type!: string;
  @Column('bytea') content!: Buffer;
}
