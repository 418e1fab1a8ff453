import { expect, it } from 'vitest';
import { draftDocument } from '../../src/modules/ai/index.ts';
import { anAccount, anAnswer, answering, neverAborted, reasons } from './support.ts';

const TAP = ['Tap', 1, 85];
const VALVE = ['Valve', 1, 40];
const STOPS_EARLY = { ...anAnswer([TAP]), prices: [85, 40] };

async function asked(text, ...answers) {
  const model = answering(...answers.map((one) => (Array.isArray(one) ? anAnswer(one) : one)));
  const draft = await draftDocument({ text, type: 'quote' }, anAccount(), model, neverAborted);
  return { draft, prices: draft.lines.map((line) => line.unit_price), questions: model.questions };
}

it.each([
  ['a sound answer', 'Tap 85, valve 40', [TAP, VALVE]],
  ["a doubt about the user's wording", '5 valves 40', [['Valves', 5, 40]]],
  ['a price that was taken back', 'Tap 85, valve 40, actually forget the valve', [TAP]],
  ['a remark', 'Tap 85 and she pays cash', [TAP]],
  ['an amount left out on purpose', 'Tap 85, her budget is 200', [TAP]],
])('asks only once after %s', async (_, text, answer) => {
  expect((await asked(text, answer)).questions).toHaveLength(1);
});

it.each([
  ['stops early', STOPS_EARLY, [VALVE]],
  [
    'swaps two prices',
    [
      ['Tap', 1, 40],
      ['Valve', 1, 85],
    ],
    [TAP, VALVE],
  ],
])('takes a sound second answer when the first %s', async (_, first, second) => {
  const { draft, prices } = await asked('Tap 85, valve 40', first, second);
  expect([prices, draft.uncertain]).toEqual([[85, 40], []]);
});

it('asks only about the row that a long list lost, and puts it back in its place', async () => {
  const { draft, prices, questions } = await asked(
    'Tap 85\nValve 40\nLabour 2 days @ 190\nHose 12\nTrap 9',
    [TAP, VALVE, ['Hose', 1, 12], ['Trap', 1, 9]],
    [['Labour', 2, 190]],
  );
  expect(questions[1].message).toBe('Note in English: Labour 2 days @ 190\n---');
  expect([prices, draft.uncertain]).toEqual([[85, 40, 190, 12, 9], []]);
});

it('flags an amount that the model bills only when it sees it alone', async () => {
  const { draft } = await asked(
    'Tap 85, valve 40, hose 12, trap 9. Her budget is 200',
    [TAP, VALVE, ['Hose', 1, 12], ['Trap', 1, 9]],
    [['Budget', 1, 200]],
  );
  expect(reasons(draft.lines[4])).toEqual(['unit_price: unclear']);
});

it('applies a correction that the first answer missed', async () => {
  const text = 'Tap 85, valve 40. Actually, put the tap at 95';
  expect((await asked(text, [TAP, VALVE], [['Tap', 1, 95]])).prices).toEqual([95, 40]);
});

it('asks about skipped work that has no price, after all that the server has cached', async () => {
  const { draft, questions } = await asked('Tap 85, hose TBC', [TAP], [['Hose', 1, 0]]);
  const [first, second] = questions;
  expect(second.examples).toEqual(first.examples);
  expect(second.message).toBe('Note in English: hose TBC\n---');
  expect([draft.lines.map(reasons), draft.flags]).toEqual([[[], ['unit_price: no_price']], []]);
});

it('does not settle a doubt by losing the doubtful line', async () => {
  const { draft } = await asked('Tap 85, cleared the drain', [TAP, ['Drain', 1, 85]], [TAP]);
  expect(reasons(draft.lines[1])).toEqual(['unit_price: unclear']);
});

it('shows the model only the saved services that the text singles out', async () => {
  const names = ['Wall painting', 'Ceiling painting', 'Oven clean', 'Travel', 'Long travel'];
  const services = names.map((name) => ({ name, unit: 'flat', unit_price_cents: 3500 }));
  const model = answering(anAnswer([['Ceiling painting', 1, 250]]));
  const request = { text: 'Paint the hall 250, the oven, travel', type: 'quote' };
  const { lines } = await draftDocument(request, anAccount({ services }), model, neverAborted);
  expect(model.questions[0].message).toMatch(/^Saved names: Travel; Oven clean\n/);
  expect(reasons(lines[0])).toEqual(['description: not_said']);
});

it('does not talk the model into billing a saved service that was only mentioned', async () => {
  const model = answering(anAnswer([TAP]));
  const account = anAccount({
    services: [{ name: 'Travel', unit: 'flat', unit_price_cents: 3500 }],
  });
  const request = { text: 'Tap 85 including travel', type: 'quote' };
  const draft = await draftDocument(request, account, model, neverAborted);
  expect([model.questions.length, reasons(draft)]).toEqual([1, ['lines: unclear']]);
});

it.each([
  ['is worse', [['Tap', 1, 99]]],
  ['has no line', []],
  ['never comes', new Error('Out of time')],
])('keeps the first, flagged draft when the second answer %s', async (_, second) => {
  const { draft, prices } = await asked('Tap 85, valve 40', STOPS_EARLY, second);
  expect([prices, reasons(draft)]).toEqual([[85], ['lines: unused_price']]);
});
