import { chromium } from '@playwright/test';
import { findChromium } from '@saybill/api';
import { PAGE, renderDocument } from '@saybill/shared/template';
import { expect, it, onTestFinished } from 'vitest';
import { pdfPages } from '../packages/api/test/support/pdf.ts';
import { stampFooters } from '../packages/mobile/src/pdf/stamp-footers.ts';
import { MIXED_LINES, printable } from '../packages/shared/test/support/printables.ts';

it('stamps the pages that iOS prints with the footer that the template has elsewhere', async () => {
  const invoice = printable({
    document: { is_deposit: true, lines: Array(25).fill(MIXED_LINES).flat() },
    buyer: { language: 'fr' },
  });
  const browser = await chromium.launch({
    executablePath: findChromium(process.env.CHROMIUM_PATH),
  });
  onTestFinished(() => browser.close());
  const page = await browser.newPage();

  await page.setContent(renderDocument(invoice));
  const expected = await pdfPages(await page.pdf({ preferCSSPageSize: true }));

  await page.setContent(renderDocument(invoice, { marginsFrom: 'printer' }));
  const margin = Object.fromEntries(
    Object.entries(PAGE.margins).map(([side, points]) => [side, `${points / 72}in`]),
  );
  const bare = new Uint8Array(await page.pdf({ format: 'A4', margin }));
  const stamped = await pdfPages(new Uint8Array(await stampFooters(bare.buffer, invoice)));
  const bodies = await pdfPages(bare);

  expect(stamped.length).toBeGreaterThan(1);
  expect(stamped.map(({ text }) => text)).toEqual(
    bodies.map(
      ({ text }, index) =>
        `${text} Facture d’acompte F-2026-0007 Page ${index + 1}/${bodies.length}`,
    ),
  );

  const [ours, templates] = [stamped, expected].map(([{ pieces }]) => {
    const footer = pieces.filter(({ y }) => y < PAGE.margins.bottom);
    const edges = footer.flatMap(({ x, width }) => [x, x + width]);
    return [Math.min(...edges), Math.max(...edges), footer[0].y];
  });
  for (const [index, points] of ours.entries())
    expect(Math.abs(points - templates[index])).toBeLessThan(2);
});
