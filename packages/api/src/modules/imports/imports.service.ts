import { Injectable } from '@nestjs/common';
import type { ImportKind, ImportReport } from '@saybill/shared';
import { DataSource, type EntityManager } from 'typeorm';
import { ApiError } from '../../common/index.ts';
import { ClientsService } from '../clients/clients.service.ts';
import { ServicesService } from '../services/services.service.ts';
import { clientFormat } from './client-format.ts';
import type { RecordFormat } from './record-format.ts';
import { serviceFormat } from './service-format.ts';
import { sortRows, type Upload } from './sort-rows.ts';

interface Destination<Input = { name: string }> {
  format: RecordFormat<Input>;
  records: {
    named(ownerId: string, names: string[], manager?: EntityManager): Promise<Input[]>;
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

  preview(kind: ImportKind, upload: Upload): Promise<ImportReport> {
    const { format, records } = this.destinations[kind];
    return sortRows(format, upload, { named: (names) => records.named(upload.owner.id, names) });
  }

  save(kind: ImportKind, upload: Upload): Promise<ImportReport> {
    const { format, records } = this.destinations[kind];
    const { owner } = upload;
    return this.database.transaction(async (manager) => {
      // A second import of the same file waits here, and then finds only duplicates.
      await manager.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [
        `import ${owner.id}`,
      ]);
      const report = await sortRows(format, upload, {
        named: (names) => records.named(owner.id, names, manager),
        add: (inputs) => records.insert(owner.id, inputs, manager),
      });
      if (report.missing[0])
        throw ApiError.invalid({ [`options.columns.${report.missing[0]}`]: 'required' });
      return report;
    });
  }
}
