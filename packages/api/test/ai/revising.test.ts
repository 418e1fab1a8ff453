import { expect, it } from 'vitest';
import { brushes, draft, edit, gate, painting } from './draft-to-change.ts';
import { amounts, reasons, revised } from './support.ts';

it('changes what was asked and nothing else', async () => {
  const { lines, ...rest } = await revised(draft, 'make it four days and add 40 for travel', [
    edit('set', 'Painting', 4, 250),
    edit('add', 'travel', 0, 40),
  ]);
  expect({ ...rest, lines: draft.lines }).toEqual(draft);
  expect(lines).toEqual([
    { ...painting, quantity: 4, source_text: 'Painting 3 days at 250 … make it four days' },
    brushes,
    gate,
    expect.objectContaining({ origin: null, description: 'Travel', unit_price: 40, flags: [] }),
  ]);
});

it.each([
  ['just one day of painting', edit('set', 'Painting', 1), 0, [1, 'day', 250]],
  ['add half a day', edit('more', 'Painting', 0.5), 0, [3.5, 'day', 250]],
  ['add another half day of painting', edit('add', 'Painting', 0.5), 0, [3.5, 'day', 250]],
  ['put six brushes', edit('add', 'Brush', 6), 1, [6, 'unit', 6]],
  ['painting is 360 a day including VAT', edit('set', 'Painting', 0, 360), 0, [3, 'day', 300]],
  ['do the painting for 700 all in', edit('set', 'Painting', 0, 700), 0, [1, 'flat', 700]],
  ['make it 4 days instead of 3', edit('set', 'Painting', 4), 0, [4, 'day', 250]],
  ['change the brushes to 7', edit('set', 'Brushes', 0, 7), 1, [4, 'unit', 7]],
  ['one more day', edit('more', 'Painting', 1), 0, [4, 'day', 250]],
  ['charge double for the painting', edit('double', 'Painting'), 0, [3, 'day', 500]],
  ['add 2 more brushes at 6', edit('more', 'Brushes', 2, 6), 1, [6, 'unit', 6]],
  ['the painting took half the time', edit('halve', 'Painting'), 0, [1.5, 'day', 250]],
  ['one more brush', edit('more', 'Brushes', 1), 1, [5, 'unit', 6]],
  ['take one of the brushes off', edit('remove', 'Brushes'), 1, [3, 'unit', 6]],
  ['remove 2 brushes', edit('remove', 'Brushes'), 1, [2, 'unit', 6]],
  ['the 250 should be 270', edit('set', 'Painting', 0, 270), 0, [3, 'day', 270]],
  ['line 3 is 60', edit('set', 'Fix the gate', 0, 60), 2, [1, 'flat', 60]],
  ['double the brushes', edit('double', 'Brushes'), 1, [8, 'unit', 6]],
  ['do the painting at half price', edit('halve', 'Painting'), 0, [3, 'day', 125]],
  ['the gate is free', edit('free', 'Fix the gate'), 2, [1, 'flat', 0]],
  ['the gate is 85€50', edit('set', 'Fix the gate', 0, 85.5), 2, [1, 'flat', 85.5]],
])('calculates %j, and clears the flag of what it sets', async (text, change, index, expected) => {
  const { lines, flags } = await revised(draft, text, [change]);
  expect([amounts(lines[index]), lines[index].flags, flags]).toEqual([expected, [], []]);
});

it.each([
  [
    'an invented figure',
    'make the painting 280',
    edit('set', 'Painting', 0, 300),
    'unit_price: not_said',
  ],
  ['the wrong line', 'brushes are 7 each', edit('set', 'Painting', 0, 7), 'unit_price: unclear'],
  ['a guessed line', 'make it 200', edit('set', 'Painting', 0, 200), 'unit_price: unclear'],
  ['"more" taken as "set"', 'two more days', edit('set', 'Painting', 2), 'quantity: unclear'],
  [
    'a day price left on hours',
    'painting took 6 hours',
    edit('set', 'Painting', 6),
    'unit_price: unclear',
  ],
  [
    'a price that may be the total',
    'make the painting 700',
    edit('set', 'Painting', 0, 700),
    'unit_price: unclear',
  ],
  [
    'a sum taken off each day',
    'take 20 off the painting',
    edit('less', 'Painting', 0, 20),
    'unit_price: unclear',
  ],
  [
    'days of other work',
    'add 2 days of plastering',
    edit('more', 'Painting', 2),
    'quantity: unclear',
  ],
  ['the wrong line doubled', 'double the brushes', edit('double', 'Painting'), 'quantity: unclear'],
  [
    'a part made free',
    'first day of painting is free',
    edit('free', 'Painting'),
    'unit_price: unclear',
  ],
  [
    'more at another rate',
    '2 more days, 300 a day',
    edit('more', 'Painting', 2, 300),
    'unit_price: unclear',
  ],
  [
    'some made free',
    '2 days of painting are free',
    edit('free', 'Painting'),
    'unit_price: unclear',
  ],
  ['less than nothing', '5 days less', edit('less', 'Painting', 5), 'quantity: unclear'],
])('flags %s', async (_, text, change, reason) => {
  expect(reasons((await revised(draft, text, [change])).lines[0])).toContain(reason);
});

