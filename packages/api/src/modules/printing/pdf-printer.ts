/** Turns the document template's HTML into a PDF. The class is also the injection token. */
export abstract class PdfPrinter {
  abstract print(html: string): Promise<Uint8Array>;

  /** Gets ready ahead of the first job, so that no user waits for a start-up. Never rejects. */
  abstract warmUp(): Promise<void>;

  abstract close(): Promise<void>;
}

/** More jobs are waiting than could be printed before their callers give up. */
export class PrinterBusyError extends Error {}
