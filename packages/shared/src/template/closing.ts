import { friendlyFormatIBAN } from 'ibantools';
import { renderSVG } from 'uqr';
import { homeWorkStatement, paymentNotes } from '../legal/mentions.ts';
import { factList, type Fact } from './facts.ts';
import { html, Markup, typed, type Content } from './html.ts';
import { sepaPayload } from './sepa.ts';
import type { Sheet } from './sheet.ts';
import { totalsBlock } from './totals.ts';

/** Notes and terms up to this length fill the space beside the totals; longer ones go below. */
const MAX_ASIDE_CHARS = 400;

export function totalsAndRemarks(sheet: Sheet): Content {
  const { document, seller, labels } = sheet;
  const terms = document.type === 'credit_note' ? null : seller.payment_terms;
  const remark = (heading: string, text: string | null): Content =>
    text &&
    html`<h2>${heading}</h2>
      <p>${typed(text)}</p>`;
  const remarks = [remark(labels.notes, document.notes), remark(labels.paymentTerms, terms)];
  const fitAside = [document.notes, terms].join('').length <= MAX_ASIDE_CHARS;
  return [
    html`<section class="columns reckoning">
      <aside>${fitAside && remarks}</aside>
      ${totalsBlock(sheet)}
    </section>`,
    !fitAside && html`<section>${remarks}</section>`,
  ];
}

/** A transfer within the UK takes a sort code and an account number, which end the IBAN. */
function britishAccount(
  iban: string,
  { document, labels }: Pick<Sheet, 'document' | 'labels'>,
): Fact[] {
  if (document.currency !== 'GBP' || !iban.startsWith('GB')) return [];
  return [
    [labels.sortCode, iban.slice(8, 14).match(/../g)?.join('-')],
    [labels.accountNumber, iban.slice(14)],
  ];
}

export function bankDetails({ document, seller, labels, payable }: Sheet): Content {
  const { iban, bic } = seller;
  if (document.type !== 'invoice' || iban === null) return null;
  const name = seller.account_holder ?? seller.legal_name ?? seller.business_name;
  const { currency, number: reference } = document;
  const payload = sepaPayload({ name, iban, bic, currency, reference, cents: payable });
  return html`<section class="bank">
    <div>
      <h2>${labels.payByTransfer}</h2>
      ${factList('rows', [
        [labels.accountHolder, name],
        ...britishAccount(iban, { document, labels }),
        ['IBAN', friendlyFormatIBAN(iban)],
        ['BIC', bic],
        [labels.paymentReference, reference],
      ])}
    </div>
    ${
      payload &&
      html`<figure>
        <figcaption>${labels.scanToPay}</figcaption>
        ${new Markup(renderSVG(payload, { ecc: 'M', border: 4, pixelSize: 1 }))}
      </figure>`
    }
  </section>`;
}

export function signatureBlock(sheet: Sheet): Content {
  const { document, labels } = sheet;
  if (document.type !== 'quote') return null;
  return html`<section class="columns acceptance">
    <div>
      <h2>${labels.acceptance}</h2>
      <p>${labels.howToAccept}</p>
      <p class="details">${homeWorkStatement(sheet)}</p>
    </div>
    <div>
      <div class="signature"><span>${labels.date}</span><span>${labels.signature}</span></div>
    </div>
  </section>`;
}

export function smallPrint(sheet: Sheet): Content {
  const { document, seller } = sheet;
  const notes = document.type === 'invoice' ? paymentNotes(sheet) : [];
  const texts = [notes.map(({ text }) => text).join(' '), seller.insurance, seller.legal_text];
  if (!texts.some(Boolean)) return null;
  return html`<footer>${texts.map((text) => text && html`<p>${typed(text)}</p>`)}</footer>`;
}
