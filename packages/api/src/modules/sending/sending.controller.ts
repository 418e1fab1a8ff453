import { Body, Controller, Get, Post, Put, Query, StreamableFile } from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiProduces } from '@nestjs/swagger';
import {
  documentSchema,
  mailRequestSchema,
  resendRequestSchema,
  sendRequestSchema,
  type BillingDocument,
  type MailRequest,
  type SendRequest,
} from '@saybill/shared';
import {
  ApiError,
  CurrentOwner,
  IdParam,
  Returns,
  revisionQuerySchema,
  type Owner,
  type RevisionQuery,
} from '../../common/index.ts';
import { SendingService } from './sending.service.ts';
import { StoredPdfsService } from './stored-pdfs.service.ts';

const PDF = 'application/pdf';

@Controller('documents/:id')
export class SendingController {
  constructor(
    private readonly sending: SendingService,
    private readonly pdfs: StoredPdfsService,
  ) {}

  @Put('pdf')
  @ApiConsumes(PDF)
  @ApiBody({ schema: { type: 'string', format: 'binary' } })
  @Returns(documentSchema)
  uploadPdf(
    @CurrentOwner() owner: Owner,
    @IdParam() id: string,
    @Query({ schema: revisionQuerySchema }) { revision }: RevisionQuery,
    @Body() content: unknown,
  ): Promise<BillingDocument> {
    return this.pdfs.store(owner, id, content, revision);
  }

  @Get('pdf')
  @ApiProduces(PDF)
  async downloadPdf(@CurrentOwner() owner: Owner, @IdParam() id: string): Promise<StreamableFile> {
    const file = await this.pdfs.find(owner.id, id);
    if (!file) throw ApiError.notFound('PDF');
    const disposition = `attachment; filename="${file.filename}"`;
    return new StreamableFile(file.content, { type: PDF, disposition });
  }

  @Post('send')
  @Returns(documentSchema)
  send(
    @CurrentOwner() owner: Owner,
    @IdParam() id: string,
    @Body({ schema: sendRequestSchema }) request: SendRequest,
  ): Promise<BillingDocument> {
    return request.channel === 'share'
      ? this.sending.confirmShared(owner, id, request.revision)
      : this.sending.mail(owner, id, request);
  }

  @Post('resend')
  @Returns(documentSchema)
  resend(
    @CurrentOwner() owner: Owner,
    @IdParam() id: string,
    @Body({ schema: resendRequestSchema }) request: Partial<MailRequest>,
  ): Promise<BillingDocument> {
    return this.sending.mailAgain(owner, id, 'resend', request);
  }

  @Post('remind')
  @Returns(documentSchema)
  remind(
    @CurrentOwner() owner: Owner,
    @IdParam() id: string,
    @Body({ schema: mailRequestSchema }) request: MailRequest,
  ): Promise<BillingDocument> {
    return this.sending.mailAgain(owner, id, 'remind', request);
  }
}
