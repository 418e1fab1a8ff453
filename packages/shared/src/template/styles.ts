import { cssString } from './html.ts';
import type { Palette } from './palette.ts';

// Phones print without waiting for a font to load, so only installed ones are named.
const FONTS = `-apple-system, 'Helvetica Neue', Roboto, 'Noto Sans', 'Segoe UI', sans-serif`;
const TEXT = '#16181d';
const QUIET = '#5b616e';
const RULE = '#dcdee3';

/** A4, its margins and its footer's text, in points. */
export const PAGE = {
  width: 595,
  height: 842,
  margins: { top: 45, right: 50, bottom: 54, left: 50 },
  footer: { size: 7.5, color: QUIET },
} as const;

/** Margins, and a footer with the document's name and n/N on every page. */
export function pageRule(name: string, pageLabel: string): string {
  const { top, right, bottom, left } = PAGE.margins;
  const footer = `font: ${PAGE.footer.size}pt ${FONTS}; color: ${PAGE.footer.color};`;
  return `@page {
  size: A4;
  margin: ${top}pt ${right}pt ${bottom}pt ${left}pt;
  @bottom-left { ${footer} content: ${cssString(name)}; }
  @bottom-right { ${footer} content: ${cssString(pageLabel)} " " counter(page) "/" counter(pages); }
}`;
}

// All text is dark on light, so a printer that drops backgrounds loses nothing.
export function styles({ accent, tint, ink }: Palette): string {
  return `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { padding: 0 1px; font: 9pt/1.4 ${FONTS}; color: ${TEXT}; font-variant: tabular-nums no-common-ligatures; }
bdi { white-space: pre-wrap; overflow-wrap: anywhere; }
table { width: 100%; border-spacing: 0; }
section { margin-top: 16pt; }
h2 { font-size: 8pt; color: ${ink}; margin-bottom: 3pt; break-after: avoid; }
.quiet, dt { color: ${QUIET}; }
.details { margin-top: 4pt; font-size: 8pt; color: ${QUIET}; }
.columns { display: flex; justify-content: space-between; break-inside: avoid; }
.columns > :first-child { width: 44%; }
.columns > :last-child { width: 52%; }
p + h2 { margin-top: 9pt; }
.rows > div { display: flex; }
.rows dt { flex: none; width: 104pt; }

header { display: flex; justify-content: space-between; align-items: flex-start; }
.logo { max-width: 170pt; max-height: 48pt; }
.brand { padding-top: 5pt; font-size: 15pt; line-height: 1.2; font-weight: 700; }
.brand::after { content: ''; display: block; width: 26pt; margin-top: 9pt; border-top: 2.25pt solid ${accent}; }
.title { margin-left: 28pt; text-align: right; white-space: nowrap; }
h1 { font-size: 24pt; line-height: 1.1; letter-spacing: -0.02em; color: ${ink}; }
.number, .draft { margin-top: 4pt; font-size: 11pt; }
.draft { display: inline-block; padding: 0 8pt; border: 1pt solid; border-radius: 3pt; font-weight: 700; color: #92400e; }
.parties { margin-top: 22pt; }
.name { font-size: 10.5pt; font-weight: 700; }

.summary { display: flex; justify-content: space-between; padding: 10pt 14pt; border-radius: 4pt; background: ${tint}; white-space: nowrap; break-inside: avoid; }
.summary dt { font-size: 8pt; }
.summary dd { font-size: 10pt; line-height: 19pt; font-weight: 700; }
.dates { display: flex; }
.dates > div { margin-right: 28pt; }
.headline { text-align: right; }
.headline dd { font-size: 15pt; color: ${ink}; }
.references { margin-top: 12pt; }

.lines { margin-top: 12pt; }
.lines tr { break-inside: avoid; }
.lines th, .lines td { padding: 5pt 0 5pt 16pt; text-align: right; vertical-align: baseline; white-space: nowrap; }
.lines th { font-size: 8pt; color: ${ink}; border-bottom: 1pt solid ${ink}; }
.lines td { border-bottom: 0.5pt solid ${RULE}; }
.lines .description { width: 100%; padding-left: 0; text-align: left; white-space: normal; }
.lines .quantity { text-align: center; }
.lines .unit { padding-left: 3pt; text-align: left; color: ${QUIET}; }

.reckoning { margin-top: 0; padding-top: 8pt; break-before: avoid; }
aside { padding-top: 3pt; }
.totals th, .totals td { padding: 1.5pt 0; vertical-align: baseline; }
.totals th { font-weight: 400; text-align: left; }
.totals td { padding-left: 10pt; text-align: right; white-space: nowrap; }
.totals th .quiet { font-size: 8pt; }
.totals tr:nth-last-child(2) > * { padding-bottom: 7pt; }
.totals tr:last-child > * { font-size: 12pt; font-weight: 700; color: ${ink}; }
.totals tr + tr:last-child > * { padding-top: 6pt; border-top: 1pt solid ${ink}; }
.totals p { margin-top: 2pt; font-size: 8pt; }

.bank { display: flex; justify-content: space-between; align-items: center; border: 0.5pt solid ${RULE}; border-radius: 4pt; break-inside: avoid; }
.bank > div { padding: 10pt 0 10pt 14pt; }
.bank dt { width: 74pt; }
figure { display: flex; flex: none; align-items: center; padding: 3pt; }
figcaption { width: 72pt; margin-right: 2pt; font-size: 7.5pt; text-align: right; color: ${QUIET}; }
figure svg { width: 80pt; height: 80pt; }
.signature { display: flex; height: 68pt; border: 0.5pt solid ${QUIET}; border-radius: 4pt; font-size: 8pt; color: ${QUIET}; }
.signature span { padding: 6pt 9pt; }
.signature span:first-child { width: 34%; border-right: 0.5pt solid ${RULE}; }

footer { margin-top: 12pt; break-before: avoid; font-size: 7.5pt; color: ${QUIET}; }
footer p + p { margin-top: 3pt; }`;
}
