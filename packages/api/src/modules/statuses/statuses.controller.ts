import { Body, Controller, Get, Post } from '@nestjs/common';
import {
  documentSchema,
  statusEventSchema,
  statusRequestSchema,
  type BillingDocument,
  type StatusEvent,
  type StatusRequest,
} from '@saybill/shared';
import { z } from 'zod';
import { CurrentOwner, IdParam, Returns, type Owner } from '../../common/index.ts';
import { DocumentReader } from '../documents/document-reader.ts';
import { StatusesService } from './statuses.service.ts';

@Controller('documents/:id')
export class StatusesController {
  constructor(
    private readonly statuses: StatusesService,
    private readonly documents: DocumentReader,
  ) {}

  @Post('status')
  @Returns(documentSchema)
  set(
    @CurrentOwner() owner: Owner,
    @IdParam() id: string,
    @Body({ schema: statusRequestSchema }) request: StatusRequest,
  ): Promise<BillingDocument> {
    return this.statuses.set(owner, id, request);
  }

  @Get('events')
  @Returns(z.object({ items: z.array(statusEventSchema) }))
  async events(
    @CurrentOwner() owner: Owner,
    @IdParam() id: string,
  ): Promise<{ items: StatusEvent[] }> {
    return { items: (await this.documents.get(owner, id)).history };
  }
}
