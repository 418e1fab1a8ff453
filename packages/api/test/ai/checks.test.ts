import { describe, expect, it } from 'vitest';
import { amounts, drafted, reasons } from './support.ts';

const TILING = { name: 'Tiling', unit: 'm²', unit_price_cents: 4500, vat_bp: 1000 };

describe('code calculates', () => {
  it.each([
    ['Washer 19.99', ['Washer', 1, 19.99], [1, 'flat', 19.99]],
    ['Leak search 2h30 at 58€50/h', ['Leak search', 2.5, 58.5], [2.5, 'hour', 58.5]],
    ['Turf 4 m by 5 m at 30 per m2', ['Turf', 20, 30], [20, 'm²', 30]],
    ['Door 180 including VAT', ['Door', 1, 180], [1, 'flat', 150]],
    ['Porte 143 € TTC (TVA 10 %)', ['Porte', 1, 143], [1, 'flat', 130]],
    ['Door 180 including paint plus VAT', ['Door', 1, 180], [1, 'flat', 180]],
    ['Paint 3 doors, 300 for the lot', ['Paint doors', 3, 300], [1, 'flat', 300]],
    ['Travel 140 km at 0.45', ['Travel', 1, 0.45], [140, 'km', 0.45]],
    ['3 hours of labour at 58', ['3 h of labour', 1, 58], [3, 'hour', 58]],
    ['3 blinds at 90', ['3 blinds', 1, 90], [3, 'unit', 90]],
    ['Painting, 4 days at 200 a day', ['Painting', 1, 200], [4, 'day', 200]],
  ])('%s', async (text, line, expected) => {
    const draft = await drafted(text, [line]);
    expect([draft.lines.map(amounts), draft.uncertain]).toEqual([[expected], []]);
  });

  it('counts unpriced things that the model left in the description', async () => {
    const { lines } = await drafted('Reglaze 4 windows', [['Reglaze 4 windows', 1, 0]]);
    expect([amounts(lines[0]), reasons(lines[0])]).toEqual([
      [4, 'unit', 0],
      ['unit_price: no_price'],
    ]);
  });

  it('keeps the quantity out of the description', async () => {
    const answer = [
      ["3 h de main-d'œuvre", 3, 58],
      ['4 vannes', 4, 9],
    ];
    const { lines } = await drafted("3 h de main-d'œuvre à 58, 4 vannes à 9", answer);
    expect(lines.map((line) => line.description)).toEqual(["Main-d'œuvre", 'Vannes']);
  });

  it('takes no VAT out for a business that charges none', async () => {
    const draft = await drafted('Porte 180 TTC', [['Porte', 1, 180]], {
      vat_regime: 'small_business',
    });
    expect(draft.lines[0].unit_price).toBe(180);
  });

  it('gives each line the rate said beside it, and its own words', async () => {
    const draft = await drafted('Labour 2000 at 10% VAT, boiler 3000 at 20%', [
      ['Labour', 1, 2000, 10],
      ['Boiler', 1, 3000, 20],
    ]);
    expect(draft).toMatchObject({
      vat_rate: 10,
      lines: [
        { vat_rate: null, source_text: 'Labour 2000 at 10% VAT' },
        { vat_rate: 20, source_text: 'boiler 3000 at 20%' },
      ],
      uncertain: [],
    });
  });

  it("fills the period that the document's type has", async () => {
    const text = 'Tap 85, due in 7 days, valid for two weeks';
    expect(await drafted(text, [['Tap', 1, 85]])).toMatchObject({
      validity_days: 14,
      due_in_days: null,
    });
    expect(await drafted(text, [['Tap', 1, 85]], { type: 'invoice' })).toMatchObject({
      validity_days: null,
      due_in_days: 7,
    });
  });
});

