import { vatMentions } from '../legal/mentions.ts';
import { wordingFor } from '../legal/wording.ts';
import { sum } from '../money/arithmetic.ts';
import { grossCents } from '../money/totals.ts';
import { html, typed, type Content, type Markup } from './html.ts';
import type { Sheet } from './sheet.ts';

interface Row {
  label: string;
  detail?: string;
  cents: number;
}

/** From the sum of the lines down to what this document bills. */
function reductionRows({ document, labels, totals, percent, day }: Sheet): Row[] {
  const { discount, deductions } = document;
  const rows: Row[] = deductions.map(({ number, issue_date, rates }) => ({
    label: labels.deposit,
    detail: labels.dated(number, day(issue_date)),
    cents: -sum(rates.map((rate) => rate.net_cents)),
  }));
  if (discount) {
    const detail = 'percent_bp' in discount ? percent(discount.percent_bp) : undefined;
    rows.unshift({ label: labels.discount, detail, cents: -totals.discount_cents });
  }
  return rows.length === 0 ? [] : [{ label: labels.subtotal, cents: totals.lines_cents }, ...rows];
}

function vatRows({ labels, totals, percent, money }: Sheet): Row[] {
  const hasSeveralRates = totals.vat_breakdown.length > 1;
  const rows = totals.vat_breakdown.map((rate) => ({
    label: `${labels.vat} ${percent(rate.vat_bp)}`,
    detail: hasSeveralRates ? labels.vatOn(money(rate.net_cents)) : undefined,
    cents: rate.vat_cents,
  }));
  return hasSeveralRates ? [...rows, { label: labels.totalVat, cents: totals.vat_cents }] : rows;
}

function totalRows(sheet: Sheet): Row[] {
  const { seller, labels, language, totals, chargesVat } = sheet;
  if (!chargesVat) return [{ label: labels.total, cents: totals.total_cents }];
  const { netTotal, grossTotal } = wordingFor(seller.country);
  return [
    { label: netTotal[language], cents: totals.subtotal_cents },
    ...vatRows(sheet),
    { label: grossTotal[language], cents: totals.total_cents },
  ];
}

function prepaymentRows({ labels, totals, payable }: Sheet): Row[] {
  if (payable >= totals.total_cents) return [];
  return [
    { label: labels.alreadyPaid, cents: payable - totals.total_cents },
    { label: labels.headline.invoice, cents: payable },
  ];
}

function wholeJob({ document, labels, totals, money }: Sheet): Content {
  if (document.deductions.length === 0) return null;
  const jobCents = grossCents(totals.job_rates);
  const text = labels.wholeJob(money(jobCents), money(jobCents - totals.total_cents));
  return html`<p class="quiet">${text}</p>`;
}

export function totalsBlock(sheet: Sheet): Markup {
  const rows = [...reductionRows(sheet), ...totalRows(sheet), ...prepaymentRows(sheet)].map(
    ({ label, detail, cents }) =>
      html`<tr>
        <th>${label} <span class="quiet">${detail}</span></th>
        <td>${sheet.money(cents)}</td>
      </tr>`,
  );
  return html`<div class="totals">
    <table>
      ${rows}
    </table>
    ${vatMentions(sheet).map((mention) => html`<p>${typed(mention)}</p>`)}${wholeJob(sheet)}
  </div>`;
}
