import type { Readable } from 'node:stream';
import { Injectable } from '@nestjs/common';
import {
  EXPORT_KINDS,
  LIMITS,
  type AccountExportQuery,
  type ExportSize,
  type Page,
  type PageQuery,
} from '@saybill/shared';
import { DataSource } from 'typeorm';
import { Clock, type JsonText, type Owner } from '../../common/index.ts';
import { ClientsService } from '../clients/clients.service.ts';
import { DocumentReader } from '../documents/document-reader.ts';
import { LogoEntity } from '../profile/logo.entity.ts';
import { ProfileService } from '../profile/profile.service.ts';
import { ServicesService } from '../services/services.service.ts';
import { CsvExportService } from './csv-export.service.ts';
import { numberedPdfs } from './numbered-pdfs.ts';
import { zip, type ZipEntry } from './zip.ts';

/** A document may have a hundred lines, so its pages are short. */
const DOCUMENTS_PER_PAGE = 25;
/** Roughly what a document adds besides its PDF: ZIP headers, and its compressed JSON and CSV. */
const BYTES_PER_DOCUMENT = 700;
const BYTES_WHEN_EMPTY = 2000;

function stringified(page: Page<object>): Page<JsonText> {
  return { ...page, items: page.items.map((item) => JSON.stringify(item)) };
}

/** A JSON array of every page's records, one to a line. */
async function* jsonList(
  limit: number,
  read: (query: PageQuery) => Promise<Page<JsonText>>,
): AsyncGenerator<string> {
  let cursor: string | null | undefined;
  let separator = '\n';
  yield '[';
  while (cursor !== null) {
    const page: Page<JsonText> = await read({ cursor, limit });
    if (page.items.length > 0) yield separator + page.items.join(',\n');
    separator = ',\n';
    cursor = page.next_cursor;
  }
  yield '\n]\n';
}

@Injectable()
export class AccountExportService {
  constructor(
    private readonly database: DataSource,
    private readonly profiles: ProfileService,
    private readonly clients: ClientsService,
    private readonly services: ServicesService,
    private readonly documents: DocumentReader,
    private readonly csv: CsvExportService,
    private readonly clock: Clock,
  ) {}

  zip(owner: Owner, query: AccountExportQuery): Readable {
    return zip(this.entries(owner, query), this.clock.now());
  }

  async size(owner: Owner): Promise<ExportSize> {
    const [{ documents, pdf_bytes }]: [{ documents: number; pdf_bytes: string | null }] =
      await this.database.query(
        `SELECT count(*)::int AS documents, sum(octet_length(content)) AS pdf_bytes
         FROM documents d LEFT JOIN document_pdfs ON document_id = d.id AND number IS NOT NULL
         WHERE d.owner_id = $1`,
        [owner.id],
      );
    return {
      documents,
      estimated_bytes: BYTES_WHEN_EMPTY + documents * BYTES_PER_DOCUMENT + Number(pdf_bytes),
    };
  }

  private async *entries(owner: Owner, query: AccountExportQuery): AsyncGenerator<ZipEntry> {
    yield {
      path: 'profile.json',
      content: JSON.stringify(await this.profiles.get(owner), null, 2),
    };
    const lists = {
      clients: jsonList(LIMITS.maxPageSize, (page) =>
        this.clients.list(owner.id, page).then(stringified),
      ),
      services: jsonList(LIMITS.maxPageSize, (page) =>
        this.services.list(owner.id, page).then(stringified),
      ),
      documents: jsonList(DOCUMENTS_PER_PAGE, (page) =>
        this.documents.list(owner, { ...page, full: true }),
      ),
    };
    for (const [name, content] of Object.entries(lists)) yield { path: `${name}.json`, content };
    for (const kind of EXPORT_KINDS) {
      yield { path: `${kind}.csv`, content: this.csv.write(owner, kind, query) };
    }
    yield* this.logos(owner.id);
    for await (const { number, content } of numberedPdfs(this.database, owner.id)) {
      yield { path: `pdfs/${number}.pdf`, content };
    }
    // Had another device deleted the account meanwhile, the lists above would just have ended early.
    await this.profiles.load(owner.id);
  }

  private async *logos(owner_id: string): AsyncGenerator<ZipEntry> {
    const logos = this.database.getRepository(LogoEntity);
    for (const { id } of await logos.find({ where: { owner_id }, select: { id: true } })) {
      const { media_type, content } = await logos.findOneByOrFail({ owner_id, id });
      yield { path: `logos/${id}.${media_type.replace('image/', '')}`, content };
    }
  }
}
