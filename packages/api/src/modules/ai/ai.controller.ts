import { Body, Controller, Post, UploadedFile, UseInterceptors } from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { ApiConsumes, ApiOperation } from '@nestjs/swagger';
import {
  aiDraftSchema,
  aiRevisionSchema,
  draftRequestSchema,
  LIMITS,
  reviseRequestSchema,
  transcribeRequestSchema,
  transcriptSchema,
  type AiDraft,
  type AiRevision,
  type DraftRequest,
  type ReviseRequest,
  type TranscribeRequest,
  type Transcript,
} from '@saybill/shared';
import { ApiError, CurrentOwner, Returns, type Owner } from '../../common/index.ts';
import { DictationService } from './dictation.service.ts';
import { DraftingService } from './drafting.service.ts';
import { HangUp } from './model-call.ts';

const UPLOAD_LIMITS = { fileSize: LIMITS.maxAudioBytes, files: 1, fields: 4, fieldSize: 100 };

@Controller('ai')
export class AiController {
  constructor(
    private readonly drafting: DraftingService,
    private readonly dictation: DictationService,
  ) {}

  @Post('draft')
  @Returns(aiDraftSchema)
  draft(
    @CurrentOwner() owner: Owner,
    @Body({ schema: draftRequestSchema }) request: DraftRequest,
    @HangUp() hangUp: AbortSignal,
  ): Promise<AiDraft> {
    return this.drafting.draft(owner.id, request, hangUp);
  }

  @Post('revise')
  @Returns(aiRevisionSchema)
  revise(
    @CurrentOwner() owner: Owner,
    @Body({ schema: reviseRequestSchema }) request: ReviseRequest,
    @HangUp() hangUp: AbortSignal,
  ): Promise<AiRevision> {
    return this.drafting.revise(owner.id, request, hangUp);
  }

  @Post('transcribe')
  @Returns(transcriptSchema)
  @ApiConsumes('multipart/form-data')
  @ApiOperation({ description: 'The recording goes in the file field `audio`.' })
  @UseInterceptors(FileInterceptor('audio', { limits: UPLOAD_LIMITS }))
  transcribe(
    @CurrentOwner() owner: Owner,
    @UploadedFile() audio: { buffer: Buffer } | undefined,
    @Body({ schema: transcribeRequestSchema }) { language }: TranscribeRequest,
    @HangUp() hangUp: AbortSignal,
  ): Promise<Transcript> {
    if (!audio) throw ApiError.invalid({ audio: 'required' });
    return this.dictation.transcribe(owner.id, audio.buffer, language ?? owner.language, hangUp);
  }
}