describe('a line is flagged for', () => {
  it.each([
    ['an invented price', 'Replace the tap', ['Tap', 1, 85], 'unit_price: not_said'],
    ['a calculated price', 'Paint, 3 days at 250', ['Paint', 1, 750], 'unit_price: not_said'],
    ['an invented quantity', 'Replace the tap 85', ['Tap', 2, 85], 'quantity: not_said'],
    ['a house number as price', 'Tap, 14 Alder Row', ['Tap', 1, 14], 'unit_price: not_said'],
    ['no price', 'Replace the tap', ['Tap', 1, 0], 'unit_price: no_price'],
    ['a rate with no time', 'Weeding at 30 an hour', ['Weeding', 1, 30], 'quantity: not_said'],
    [
      'hours priced by the day',
      'Weeding 3 h at 200 a day',
      ['Weeding', 3, 200],
      'quantity: unclear',
    ],
    ['the wrong count', 'Paint 2 rooms, 3 days at 250', ['Paint', 2, 250], 'quantity: unclear'],
    ['a dropped count', '8 downlights 42', ['Downlights', 1, 42], 'quantity: unclear'],
    [
      'a count that multiplies',
      '2 painters, 3 days at 200',
      ['Painters', 3, 200],
      'quantity: unclear',
    ],
    ['swapped figures', '8 downlights at 42', ['Downlights', 42, 8], 'unit_price: unclear'],
    [
      'a price for each or for all',
      '5 fence panels 400',
      ['Fence panels', 5, 400],
      'unit_price: unclear',
    ],
    [
      'a price taken back',
      'Felling 400, no, access is hard, 480',
      ['Felling', 1, 400],
      'unit_price: unclear',
    ],
    ['rounded time', 'Call, 20 minutes at 60 an hour', ['Call', 0.33, 60], 'quantity: rounded'],
    [
      'a rounded net price',
      'Coaching 5 hours at 100 including VAT',
      ['Coaching', 5, 100],
      'unit_price: rounded',
    ],
    [
      'a price below a cent',
      'Editing 2400 words at 0.085',
      ['Editing', 2400, 0.085],
      'unit_price: rounded',
    ],
    ['a size before a whole price', 'Gate 3.5 m at 900', ['Gate', 3.5, 900], 'quantity: unclear'],
    ['a price as quantity', 'Pergola 1900', ['Pergola', 1900, 0], 'quantity: unclear'],
    ['a quantity as price', 'Tags, 45 at 8 €', ['Tags', 1, 45], 'quantity: unclear'],
    ['a size as price', 'Motor 20 Nm, 285 €', ['Motor', 1, 20], 'unit_price: unclear'],
    [
      "the previous item's price",
      '3 m of pipe at 12 a metre and a new cover',
      ['New cover', 3, 12],
      'unit_price: unclear',
    ],
    ['a translation', 'Débouchage 95', ['Unblocking', 1, 95], 'description: not_said'],
  ])('%s', async (_, text, line, reason) => {
    expect(reasons((await drafted(text, [line])).lines[0])).toContain(reason);
  });

  it.each([
    [
      "each other's prices",
      'Tap 90, valve 40',
      [
        ['Tap', 1, 40],
        ['Valve', 1, 90],
      ],
    ],
    [
      'a price used twice',
      'Tap 90, and the valve',
      [
        ['Tap', 1, 90],
        ['Valve', 1, 90],
      ],
    ],
  ])('%s', async (_, text, lines) => {
    expect((await drafted(text, lines)).lines.map(reasons)).toEqual([
      ['unit_price: unclear'],
      ['unit_price: unclear'],
    ]);
  });

  it.each([
    ['DJ 5 hours at 70 €, meet at gate 12', ['Gate', 1, 12]],
    ['She hits 50 and wants a DJ, 5 hours at 70', ['Hits 50', 1, 50]],
    ['Saturday 18 I was out all night as the DJ, 5 hours at 70', ['DJ fee', 1, 18]],
  ])('a stray number that became its price: %s', async (text, stray) => {
    const { lines } = await drafted(text, [['DJ', 5, 70], stray]);
    expect(reasons(lines[1])).toContain('unit_price: unclear');
  });

  it('a correction that the model gave to a made-up line', async () => {
    const { lines } = await drafted('9 tiles at 17 each, wait, I counted again, 11', [
      ['Tiles', 9, 17],
      ['Total', 1, 11],
    ]);
    expect(reasons(lines[0])).toContain('quantity: unclear');
  });

  it('a VAT note that may or may not cover it', async () => {
    const { lines } = await drafted('Tap 120, valve 60 inc VAT', [
      ['Tap', 1, 120],
      ['Valve', 1, 60],
    ]);
    expect(lines.map((line) => [line.unit_price, reasons(line)])).toEqual([
      [120, ['unit_price: unclear']],
      [50, []],
    ]);
  });
});

