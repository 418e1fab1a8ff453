import { homeWorkStatement } from '../legal/mentions.ts';
import { html, typed, type Content, type Markup } from './html.ts';
import type { Sheet } from './sheet.ts';

export type Fact = readonly [label: string, value: string | null | undefined];

/** Labelled values, without the empty ones. */
export function factList(className: string, facts: readonly Fact[]): Content {
  const items = facts.flatMap(([label, value]) =>
    value
      ? html`<div>
          <dt>${label}</dt>
          <dd>${typed(value)}</dd>
        </div>`
      : [],
  );
  return items.length > 0 && html`<dl class="${className}">${items}</dl>`;
}

/** When and how much, at a glance on the first page however long the document is. */
export function summary({ document, labels, payable, money, day }: Sheet): Markup {
  const { issue_date, valid_until, due_date } = document;
  return html`<section class="summary">
    ${factList('dates', [
      [labels.issueDate, day(issue_date)],
      [labels.validUntil, valid_until && day(valid_until)],
      [labels.dueDate, due_date && day(due_date)],
    ])}
    ${factList('headline', [[labels.headline[document.type], money(payable)]])}
  </section>`;
}

export function references(sheet: Sheet): Content {
  const { document, labels, day } = sheet;
  // A quote for work on a home must say where, and the editor asks only for another address.
  const needsSite = document.type === 'quote' && homeWorkStatement(sheet) !== null;
  const cited = Object.entries(labels.references).map(([relation, label]): Fact => {
    const other = document.related.find((related) => related.relation === relation);
    return [label, other?.number && labels.dated(other.number, day(other.issue_date))];
  });
  return factList('rows references', [
    ...cited,
    [labels.orderNumber, document.order_number],
    [labels.supplyDate, document.supply_date && day(document.supply_date)],
    [labels.supplyKind, document.supply_kind && labels.supplyKinds[document.supply_kind]],
    [labels.workSite, document.work_site ?? (needsSite ? labels.atClientAddress : null)],
  ]);
}
