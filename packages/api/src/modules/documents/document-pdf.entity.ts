import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('document_pdfs')
export class DocumentPdfEntity {
  @PrimaryColumn('uuid') document_id!: string;
  @Column('uuid') owner_id!: string;
  /** Uploaded while the document had a number, so it is useless once that number goes back. */
  @Column('boolean') shows_number!: boolean;
  @Column('bytea') content!: Buffer;
}