it('takes an amount off a price exactly', async () => {
  const change = edit('less', 'Brushes', 0, 0.1);
  const { lines } = await revised(draft, 'take 0.10 off the brushes', [change]);
  expect(amounts(lines[1])).toEqual([4, 'unit', 5.9]);
});

it('tells two lines of one name apart', async () => {
  const twins = { ...draft, lines: [draft.lines[1], { ...draft.lines[1] }] };
  const { lines } = await revised(twins, 'line 2 is 7 €', [edit('set', 'Brushes (2)', 0, 7)]);
  expect(lines).toMatchObject([{ unit_price: 6 }, { unit_price: 7, flags: [] }]);
});

it.each([
  ['apply 10% VAT to the painting', [], 20, [10, null, null]],
  ['10% VAT on the painting and the brushes', [], 20, [10, 10, null]],
  ['painting, brushes and gate at 10% VAT', [], 20, [10, 10, 10]],
  ['for the brushes, 10% VAT', [], 20, [null, 10, null]],
  ['change the VAT on the gate to 10', [], 20, [null, null, 10]],
  ['take the VAT off the gate', [], 20, [null, null, 0]],
  ['10% VAT, just on the brushes', [], 10, [null, null, null]],
  ['add a boiler at 900, 10% VAT', [edit('add', 'boiler', 1, 900)], 10, [null, null, null, null]],
  ['10% VAT on everything except the gate', [], 10, [null, null, null]],
  [
    'drop the gate VAT 10%',
    [{ ...edit('remove', 'Fix the gate'), words: 'drop the gate' }],
    10,
    [null, null],
  ],
])('puts the rate of %j where it was meant', async (text, edits, general, own) => {
  const { vat_rate, lines, flags } = await revised(draft, text, edits);
  expect([vat_rate, lines.map((line) => line.vat_rate)]).toEqual([general, own]);
  expect(flags.map(({ field }) => field)).toEqual(general === 10 ? ['vat_rate'] : []);
});

it('flags a new line that the request spoke of as an old one', async () => {
  const { lines } = await revised(draft, 'change the tools to 30', [edit('add', 'tools', 1, 30)]);
  expect(reasons(lines[3])).toEqual(['unit_price: unclear']);
});

it('points out new work that the model misnamed', async () => {
  const { lines, flags } = await revised(draft, 'add the drone', [edit('add', 'Painting', 1)]);
  expect([lines, flags]).toEqual([
    [painting, brushes, gate],
    [{ field: 'lines', reason: 'unclear', words: 'add the drone' }],
  ]);
});

it("does not give a new line's rate to an old one", async () => {
  const { lines } = await revised(draft, 'add 2 days of plastering, 200 a day', [
    edit('add', 'plastering', 2, 200),
    edit('set', 'Painting', 0, 200),
  ]);
  expect([lines[0], amounts(lines[3])]).toEqual([painting, [2, 'day', 200]]);
});

it('stops pointing out a price once a line has it', async () => {
  const flags = ['40', '15 €'].map((words) => ({ field: 'lines', reason: 'unused_price', words }));
  const revision = await revised({ ...draft, flags }, 'add 40 for travel', [
    edit('add', 'Travel', 0, 40),
  ]);
  expect(revision.flags).toEqual([flags[1]]);
});

it('points out a price that no edit uses', async () => {
  expect((await revised(draft, 'add 40 for travel', [])).flags).toEqual([
    { field: 'lines', reason: 'unused_price', words: '40' },
  ]);
});

it("changes the document's VAT, a line's VAT and the validity", async () => {
  expect(
    await revised(draft, 'VAT 10%, but 5.5% VAT on the brushes, valid for two weeks', []),
  ).toMatchObject({
    vat_rate: 10,
    validity_days: 14,
    lines: [{ vat_rate: null }, { vat_rate: 5.5 }, { vat_rate: null }],
    flags: [],
  });
});

it("renames a line, and changes the client without keeping the old one's address", async () => {
  const { client, lines } = await revised(
    draft,
    "call the brushes rollers, and it's for Lina Morvan",
    [
      { action: 'rename', work: 'Brushes', name: 'rollers' },
      { action: 'client', name: 'Lina Morvan' },
    ],
  );
  expect(client).toEqual({ name: 'Lina Morvan', email: null });
  expect(lines[1]).toEqual({ ...brushes, description: 'Rollers' });
});

it('says so when a full draft has no room for a new line', async () => {
  const full = { ...draft, lines: Array(100).fill(draft.lines[1]) };
  const { lines, flags } = await revised(full, 'add 40 for travel', [edit('add', 'Travel', 0, 40)]);
  expect([lines.length, flags]).toEqual([
    100,
    [{ field: 'lines', reason: 'unclear', words: 'Travel' }],
  ]);
});

it('leaves alone the lines that a model spreads a new price to', async () => {
  const edits = ['Painting', 'Brushes', 'Fix the gate'].map((work) => edit('set', work, 0, 260));
  const { lines } = await revised(draft, 'the painting is 260 a day', edits);
  expect(lines).toEqual([expect.objectContaining({ unit_price: 260, flags: [] }), brushes, gate]);
});

it('points a discount out, and does not take it for a client', async () => {
  const revision = await revised(draft, '10% off for her', [{ action: 'client', name: '10% off' }]);
  expect([revision.client, reasons(revision)]).toEqual([draft.client, ['lines: unclear']]);
});
