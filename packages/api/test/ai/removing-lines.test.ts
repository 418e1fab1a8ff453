import { expect, it } from 'vitest';
import { brushes, draft, edit, gate, painting } from './draft-to-change.ts';
import { amounts, reasons, revised } from './support.ts';

it('removes a line only when asked to', async () => {
  const removal = [{ action: 'remove', work: 'Brushes' }];
  expect((await revised(draft, 'drop the brushes', removal)).lines).toEqual([painting, gate]);
  for (const text of [
    'drop the gate',
    "don't remove the brushes",
    'no VAT on the brushes',
    'drop all but the brushes',
  ]) {
    expect((await revised(draft, text, removal)).lines.map(amounts)).toEqual(
      draft.lines.map(amounts),
    );
  }
});

it('does not read a count of lines as a quantity to take off', async () => {
  const { lines, flags } = await revised(draft, 'remove the first two lines', [
    edit('remove', 'Painting'),
  ]);
  expect([lines[0].description, flags.map(({ words }) => words)]).toEqual([
    'Brushes',
    ['two', 'remove the first two lines'],
  ]);
});

it.each(['drop the gate and the brushes', 'drop the gate, double the brushes'])(
  'flags a line that the model passed over in %j',
  async (text) => {
    const { lines } = await revised(draft, text, [edit('remove', 'Fix the gate')]);
    expect(lines.map(reasons)).toEqual([[], ['quantity: unclear']]);
  },
);

it.each([
  ['drop the brushes and make the painting 4 days', ['Brushes', 'Painting'], ['Brushes']],
  ['drop the brushes and the gate', ['Brushes', 'Fix the gate'], ['Brushes', 'Fix the gate']],
  ['remove the painting it was a mistake', ['Painting'], ['Painting']],
  ['remove the wire brushes', ['Brushes', 'Wire brushes'], ['Wire brushes']],
])('removes no more than %j names', async (text, answered, gone) => {
  const lines = [...draft.lines, { ...draft.lines[1], description: 'Wire brushes' }];
  const edits = answered.map((work) => ({ action: 'remove', work }));
  const kept = (await revised({ ...draft, lines }, text, edits)).lines.map(({ origin }) => origin);
  expect(lines.filter((_, index) => !kept.includes(index)).map((line) => line.description)).toEqual(
    gone,
  );
});

it('points out a removal that called the line by another name', async () => {
  const { lines, flags } = await revised(draft, 'drop the tools', [edit('remove', 'Brushes')]);
  expect([lines, flags]).toEqual([
    [painting, gate],
    [{ field: 'lines', reason: 'unclear', words: 'drop the tools' }],
  ]);
});

it('removes lines by their numbers', async () => {
  const edits = [edit('remove', 'Brushes'), edit('remove', 'Fix the gate')];
  expect(await revised(draft, 'delete lines 2 and 3', edits)).toMatchObject({
    lines: [painting],
    flags: [],
  });
});

it('does not hold a dictated removal against the next figure', async () => {
  const { lines } = await revised(draft, 'take the gate off the painting is four days', [
    { ...edit('remove', 'Fix the gate'), words: 'take the gate off' },
    edit('set', 'Painting', 4),
  ]);
  expect(lines).toMatchObject([{ quantity: 4, flags: [] }, brushes]);
});

it.each([
  ['brushes take one off', edit('remove', 'Brushes'), 'quantity: unclear'],
  [
    'the brushes are free',
    { action: 'rename', work: 'Brushes', name: 'Free' },
    'unit_price: unclear',
  ],
])('keeps and flags the line when the model overdoes %j', async (text, change, reason) => {
  const line = (await revised(draft, text, [change])).lines[1];
  expect([line.description, amounts(line), reasons(line)]).toEqual([
    'Brushes',
    [4, 'unit', 6],
    [reason],
  ]);
});

it('keeps a line that the request says to leave', async () => {
  const edits = [edit('remove', 'Brushes'), edit('remove', 'Fix the gate')];
  const { lines } = await revised(draft, 'leave the brushes and take the gate off', edits);
  expect(lines).toEqual([painting, brushes]);
});
