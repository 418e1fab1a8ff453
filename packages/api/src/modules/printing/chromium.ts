import { existsSync } from 'node:fs';
import { getChromePath } from 'chrome-launcher';
import { launch, type Browser, type Page } from 'puppeteer-core';

const TIMEOUT_MS = 20_000;

/** The Chromium that the settings name, or else the installed one. */
export function findChromium(configuredPath?: string): string {
  try {
    const path = configuredPath ?? getChromePath();
    if (existsSync(path)) return path;
  } catch {
    // The library's message names a setting of its own, not ours.
  }
  throw new Error('Chromium was not found. Install Chromium or Chrome, or set CHROMIUM_PATH.');
}

/** One Chromium process. Its tabs are kept between jobs, as opening one costs more than printing. */
export class Chromium {
  private readonly browser: Promise<Browser>;
  private readonly idleTabs: Page[] = [];

  constructor(executablePath: string) {
    this.browser = launch({
      executablePath,
      // A pipe opens no debugging port, and ends Chromium even when the server is killed.
      pipe: true,
      protocolTimeout: TIMEOUT_MS,
      // The server finishes its requests before it closes the printer.
      handleSIGINT: false,
      handleSIGTERM: false,
      handleSIGHUP: false,
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--host-resolver-rules=MAP * ~NOTFOUND',
        '--disable-gpu',
        // Hinting for the screen spaces letters unevenly on paper.
        '--font-render-hinting=none',
        // Chromium refuses to start its sandbox as root.
        ...(process.getuid?.() === 0 ? ['--no-sandbox'] : []),
      ],
    });
  }

  async print(html: string): Promise<Uint8Array> {
    const tab = this.idleTabs.pop() ?? (await this.openTab());
    await tab.setContent(html, { timeout: TIMEOUT_MS });
    const pdf = await tab.pdf({
      preferCSSPageSize: true,
      printBackground: true,
      waitForFonts: false,
      timeout: TIMEOUT_MS,
    });
    this.idleTabs.push(tab);
    return pdf;
  }

  async close(): Promise<void> {
    // One that never started, or has crashed, has nothing left to close.
    await this.browser.then((browser) => browser.close()).catch(() => undefined);
  }

  private async openTab(): Promise<Page> {
    const browser = await this.browser;
    const tab = await new Promise<Page>((resolve, reject) => {
      // Puppeteer would wait half a minute for the tab of a Chromium that has ended meanwhile.
      const giveUp = (): void => reject(new Error('Chromium has ended.'));
      browser.on('disconnected', giveUp);
      void browser
        .newPage()
        .then(resolve, reject)
        .finally(() => browser.off('disconnected', giveUp));
    });
    await tab.setJavaScriptEnabled(false);
    await tab.setOfflineMode(true);
    return tab;
  }
}
