import {
  fieldErrors,
  formatMoney,
  formatPercent,
  parseAmount,
  parsePercent,
  parseScaled,
  searchKey,
  serviceInputSchema,
  type ImportField,
  type Language,
  type Parsed,
  type ServiceInput,
  type Unit,
} from '@saybill/shared';
import type { Problems, RecordFormat } from './record-format.ts';
import { Vocabulary } from './vocabulary.ts';

// Prices are saved without VAT, so no heading for a price that includes it is listed.
const HEADINGS = new Vocabulary<ImportField>({
  name: `name, service name, item name, product name, product/service name, nom, nom du service,
    nom de la prestation, nom du produit, désignation, libellé, intitulé, service, prestation,
    product/service, product, produit, item, article, title, titre, description`,
  unit: 'unit, units, unit of measure, uom, per, unité, unités, unité de mesure',
  price: `unit price excl vat, price excl vat, price ex vat, net price, prix unitaire ht, prix ht,
    prix de vente ht, pu ht, tarif ht, unit price, sales price, prix unitaire, prix de vente, pu,
    price, prix, tarif, rate, montant ht, amount, montant`,
  vat: 'vat rate, tax rate, taux de tva, taux tva, vat, tva, tax, taxe',
});

/** The first word in each language is the one that the preview shows. */
const UNIT_WORDS: Record<Unit, Record<Language, string>> = {
  hour: { en: 'hour, hours, hourly, hr, hrs, h', fr: 'heure, heures, horaire' },
  day: { en: 'day, days, daily, d', fr: 'jour, jours, journée, journées, jr, j' },
  unit: {
    en: 'unit, units, each, ea, item, items, pc, pcs',
    fr: 'unité, unités, pièce, pièces, pce, u',
  },
  'm²': {
    en: 'm², sqm, square metre, square metres, square meter, square meters',
    fr: 'm², mètre carré, mètres carrés',
  },
  flat: {
    en: 'flat, flat rate, flat fee, fixed, fixed price, lump sum, job',
    fr: 'forfait, forfaits, forf, fft, ft, ensemble, ens',
  },
  metre: { en: 'metre, meter, meters, m', fr: 'mètre, mètres, mètre linéaire, ml' },
  km: { en: 'km, kilometer, kilometers', fr: 'km, kilomètre, kilomètres' },
  month: { en: 'month, months, monthly', fr: 'mois, mensuel' },
};
const UNITS = new Vocabulary(
  Object.fromEntries(Object.entries(UNIT_WORDS).map(([unit, { en, fr }]) => [unit, `${en},${fr}`])),
);

const HIGHEST_USUAL_VAT_BP = 3000;

type NumberReader = (text: string) => Parsed;

/** Alone, "1,250" is ambiguous. In a column that also holds "85.50", its comma groups thousands. */
function priceReader(column: string[], currency: string): NumberReader {
  const decimalMarks = new Set(column.map((text) => /([.,])\d{1,2}(?![\d.,])/.exec(text)?.[1]));
  decimalMarks.delete(undefined);
  return (text) => {
    const price = parseAmount(text, currency);
    if (price.ok || price.error !== 'ambiguous_number' || decimalMarks.size !== 1) return price;
    return parseAmount(text.replace(decimalMarks.has('.') ? ',' : '.', ''), currency);
  };
}

/** A spreadsheet saves 20 % as 0.2 once the cell has lost its format. */
function rateReader(column: string[]): NumberReader {
  const asFraction: NumberReader = (text) => parseScaled(text, 4);
  const mayBeFraction = (text: string): boolean => {
    const rate = asFraction(text);
    return rate.ok && rate.value <= HIGHEST_USUAL_VAT_BP && !text.includes('%');
  };
  if (column.every(mayBeFraction)) return asFraction;
  return (text) =>
    mayBeFraction(text) && /[1-9]/.test(text)
      ? { ok: false, error: 'ambiguous_number' }
      : parsePercent(text);
}

export const serviceFormat: RecordFormat<ServiceInput> = {
  headings: HEADINGS,
  spreadOverColumns: [],
  required: [['name'], ['price']],
  reader(column, { currency }) {
    const readPrice = priceReader(column('price'), currency);
    const readRate = rateReader(column('vat'));
    return (cells) => {
      const price = readPrice(cells('price')[0] ?? '');
      const [rate] = cells('vat').map(readRate);
      const [unit = 'unit'] = cells('unit');
      const { data, error } = serviceInputSchema.safeParse({
        name: cells('name').join(' – ').replace(/\s+/g, ' '),
        unit: UNITS.meaningOf(unit.replace(/^(per|par) /i, '')),
        unit_price_cents: price.ok ? price.value : NaN,
        vat_bp: rate && (rate.ok ? rate.value : NaN),
      });
      if (data) return { input: data };

      const refused = fieldErrors(error.issues);
      const problems: Problems = {
        name: refused.name,
        unit: refused.unit,
        price: price.ok ? refused.unit_price_cents : price.error,
        vat: rate?.ok ? refused.vat_bp : rate?.error,
      };
      return { problems };
    };
  },
  describe: ({ unit, unit_price_cents, vat_bp }, { currency, language }) => [
    formatMoney(unit_price_cents, currency, language),
    UNIT_WORDS[unit][language].split(',')[0],
    vat_bp === null ? null : formatPercent(vat_bp, language),
  ],
  keys({ name, unit }) {
    const key = [`${unit} ${searchKey(name)}`];
    return { has: key, seeks: key };
  },
};
