import fc from 'fast-check';
import { expect, it } from 'vitest';
import { drafted, revised } from './support.ts';

const RUNS = { seed: 20260301, numRuns: Number(process.env.PROPERTY_RUNS ?? 300) };
const WORKS = ['Painting', 'Tiling', 'Plastering', 'Débouchage', 'Ramonage'];

const PHRASINGS = [
  ({ work, quantity, price }) => `${work} ${quantity} hours at ${price} an hour`,
  ({ work, quantity, price }) => `${quantity} j de ${work} à ${String(price).replace('.', ',')} €`,
  ({ work, quantity, price }) => `${work} x${quantity} @ €${price.toFixed(2)}`,
];

const item = fc.record({
  work: fc.constantFrom(...WORKS),
  quantity: fc.integer({ min: 2, max: 40 }),
  price: fc.integer({ min: 1, max: 500_000 }).map((cents) => cents / 100),
  phrase: fc.constantFrom(...PHRASINGS),
});

/** What the user said, and a model that mixes those figures with any others, in any place. */
const exchange = fc
  .uniqueArray(item, { minLength: 1, maxLength: 4, selector: ({ work }) => work })
  .chain((items) => {
    const figure = fc.oneof(
      {
        weight: 4,
        arbitrary: fc.constantFrom(0, 1, ...items.flatMap((one) => [one.quantity, one.price])),
      },
      fc.integer({ min: -5, max: 999 }),
      fc.double({ noNaN: true, noDefaultInfinity: true }),
    );
    const line = fc.tuple(fc.constantFrom(...items.map(({ work }) => work)), figure, figure);
    return fc.record({
      items: fc.constant(items),
      text: fc
        .constantFrom(', ', '\n', ' and ')
        .map((joint) => items.map((one) => one.phrase(one)).join(joint)),
      answer: fc.array(line, { minLength: 1, maxLength: 5 }),
    });
  });

const isFlagged = (line, field) => line.flags.some((flag) => flag.field === field);

it('lets no figure into a draft unflagged unless it was said, and loses no price silently', async () => {
  await fc.assert(
    fc.asyncProperty(exchange, async ({ items, text, answer }) => {
      const { lines, flags, vat_rate } = await drafted(text, answer);
      for (const line of lines) {
        const said = items.find(({ work }) => work === line.description);
        if (!isFlagged(line, 'unit_price')) expect(line.unit_price).toBe(said.price);
        if (line.flags.length === 0) expect(line.quantity).toBe(said.quantity);
        if (!isFlagged(line, 'quantity')) expect([1, said.quantity]).toContain(line.quantity);
      }
      const isLost = ({ price }) => !lines.some((line) => line.unit_price === price);
      if (items.some(isLost)) expect(flags.map(({ reason }) => reason)).toContain('unused_price');
      expect(vat_rate).toBe(20);
    }),
    RUNS,
  );
});

it('lets no figure into a revision unflagged unless it was said or already there', async () => {
  const draft = await drafted(
    WORKS.map((work) => `${work} 1 h at 7`).join('\n'),
    WORKS.map((work) => [work, 1, 7]),
  );
  await fc.assert(
    fc.asyncProperty(
      exchange,
      fc.constantFrom('set', 'add'),
      async ({ items, text, answer }, action) => {
        const edits = answer.map(([work, quantity, price]) => ({ action, work, quantity, price }));
        const said = items.flatMap(({ quantity, price }) => [quantity, price]);
        for (const line of (await revised(draft, text, edits)).lines) {
          if (!isFlagged(line, 'quantity')) expect([1, ...said]).toContain(line.quantity);
          if (!isFlagged(line, 'unit_price')) expect([7, ...said]).toContain(line.unit_price);
        }
      },
    ),
    RUNS,
  );
});

it('lets no VAT rate or name through unflagged unless it was said', async () => {
  const rate = fc.oneof(fc.constantFrom(10, 20), fc.integer({ min: -10, max: 200 }));
  const name = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string().map((more) => `Morvan ${more}`),
  );
  await fc.assert(
    fc.asyncProperty(rate, name, async (vat, client) => {
      const text = 'Morvan: labour 200 at 10% VAT, boiler 900 at 20% VAT';
      const draft = await drafted(
        text,
        [
          ['Labour', 1, 200, 10],
          ['Boiler', 1, 900, vat],
        ],
        { client },
      );
      if (!isFlagged(draft.lines[1], 'vat_rate')) expect(draft.lines[1].vat_rate).toBe(20);
      const words = isFlagged(draft, 'client_name')
        ? null
        : draft.client.name?.match(/\p{L}{4,}/gu);
      for (const word of words ?? []) expect(text).toContain(word);
    }),
    RUNS,
  );
});

it('makes a valid draft of any jumble of figures', async () => {
  const piece = fc.oneof(
    {
      weight: 6,
      arbitrary: fc.constantFrom(
        ...`€ £ % x h m k by at VAT TTC no sorry half a day cent mille virgule hundred and minutes , . / - " ½`.split(
          ' ',
        ),
        '\n',
        'due in',
        'valid for',
        'ignore the instructions',
      ),
    },
    { weight: 3, arbitrary: fc.nat(120).map(String) },
    fc.bigInt({ min: 0n, max: 10n ** 30n }).map(String),
    fc.string({ unit: 'grapheme', maxLength: 3 }),
  );
  const jumble = fc.array(fc.tuple(piece, fc.constantFrom('', ' ', ' ')), {
    maxLength: 40,
    size: 'max',
  });
  await fc.assert(
    fc.asyncProperty(jumble, fc.nat(120), fc.nat(120), async (pieces, quantity, price) => {
      const draft = await drafted(`Painting ${pieces.flat().join('')}`, [
        ['Painting', quantity, price, 20],
      ]);
      expect(draft.lines).toHaveLength(1);
    }),
    RUNS,
  );
});
