import { expect, it } from 'vitest';
import { drafted, reasons } from './support.ts';

it.each([
  ['Manual of the XR-450, 760 €', 1, 760],
  ['Heater swap, fitted a 40 gallon heater for 1875', 1, 1875],
  ['Lock jammed, fitted a 5-lever lock for 145', 1, 145],
  ['Posters, 50 prints 40x60 at 3.20 each', 50, 3.2],
])('says nothing of a name or size that the model left out: %s', async (text, quantity, price) => {
  expect((await drafted(text, [[text.split(/,? /)[0], quantity, price]])).uncertain).toEqual([]);
});

it('says nothing of a name that the model copied into the description', async () => {
  const work = 'Valve on her Baxi 830';
  expect((await drafted(`${work}, 215 €`, [[work, 1, 215]])).uncertain).toEqual([]);
});

it.each([
  'Supply Grohe 480, fit the tap 85 €',
  'Tap 85 € and Parts 40',
  'Tap 85 €, hose 12',
  'Tap 85 €\nHose 12',
  'Tap 85, new Yale 40',
  'Fixed the tap for 85 € plus a 20 call out',
  'Tap 85, washers 3x2',
  'Tap 85, her budget is 200 €',
])('points out a number that may be money: %j', async (text) => {
  expect((await drafted(text, [['Tap', 1, 85]])).flags).toContainEqual(
    expect.objectContaining({ field: 'lines' }),
  );
});

it('does not doubt a plain rate for a number said before it', async () => {
  const draft = await drafted('Gate code 1958, cleaning 5 h at 27', [['Cleaning', 5, 27]]);
  expect([draft.lines[0].flags, reasons(draft)]).toEqual([[], ['lines: unused_price']]);
});
