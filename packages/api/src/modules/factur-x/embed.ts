import { createRequire } from 'node:module';
import type { Invoice } from '@e-invoice-eu/core';
import { documentLanguage, printedTitle, type FieldErrors } from '@saybill/shared';
import { notesOf, toUbl } from './invoice.ts';
import type { Issued } from './terms.ts';

type Tree = Record<string, unknown>;
type XmlTree = { 'rsm:CrossIndustryInvoice': { 'rsm:ExchangedDocument': Tree } };

// Its messages can quote the document, which logs must not hold.
const SILENT = {
  log: (): void => undefined,
  warn: (): void => undefined,
  error: (): void => undefined,
};

/** The library's code lists are the standard's, and narrower than what a profile accepts. */
const FIELD_AT_PATH = {
  currency: /currency/i,
  'seller.country': /Supplier.*Country/,
  'buyer.country': /Customer.*Country/,
};

/** The fields behind a refusal by the library, if it is one that a user's input can cause. */
export function rejectedFields(error: unknown): FieldErrors {
  const paths = (error as { errors?: { instancePath?: string }[] }).errors ?? [];
  const rejected = Object.entries(FIELD_AT_PATH).filter(([, pattern]) =>
    paths.some(({ instancePath = '' }) => pattern.test(instancePath)),
  );
  return Object.fromEntries(rejected.map(([field]) => [field, 'invalid']));
}

function forEachText(tree: Tree, visit: (parent: Tree, key: string, text: string) => void): void {
  for (const [key, value] of Object.entries(tree)) {
    if (typeof value === 'string') visit(tree, key, value);
    else if (value instanceof Object) forEachText(value as Tree, visit);
  }
}

/** The library wants no empty key, and the currency repeated beside every amount. */
function libraryInput(issued: Issued): Invoice {
  const ubl = JSON.parse(JSON.stringify(toUbl(issued))) as Invoice['ubl:Invoice'];
  forEachText(ubl, (parent, key) => {
    if (key.endsWith('Amount')) parent[`${key}@currencyID`] = issued.document.currency;
  });
  return { 'ubl:Invoice': ubl };
}

/** The XML writer lets control characters through, and takes "R&D;" for an entity. */
function keepAsText(parent: Tree, key: string, text: string): void {
  const printable = text.replace(/[^\t\n\r\u0020-\ufffd\u{10000}-\u{10ffff}]/gu, ' ');
  parent[key] = text.includes('&') ? { $: printable.replaceAll(']]>', ']] >') } : printable;
}

/**
 * On first use only, as it takes some 60 MB. Its ES module build calls `require` and so fails
 * under Node, which leaves the CommonJS one.
 */
function loadLibrary(): typeof import('@e-invoice-eu/core') {
  return createRequire(import.meta.url)('@e-invoice-eu/core') as ReturnType<typeof loadLibrary>;
}

/** Turns the printed PDF into a PDF/A-3b that carries the invoice as XML. */
export async function embedFacturX(issued: Issued, pdf: Uint8Array): Promise<Uint8Array> {
  const { InvoiceService } = loadLibrary();
  const { document } = issued;
  const language = documentLanguage(issued);
  const title = `${printedTitle(document, language)} ${document.number}`;

  const file = await new InvoiceService(SILENT).generate(libraryInput(issued), {
    format: 'Factur-X-EN16931',
    lang: language,
    pdf: { buffer: pdf, filename: `${document.number}.pdf`, mimetype: 'application/pdf' },
    customMetadata: { title, subject: title, creator: 'Saybill', producer: 'Saybill' },
    // Its input has room for one subject code only, so the notes go straight into its output.
    postProcessor: async (output) => {
      const xml = output as XmlTree;
      xml['rsm:CrossIndustryInvoice']['rsm:ExchangedDocument']['ram:IncludedNote'] = notesOf(
        issued,
      ).map(({ code, text }) => ({ 'ram:Content': text, 'ram:SubjectCode': code }));
      forEachText(xml, keepAsText);
    },
  });
  return file as Uint8Array;
}
