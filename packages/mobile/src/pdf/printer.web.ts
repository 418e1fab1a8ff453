import { printableSchema, type Printable } from '@saybill/shared';
// Not loaded on demand, since it is needed exactly when nothing more can be loaded.
import { renderDocument } from '@saybill/shared/template';
import type { PdfsApi } from '@/api/endpoints/pdfs';
import type { Printer } from './types';

async function openPrintDialog(printable: Printable): Promise<void> {
  const frame = document.createElement('iframe');
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; visibility: hidden';
  frame.srcdoc = renderDocument(printable);
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
  frame.contentWindow?.print();
}

/** expo-print makes no file in a browser, so the server prints the same template. */
export function createPrinter(server: PdfsApi): Printer {
  return {
    // Parsing leaves out all that is not printed, which keeps the request within its limit.
    toPdf: async (printable) => server.print(printableSchema.parse(printable)),
    openPrintDialog,
  };
}
