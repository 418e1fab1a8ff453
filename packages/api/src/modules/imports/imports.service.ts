import { Injectable } from '@nestjs/common';
import type { ImportKind, ImportReport } from '@saybill/shared';
import { DataSource, type EntityManager } from 'typeorm';
import { ApiError } from '../../common/index.ts';
import { ClientsService } from '../clients/clients.service.ts';
import { ServicesService } from '../services/services.service.ts';
import { clientFormat } from './client-format.ts';
import { planImport, type Upload } from './plan-import.ts';
import type { RecordFormat } from './record-format.ts';
import { badRowRefusal } from './refusal.ts';
import { serviceFormat } from './service-format.ts';

interface Destination<Input = { name: string }> {
  format: RecordFormat<Input>;
  records: {
    all(ownerId: string, manager?: EntityManager): Promise<Input[]>;
    insert(ownerId: string, inputs: Input[], manager: EntityManager): Promise<void>;
  };
}

@Injectable()
export class ImportsService {
  private readonly destinations: Record<ImportKind, Destination>;

  constructor(
    private readonly database: DataSource,
    clients: ClientsService,
    services: ServicesService,
  ) {
    this.destinations = {
      clients: { format: clientFormat, records: clients },
      services: { format: serviceFormat, records: services },
    };
  }

  async preview(kind: ImportKind, upload: Upload): Promise<ImportReport> {
    const { format, records } = this.destinations[kind];
    const { report } = await planImport(format, upload, await records.all(upload.owner.id));
    return report;
  }

  save(kind: ImportKind, upload: Upload): Promise<ImportReport> {
    const { format, records } = this.destinations[kind];
    const { owner, options } = upload;
    return this.database.transaction(async (manager) => {
      // A second import of the same file waits here, and then finds only duplicates.
      await manager.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [
        `import ${owner.id}`,
      ]);
      const saved = await records.all(owner.id, manager);
      const { report, toAdd } = await planImport(format, upload, saved);
      if (report.missing[0])
        throw ApiError.invalid({ [`options.columns.${report.missing[0]}`]: 'required' });
      const [firstBad] = report.bad.rows;
      if (firstBad && !options.skip_bad_rows) throw badRowRefusal(firstBad);

      await records.insert(owner.id, toAdd, manager);
      return report;
    });
  }
}
