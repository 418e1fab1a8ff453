import { describe, expect, it } from 'vitest';
import { drafted, reasons } from './support.ts';

describe('a rightly copied figure stays right', () => {
  it.each([
    ['Repair 120 not including VAT', 1, 120, 120],
    ['Repair 120, VAT not included', 1, 120, 120],
    ["Repair 120, that doesn't include VAT", 1, 120, 120],
    ['Réparation 120 euros TVA non comprise', 1, 120, 120],
    ["Repair 120, VAT's not in that", 1, 120, 120],
    ["Ramonage 120 €, la TVA n'est pas dedans", 1, 120, 120],
    ['Repair 120 including parts but not VAT', 1, 120, 120],
    ['Réparation 120 euros T.T.C.', 1, 120, 100],
    ['Réparation 120 euros taxes comprises', 1, 120, 100],
    ['Painting 3 days at 220 instead of 250', 3, 220, 220],
    ['Coaching 10 sessions, 38 each instead of my usual 45', 10, 38, 38],
    ['Coaching 6 séances à 42 au lieu des 50 habituels', 6, 42, 42],
    ['Repair 120 with the 20% VAT already in it', 1, 120, 100],
    ['Repair 120 with the VAT already in', 1, 120, 100],
    ['Parquet que j ai pose elle doit 300 euros', 1, 300, 300],
    ['Plaquettes avant 85', 1, 85, 85],
    ['Edit the episode 150', 1, 150, 150],
    ['Audit, March\nDays: 2.5\nDay rate: 880', 2.5, 880, 880],
    ['Painting 4 days instead of 3 at 250', 4, 250, 250],
    ['Peinture à 220 € et non 250 €', 1, 220, 220],
    ['Gutter 80 for No 42', 1, 80, 80],
    ['Roof a grand and a half', 1, 1500, 1500],
    ['Roof 1k25', 1, 1250, 1250],
    ['Labour paid for 3 days at 250', 3, 250, 250],
  ])('%s', async (text, quantity, price, unit_price) => {
    expect(await drafted(text, [[text.split(' ')[0], quantity, price]])).toMatchObject({
      lines: [{ quantity, unit_price }],
      uncertain: [],
    });
  });
});

describe('a rightly listed line is not mistaken for a total or a correction', () => {
  it.each([
    ['Fence 2 days at 200, materials 400 all in', ['Fence', 2, 200], ['Materials', 1, 400]],
    ['Labour 2 hours at 45, the paint comes to 90', ['Labour', 2, 45], ['Paint', 1, 90]],
    ['Pose lavabo 150 €\nPose WC (non fourni) 180 €', ['Pose lavabo', 1, 150], ['Pose WC', 1, 180]],
    [
      'Weeding 3 hours at 30. Actually I did 2 more hours weeding on Friday',
      ['Weeding', 3, 30],
      ['Weeding', 2, 30],
    ],
    ['Parking 8, no receipt, 6 hinges at 4 each', ['Parking', 1, 8], ['Hinges', 6, 4]],
    [
      'Dépose 100 €, douche 120 cm à la place de la baignoire 900 €',
      ['Dépose', 1, 100],
      ['Douche', 1, 900],
    ],
    [
      'Carpet 300, underlay 80, oh take the carpet offcuts out to the skip',
      ['Carpet', 1, 300],
      ['Underlay', 1, 80],
    ],
  ])('%j', async (text, ...answer) => {
    const { lines } = await drafted(text, answer);
    expect(lines.map((line) => [line.description, line.quantity, line.unit_price])).toEqual(answer);
    expect(lines.flatMap(reasons)).not.toContain('unit_price: not_said');
  });
});

describe('words that may change the amount flag it', () => {
  const services = [{ name: 'Ramonage', unit: 'flat', unit_price_cents: 7000 }];

  it.each([
    ['Repair 120 with VAT', 1, 120, 'unit_price'],
    ['Repair 150, no 12 high street', 1, 12, 'unit_price'],
    ['Painting 3 days at 250, last day free', 3, 250, 'unit_price'],
    ['Ramonage offert', 1, 0, 'unit_price'],
    ['Travel 35 km each way at 0.50 per km', 35, 0.5, 'unit_price'],
    ['Gasoil 100 litres à 1,859 le litre', 100, 1859, 'unit_price'],
    ['Painting the bedroom 2 400', 1, 2400, 'unit_price'],
    ['Toiture deux mille cinq', 1, 2005, 'unit_price'],
    ['Labour 3 hours at 40 euros 20 for parking', 3, 40.2, 'unit_price'],
    ['Translation 4500 words at 90 per thousand', 4500, 90, 'quantity'],
    ['Piano 45 min à 30 €', 0.75, 30, 'quantity'],
    ['Tuyau, un rouleau 25 m à 45 €', 25, 45, 'quantity'],
    ['Worktop 3 m at 180', 1, 180, 'quantity'],
    ['Massage 1h30 à 80 €', 1, 80, 'quantity'],
    ['Skip hire 7 days at 220', 1, 220, 'quantity'],
    ['Cours de piano mardi 17h à 30 €', 1, 30, 'quantity'],
    ['Tyres, set of 4 at 320', 4, 320, 'quantity'],
    ['Séance photo de 2h à 180 €', 2, 180, 'quantity'],
    ["Intervention à 14h, 90 € de l'heure", 1, 90, 'quantity'],
    ['Ménage de 9h à 12h à 25 €', 1, 25, 'quantity'],
    ['Prises, une dizaine à 45', 1, 45, 'quantity'],
  ])('%s', async (text, quantity, price, field) => {
    const { lines } = await drafted(text, [[text.split(/,? /)[0], quantity, price]], { services });
    expect(reasons(lines[0])).toContain(`${field}: unclear`);
  });
});

describe('what no line can hold is pointed out, and is no VAT rate', () => {
  it.each([
    'Site 2000 HT, acompte à 30%',
    'Site 2000 plus VAT, trade discount at 10%',
    'Site 2000 HT, 30% à la commande',
    'Site 2000, deposit paid 200',
    'Site 2000 €, enfin 900 € de maintenance',
    'Site 2000, oh wait, 900 for hosting too',
  ])('%s', async (text) => {
    expect(await drafted(text, [['Site', 1, 2000]])).toMatchObject({
      vat_rate: 20,
      lines: [{ unit_price: 2000 }],
      flags: [{ field: 'lines' }],
    });
  });
});

it('flags a deduction that the model made a line of', async () => {
  const answer = [
    ['Clôture', 1, 500],
    ['Remise commerciale', 1, 50],
  ];
  const { lines } = await drafted('Clôture 500, remise commerciale 50', answer);
  expect(lines[1].uncertain).toContain('unit_price');
});

it('flags another currency that is named apart from the prices', async () => {
  const draft = await drafted('Design 500, bill in dollars', [['Design', 1, 500]]);
  expect(draft.flags).toEqual([
    { field: 'currency', reason: 'other_currency', words: 'in dollars' },
  ]);
});

it('flags a lone VAT rate that was said of one line', async () => {
  const answer = [
    ['Labour', 1, 300],
    ['Parts', 1, 120],
  ];
  const draft = await drafted('Labour 300, parts 120, VAT 5% on the labour only', answer);
  expect(reasons(draft)).toEqual(['vat_rate: unclear']);
});
