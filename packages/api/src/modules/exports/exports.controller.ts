import { pipeline } from 'node:stream/promises';
import { Controller, Get, Param, Query, Res } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import {
  accountExportQuerySchema,
  EXPORT_KINDS,
  exportSizeSchema,
  periodExportQuerySchema,
  type AccountExportQuery,
  type ExportKind,
  type ExportSize,
  type PeriodExportQuery,
} from '@saybill/shared';
import type { Response } from 'express';
import { z } from 'zod';
import { Costly, CurrentOwner, Returns, type Owner } from '../../common/index.ts';
import { AccountExportService } from './account-export.service.ts';
import { CsvExportService } from './csv-export.service.ts';

// Not StreamableFile: it ends the reply cleanly after an error, and half a file would pass for whole.
@Controller()
export class ExportsController {
  constructor(
    private readonly csv: CsvExportService,
    private readonly account: AccountExportService,
  ) {}

  @Get('exports/:kind')
  @Costly()
  @ApiProduces('text/csv')
  period(
    @CurrentOwner() owner: Owner,
    @Param('kind', { schema: z.enum(EXPORT_KINDS) }) kind: ExportKind,
    @Query({ schema: periodExportQuerySchema }) query: PeriodExportQuery,
    @Res() response: Response,
  ): Promise<void> {
    return pipeline(this.csv.write(owner, kind, query), response.attachment(`${kind}.csv`));
  }

  @Get('account/export')
  @Costly()
  @ApiProduces('application/zip')
  everything(
    @CurrentOwner() owner: Owner,
    @Query({ schema: accountExportQuerySchema }) query: AccountExportQuery,
    @Res() response: Response,
  ): Promise<void> {
    return pipeline(
      this.account.zip(owner, query),
      response.attachment(`saybill-${owner.today}.zip`),
    );
  }

  @Get('account/export/size')
  @Returns(exportSizeSchema)
  size(@CurrentOwner() owner: Owner): Promise<ExportSize> {
    return this.account.size(owner);
  }
}
