import { Logger } from '@nestjs/common';
import { Chromium, findChromium } from './chromium.ts';
import { PrinterBusyError, type PdfPrinter } from './pdf-printer.ts';

const MAX_PRINTING = 2;
const MAX_WAITING = 60;

export class ChromiumPrinter implements PdfPrinter {
  private readonly executablePath: string;
  private chromium: Chromium | null = null;
  private isClosed = false;
  private printing = 0;
  private readonly waiting: (() => void)[] = [];

  /** Throws at once if there is no Chromium, but starts it only when it is needed. */
  constructor(configuredPath?: string) {
    this.executablePath = findChromium(configuredPath);
  }

  async print(html: string): Promise<Uint8Array> {
    await this.waitForTurn();
    try {
      // Chromium may have died since the last job, so a failure gets one try on a new one.
      return await this.attempt(html).catch(() => this.attempt(html));
    } finally {
      this.passTurn();
    }
  }

  async warmUp(): Promise<void> {
    // Phones print for themselves, so the server is still of use without Chromium.
    await this.print('<!doctype html><p>Saybill</p>').catch((error: unknown) => {
      if (!this.isClosed) Logger.error(`Chromium did not start. ${String(error)}`, 'Printing');
    });
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.chromium?.close();
  }

  private async attempt(html: string): Promise<Uint8Array> {
    if (this.isClosed) throw new Error('The printer is closed.');
    const chromium = (this.chromium ??= new Chromium(this.executablePath));
    try {
      return await chromium.print(html);
    } catch (error) {
      if (this.chromium === chromium) {
        this.chromium = null;
        void chromium.close();
      }
      throw error;
    }
  }

  private async waitForTurn(): Promise<void> {
    if (this.printing < MAX_PRINTING) {
      this.printing += 1;
    } else if (this.waiting.length < MAX_WAITING) {
      await new Promise<void>((resolve) => this.waiting.push(resolve));
    } else {
      throw new PrinterBusyError();
    }
  }

  private passTurn(): void {
    const next = this.waiting.shift();
    if (next) next();
    else this.printing -= 1;
  }
}
