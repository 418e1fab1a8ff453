import { countryLine } from '../countries.ts';
import { checkVatNumber, frenchRegistrationDigits } from '../legal/identifiers.ts';
import { buyerCountry } from '../legal/mentions.ts';
import type { Buyer } from '../schemas/client.ts';
import type { Seller } from '../schemas/profile.ts';
import { html, typed, type Content, type Markup } from './html.ts';
import type { Labels } from './labels.ts';
import type { Sheet } from './sheet.ts';

export function masthead({ document, seller, logo, title, labels }: Sheet): Markup {
  return html`<header>
    ${
      logo
        ? html`<img class="logo" src="${logo}" alt="${seller.business_name}" />`
        : html`<div class="brand">${typed(seller.business_name)}</div>`
    }
    <div class="title">
      <h1>${title}</h1>
      ${
        document.number === null
          ? html`<p class="draft">${labels.draft}</p>`
          : html`<p class="number">${document.number}</p>`
      }
    </div>
  </header>`;
}

/** "Ana Roux EI", or nothing when it would only repeat the trading name. */
function legalIdentity({ business_name, legal_name, legal_form }: Seller): string | null {
  const identity = [legal_name ?? business_name, legal_form].filter(Boolean).join(' ');
  return identity === business_name ? null : identity;
}

function registrationLabel(number: string, country: string | null, labels: Labels): string {
  const digits = country === 'FR' ? frenchRegistrationDigits(number) : null;
  if (digits === null) return labels.registrationNumber;
  // "RCS Lyon 732 829 320" already says what it is.
  if (/^\p{L}/u.test(number)) return '';
  return digits.length === 9 ? 'SIREN' : 'SIRET';
}

function identifiers(
  { registration_number, tax_id }: Pick<Seller, 'registration_number' | 'tax_id'>,
  country: string | null,
  labels: Labels,
): Content {
  const isVatNumber = checkVatNumber(tax_id ?? '', country) === 'valid';
  return [
    registration_number &&
      html`<p>
        ${registrationLabel(registration_number, country, labels)} ${typed(registration_number)}
      </p>`,
    tax_id && html`<p>${isVatNumber ? labels.vatNumber : labels.taxId} ${typed(tax_id)}</p>`,
  ];
}

function paragraphs(...texts: (string | null)[]): Content {
  return texts.map((text) => text && html`<p>${typed(text)}</p>`);
}

export function parties(sheet: Sheet): Markup {
  const { document, seller, buyer, labels } = sheet;
  const crossesBorder = buyerCountry(sheet) !== seller.country;
  const countryOf = ({ address, country }: Pick<Buyer, 'address' | 'country'>): string | null =>
    crossesBorder && country ? countryLine(address ?? '', country, sheet.language) : null;
  const contact = [seller.email, seller.phone].filter(Boolean).join(' · ');
  return html`<section class="columns parties">
    <div>
      <h2>${labels.from}</h2>
      <p class="name">${typed(seller.business_name)}</p>
      ${paragraphs(legalIdentity(seller), seller.address, countryOf(seller))}
      <div class="details">
        ${paragraphs(contact)}${identifiers(seller, seller.country, labels)}
      </div>
    </div>
    <div>
      <h2>${document.type === 'quote' ? labels.preparedFor : labels.billedTo}</h2>
      ${
        buyer === null
          ? html`<p class="quiet">${labels.noClient}</p>`
          : html`<p class="name">${typed(buyer.name)}</p>
              ${paragraphs(buyer.address, countryOf(buyer))}
              <div class="details">
                ${paragraphs(buyer.email)}${identifiers(buyer, buyerCountry(sheet), labels)}
              </div>`
      }
    </div>
  </section>`;
}
