import { Body, Controller, HttpCode, Post, StreamableFile } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import { printableSchema, type Printable } from '@saybill/shared';
import { readLogo } from '../profile/logo-image.ts';
import { PrintingService } from './printing.service.ts';

@Controller('pdf')
export class PrintingController {
  constructor(private readonly printing: PrintingService) {}

  /** For the browser app, which can't make a PDF by itself. Nothing is stored. */
  @Post()
  @HttpCode(200)
  @ApiProduces('application/pdf')
  async print(@Body({ schema: printableSchema }) printable: Printable): Promise<StreamableFile> {
    // Refuses a picture that would unpack into more than Chromium should hold.
    if (printable.logo) readLogo(printable.logo);
    return new StreamableFile(await this.printing.print(printable), { type: 'application/pdf' });
  }
}