describe('the draft points out', () => {
  it.each([
    ['Tap 85\ntravel 30 €', { field: 'lines', reason: 'unused_price', words: '30 €' }],
    ['Tap 85\ntwo hours of labour', { field: 'lines', reason: 'unclear', words: 'two hours' }],
    ['Tap 85, with 10% off', { field: 'lines', reason: 'unclear', words: 'with 10% off' }],
    ['Tap 85, tiling', { field: 'lines', reason: 'unclear', words: 'Tiling' }],
    [
      'Tap 85 and replace the hose',
      { field: 'lines', reason: 'unclear', words: 'replace the hose' },
    ],
    ['Tap 85. Scaffold TBC', { field: 'lines', reason: 'unclear', words: 'Scaffold TBC' }],
    ['Tap 85, reverse charge', { field: 'vat_rate', reason: 'unclear', words: 'reverse charge' }],
    ['Tap £85', { field: 'currency', reason: 'other_currency', words: '£85' }],
    [
      'Tap 85, valid for 400 days',
      { field: 'validity_days', reason: 'unclear', words: '400 days' },
    ],
    [
      'Tap 85, a@example.com or b@example.com',
      { field: 'client_email', reason: 'unclear', words: 'a@example.com' },
    ],
  ])('%j', async (text, flag) => {
    expect((await drafted(text, [['Tap', 1, 85]], { services: [TILING] })).flags).toEqual([flag]);
  });
});

describe('saved services', () => {
  const services = [TILING, { name: 'Boiler', unit: 'flat', unit_price_cents: 190_000 }];
  const lineOf = async (text, line) => (await drafted(text, [line], { services })).lines[0];

  it('give a missing price, with their VAT rate', async () => {
    expect(await lineOf('tiling 12 m2', ['Tiling', 12, 0])).toMatchObject({
      unit_price: 45,
      vat_rate: 10,
      flags: [],
    });
  });

  it('give way to a price and a rate that were said', async () => {
    expect(await lineOf('tiling 12 m2 at 40, VAT 20%', ['Tiling', 12, 40])).toMatchObject({
      unit_price: 40,
      vat_rate: null,
      flags: [],
    });
  });

  it('give a flagged price to the only one that a short name can mean', async () => {
    const booth = { name: 'Photo booth with prints', unit: 'flat', unit_price_cents: 29_000 };
    const { lines } = await drafted('the booth', [['Booth', 1, 0]], { services: [booth] });
    expect([lines[0].unit_price, reasons(lines[0])]).toEqual([290, ['unit_price: unclear']]);
  });

  it("give a flagged price in place of another line's", async () => {
    const answer = [
      ['Boiler', 1, 12],
      ['6 valves', 6, 12],
    ];
    const { lines } = await drafted('A boiler and 6 valves at 12 each', answer, { services });
    expect([lines[0].unit_price, lines[0].uncertain]).toEqual([
      1900,
      expect.arrayContaining(['unit_price']),
    ]);
  });

  it.each([
    ['another unit', 'tiling 2 days', ['Tiling', 2, 0], 'unit_price: no_price'],
    ['no quantity', 'do the tiling', ['Tiling', 1, 0], 'quantity: not_said'],
    ['work in another price', 'boiler included', ['Boiler', 1, 0], 'unit_price: unclear'],
    ['other work', 'boiler flue repair', ['Boiler flue repair', 1, 0], 'unit_price: unclear'],
  ])('are not trusted for %s', async (_, text, line, reason) => {
    expect(reasons(await lineOf(text, line))).toEqual([reason]);
  });
});

describe("the client's name", () => {
  it.each([
    ['Tap 85 for mister Ashworth', 'Mr Ashworth', 'Mr Ashworth', []],
    ['tap 85, client dupond', 'Dupond', 'Dupond', []],
    ['tap 85 oriol', 'Oriol', 'Oriol', []],
    ['Tap 85 for 青木工房', '青木工房', '青木工房', []],
    ['Replace the tap 85', 'John Smith', null, []],
    ['Tap 85 for the client', 'the client', null, []],
    ['Tap 85 for Smith', 'John Smith', 'John Smith', ['client_name: not_said']],
    ['Tap 85 in the kitchen', 'Kitchen', 'Kitchen', ['client_name: unclear']],
    ['uh Foxley Lettings tap 85', null, 'Foxley Lettings', ['client_name: unclear']],
    ['Bill Ashgrove Mutual, tap 85', 'Bill Ashgrove Mutual', 'Ashgrove Mutual', []],
    ['Bill Turner, tap 85', 'Bill Turner', 'Bill Turner', []],
    ['Tap 85 pour Revue Sillonne.', 'Revée Sillonne', 'Revue Sillonne', []],
    ['Tap 85 for Mrs Hale, no sorry, Mrs Hall', 'Mrs Hale', 'Mrs Hall', ['client_name: unclear']],
    ['Tap 85, Mrs Hale', null, 'Mrs Hale', []],
    ['Tap 85, at Hollin Park', null, null, []],
  ])('in %j, answered as %j', async (text, client, name, flags) => {
    const draft = await drafted(text, [['Tap', 1, 85]], {
      client,
      clients: [{ name: 'Garage Oriol' }],
    });
    expect([draft.client.name, reasons(draft)]).toEqual([name, flags]);
  });
});
