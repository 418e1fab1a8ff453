import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { BooksService } from './books.service.ts';
import { DocumentPdfEntity } from './document-pdf.entity.ts';
import { DocumentReader } from './document-reader.ts';
import { DocumentEntity } from './document.entity.ts';
import { DocumentsController } from './documents.controller.ts';
import { DraftsService } from './drafts.service.ts';
import { StatusEventEntity } from './status-event.entity.ts';

@Module({
  imports: [TypeOrmModule.forFeature([DocumentEntity, DocumentPdfEntity, StatusEventEntity])],
  controllers: [DocumentsController],
  providers: [BooksService, DocumentReader, DraftsService],
  exports: [BooksService, DocumentReader],
})
export class DocumentsModule {}
