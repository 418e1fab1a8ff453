import type { Printable } from '@saybill/shared';
import { PAGE, renderDocument } from '@saybill/shared/template';
import { File } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';
import { ApiError } from '@/api/api-error';
import type { PdfsApi } from '@/api/endpoints/pdfs';
import type { Printer } from './types';

function printOptions(printable: Printable): FilePrintOptions {
  const { width, height, margins } = PAGE;
  // Android reads its margins from the CSS, and would apply the system's font scale to the page.
  return Platform.OS === 'ios'
    ? { width, height, margins, html: renderDocument(printable, { marginsFrom: 'printer' }) }
    : { width, height, textZoom: 100, html: renderDocument(printable) };
}

/** iOS ignores the template's footer, and expo-print has no option for one. */
async function withFooters(pdf: ArrayBuffer, printable: Printable): Promise<ArrayBuffer> {
  try {
    const { stampFooters } = await import('./stamp-footers');
    return await stampFooters(pdf, printable);
  } catch {
    // Pages without their numbers serve better than a document that can't be sent.
    return pdf;
  }
}

async function toPdf(printable: Printable): Promise<ArrayBuffer> {
  try {
    const { uri, numberOfPages } = await printToFileAsync(printOptions(printable));
    const file = new File(uri);
    // It lands outside the account's folder, where signing out would not wipe it.
    const pdf = await file.arrayBuffer().finally(() => file.delete());
    return Platform.OS === 'ios' && numberOfPages > 1 ? await withFooters(pdf, printable) : pdf;
  } catch (cause) {
    throw new ApiError('print_failed', { cause });
  }
}

/** The phone prints by itself, so it has no use for the server. */
export const createPrinter: (server: PdfsApi) => Printer = () => ({ toPdf });
