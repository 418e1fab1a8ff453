import { printedTitle } from '../legal/titles.ts';
import { documentLanguage, type Printable } from '../schemas/printing.ts';
import { bankDetails, signatureBlock, smallPrint, totalsAndRemarks } from './closing.ts';
import { references, summary } from './facts.ts';
import { masthead, parties } from './heading.ts';
import { html, Markup } from './html.ts';
import { LABELS } from './labels.ts';
import { lineTable } from './lines.ts';
import { paletteFor } from './palette.ts';
import { sheetOf } from './sheet.ts';
import { pageRule, styles } from './styles.ts';

const NO_SCRIPT_NO_NETWORK = "default-src 'none'; style-src 'unsafe-inline'; img-src data:";

const SECTIONS = [
  masthead,
  parties,
  summary,
  references,
  lineTable,
  totalsAndRemarks,
  bankDetails,
  signatureBlock,
  smallPrint,
];

export interface RenderOptions {
  /** iOS takes its margins from the print call, and would add the style sheet's to them. */
  marginsFrom?: 'css' | 'printer';
}

/** What the foot of each page says: the document's name, and the word before n/N. */
export function footerWords(printable: Printable): { name: string; pageLabel: string } {
  const { document } = printable;
  const language = documentLanguage(printable);
  const { draft, page } = LABELS[language];
  const name = `${printedTitle(document, language)} ${document.number ?? `(${draft})`}`;
  return { name, pageLabel: page };
}

/** The one document template: a whole HTML page that needs no script, font or network. */
export function renderDocument(
  printable: Printable,
  { marginsFrom = 'css' }: RenderOptions = {},
): string {
  const sheet = sheetOf(printable);
  const { seller, language } = sheet;
  const { name, pageLabel } = footerWords(printable);
  const page = marginsFrom === 'css' ? pageRule(name, pageLabel) : '';
  const styleElement = `<style>${page}${styles(paletteFor(seller.accent_color))}</style>`;
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${NO_SCRIPT_NO_NETWORK}" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${name}</title>
        ${new Markup(styleElement)}
      </head>
      <body>
        ${SECTIONS.map((section) => section(sheet))}
      </body>
    </html>`.source;
}
