import { Injectable } from '@nestjs/common';
import type { ExportKind, PeriodExportQuery } from '@saybill/shared';
import { DataSource } from 'typeorm';
import type { Owner } from '../../common/index.ts';
import { invoicesCsv } from './invoices-csv.ts';
import { paymentsCsv } from './payments-csv.ts';

const WRITERS = { invoices: invoicesCsv, payments: paymentsCsv };

@Injectable()
export class CsvExportService {
  constructor(private readonly database: DataSource) {}

  write(owner: Owner, kind: ExportKind, query: PeriodExportQuery): AsyncIterable<string> {
    const { from = '0001-01-01', to = '9999-12-31', language = owner.language } = query;
    return WRITERS[kind](this.database, { ownerId: owner.id, from, to, language });
  }
}
