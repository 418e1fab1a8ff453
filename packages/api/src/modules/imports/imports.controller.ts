import {
  applyDecorators,
  Body,
  Controller,
  Param,
  Post,
  UploadedFile,
  UseInterceptors,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { ApiConsumes } from '@nestjs/swagger';
import {
  IMPORT_KINDS,
  importOptionsSchema,
  importReportSchema,
  LIMITS,
  type ImportKind,
  type ImportReport,
} from '@saybill/shared';
import { z } from 'zod';
import { ApiError, Costly, CurrentOwner, Returns, type Owner } from '../../common/index.ts';
import { ImportsService } from './imports.service.ts';
import type { Upload } from './sort-rows.ts';

const kindSchema = z.enum(IMPORT_KINDS);

const jsonText = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('invalid');
    return z.NEVER;
  }
});
const formSchema = z.object({
  // Multer takes the file out of the body. It is named here for the OpenAPI document.
  file: z.file().optional(),
  options: jsonText.pipe(importOptionsSchema).optional(),
});
type Form = z.infer<typeof formSchema>;
type SentFile = { buffer: Buffer } | undefined;

function TakesCsv(): MethodDecorator {
  const limits = { fileSize: LIMITS.maxImportBytes, files: 1, fields: 4, fieldSize: 10_000 };
  return applyDecorators(
    Costly(),
    UseInterceptors(FileInterceptor('file', { limits })),
    ApiConsumes('multipart/form-data'),
    Returns(importReportSchema),
  );
}

function toUpload(owner: Owner, file: SentFile, { options = {} }: Form): Upload {
  if (!file) throw ApiError.invalid({ file: 'required' });
  return { owner, file: file.buffer, options };
}

@Controller('imports/:kind')
export class ImportsController {
  constructor(private readonly imports: ImportsService) {}

  @Post('preview')
  @TakesCsv()
  preview(
    @CurrentOwner() owner: Owner,
    @Param('kind', { schema: kindSchema }) kind: ImportKind,
    @UploadedFile() file: SentFile,
    @Body({ schema: formSchema }) form: Form,
  ): Promise<ImportReport> {
    return this.imports.preview(kind, toUpload(owner, file, form));
  }

  @Post()
  @TakesCsv()
  save(
    @CurrentOwner() owner: Owner,
    @Param('kind', { schema: kindSchema }) kind: ImportKind,
    @UploadedFile() file: SentFile,
    @Body({ schema: formSchema }) form: Form,
  ): Promise<ImportReport> {
    return this.imports.save(kind, toUpload(owner, file, form));
  }
}
