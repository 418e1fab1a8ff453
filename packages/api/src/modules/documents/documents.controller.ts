import { Body, Controller, Delete, Get, Header, HttpCode, Post, Put, Query } from '@nestjs/common';
import {
  documentInputSchema,
  documentQuerySchema,
  documentSchema,
  documentSummarySchema,
  documentUpdateSchema,
  pageSchema,
  type BillingDocument,
  type DocumentInput,
  type DocumentQuery,
  type DocumentUpdate,
} from '@saybill/shared';
import {
  CurrentOwner,
  IdParam,
  pageJson,
  Returns,
  revisionQuerySchema,
  type JsonText,
  type Owner,
  type RevisionQuery,
} from '../../common/index.ts';
import { DocumentReader } from './document-reader.ts';
import { DraftsService } from './drafts.service.ts';

@Controller('documents')
export class DocumentsController {
  constructor(
    private readonly documents: DocumentReader,
    private readonly drafts: DraftsService,
  ) {}

  @Get()
  @Returns(pageSchema(documentSummarySchema))
  @Header('Content-Type', 'application/json')
  async list(
    @CurrentOwner() owner: Owner,
    @Query({ schema: documentQuerySchema }) query: DocumentQuery,
  ): Promise<JsonText> {
    return pageJson(await this.documents.list(owner, query));
  }

  @Post()
  @Returns(documentSchema, 201)
  create(
    @CurrentOwner() owner: Owner,
    @Body({ schema: documentInputSchema }) input: DocumentInput,
  ): Promise<BillingDocument> {
    return this.drafts.create(owner, input);
  }

  @Get(':id')
  @Returns(documentSchema)
  get(@CurrentOwner() owner: Owner, @IdParam() id: string): Promise<BillingDocument> {
    return this.documents.get(owner, id);
  }

  @Put(':id')
  @Returns(documentSchema)
  update(
    @CurrentOwner() owner: Owner,
    @IdParam() id: string,
    @Body({ schema: documentUpdateSchema }) input: DocumentUpdate,
  ): Promise<BillingDocument> {
    return this.drafts.update(owner, id, input);
  }

  @Delete(':id')
  @HttpCode(204)
  remove(
    @CurrentOwner() owner: Owner,
    @IdParam() id: string,
    @Query({ schema: revisionQuerySchema }) { revision }: RevisionQuery,
  ): Promise<void> {
    return this.drafts.remove(owner, id, revision);
  }

  @Post(':id/duplicate')
  @Returns(documentSchema, 201)
  duplicate(@CurrentOwner() owner: Owner, @IdParam() id: string): Promise<BillingDocument> {
    return this.drafts.duplicate(owner, id);
  }
}
