import type { BillingDocument, Day, DocumentStatus, StatusEvent } from '@saybill/shared';
import type { EntityManager, FindOptionsWhere } from 'typeorm';
import type { Owner } from '../../common/index.ts';
import { columnsGiven } from '../../database/json-rows.ts';
import { queryPrepared } from '../../database/prepared.ts';
import type { ProfileEntity } from '../profile/profile.entity.ts';
import { DocumentPdfEntity } from './document-pdf.entity.ts';
import { DocumentReader } from './document-reader.ts';
import { DocumentEntity } from './document.entity.ts';
import { StatusEventEntity } from './status-event.entity.ts';

type Changes = Partial<DocumentEntity>;
type EventDetails = Pick<StatusEvent, 'channel'> & Partial<Pick<StatusEvent, 'recipient'>>;

// The app refetches a document when `updated_at` differs, so it must move even if the clock has not.
const LATER = `GREATEST($3, d.updated_at + interval '1 millisecond')`;

/** One owner's documents, inside a transaction that no other write of theirs overlaps. */
export class Books {
  readonly ownerId: string;
  readonly today: Day;
  private readonly reader: DocumentReader;

  constructor(
    readonly manager: EntityManager,
    private readonly owner: Owner,
    readonly profile: ProfileEntity,
    readonly now: Date,
  ) {
    this.ownerId = owner.id;
    this.today = owner.today;
    this.reader = new DocumentReader(manager);
  }

  get(id: string): Promise<BillingDocument> {
    return this.reader.get(this.owner, id);
  }

  /** The matching documents without their lines and links, oldest first. */
  rows(where: FindOptionsWhere<DocumentEntity>): Promise<DocumentEntity[]> {
    return this.manager.find(DocumentEntity, {
      where: { ...where, owner_id: this.ownerId },
      order: { created_at: 'ASC', id: 'ASC' },
    });
  }

  /** The columns that tie a row of another table to this document. */
  keyOf({ id }: { id: string }): { owner_id: string; document_id: string } {
    return { owner_id: this.ownerId, document_id: id };
  }

  async update(document: BillingDocument, changes: Changes): Promise<void> {
    await this.write(document.id, changes);
    await this.touchRelated(document);
  }

  /** Related documents show this one's number, status and total, so they change with it. */
  async touchRelated({ related }: BillingDocument): Promise<void> {
    const ids = related.map(({ id }) => id);
    if (ids.length === 0) return;
    await this.manager.query(
      `UPDATE documents d SET updated_at = ${LATER} WHERE owner_id = $1 AND id = ANY ($2)`,
      [this.ownerId, ids, this.now],
    );
  }

  /** A change to what the document prints. It raises the revision and discards the stored PDF. */
  async revise(
    document: BillingDocument,
    changes: Changes,
    { keepPdf = false } = {},
  ): Promise<void> {
    const pdf_path = keepPdf ? document.pdf_path : null;
    if (pdf_path !== document.pdf_path) {
      await this.manager.delete(DocumentPdfEntity, this.keyOf(document));
    }
    await this.update(document, { ...changes, pdf_path, revision: document.revision + 1 });
  }

  /** The only way a status changes, so each change has its event. */
  async moveTo(
    status: DocumentStatus,
    document: BillingDocument,
    details: EventDetails,
    changes: Changes = {},
  ): Promise<void> {
    await this.update(document, { ...changes, status });
    if (status !== document.status) await this.addEvent('status', status, document, details);
  }

  async noteMail(
    kind: 'resend' | 'reminder',
    document: BillingDocument,
    recipient: string,
  ): Promise<void> {
    await this.write(document.id, {});
    await this.addEvent(kind, document.status, document, { channel: 'email', recipient });
  }

  private async addEvent(
    kind: StatusEvent['kind'],
    to_status: DocumentStatus,
    document: BillingDocument,
    details: EventDetails,
  ): Promise<void> {
    await this.manager.insert(StatusEventEntity, {
      ...this.keyOf(document),
      ...details,
      position: document.history.length,
      kind,
      from_status: document.status,
      to_status,
      at: this.now,
    });
  }

  private async write(id: string, changes: Changes): Promise<void> {
    const columns = columnsGiven(this.manager, DocumentEntity, [changes]);
    await queryPrepared(
      this.manager,
      `UPDATE documents d SET (${[...columns, 'updated_at'].join()}) = (
         SELECT ${[...columns, LATER].join()} FROM json_populate_record(NULL::documents, $4)
       ) WHERE owner_id = $1 AND id = $2`,
      [this.ownerId, id, this.now, JSON.stringify(changes)],
    );
  }
}
