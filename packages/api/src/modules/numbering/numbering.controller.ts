import { Body, Controller, Delete, Get, Param, Post, Put, Query } from '@nestjs/common';
import {
  documentSchema,
  documentTypeField,
  numberRequestSchema,
  seriesInputSchema,
  seriesSchema,
  type BillingDocument,
  type DocumentType,
  type NumberRequest,
  type Series,
  type SeriesInput,
} from '@saybill/shared';
import { z } from 'zod';
import {
  CurrentOwner,
  IdParam,
  Returns,
  revisionQuerySchema,
  type Owner,
  type RevisionQuery,
} from '../../common/index.ts';
import { NumberingService } from './numbering.service.ts';

@Controller()
export class NumberingController {
  constructor(private readonly numbering: NumberingService) {}

  @Post('documents/:id/number')
  @Returns(documentSchema)
  take(
    @CurrentOwner() owner: Owner,
    @IdParam() id: string,
    @Body({ schema: numberRequestSchema.default({}) }) request: NumberRequest,
  ): Promise<BillingDocument> {
    return this.numbering.take(owner, id, request);
  }

  @Delete('documents/:id/number')
  @Returns(documentSchema)
  giveBack(
    @CurrentOwner() owner: Owner,
    @IdParam() id: string,
    @Query({ schema: revisionQuerySchema }) { revision }: RevisionQuery,
  ): Promise<BillingDocument> {
    return this.numbering.giveBack(owner, id, revision);
  }

  @Get('series')
  @Returns(z.object({ items: z.array(seriesSchema) }))
  async listSeries(@CurrentOwner() owner: Owner): Promise<{ items: Series[] }> {
    return { items: await this.numbering.listSeries(owner) };
  }

  @Put('series/:type')
  @Returns(seriesSchema)
  startSeries(
    @CurrentOwner() owner: Owner,
    @Param('type', { schema: documentTypeField }) type: DocumentType,
    @Body({ schema: seriesInputSchema }) input: SeriesInput,
  ): Promise<Series> {
    return this.numbering.startSeries(owner, type, input);
  }
}
