import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import type { Printable } from '@saybill/shared';
import { renderDocument } from '@saybill/shared/template';
import { ApiError } from '../../common/index.ts';
import { PdfPrinter, PrinterBusyError } from './pdf-printer.ts';

const BUSY_WAIT_MS = 5000;

@Injectable()
export class PrintingService implements OnApplicationShutdown {
  private readonly logger = new Logger('Printing');

  constructor(private readonly printer: PdfPrinter) {}

  async print(printable: Printable): Promise<Uint8Array> {
    const html = renderDocument(printable);
    try {
      return await this.printer.print(html);
    } catch (error) {
      if (error instanceof PrinterBusyError)
        throw ApiError.tooMany('rate_limited', 'Too many PDFs are waiting.', BUSY_WAIT_MS);
      this.logger.error(String(error));
      throw new ApiError(503, 'print_failed', 'The PDF could not be made.');
    }
  }

  onApplicationShutdown(): Promise<void> {
    return this.printer.close();
  }
}
