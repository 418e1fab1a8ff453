import { expect, it } from 'vitest';
import { draftDocument } from '../../src/modules/ai/index.ts';
import { anAccount, anAnswer, answering, neverAborted, reasons } from './support.ts';

const TAP = ['Tap', 1, 85];
const VALVE = ['Valve', 1, 40];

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
])('asks only once after %s', async (_, text, answer) => {
  expect((await asked(text, answer)).questions).toHaveLength(1);
});

it.each([
  ['skips a price', [TAP]],
  [
    'swaps two prices',
    [
      ['Tap', 1, 40],
      ['Valve', 1, 85],
    ],
  ],
])('takes a sound second answer when the first %s', async (_, first) => {
  const { draft, prices } = await asked('Tap 85, valve 40', first, [TAP, VALVE]);
  expect([prices, draft.uncertain]).toEqual([[85, 40], []]);
});

it('names skipped work that has no price, after all that the server has cached', async () => {
  const { draft, questions } = await asked('Tap 85, hose TBC', [TAP], [TAP, ['Hose', 1, 0]]);
  const [first, second] = questions;
  expect(second.examples).toEqual(first.examples);
  expect(second.message).toBe(`${first.message}; 0 for hose TBC`);
  expect([draft.lines.map(reasons), draft.flags]).toEqual([[[], ['unit_price: no_price']], []]);
});

it('does not settle a doubt by losing the doubtful line', async () => {
  const { draft } = await asked('Tap 85, cleared the drain', [TAP, ['Drain', 1, 85]], [TAP]);
  expect(reasons(draft.lines[1])).toEqual(['unit_price: unclear']);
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
  const { draft, prices } = await asked('Tap 85, valve 40', [TAP], second);
  expect([prices, reasons(draft)]).toEqual([[85], ['lines: unused_price']]);
});
