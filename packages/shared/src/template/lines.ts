import { lineTotalCents } from '../money/arithmetic.ts';
import { formatQuantity } from '../money/format.ts';
import { lineVatBp } from '../money/totals.ts';
import { html, typed, type Markup } from './html.ts';
import type { Sheet } from './sheet.ts';

export function lineTable(sheet: Sheet): Markup {
  const { document, labels, language, chargesVat, money, percent } = sheet;
  const rows = document.lines.map((line) => {
    const [one, many] = labels.units[line.unit];
    return html`<tr>
      <td class="description">${typed(line.description)}</td>
      <td>${formatQuantity(line.quantity, language)}</td>
      <td class="unit">${labels.isPlural(line.quantity) ? many : one}</td>
      <td>${money(line.unit_price_cents)}</td>
      ${chargesVat && html`<td class="quiet">${percent(lineVatBp(line, document))}</td>`}
      <td>${money(lineTotalCents(line))}</td>
    </tr>`;
  });
  return html`<table class="lines">
    <thead>
      <tr>
        <th class="description">${labels.description}</th>
        <th class="quantity" colspan="2">${labels.quantity}</th>
        <th>${chargesVat ? labels.netUnitPrice : labels.unitPrice}</th>
        ${chargesVat && html`<th>${labels.vat}</th>`}
        <th>${chargesVat ? labels.netAmount : labels.amount}</th>
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}
