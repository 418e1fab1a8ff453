import { act, screen, within } from '@testing-library/react-native';
import { press } from '../support/render';
import {
  aiLine,
  expectTotals,
  field,
  generateDraft,
  line,
  openDraft,
  saveDraft,
  type,
} from './editor-app';

describe('flags', () => {
  const flags = [
    { field: 'quantity', reason: 'not_said' },
    { field: 'unit_price', reason: 'no_price' },
  ];

  test('each gives its reason on its line, until it is edited or confirmed', async () => {
    const { api } = await generateDraft({
      lines: [aiLine(), aiLine({ unit_price: 0, source_text: 'and the hall', flags })],
    });
    expect(screen.getByText('2 things to check')).toBeOnTheScreen();
    expect(line(2).getByText('You gave none, and no saved service has one.')).toBeOnTheScreen();
    expect(line(2).getByText('“and the hall”')).toBeOnTheScreen();

    type('Unit price', '80', line(2));
    expect(screen.queryByText('Check the price')).toBeNull();
    expect(screen.getByText('1 thing to check')).toBeOnTheScreen();
    await press('Confirm the quantity');
    await saveDraft();

    expect(api.documents.all()[0].lines[1]).toMatchObject({
      quantity: 3,
      ai_flagged: false,
      flags: [],
    });
  });

  test('those that are left are saved with the draft', async () => {
    const unused = { field: 'lines', reason: 'unused_price', words: '40 for travel' };
    const dollars = { field: 'currency', reason: 'other_currency', words: '250 dollars' };
    const { api } = await generateDraft({ lines: [aiLine({ flags })], flags: [unused, dollars] });

    expect(
      screen.getByText('One amount is on no line. You said “40 for travel”.'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText(/is in EUR, and nothing was converted. You said “250 dollars”/),
    ).toBeOnTheScreen();
    await saveDraft();
    expect(api.documents.all()).toMatchObject([
      { flags: [unused, dollars], lines: [{ ai_flagged: true, flags }] },
    ]);
  });
});

describe('asking for a change', () => {
  const REQUEST = 'make it four days and add 40 for travel';
  const travel = aiLine({
    description: 'Travel',
    quantity: 1,
    unit: 'flat',
    unit_price: 40,
    origin: null,
  });
  const unchanged = (draft) => ({
    ...draft,
    lines: draft.lines.map((sent, origin) => ({ ...sent, origin })),
  });

  async function ask(answer) {
    const app = await openDraft();
    app.api.answer('ai.revise', ({ draft }) => answer(unchanged(draft)));
    await press(/^Say a change/);
    type('What should change?', REQUEST);
    return app;
  }

  test('shows what changed, and Undo takes back only that', async () => {
    await ask((draft) => ({ ...draft, lines: [{ ...draft.lines[0], quantity: 4 }, travel] }));
    await press('Apply change');

    const summary = within(screen.getByTestId('revision'));
    expect(summary.getByText('Quantity: 3 → 4')).toBeOnTheScreen();
    expect(summary.getByText('Added: Travel')).toBeOnTheScreen();
    expectTotals('1,040.00', '208.00', '1,248.00');

    type('Unit price', '200', line(1));
    await press('Undo');
    expectTotals('600.00', '120.00', '720.00');
    expect(screen.queryByTestId('revision')).toBeNull();
  });

  test('can be spoken', async () => {
    const { api } = await ask((draft) => ({ ...draft, lines: [...draft.lines, travel] }));
    type('What should change?', '');
    api.transcript = 'add 40 for travel';
    await press('Dictate');
    await act(() => jest.advanceTimersByTimeAsync(1000));
    await press('Stop recording');
    await press('Apply change');

    expect(api.calls('ai.revise')[0][0].text).toBe('add 40 for travel');
    expect(screen.getByText('Added: Travel')).toBeOnTheScreen();
  });

  test('a spoken number doesn’t run into the one that was typed', async () => {
    const { api } = await ask((draft) => draft);
    type('What should change?', 'add travel 40');
    api.transcript = '250 euros for the skip';
    await press('Dictate');
    await act(() => jest.advanceTimersByTimeAsync(1000));
    await press('Stop recording');
    await press('Apply change');

    expect(api.calls('ai.revise')[0][0].text).toBe('add travel 40\n250 euros for the skip');
  });

  test('says so when nothing changed', async () => {
    await ask((draft) => draft);
    await press('Apply change');

    expect(screen.getByText(/^Nothing changed/)).toBeOnTheScreen();
  });

  test('keeps the request and the draft when the model fails twice', async () => {
    const { api } = await ask((draft) => draft);
    api.failNext('ai.revise', 422, { times: 2 });
    await press('Apply change');
    expect(
      screen.getByText('Couldn’t make that change. Your draft is as it was.'),
    ).toBeOnTheScreen();

    await press('Close');
    expect(screen.getByText('All saved')).toBeOnTheScreen();
    await press(/^Say a change/);
    expect(field('What should change?')).toHaveDisplayValue(REQUEST);
  });
});
