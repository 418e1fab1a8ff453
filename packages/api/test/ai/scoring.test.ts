import { expect, it } from 'vitest';
import { PROFILE_VAT_RATE } from '../../../../bench/drafting/cases.ts';
import { score } from '../../../../bench/drafting/score.ts';

const tap = {
  description: 'Kitchen tap',
  quantity: 1,
  unit: 'flat',
  unit_price: 85,
  uncertain: [],
};
const gate = { ...tap, description: 'Gate', unit_price: 0, uncertain: ['unit_price'] };
const testCase = {
  expect: {
    client: 'Dupont',
    email: null,
    vat_rate: null,
    lines: [
      { about: ['tap'], quantity: 1, unit: ['flat', 'unit'], unit_price: 85 },
      { about: ['gate'], quantity: 1, unit: 'flat', unit_price: 0, must_flag: true },
    ],
  },
};

it.each([
  ['right lines in any order', [gate, tap], [], ['right']],
  [
    'a flag on a right line',
    [{ ...tap, uncertain: ['unit_price'] }, gate],
    [],
    ['right', 'needlessFlag'],
  ],
  ['a flag on a right draft', [tap, gate], ['lines'], ['right', 'needlessFlag']],
  ['a flagged wrong price', [{ ...tap, unit_price: 8, uncertain: ['unit_price'] }, gate], [], []],
  [
    'a wrong price with flags elsewhere',
    [{ ...tap, unit_price: 8, uncertain: ['quantity'] }, gate],
    ['lines'],
    ['wrongUnflagged'],
  ],
  ['a missing line', [gate], [], ['wrongUnflagged']],
  ['a missing line that is pointed out', [gate], ['lines'], []],
  ['an extra line', [tap, { ...tap }, gate], [], ['wrongUnflagged']],
  ['a missing flag', [tap, { ...gate, uncertain: [] }], [], ['wrongUnflagged']],
])('the evaluation scores %s', (_, lines, flagged, verdicts) => {
  const uncertain = [...flagged, ...lines.flatMap((line) => line.uncertain)];
  const client = { name: 'Mme Dupont', email: null };
  const verdict = score(testCase, { client, lines, vat_rate: PROFILE_VAT_RATE, uncertain });
  expect(Object.keys(verdict).filter((key) => verdict[key] === true)).toEqual(verdicts);
});

it('scores a change that did nothing as wrong, but not as unflagged, since the app says so', () => {
  const client = { name: 'Dupont', email: null };
  const draft = { client, lines: [gate], vat_rate: PROFILE_VAT_RATE, uncertain: [] };
  const change = { ...testCase, draft };
  expect(score(change, draft)).toMatchObject({ right: false, wrongUnflagged: false });
  expect(score(change, { ...draft, lines: [gate, gate] }).wrongUnflagged).toBe(true);
});
