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

async function toPdf(printable: Printable): Promise<ArrayBuffer> {
  try {
    const file = new File((await printToFileAsync(printOptions(printable))).uri);
    // It lands outside the account's folder, where signing out would not wipe it.
    return await file.arrayBuffer().finally(() => file.delete());
  } catch (cause) {
    throw new ApiError('print_failed', { cause });
  }
}

/** The phone prints by itself, so it has no use for the server. */
export const createPrinter: (server: PdfsApi) => Printer = () => ({ toPdf });
